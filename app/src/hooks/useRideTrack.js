import {
  decodeRoute,
  getTrackRoute,
  simplifyRoute,
} from '@hoofspoor/shared/track/route.js';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { LOCAL_QUERY_KEY } from '../store/queryCache.js';
import { useAccountStore } from './useAccount.js';

const MAX_MAP_POINTS = 800;

/** Loads a ride's track from the phone, or downloads it. A manual ride has none. */
export const useRideTrack = ({ id, trackVersion }) => {
  const { rideTracks } = useAccountStore();
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'rideTrack', id, trackVersion],
    queryFn: () => rideTracks.loadTrack({ id, trackVersion }),
    enabled: Boolean(trackVersion),
    gcTime: 0,
    refetchOnReconnect: true,
    structuralSharing: false,
  });
  return { track: data ?? null, isLoading, error, refetch };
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
