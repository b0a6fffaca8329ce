import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';

/** Tick labels at their `yScale` offsets. The column is as wide as its longest label. */
export const ChartYAxis = memo(
  ({ ticks, yScale, height, minWidth, formatTick }) => (
    <View aria-hidden style={{ height, minWidth }}>
      {ticks.map(tick => (
        <View key={tick} style={[styles.tick, { top: yScale(tick) }]}>
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {formatTick(tick)}
          </AppText>
        </View>
      ))}
    </View>
  ),
);

const styles = StyleSheet.create({
  // The margins cancel the height, so each tick is centred on its own `top`.
  tick: {
    height: spacing.xxl,
    marginVertical: -spacing.xxl / 2,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
