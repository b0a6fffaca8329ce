import { createProjection } from '@hoofspoor/shared/track/geometry.js';
import { range } from 'd3-array';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, spacing } from '../../constants/theme.js';
import { formatDistance, formatMetres } from '../../utils/format.js';
import { AppText } from '../index.js';
import { chooseScaleLengthM, createViewport } from './routeViewport.js';

const GRID_SPACING = 36;
const PADDING = 40;
const MAX_SCALE_WIDTH = 90;
const MARKER_RADIUS = 7;

const buildGridPath = ({ width, height }) =>
  [
    ...range(GRID_SPACING / 2, width, GRID_SPACING).map(
      x => `M${x} 0V${height}`,
    ),
    ...range(GRID_SPACING / 2, height, GRID_SPACING).map(
      y => `M0 ${y}H${width}`,
    ),
  ].join('');

const listFittedPositions = ({ lines, followPoint, followRadiusM }) => {
  if (followPoint && followRadiusM) {
    const { unproject } = createProjection(followPoint);
    return [-followRadiusM, followRadiusM].map(offsetM =>
      unproject({ x: offsetM, y: offsetM }),
    );
  }
  return lines.flatMap(line => line.points).concat(followPoint ?? []);
};

const buildDrawing = ({ lines, followPoint, followRadiusM }, size) => {
  const positions = listFittedPositions({ lines, followPoint, followRadiusM });
  if (size.width === 0 || positions.length === 0) {
    return null;
  }
  const viewport = createViewport(positions, {
    ...size,
    padding: Math.min(PADDING, size.height / 5),
  });
  return {
    viewport,
    paths: lines.map(line => ({
      ...line,
      path: viewport.buildPath(line.points),
    })),
  };
};

// Its own Svg, so that moving a marker does not draw every line again.
const LineLayer = memo(({ drawing, size }) => (
  <Svg width={size.width} height={size.height}>
    <Path d={buildGridPath(size)} stroke={colors.white} strokeOpacity={0.06} />
    {drawing?.paths.map(({ path, color, width }, index) => (
      <Path
        key={index}
        testID="route-line"
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ))}
  </Svg>
));

const ScaleBar = ({ pointsPerMetre }) => {
  const lengthM = chooseScaleLengthM(MAX_SCALE_WIDTH / pointsPerMetre);
  return (
    <View style={styles.scale}>
      <AppText variant="caption" tone="secondary">
        {lengthM < 1000 ? formatMetres(lengthM) : formatDistance(lengthM, 0)}
      </AppText>
      <View style={[styles.scaleBar, { width: lengthM * pointsPerMetre }]} />
    </View>
  );
};

/**
 * Draws a route without map tiles. It fits the lines and `followPoint`, or only
 * `followRadiusM` around that point.
 */
export const PlainRouteView = ({
  lines,
  markers = [],
  followPoint,
  followRadiusM,
}) => {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const drawing = useMemo(
    () => buildDrawing({ lines, followPoint, followRadiusM }, size),
    [lines, followPoint, followRadiusM, size],
  );

  return (
    <View
      style={styles.canvas}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <LineLayer drawing={drawing} size={size} />
      <Svg width={size.width} height={size.height} style={styles.markerLayer}>
        {drawing &&
          markers.map(marker => {
            const { x, y } = drawing.viewport.projectToScreen(marker);
            return (
              <Circle
                key={marker.id}
                testID={`route-marker-${marker.id}`}
                cx={x}
                cy={y}
                r={MARKER_RADIUS}
                fill={marker.color}
                stroke={colors.white}
                strokeWidth={2.5}
              />
            );
          })}
      </Svg>
      {drawing && <ScaleBar pointsPerMetre={drawing.viewport.pointsPerMetre} />}
    </View>
  );
};

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: colors.mapCanvas,
  },
  markerLayer: { position: 'absolute' },
  scale: { position: 'absolute', left: spacing.xl, bottom: spacing.md },
  scaleBar: {
    height: 5,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.onDarkSecondary,
  },
});
