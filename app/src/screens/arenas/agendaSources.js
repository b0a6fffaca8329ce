import { arenaBookingType, toBookingTimes } from '@hoofspoor/shared/arenas.js';
import { i18n } from '../../i18n/i18n.js';
import {
  describeBookingOwner,
  getBookingBadge,
} from '../../utils/arenaText.js';
import { defineStableSource } from '../../hooks/stable/useStableAgenda.js';

const toAgendaItem = (booking, subtitle) => {
  const { date, startTime } = toBookingTimes(booking);
  return {
    id: booking.id,
    kind: 'booking',
    date,
    time: startTime,
    horseId: booking.horseId,
    title: booking.arenaName,
    subtitle,
    badge: getBookingBadge(booking),
    screen: 'ArenaBooking',
    params: { bookingId: booking.id },
  };
};

export const ownBookingsSource = {
  topics: [arenaBookingType],
  async loadItems({ store, user, from, before }) {
    const bookings = await store.listRecords(arenaBookingType, {
      index: 'byUser',
      prefix: [user.id],
      from,
      before,
    });
    return bookings.map(booking =>
      toAgendaItem(booking, i18n.t('arenas:booking.title')),
    );
  },
};

export const stableBookingsSource = defineStableSource({
  topics: [arenaBookingType],
  async loadItems({ store, user, stableId, from, before }) {
    const bookings = await store.listRecords(arenaBookingType, {
      index: 'byStable',
      prefix: [stableId],
      from,
      before,
    });
    return bookings.map(booking =>
      toAgendaItem(booking, describeBookingOwner(booking, user.id)),
    );
  },
});
