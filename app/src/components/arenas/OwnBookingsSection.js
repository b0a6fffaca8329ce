import { arenaBookingType, formatTimeRange } from '@hoofspoor/shared/arenas.js';
import { toSastDate, toSastInstant } from '@hoofspoor/shared/dates.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useRecords } from '../../hooks/data/useRecords.js';
import { useSastToday } from '../../hooks/useToday.js';
import { getBookingBadge } from '../../utils/arenaText.js';
import { formatRelativeDay } from '../../utils/format.js';
import { AgendaRow, AppText, Section } from '../index.js';

export const OwnBookingsSection = ({ stableId }) => {
  const { t } = useTranslation('arenas');
  const navigation = useNavigation();
  const { records } = useRecords(arenaBookingType, {
    index: 'byUser',
    prefix: [useCurrentUser().id],
    from: toSastInstant(useSastToday()),
  });
  const bookings = records.filter(booking => booking.stableId === stableId);

  return (
    <Section title={t('own.title')}>
      {bookings.map(booking => (
        <AgendaRow
          key={booking.id}
          kind="booking"
          title={booking.arenaName}
          subtitle={`${formatRelativeDay(toSastDate(booking.startsAt))} · ${formatTimeRange(booking)}`}
          badge={getBookingBadge(booking)}
          onPress={() =>
            navigation.navigate('ArenaBooking', { bookingId: booking.id })
          }
        />
      ))}
      {bookings.length === 0 ? (
        <AppText tone="secondary">{t('own.empty')}</AppText>
      ) : null}
    </Section>
  );
};
