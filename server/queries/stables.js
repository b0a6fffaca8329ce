import { defineTable } from './syncedTable.js';
import { buildEffectiveTierSql } from './users.js';

/** SQL condition for a select that joins `viewer`. */
export const buildIsManagerSql = stableIdSql => `EXISTS (
  SELECT 1 FROM stable_managers
  WHERE stable_managers.stable_id = ${stableIdSql} AND stable_managers.user_id = viewer.id)`;

export const stableTable = defineTable({
  name: 'stables',
  // `managed` matches only for a manager, so other members receive nulls.
  select: `
    SELECT stables.id, stables.revision, stables.owner_id, stables.group_id, stables.name,
      stables.address, stables.phone, stables.email, stables.payment_term_days,
      stables.created_at, owner.display_name AS owner_name,
      managed.id IS NOT NULL AS is_manager, managed.vat_number, managed.bank_name,
      managed.bank_account_name, managed.bank_account_number, managed.bank_branch_code
    FROM stables
    CROSS JOIN viewer
    JOIN users owner ON owner.id = stables.owner_id
    LEFT JOIN stables managed ON managed.id = stables.id AND ${buildIsManagerSql('stables.id')}`,
});

export const stableStaffTable = defineTable({
  name: 'stable_staff',
  select: `
    SELECT stable_staff.*, users.display_name
    FROM stable_staff JOIN users ON users.id = stable_staff.user_id`,
});

export const yardEventTable = defineTable({ name: 'yard_events' });

/** Does not check access. */
export const findStable = (database, stableId) =>
  database.queryOne('SELECT * FROM stables WHERE id = $1', [stableId]);

/** Returns the row with `isManager` and `ownerTier`, or null unless `userId` is a yard member. */
export const findStableOfMember = (database, { stableId, userId, now }) =>
  database.queryOne(
    `SELECT stables.*, ${buildIsManagerSql('$1')} AS is_manager,
       ${buildEffectiveTierSql('owner', '$3')} AS owner_tier
     FROM stables
     CROSS JOIN (SELECT $2::uuid AS id) viewer
     JOIN users owner ON owner.id = stables.owner_id
     WHERE stables.id = $1
       AND EXISTS (SELECT 1 FROM yard_members WHERE stable_id = $1 AND user_id = $2)`,
    [stableId, userId, now],
  );

const listUserIds = (database, viewName, stableId) =>
  database.queryColumn(
    `SELECT DISTINCT user_id FROM ${viewName} WHERE stable_id = $1`,
    [stableId],
  );

export const listManagerIds = (database, stableId) =>
  listUserIds(database, 'stable_managers', stableId);

export const listYardMemberIds = (database, stableId) =>
  listUserIds(database, 'yard_members', stableId);

export const STABLE_SCOPES_QUERY =
  "SELECT 'stable:' || stable_id FROM stable_managers WHERE user_id = $1";

export const YARD_SCOPES_QUERY =
  "SELECT 'yard:' || stable_id FROM yard_members WHERE user_id = $1";
