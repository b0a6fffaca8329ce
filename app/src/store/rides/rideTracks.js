import { rideType } from '@hoofspoor/shared/rides.js';
import { decodeTrack } from '@hoofspoor/shared/track/codec.js';

const DOWNLOAD_EXTRA_TIMEOUT_MS = 60000;

export const buildStoreTrackStatement = (
  { id, trackVersion },
  encodedTrack,
) => [
  'INSERT OR REPLACE INTO ride_tracks (ride_id, version, data) VALUES (?, ?, ?)',
  [id, trackVersion, encodedTrack],
];

export const DELETE_ORPHANED_TRACKS_STATEMENT = [
  `DELETE FROM ride_tracks
   WHERE ride_id NOT IN (SELECT id FROM ride_drafts)
     AND NOT EXISTS (SELECT 1 FROM records WHERE records.id = ride_id)`,
  [],
];

const createRideTracks = ({ store, services }) => {
  const { api, database } = store;

  // The rider's own track is the untrimmed one, which never changes. Another
  // rider's is downloaded once per `trackVersion`.
  const hasTrack = async ({ id, userId, trackVersion }) => {
    const [row] = await database.query(
      'SELECT version FROM ride_tracks WHERE ride_id = ?',
      [id],
    );
    return (
      Boolean(row) && (userId === store.userId || row.version >= trackVersion)
    );
  };

  const readTrack = async ({ id }) => {
    const [row] = await database.query(
      'SELECT data FROM ride_tracks WHERE ride_id = ?',
      [id],
    );
    return decodeTrack(row.data);
  };

  const downloadTrack = async ({ id }) => {
    const response = await api.sendRequest({
      method: 'GET',
      path: `${rideType.path}/${id}/track`,
      extraTimeoutMs: DOWNLOAD_EXTRA_TIMEOUT_MS,
    });
    const track = decodeTrack(response.track);
    await database.executeBatch([
      buildStoreTrackStatement(
        { id, trackVersion: response.trackVersion },
        response.track,
      ),
    ]);
    return track;
  };

  /** Returns the track of a ride or draft. */
  const loadTrack = async ride =>
    (await hasTrack(ride)) ? readTrack(ride) : downloadTrack(ride);

  store.subscribe(event => {
    if (event.kind === 'synced' && event.hasChanges) {
      database
        .executeBatch([DELETE_ORPHANED_TRACKS_STATEMENT])
        .catch(services.crashReports.recordError);
    }
  });

  return { hasTrack, downloadTrack, loadTrack };
};

export const rideTracksModule = {
  name: 'rideTracks',
  migrations: [
    {
      name: 'ride-tracks-1',
      statements: [
        `CREATE TABLE ride_tracks (
          ride_id TEXT PRIMARY KEY, version INTEGER NOT NULL, data TEXT NOT NULL)`,
      ],
    },
  ],
  createModule: createRideTracks,
};
