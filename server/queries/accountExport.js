export const listTrackedRides = (database, userId) =>
  database.query(
    `SELECT rides.id, rides.started_at, horses.name AS horse_name
     FROM rides LEFT JOIN horses ON horses.id = rides.horse_id
     WHERE rides.user_id = $1 AND rides.track_version IS NOT NULL
     ORDER BY rides.started_at`,
    [userId],
  );

export const listOwnedTrails = (database, userId) =>
  database.query('SELECT id, name, polyline FROM trails WHERE owner_id = $1', [
    userId,
  ]);
