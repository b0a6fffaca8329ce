import { splitIntoChunks } from '@hoofspoor/shared/arrays.js';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import { writeGpx } from '@hoofspoor/shared/gpx/writeGpx.js';
import { decodeTrack } from '@hoofspoor/shared/track/codec.js';
import { decodeTrailRoute } from '@hoofspoor/shared/track/trailRoute.js';
import {
  listOwnedTrails,
  listRidesWithTracks,
  listTrackedRideIds,
} from '../queries/accountExport.js';

// Bounds the memory of an export: one track can exceed 1 MB.
const TRACKS_PER_QUERY = 40;

/** Yields a GPX file for each of the user's own trails and tracked rides. */
export async function* listGpxFiles({ database }, userId) {
  for (const { id, name, polyline } of await listOwnedTrails(
    database,
    userId,
  )) {
    yield {
      name: `trails/${id}.gpx`,
      content: writeGpx({ name, route: decodeTrailRoute(polyline) }),
    };
  }
  const rideIds = await listTrackedRideIds(database, userId);
  for (const chunk of splitIntoChunks(rideIds, TRACKS_PER_QUERY)) {
    for (const ride of await listRidesWithTracks(database, chunk)) {
      const date = toSastDate(ride.startedAt);
      yield {
        name: `rides/${date}-${ride.id}.gpx`,
        content: writeGpx({
          name: [date, ride.horseName].filter(Boolean).join(' '),
          route: decodeTrack(ride.track).segments.map(({ points }) => points),
        }),
      };
    }
  }
}
