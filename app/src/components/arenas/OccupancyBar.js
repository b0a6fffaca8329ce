import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme.js';
import { AppText, Row, Stack, useSurface } from '../index.js';

/** Draws a day's `slots` to scale. `getColor(booking)` colours the taken ones. */
export const OccupancyBar = ({ arena, slots, getColor }) => {
  const surface = useSurface();
  return (
    <Stack gap="xs" aria-hidden>
      <Row gap="xxs" style={styles.bar}>
        {slots.map(({ startsAt, endsAt, booking }) => (
          <View
            key={booking?.id ?? startsAt}
            style={[
              styles.segment,
              {
                flex: Date.parse(endsAt) - Date.parse(startsAt),
                backgroundColor: booking
                  ? getColor(booking)
                  : surface.tint.success,
              },
            ]}
          />
        ))}
      </Row>
      <Row justify="space-between">
        <AppText variant="caption" tone="secondary">
          {arena.openingTime}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {arena.closingTime}
        </AppText>
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({
  bar: { borderRadius: radii.pill, overflow: 'hidden' },
  segment: { height: spacing.md },
});
