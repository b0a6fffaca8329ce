import { getTimedRoute } from '@hoofspoor/shared/track/profile.js';
import {
  MAX_MAP_POINTS,
  decodeRoute,
  getTrackRoute,
  simplifyRoute,
} from '@hoofspoor/shared/track/route.js';
import { trimTrack } from '@hoofspoor/shared/track/trim.js';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { LOCAL_QUERY_KEY } from '../../store/queryCache.js';
import { useAccountStore } from '../account/useAccount.js';

/**
 * Loads a ride's track from the phone, or downloads it. A manual ride has none.
 * `originalTrack` includes what a trim removed, for the user's own rides.
 */
export const useRideTrack = ({ id, userId, trackVersion, trim }) => {
  const { rideTracks } = useAccountStore();
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'rideTrack', id, trackVersion],
    queryFn: () => rideTracks.loadTrack({ id, userId, trackVersion }),
    enabled: Boolean(trackVersion),
    gcTime: 0,
    refetchOnReconnect: true,
    structuralSharing: false,
  });
  const track = useMemo(
    () => (data ? trimTrack(data, trim) : null),
    [data, trim],
  );
  return { track, originalTrack: data ?? null, isLoading, error, refetch };
};

/** Returns the ride's preview route until its track has loaded. */
export const useRideRoute = ride => {
  const { track } = useRideTrack(ride);
  return useMemo(
    () =>
      track
        ? simplifyRoute(getTrackRoute(track), MAX_MAP_POINTS)
        : decodeRoute(ride.route),
    [track, ride.route],
  );
};

/** Returns a function that loads the ride's full-resolution route, as trimmed. */
export const useRideRouteLoader = ride => {
  const { rideTracks } = useAccountStore();
  return async () =>
    getTimedRoute(trimTrack(await rideTracks.loadTrack(ride), ride.trim));
};
