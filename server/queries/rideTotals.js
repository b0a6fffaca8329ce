const TOTALS_COLUMNS = `
  count(*) AS ride_count,
  coalesce(sum(distance_m), 0) AS distance_m,
  coalesce(sum(duration_s), 0) AS duration_s`;

/** Excludes manual rides. */
export const getLifetimeTotals = (database, userId) =>
  database.queryOne(
    `SELECT ${TOTALS_COLUMNS} FROM rides WHERE user_id = $1 AND source <> 'manual'`,
    [userId],
  );

/** One row per member who chose to appear on the group's boards, by name. */
export const listBoardTotals = (database, groupId, { startsAt, endsAt }) =>
  database.query(
    `SELECT member.user_id, users.display_name, totals.*
     FROM group_members member
     JOIN users ON users.id = member.user_id
     CROSS JOIN LATERAL (
       SELECT ${TOTALS_COLUMNS} FROM rides
       WHERE user_id = member.user_id AND started_at >= $2 AND started_at < $3
     ) totals
     WHERE member.group_id = $1 AND member.is_on_board
     ORDER BY users.display_name, member.user_id`,
    [groupId, startsAt, endsAt],
  );

/** Oldest first. */
export const listRideFigures = (database, userIds, { startsAt, endsAt }) =>
  database.query(
    `SELECT user_id, started_at, distance_m, duration_s FROM rides
     WHERE user_id = ANY ($1) AND started_at >= $2 AND started_at < $3
     ORDER BY started_at`,
    [userIds, startsAt, endsAt],
  );
