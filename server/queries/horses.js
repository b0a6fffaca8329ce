import { FREE_HORSE_LIMIT } from '@hoofspoor/shared/tiers.js';
import { defineTable } from './syncedTable.js';
import { buildEffectiveTierSql, lockUser } from './users.js';

const OWNER_TIER = buildEffectiveTierSql('owner', 'viewer.request_time');

const IS_SURPLUS = `horses.id <> ALL (ARRAY(
  SELECT id FROM horses owned
  WHERE owned.owner_id = horses.owner_id AND owned.deleted_at IS NULL
  ORDER BY is_kept_active DESC, created_at, id LIMIT ${FREE_HORSE_LIMIT}))`;

export const horseTable = {
  ...defineTable({
    name: 'horses',
    select: `
      SELECT horses.*, horse_team.role, owner.display_name AS owner_name,
        ${OWNER_TIER} AS owner_tier,
        ${OWNER_TIER} = 'free' AND ${IS_SURPLUS} AS is_read_only
      FROM horses
      CROSS JOIN viewer
      JOIN users owner ON owner.id = horses.owner_id
      JOIN horse_team ON horse_team.horse_id = horses.id AND horse_team.user_id = viewer.id`,
  }),
  // The row stays, so that each rider's own history keeps the horse's name.
  deleteRow: (transaction, id) =>
    transaction.query(
      "UPDATE horses SET deleted_at = now(), photo_keys = '{}' WHERE id = $1",
      [id],
    ),
};

/** Locks the owner first, so that concurrent requests count one after the other. */
export const lockAndCountOwnedHorses = async (transaction, ownerId) => {
  await lockUser(transaction, ownerId);
  const { count } = await transaction.queryOne(
    'SELECT count(*) FROM horses WHERE owner_id = $1 AND deleted_at IS NULL',
    [ownerId],
  );
  return count;
};

/** Updates every owned horse, because each one's `isReadOnly` may change. */
export const updateActiveHorses = (transaction, ownerId, horseIds) =>
  transaction.query(
    `UPDATE horses SET is_kept_active = (id = ANY ($2))
     WHERE owner_id = $1 AND deleted_at IS NULL`,
    [ownerId, horseIds],
  );

export const HORSE_SCOPES_QUERY =
  "SELECT 'horse:' || horse_id FROM horse_team WHERE user_id = $1";

/** Includes soft-deleted horses, which HORSE_SCOPES_QUERY omits. */
export const listOwnedHorseScopes = (database, ownerId) =>
  database.queryColumn(
    "SELECT 'horse:' || id AS scope FROM horses WHERE owner_id = $1",
    [ownerId],
  );

export const listTeamUserIds = (database, horseId) =>
  database.queryColumn('SELECT user_id FROM horse_team WHERE horse_id = $1', [
    horseId,
  ]);

/** Selects everyone else who is on a horse's team with the user id in $1. */
export const TEAMMATE_IDS_QUERY = `
  SELECT DISTINCT user_id FROM horse_team
  WHERE horse_id = ANY (ARRAY(SELECT horse_id FROM horse_team WHERE user_id = $1))
    AND user_id <> $1`;

export const listTeammateIds = (database, userId) =>
  database.queryColumn(TEAMMATE_IDS_QUERY, [userId]);
