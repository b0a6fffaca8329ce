import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { toneColors } from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';
import { useSurface } from '../layout/Surface.js';
import { useProgress } from './useProgress.js';

const MIN_LARGE_RING_SIZE = 120;

/** `children` replace the `value` text. */
export const ScoreRing = ({
  progress,
  value,
  caption,
  label,
  tone = 'accent',
  color = toneColors[tone],
  size = 140,
  testID,
  children,
}) => {
  const surface = useSurface();
  const { fraction, accessibilityProps } = useProgress(progress, label);
  const strokeWidth = size / 12;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth,
    fill: 'none',
  };

  return (
    <View
      style={[styles.ring, { width: size, height: size, padding: strokeWidth }]}
      testID={testID}
      {...accessibilityProps}
    >
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle stroke={surface.control} {...circleProps} />
          {fraction > 0 && (
            <Circle
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
              {...circleProps}
            />
          )}
        </Svg>
      </View>
      {children ?? (
        <AppText
          variant={size >= MIN_LARGE_RING_SIZE ? 'title' : 'button'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </AppText>
      )}
      {caption ? (
        <AppText variant="caption" tone="secondary" isCentered>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
