import { decodeRoute } from '@hoofspoor/shared/track/route.js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii } from '../../constants/theme.js';
import { HoofprintMark } from '../index.js';
import { createViewport } from './routeViewport.js';

const buildThumbnailPath = (polylines, size) => {
  const route = decodeRoute(polylines);
  const { buildPath } = createViewport(route.flat(), {
    width: size,
    height: size,
    padding: size / 6,
  });
  return route.map(buildPath).join('');
};

/** A small square picture of `polylines`, such as a ride's `route`. */
export const RouteThumbnail = ({ polylines, size = 56 }) => {
  const path = useMemo(
    () => (polylines.length > 0 ? buildThumbnailPath(polylines, size) : null),
    [polylines, size],
  );
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {path ? (
        <Svg width={size} height={size}>
          <Path
            d={path}
            fill="none"
            stroke={colors.white}
            strokeWidth={1.75}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <HoofprintMark size={size / 2} color={colors.onDarkSecondary} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.mapCanvas,
  },
});
