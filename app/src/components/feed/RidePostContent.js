import { decodeRoute } from '@hoofspoor/shared/track/route.js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { useOpenSharedRide } from '../../hooks/groups/useSharedRides.js';
import { formatHorseAndStart, formatRideTotals } from '../../utils/rideText.js';
import { AppText, Card, Stack } from '../index.js';
import { PlainRouteView } from '../rides/PlainRouteView.js';
import { buildRouteLines } from '../rides/routeLayers.js';

export const RidePostContent = ({ post: { ride }, group }) => {
  const openRide = useOpenSharedRide();
  const lines = useMemo(
    () => buildRouteLines(decodeRoute(ride.route)),
    [ride.route],
  );

  return (
    <Card
      isDark
      isPadded={false}
      gap="none"
      onPress={() => openRide(ride.id, group.id)}
    >
      {lines.length > 0 && (
        <View aria-hidden style={styles.map}>
          <PlainRouteView lines={lines} />
        </View>
      )}
      <Stack gap="xxs" style={styles.panel}>
        <AppText variant="detail" tone="secondary">
          {formatHorseAndStart(ride)}
        </AppText>
        <AppText variant="section">{formatRideTotals(ride)}</AppText>
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  map: { height: 160 },
  panel: { padding: spacing.lg },
});
