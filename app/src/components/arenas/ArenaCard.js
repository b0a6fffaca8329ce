import {
  formatTimeRange,
  listDaySlots,
  suggestBookingTimes,
} from '@hoofspoor/shared/arenas.js';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { kindColors, toneColors } from '../../constants/theme.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useSastToday } from '../../hooks/useToday.js';
import { describeBooking, getBookingBadge } from '../../utils/arenaText.js';
import { AgendaRow, AppText, Card, IconButton, Row, Stack } from '../index.js';
import { OccupancyBar } from './OccupancyBar.js';

/** One arena's free and taken times on `date`. Only a manager passes `onEdit`. */
export const ArenaCard = ({ arena, date, bookings, onEdit }) => {
  const { t } = useTranslation('arenas');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isBookable = date >= useSastToday();
  const slots = listDaySlots(arena, date, bookings);

  const getColor = booking => {
    if (booking.kind === 'block') {
      return toneColors.neutral;
    }
    return booking.userId === user.id ? toneColors.accent : kindColors.booking;
  };

  const bookSlot = slot =>
    navigation.navigate('ArenaBookingForm', {
      stableId: arena.stableId,
      defaultValues: {
        arenaId: arena.id,
        ...suggestBookingTimes(slot, Date.now()),
      },
    });

  const renderFreeSlot = slot => (
    <AgendaRow
      key={slot.startsAt}
      color={toneColors.success}
      title={formatTimeRange(slot)}
      subtitle={t('slots.free')}
      value={isBookable ? t('slots.book') : undefined}
      onPress={isBookable ? () => bookSlot(slot) : undefined}
    />
  );

  const renderBooking = booking => (
    <AgendaRow
      key={booking.id}
      color={getColor(booking)}
      title={formatTimeRange(booking)}
      subtitle={describeBooking(booking, user.id)}
      badge={getBookingBadge(booking)}
      onPress={
        onEdit || booking.userId === user.id
          ? () => navigation.navigate('ArenaBooking', { bookingId: booking.id })
          : undefined
      }
    />
  );

  return (
    <Card gap="sm">
      <Row>
        <Stack gap="none" isFlexible>
          <AppText variant="cardTitle" isHeading>
            {arena.name}
          </AppText>
          {arena.description ? (
            <AppText variant="detail" tone="secondary">
              {arena.description}
            </AppText>
          ) : null}
        </Stack>
        {onEdit ? (
          <IconButton
            icon={Pencil}
            size="small"
            label={t('arena.editNamed', { name: arena.name })}
            onPress={onEdit}
          />
        ) : null}
      </Row>
      <OccupancyBar arena={arena} slots={slots} getColor={getColor} />
      {slots.map(slot =>
        slot.booking ? renderBooking(slot.booking) : renderFreeSlot(slot),
      )}
    </Card>
  );
};
