import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { AppText, Card, Stack } from '../index.js';
import { RideFigures } from './RideFigures.js';
import { buildEndpointMarkers, buildRouteLines } from './routeLayers.js';
import { RouteView } from './RouteView.js';

/** A map over a title and main figures. `route` is simplified and memoised. */
export const RouteCard = ({
  route,
  caption,
  title,
  distanceM,
  durationS,
  mapStyle,
  children,
}) => {
  const lines = useMemo(() => buildRouteLines(route), [route]);

  return (
    <Card isDark isHero isPadded={false} gap="none">
      {route.length > 0 && (
        <RouteView
          lines={lines}
          markers={buildEndpointMarkers(route)}
          style={mapStyle}
        />
      )}
      <Stack gap="lg" style={styles.panel}>
        <Stack gap="xs">
          <AppText variant="detail" tone="secondary">
            {caption}
          </AppText>
          <AppText variant="heading" isHeading>
            {title}
          </AppText>
        </Stack>
        <RideFigures distanceM={distanceM} durationS={durationS} />
        {children}
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({ panel: { padding: spacing.xl } });
