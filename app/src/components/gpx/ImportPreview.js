import {
  MAX_MAP_POINTS,
  getTrackRoute,
  simplifyRoute,
} from '@hoofspoor/shared/track/route.js';
import { measureRouteM } from '@hoofspoor/shared/track/trailRoute.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { translateError } from '../../i18n/i18n.js';
import { formatDateTime } from '../../utils/format.js';
import { Banner } from '../index.js';
import { RouteCard } from '../rides/RouteCard.js';

const MAP_HEIGHT_RATIO = 0.28;

const DuplicateBanner = ({ duplicate: { ride, isDraft } }) => {
  const { t } = useTranslation('gpx');
  const navigation = useNavigation();
  const openRide = () =>
    isDraft
      ? navigation.navigate('UnsavedRides')
      : navigation.navigate('RideDetail', { rideId: ride.id });

  return (
    <Banner
      tone="warning"
      title={t('import.duplicateTitle')}
      message={t(isDraft ? 'import.duplicateDraft' : 'import.duplicateSaved', {
        date: formatDateTime(ride.startedAt),
      })}
      actionLabel={t('import.openDuplicate')}
      onAction={openRide}
    />
  );
};

/** `selection` is a readable file from useGpxPicker. */
export const ImportPreview = ({ selection }) => {
  const { t } = useTranslation('gpx');
  const { filename, name, route, track, summary, duplicate, rideErrorCode } =
    selection;
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  const mapRoute = useMemo(
    () => simplifyRoute(track ? getTrackRoute(track) : route, MAX_MAP_POINTS),
    [track, route],
  );

  return (
    <>
      {duplicate && <DuplicateBanner duplicate={duplicate} />}
      {rideErrorCode && (
        <Banner
          title={t('import.trailOnly')}
          message={translateError(rideErrorCode)}
        />
      )}
      <RouteCard
        route={mapRoute}
        caption={summary ? formatDateTime(summary.startedAt) : filename}
        title={name}
        distanceM={summary?.distanceM ?? measureRouteM(route)}
        durationS={summary?.durationS}
        mapStyle={{ height: mapHeight }}
      />
    </>
  );
};
