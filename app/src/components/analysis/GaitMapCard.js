import { GAITS } from '@hoofspoor/shared/track/gaits.js';
import { useMemo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { colors, gaitColors, spacing } from '../../constants/theme.js';
import { formatGait } from '../../utils/analysisText.js';
import { Card, Legend } from '../index.js';
import { ROUTE_LINE_WIDTH, buildMarker } from '../rides/routeLayers.js';
import { RouteView } from '../rides/RouteView.js';

const MAP_HEIGHT_RATIO = 0.23;

/** The route coloured by gait, with a marker at `cursorPoint`. */
export const GaitMapCard = ({ gaitLines, cursorPoint }) => {
  const height = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  const lines = useMemo(
    () =>
      gaitLines.map(({ gait, points }) => ({
        points,
        color: gaitColors[gait],
        width: ROUTE_LINE_WIDTH,
      })),
    [gaitLines],
  );
  const legendItems = GAITS.filter(gait =>
    gaitLines.some(line => line.gait === gait),
  ).map(gait => ({
    label: formatGait(gait),
    color: gaitColors[gait],
  }));

  return (
    <Card isPadded={false} gap="none">
      <RouteView
        lines={lines}
        markers={[buildMarker('cursor', cursorPoint, colors.ink)]}
        style={{ height }}
      />
      <View style={styles.legend}>
        <Legend items={legendItems} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  legend: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
