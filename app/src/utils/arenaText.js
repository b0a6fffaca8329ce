import { i18n } from '../i18n/i18n.js';
import { joinDetails } from './format.js';

/** Names who holds the time, as far as the viewer may know. */
export const describeBookingOwner = (booking, viewerId) => {
  if (booking.kind === 'block') {
    return i18n.t('arenas:slots.blocked');
  }
  if (booking.userId === viewerId) {
    return i18n.t('arenas:slots.yours');
  }
  return booking.userName ?? i18n.t('arenas:slots.taken');
};

export const describeBooking = (booking, viewerId) =>
  joinDetails([
    describeBookingOwner(booking, viewerId),
    booking.horseName,
    booking.note,
  ]);

export const getBookingBadge = booking =>
  booking.isPending
    ? { label: i18n.t('arenas:notConfirmed'), tone: 'warning' }
    : undefined;
