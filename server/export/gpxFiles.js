import { toSastDate } from '@hoofspoor/shared/dates.js';
import { writeGpx } from '@hoofspoor/shared/gpx/writeGpx.js';
import { decodeTrack } from '@hoofspoor/shared/track/codec.js';
import { decodeTrailRoute } from '@hoofspoor/shared/track/trailRoute.js';
import { listOwnedTrails, listTrackedRides } from '../queries/accountExport.js';
import { findRideTrack } from '../queries/rides.js';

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
  for (const ride of await listTrackedRides(database, userId)) {
    const storedTrack = await findRideTrack(database, ride.id);
    // Null if the ride was deleted during the export.
    if (storedTrack) {
      const date = toSastDate(ride.startedAt);
      yield {
        name: `rides/${date}-${ride.id}.gpx`,
        content: writeGpx({
          name: [date, ride.horseName].filter(Boolean).join(' '),
          route: decodeTrack(storedTrack.track).segments.map(
            segment => segment.points,
          ),
        }),
      };
    }
  }
}
