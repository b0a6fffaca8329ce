import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useRideHorseName } from '../../hooks/rides/useRides.js';
import {
  formatRideStart,
  formatRideTitle,
  formatRideTotals,
} from '../../utils/rideText.js';
import { AppText, Badge, Card, Row, Stack } from '../index.js';
import { RouteThumbnail } from './RouteThumbnail.js';

export const RideSummaryRow = ({ ride, hasHorseName = true }) => {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const horseName = useRideHorseName(ride);
  const isOwnRide = ride.userId === useCurrentUser().id;

  return (
    <Card
      testID="ride-row"
      style={styles.card}
      onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
    >
      <Row gap="md">
        <RouteThumbnail polylines={ride.route} size={60} />
        <Stack gap="xxs" isFlexible>
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {isOwnRide
              ? formatRideStart(ride)
              : `${formatRideStart(ride)} · ${ride.riderName}`}
          </AppText>
          <AppText variant="button" numberOfLines={1}>
            {hasHorseName ? horseName : formatRideTitle(ride)}
          </AppText>
          <AppText variant="detail">{formatRideTotals(ride)}</AppText>
        </Stack>
        {ride.isLesson && hasHorseName && (
          <Stack>
            <Badge label={t('lesson')} tone="success" />
          </Stack>
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { padding: spacing.md } });
