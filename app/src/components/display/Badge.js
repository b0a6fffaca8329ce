import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';
import { useSurface } from '../layout/Surface.js';

export const Badge = ({ label, tone = 'neutral', icon: Icon, style }) => {
  const surface = useSurface();
  return (
    // The outer row keeps the pill at its content's width in any parent.
    <Row style={[styles.container, style]}>
      <Row
        gap="xs"
        style={[styles.pill, { backgroundColor: surface.tint[tone] }]}
      >
        {Icon ? (
          <Icon size={12} color={surface.text[tone]} strokeWidth={2.8} />
        ) : null}
        <AppText variant="badge" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1 },
});
