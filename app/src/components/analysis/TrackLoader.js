import { rideType } from '@hoofspoor/shared/rides.js';
import { getTrackRoute } from '@hoofspoor/shared/track/route.js';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';
import { useRideTrack } from '../../hooks/rides/useRideTrack.js';
import { EmptyState, ErrorState, LoadingState, Screen } from '../index.js';
import { RecordLoader } from '../records/RecordLoader.js';

export const NoRouteState = () => {
  const { t } = useTranslation('analysis');
  return (
    <EmptyState
      icon={RouteOff}
      title={t('noRoute.title')}
      message={t('noRoute.message')}
    />
  );
};

const RideTrackLoader = ({
  ride,
  title,
  isRouteOptional = false,
  children,
}) => {
  const { track, originalTrack, isLoading, error, refetch } =
    useRideTrack(ride);
  if (
    originalTrack &&
    (isRouteOptional || getTrackRoute(originalTrack).length > 0)
  ) {
    return children({ ride, track, originalTrack });
  }
  return (
    <Screen isDark hasCompactTitle title={title}>
      {isLoading && <LoadingState />}
      {error && <ErrorState error={error} onRetry={() => refetch()} />}
      {!isLoading && !error && <NoRouteState />}
    </Screen>
  );
};

/** Wraps a whole screen: calls `children({ride, track, originalTrack})` once loaded. */
export const TrackLoader = ({ rideId, ...props }) => (
  <RecordLoader recordType={rideType} id={rideId} isDark>
    {ride => <RideTrackLoader ride={ride} {...props} />}
  </RecordLoader>
);
