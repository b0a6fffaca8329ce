import { defineTable } from './syncedTable.js';

// Any member may invite to a group of friends; only admins to the other kinds.
export const groupTable = defineTable({
  name: 'groups',
  select: `
    SELECT groups.id, groups.revision, groups.name, groups.kind, groups.created_at,
      membership.is_admin, membership.created_at AS joined_at,
      CASE WHEN membership.is_admin OR groups.kind = 'friends'
        THEN groups.invite_code END AS invite_code
    FROM groups
    CROSS JOIN viewer
    JOIN group_members membership
      ON membership.group_id = groups.id AND membership.user_id = viewer.id`,
});

export const groupMemberTable = defineTable({
  name: 'group_members',
  select: `
    SELECT group_members.*, users.display_name
    FROM group_members JOIN users ON users.id = group_members.user_id`,
});

export const announcementTable = defineTable({
  name: 'announcements',
  select: `
    SELECT announcements.*, author.display_name AS author_name
    FROM announcements JOIN users author ON author.id = announcements.author_id`,
});

/** A group's sync scope and its Socket.IO room have the same name. */
export const GROUP_ROOMS_QUERY =
  "SELECT 'group:' || group_id AS room FROM group_members WHERE user_id = $1";

/** Serialises the membership changes of one group. */
export const lockGroup = (transaction, groupId) =>
  groupTable.lockRow(transaction, groupId);

export const lockGroupByInviteCode = (transaction, inviteCode) =>
  transaction.queryOne(
    'SELECT id FROM groups WHERE invite_code = $1 FOR NO KEY UPDATE',
    [inviteCode],
  );

export const findMembership = (database, groupId, userId) =>
  database.queryOne(
    `SELECT id, group_id, user_id, is_admin, is_on_board
     FROM group_members WHERE group_id = $1 AND user_id = $2`,
    [groupId, userId],
  );

export const listMemberships = (database, userId) =>
  database.query(
    'SELECT group_id, user_id FROM group_members WHERE user_id = $1 ORDER BY group_id',
    [userId],
  );

/** Returns `{memberCount, adminCount}` without the member `userId`. */
export const countOtherMembers = (database, groupId, userId) =>
  database.queryOne(
    `SELECT count(*) AS member_count, count(*) FILTER (WHERE is_admin) AS admin_count
     FROM group_members WHERE group_id = $1 AND user_id <> $2`,
    [groupId, userId],
  );

/** An existing member can gain the admin role here, but never loses it. */
export const upsertMember = (transaction, { groupId, userId, isAdmin }) =>
  transaction.query(
    `INSERT INTO group_members (group_id, user_id, is_admin) VALUES ($1, $2, $3)
     ON CONFLICT (group_id, user_id) DO UPDATE SET is_admin = true WHERE excluded.is_admin`,
    [groupId, userId, isAdmin],
  );

export const deleteMember = (transaction, groupId, userId) =>
  transaction.query(
    'DELETE FROM group_members WHERE group_id = $1 AND user_id = $2',
    [groupId, userId],
  );

export const promoteEarliestMember = (transaction, groupId) =>
  transaction.query(
    `UPDATE group_members SET is_admin = true WHERE id = (
       SELECT id FROM group_members WHERE group_id = $1 ORDER BY created_at, id LIMIT 1)`,
    [groupId],
  );

export const listMemberUserIds = (database, groupId) =>
  database.queryColumn(
    'SELECT user_id FROM group_members WHERE group_id = $1',
    [groupId],
  );

/** Selects everyone else who is in a group with the user id in $1. */
export const GROUP_PEER_IDS_QUERY = `
  SELECT DISTINCT peer.user_id
  FROM group_members own JOIN group_members peer USING (group_id)
  WHERE own.user_id = $1 AND peer.user_id <> $1`;

/** Changes nothing if the group would have no admin left. */
export const demoteMember = (transaction, groupId, userId) =>
  transaction.query(
    `UPDATE group_members SET is_admin = false WHERE group_id = $1 AND user_id = $2
       AND EXISTS (SELECT 1 FROM group_members WHERE group_id = $1 AND user_id <> $2 AND is_admin)`,
    [groupId, userId],
  );
