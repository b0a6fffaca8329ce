export const listTrackedRideIds = (database, userId) =>
  database.queryColumn(
    `SELECT id FROM rides JOIN ride_tracks ON ride_id = id
     WHERE user_id = $1 ORDER BY started_at`,
    [userId],
  );

export const listRidesWithTracks = (database, rideIds) =>
  database.query(
    `SELECT rides.id, rides.started_at, horses.name AS horse_name, ride_tracks.data AS track
     FROM rides
     JOIN ride_tracks ON ride_tracks.ride_id = rides.id
     LEFT JOIN horses ON horses.id = rides.horse_id
     WHERE rides.id = ANY ($1) ORDER BY rides.started_at`,
    [rideIds],
  );

export const listOwnedTrails = (database, userId) =>
  database.query('SELECT id, name, polyline FROM trails WHERE owner_id = $1', [
    userId,
  ]);
