import { hasLessonStarted } from '@hoofspoor/shared/lessons.js';
import { group, sort } from 'd3-array';
import {
  lessonBookingTable,
  listGroupPeerIds,
  listUpcomingCounterparts,
} from '../queries/lessons.js';
import {
  buildAccountClosedMail,
  buildBookingMail,
  buildReportMail,
} from './lessonMessages.js';
import { notifyUser, notifyUsers } from './notices.js';
import { emitUserEvent } from './userEvents.js';

/** Makes the phones of `userIds` sync after commit. A guest's null id is skipped. */
export const emitLessonUpdate = ({ transaction, context }, userIds) =>
  emitUserEvent(transaction, context, userIds.filter(Boolean), 'lesson:update');

/** Refreshes the coach's phones, and those of everyone who may book the coach. */
export const emitDiaryUpdate = async (request, coachId) =>
  emitLessonUpdate(request, [
    coachId,
    ...(await listGroupPeerIds(request.transaction, coachId)),
  ]);

const loadBookings = ({ transaction, context, user }, bookingIds) =>
  context.records.loadRecords(
    transaction,
    user.id,
    lessonBookingTable,
    bookingIds,
  );

/** Returns the notices for the coach and the pupil of `bookings`. */
const buildChangeNotices = (user, change, bookings) => {
  const [booking] = bookings;
  const recipients = [
    { userId: booking.coachId, counterpartName: booking.pupilName },
    { userId: booking.riderId, counterpartName: booking.coachName },
  ].filter(recipient => recipient.userId);

  return recipients.map(({ userId, counterpartName }) => ({
    userId,
    // `params` names the counterpart, so the notice is deleted with that account.
    actorId: userId === booking.coachId ? booking.riderId : booking.coachId,
    isRead: userId === user.id,
    kind: `lesson_${change}`,
    params: {
      name: counterpartName,
      startsAt: booking.startsAt,
      lessonCount: bookings.length,
    },
    screen: 'Lesson',
    screenParams: { bookingId: booking.id },
    mail: buildBookingMail({ change, bookings, counterpartName }),
  }));
};

/**
 * Sends both sides one notice per pupil, however many of `bookingIds` are
 * theirs. Lessons that have started are skipped.
 */
export const notifyLessonChange = async (request, change, bookingIds) => {
  const bookings = await loadBookings(request, bookingIds);
  const upcomingBookings = sort(bookings, booking => booking.startsAt).filter(
    booking => !hasLessonStarted(booking, request.context.now()),
  );
  const bookingsByPupil = group(upcomingBookings, booking => booking.pupilId);
  const notices = [...bookingsByPupil.values()].flatMap(pupilBookings =>
    buildChangeNotices(request.user, change, pupilBookings),
  );
  await notifyUsers(request.transaction, request.context, notices);
};

export const notifyNewReport = async (request, report) => {
  if (!report.riderId) {
    return;
  }
  const [booking] = await loadBookings(request, [report.bookingId]);
  await notifyUser(request.transaction, request.context, {
    userId: booking.riderId,
    actorId: booking.coachId,
    kind: 'lesson_report',
    params: { name: booking.coachName, startsAt: booking.startsAt },
    screen: 'Lesson',
    screenParams: { bookingId: booking.id },
    mail: buildReportMail(booking),
  });
};

/** Omits the name of `user`, which must not outlive the account. */
export const notifyAccountClosed = async (transaction, user, context) => {
  const counterparts = await listUpcomingCounterparts(
    transaction,
    user.id,
    context.now(),
  );
  await notifyUsers(
    transaction,
    context,
    counterparts.map(({ userId, startsAt }) => ({
      userId,
      kind: 'lesson_account_closed',
      params: { startsAt },
      mail: buildAccountClosedMail({ startsAt }),
    })),
  );
};
