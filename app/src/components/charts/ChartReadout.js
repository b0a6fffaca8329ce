import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';
import { useSurface } from '../layout/Surface.js';

/** A pill above the plot. `position` (0–1) aligns it with the cursor without overflowing. */
export const ChartReadout = ({ text, position = 0 }) => {
  const surface = useSurface();
  return (
    <Row gap="none" style={styles.track}>
      <View style={{ flexGrow: position }} />
      {text ? (
        <View style={[styles.pill, { backgroundColor: surface.text.primary }]}>
          <AppText variant="badge" tone="inverse" numberOfLines={1}>
            {text}
          </AppText>
        </View>
      ) : null}
      <View style={{ flexGrow: 1 - position }} />
    </Row>
  );
};

const styles = StyleSheet.create({
  track: { minHeight: spacing.xl },
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
