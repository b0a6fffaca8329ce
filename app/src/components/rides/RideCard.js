import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import {
  formatDateTime,
  formatKilometres,
  formatStopwatch,
} from '../../utils/format.js';
import { formatRideTitle } from '../../utils/rideText.js';
import { AppText, Card, FigureRow, Stack } from '../index.js';
import { buildEndpointMarkers, buildRouteLines } from './routeLayers.js';
import { RouteMap } from './RouteMap.js';

/** A ride's map, title and main figures. `route` is decoded and memoised. */
export const RideCard = ({ ride, route, children }) => {
  const { t } = useTranslation('rides');
  const lines = useMemo(() => buildRouteLines(route), [route]);
  const hasDistance = ride.distanceM > 0;

  return (
    <Card isDark isHero isPadded={false} gap="none">
      {route.length > 0 && (
        <RouteMap lines={lines} markers={buildEndpointMarkers(route)} />
      )}
      <Stack gap="lg" style={styles.panel}>
        <Stack gap="xs">
          <AppText variant="detail" tone="secondary">
            {formatDateTime(ride.startedAt)}
          </AppText>
          <AppText variant="heading" isHeading>
            {formatRideTitle(ride)}
          </AppText>
        </Stack>
        <FigureRow
          testID="ride-figures"
          figures={[
            hasDistance && {
              label: t('figures.distance'),
              value: formatKilometres(ride.distanceM),
              unit: t('units.km'),
            },
            {
              label: t('figures.duration'),
              value: formatStopwatch(ride.durationS),
            },
            hasDistance && {
              label: t('figures.averageSpeed'),
              value: ride.avgSpeedKmh.toFixed(1),
              unit: t('units.kmh'),
            },
          ]}
        />
        {children}
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({ panel: { padding: spacing.xl } });
