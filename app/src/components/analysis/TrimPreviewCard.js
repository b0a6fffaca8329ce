import {
  MAX_MAP_POINTS,
  getTrackRoute,
  simplifyRoute,
} from '@hoofspoor/shared/track/route.js';
import { useMemo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { colors, spacing } from '../../constants/theme.js';
import { Card } from '../index.js';
import { RideFigures } from '../rides/RideFigures.js';
import { buildEndpointMarkers, buildRouteLines } from '../rides/routeLayers.js';
import { RouteView } from '../rides/RouteView.js';

const MAP_HEIGHT_RATIO = 0.24;

/** Cuts a simplified `line` of timed points exactly at two samples. */
const clipLine = (line, first, last) => {
  const isOnLine = ({ t }) => t >= line[0].t && t <= line[line.length - 1].t;
  const between = line.filter(({ t }) => t > first.t && t < last.t);
  return [first, ...between, last].filter(isOnLine);
};

/** The kept part in white over the whole route in grey, with its totals. */
export const TrimPreviewCard = ({
  originalTrack,
  firstSample,
  lastSample,
  durationS,
}) => {
  const height = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  const route = useMemo(
    () => simplifyRoute(getTrackRoute(originalTrack), MAX_MAP_POINTS),
    [originalTrack],
  );
  const lines = useMemo(() => {
    const keptRoute = route
      .map(line => clipLine(line, firstSample, lastSample))
      .filter(line => line.length > 1);
    return [
      ...buildRouteLines(route, { color: colors.secondary }),
      ...buildRouteLines(keptRoute),
    ];
  }, [route, firstSample, lastSample]);

  return (
    <Card isPadded={false} gap="none">
      <RouteView
        lines={lines}
        markers={buildEndpointMarkers([[firstSample, lastSample]])}
        style={{ height }}
      />
      <View style={styles.figures}>
        <RideFigures
          distanceM={lastSample.distanceM - firstSample.distanceM}
          durationS={durationS}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({ figures: { padding: spacing.lg } });
