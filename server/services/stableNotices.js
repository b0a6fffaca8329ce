import { formatTimeRange } from '@hoofspoor/shared/arenas.js';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import { formatLongDate } from '../pdf/format.js';
import { listManagerIds } from '../queries/stables.js';
import { findVerifiedUserId } from '../queries/users.js';
import { notifyUser, notifyUsers } from './notices.js';

const BOOKING_VERBS = {
  arena_booked: 'made',
  arena_moved: 'moved',
  arena_cancelled: 'cancelled',
};

/** Returns a copy of `notice` for each manager except its actor. */
const addressToManagers = (notice, managerIds) =>
  managerIds
    .filter(userId => userId !== notice.actorId)
    .map(userId => ({ ...notice, userId }));

export const notifyManagers = async (
  transaction,
  context,
  stableId,
  notices,
) => {
  const managerIds = await listManagerIds(transaction, stableId);
  await notifyUsers(
    transaction,
    context,
    notices.flatMap(notice => addressToManagers(notice, managerIds)),
  );
};

const buildLowStockNotice = item => ({
  kind: 'feed_low',
  params: { feedName: item.name },
  screen: 'FeedItem',
  screenParams: { feedItemId: item.id },
  mail: {
    subject: `Time to reorder ${item.name}`,
    text: `Your stock of ${item.name} has fallen below its reorder level. Open Feed in the Hoofspoor stable hub to see how many days are left.`,
  },
});

/** `items` belong to one stable. */
export const notifyLowStock = (transaction, context, items) =>
  notifyManagers(
    transaction,
    context,
    items[0].stableId,
    items.map(buildLowStockNotice),
  );

const buildBookingNotice = (user, booking, kind) => {
  const { stableId, arenaName, startsAt, endsAt } = booking;
  const date = toSastDate(startsAt);
  const verb = BOOKING_VERBS[kind];
  return {
    kind,
    actorId: user.id,
    params: { actorName: user.displayName, arenaName, startsAt, endsAt },
    screen: 'Arenas',
    screenParams: { stableId, date },
    mail: {
      subject: `Arena booking ${verb}: ${arenaName}`,
      text: `${user.displayName} ${verb} a booking: ${arenaName}, ${formatLongDate(date)}, ${formatTimeRange(booking)}.`,
    },
  };
};

/** Tells the managers what a rider did, or each rider what a manager did. */
export const notifyBookingChanges = async (
  { transaction, context, user, record },
  bookings,
  kind,
) => {
  const managerIds = await listManagerIds(transaction, record.stableId);
  const notices = bookings
    .filter(
      booking =>
        booking.kind !== 'block' && new Date(booking.endsAt) >= context.now(),
    )
    .flatMap(booking => {
      const notice = buildBookingNotice(user, booking, kind);
      return booking.userId === user.id
        ? addressToManagers(notice, managerIds)
        : [{ ...notice, userId: booking.userId }];
    });
  await notifyUsers(transaction, context, notices);
};

/** Mails the invitation, and also puts it in the inbox of a verified account. */
export const notifyInvitee = async (
  { transaction, context, user },
  stable,
  client,
) => {
  const mail = {
    subject: `${stable.name} invites you to Hoofspoor`,
    text: [
      `${stable.name} keeps its livery records in the Hoofspoor app. There you can read your contract, feed plan and invoices, and book arenas, free of charge.`,
      'Sign in with this e-mail address, verify it, and accept the invitation under My yard. The yard sees nothing from your account unless you agree to share it.',
    ].join('\n\n'),
  };
  const inviteeId = await findVerifiedUserId(transaction, client.email);
  if (inviteeId) {
    await notifyUser(transaction, context, {
      userId: inviteeId,
      actorId: user.id,
      kind: 'livery_invited',
      params: { stableName: stable.name },
      screen: 'MyYard',
      mail,
    });
  } else {
    await context.mail.enqueue(transaction, { to: client.email, ...mail });
  }
};
