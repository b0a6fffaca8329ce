import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors, radii } from '../../constants/theme.js';
import { useSurface } from '../layout/Surface.js';

const DOT_SIZE = 14;
const TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: '50ms',
};

/** `top` is null over a gap, where the cursor has no dot. */
export const ChartCursor = ({ left, top, color }) => {
  const surface = useSurface();
  return (
    <Animated.View
      style={[
        styles.line,
        TRANSITION,
        {
          backgroundColor: surface.text.secondary,
          transform: [{ translateX: left }],
        },
      ]}
    >
      {top !== null && (
        <Animated.View
          style={[
            styles.dot,
            TRANSITION,
            { backgroundColor: color, transform: [{ translateY: top }] },
          ]}
        />
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -0.5,
    width: 1,
    alignItems: 'center',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.white,
  },
});
