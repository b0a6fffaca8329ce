import { rideType } from '@hoofspoor/shared/rides.js';
import { definePrefetchModule } from '../sync/prefetch.js';

const PREFETCHED_RIDE_COUNT = 30;

const downloadRecentTracks = async store => {
  const rides = await store.listRecords(rideType, {
    index: 'byDate',
    isDescending: true,
    limit: PREFETCHED_RIDE_COUNT,
  });
  for (const ride of rides) {
    if (ride.trackVersion && !(await store.rideTracks.hasTrack(ride))) {
      await store.rideTracks.downloadTrack(ride);
    }
  }
};

export const trackPrefetchModule = definePrefetchModule({
  name: 'trackPrefetch',
  prefetch: downloadRecentTracks,
});
