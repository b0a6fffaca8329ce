import { MIN_TRIMMED_DURATION_S } from '@hoofspoor/shared/track/trim.js';
import { trailType } from '@hoofspoor/shared/trails.js';
import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useGpxExport } from '../../hooks/rides/useGpx.js';
import { useRecord } from '../../hooks/data/useRecords.js';
import { useRideHorseName } from '../../hooks/rides/useRides.js';
import { useRideRouteLoader } from '../../hooks/rides/useRideTrack.js';
import { formatDate } from '../../utils/format.js';
import { ListGroup, ListRow } from '../index.js';
import { SaveTrailSheet } from './SaveTrailSheet.js';

/** The rows on Ride detail that act on the ride's route. */
export const RideRouteActions = ({ ride }) => {
  const { t } = useTranslation('trails');
  const navigation = useNavigation();
  const isOwnRide = ride.userId === useCurrentUser().id;
  const { isUnlocked, guardAction } = useFeatureGate('trails');
  const loadRoute = useRideRouteLoader(ride);
  const { record: followedTrail } = useRecord(trailType, ride.trailId);
  const horseName = useRideHorseName(ride);
  const exportGpx = useGpxExport();
  const [trailRoute, setTrailRoute] = useState(null);

  const hasRoute = ride.route.length > 0;
  const canTrim =
    isOwnRide &&
    (Boolean(ride.trim) ||
      (ride.source !== 'manual' && ride.durationS > MIN_TRIMMED_DURATION_S));
  if (!hasRoute && !canTrim) {
    return null;
  }

  const openTrail = trail =>
    navigation.navigate('TrailDetail', { trailId: trail.id });
  const openTrailSheet = async () => setTrailRoute(await loadRoute());
  const exportRide = async () =>
    exportGpx({
      name: `${horseName} ${formatDate(ride.startedAt)}`,
      route: await loadRoute(),
    });

  return (
    <>
      <ListGroup>
        {followedTrail && (
          <ListRow
            icon={Signpost}
            title={followedTrail.name}
            subtitle={t('ride.followed')}
            onPress={() => openTrail(followedTrail)}
          />
        )}
        {hasRoute && (
          <ListRow
            icon={BookmarkPlus}
            title={t('saveAsTrail')}
            isLocked={!isUnlocked}
            onPress={guardAction(openTrailSheet)}
          />
        )}
        {canTrim && (
          <ListRow
            icon={Scissors}
            title={t('analysis:trim.title')}
            badge={ride.trim ? t('analysis:trim.badge') : undefined}
            onPress={() => navigation.navigate('TrimRide', { rideId: ride.id })}
          />
        )}
        {hasRoute && (
          <ListRow
            icon={Share}
            title={t('gpx:export')}
            hasChevron={false}
            onPress={exportRide}
          />
        )}
      </ListGroup>
      {trailRoute && (
        <SaveTrailSheet
          route={trailRoute}
          onSaved={openTrail}
          onClose={() => setTrailRoute(null)}
        />
      )}
    </>
  );
};
