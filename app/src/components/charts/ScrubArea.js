import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useServices } from '../../contexts/ServicesContext.js';
import { ChartReadout } from './ChartReadout.js';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Reports the touch's x offset to `onScrub` from the moment of contact. A
 * vertical drag fails the gesture, so the page still scrolls. Screen readers
 * adjust it as a slider, which calls `onStep` with 1 or -1.
 */
export const ScrubArea = ({
  label,
  valueText,
  position = 0,
  height,
  onScrub,
  onStep,
  onWidthChange,
  children,
}) => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const gesture = usePanGesture({
    // The callbacks set React state, so they run on the JavaScript thread.
    disableReanimated: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-10, 10],
    onBegin: event => {
      haptics.playTap();
      onScrub(event.x);
    },
    onUpdate: event => onScrub(event.x),
  });

  return (
    <View
      style={styles.container}
      onLayout={event => onWidthChange(event.nativeEvent.layout.width)}
    >
      <ChartReadout text={valueText} position={position} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          // iOS derives no adjustable trait from role="slider".
          accessibilityRole="adjustable"
          aria-label={label ?? t('labels.chart')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(position * 100)}
          aria-valuetext={valueText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={event =>
            onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={{ height }}
        >
          <View style={[StyleSheet.absoluteFill, styles.plot]}>{children}</View>
        </View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  plot: { pointerEvents: 'none' },
});
