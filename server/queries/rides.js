import { defineTable } from './syncedTable.js';

// The horse's team sees figures and route. The last two columns replace their
// namesakes in rides.*, so that notes and photos reach the rider alone.
// horse_name is a fallback for a horse that the viewer no longer has: renaming
// a horse does not send its rides again.
export const rideTable = defineTable({
  name: 'rides',
  jsonFields: ['gaitSeconds', 'trim'],
  select: `
    SELECT rides.*, horses.name AS horse_name, rider.display_name AS rider_name,
      CASE WHEN rider.id = viewer.id THEN rides.notes END AS notes,
      CASE WHEN rider.id = viewer.id THEN rides.photo_keys ELSE '{}' END AS photo_keys
    FROM rides
    CROSS JOIN viewer
    JOIN users rider ON rider.id = rides.user_id
    LEFT JOIN horses ON horses.id = rides.horse_id`,
});

/** Returns `{track, trackVersion}` with `track` encoded, or null. Does not check access. */
export const findRideTrack = (database, rideId) =>
  database.queryOne(
    `SELECT ride_tracks.data AS track, rides.track_version
     FROM ride_tracks JOIN rides ON rides.id = ride_tracks.ride_id
     WHERE rides.id = $1`,
    [rideId],
  );

/** Like findRideTrack, but includes what a trim removed. */
export const findOriginalRideTrack = (database, rideId) =>
  database.queryOne(
    `SELECT coalesce(original_data, data) AS track, rides.track_version
     FROM ride_tracks JOIN rides ON rides.id = ride_tracks.ride_id
     WHERE rides.id = $1`,
    [rideId],
  );

export const upsertRideTrack = (
  transaction,
  rideId,
  encodedTrack,
  encodedOriginal = null,
) =>
  transaction.query(
    `INSERT INTO ride_tracks (ride_id, data, original_data) VALUES ($1, $2, $3)
     ON CONFLICT (ride_id) DO UPDATE SET data = excluded.data, original_data = excluded.original_data`,
    [rideId, encodedTrack, encodedOriginal],
  );
