import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { ColorDot } from '../display/ColorDot.js';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';

export const Legend = ({ items, style }) => (
  <View style={[styles.legend, style]}>
    {items.map(item => (
      <Row key={item.label} gap="xs">
        <ColorDot color={item.color} style={styles.dot} />
        <AppText variant="caption" tone="secondary">
          {item.label}
        </AppText>
        {item.value ? <AppText variant="badge">{item.value}</AppText> : null}
      </Row>
    ))}
  </View>
);

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  dot: { marginRight: spacing.xxs },
});
