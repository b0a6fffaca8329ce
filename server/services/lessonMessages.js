import { toSastDate, toSastTime } from '@hoofspoor/shared/dates.js';
import { createEvents } from 'ics';
import { formatLongDate } from '../pdf/format.js';

const formatStart = ({ startsAt }) =>
  `${formatLongDate(toSastDate(startsAt))} at ${toSastTime(startsAt)}`;

const formatLessonLine = booking =>
  `${formatStart(booking)}, ${booking.durationMin} minutes, ${booking.venue}`;

const buildCalendarEvent = (booking, title) => ({
  // A calendar replaces an event when it receives the same uid with a higher sequence.
  uid: `${booking.id}@hoofspoor`,
  sequence: booking.slotRevision + (booking.isCancelled ? 1 : 0),
  status: booking.isCancelled ? 'CANCELLED' : 'CONFIRMED',
  title,
  location: booking.venue,
  start: Date.parse(booking.startsAt),
  duration: { minutes: booking.durationMin },
});

const buildCalendarAttachment = (bookings, title) => {
  const { error, value } = createEvents(
    bookings.map(booking => buildCalendarEvent(booking, title)),
    { productId: '-//Hoofspoor//Lessons//EN' },
  );
  if (error) {
    throw error;
  }
  return {
    filename: 'lesson.ics',
    contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
    content: value,
  };
};

/** `change` is booked, changed or cancelled. `bookings` are sorted by `startsAt`. */
export const buildBookingMail = ({ change, bookings, counterpartName }) => {
  const noun = bookings.length === 1 ? 'Lesson' : `${bookings.length} lessons`;
  return {
    subject: `${noun} ${change}: ${formatStart(bookings[0])}`,
    text: [
      `${noun} with ${counterpartName} ${change}:`,
      bookings.map(formatLessonLine).join('\n'),
      'Times are South African. Open the attachment to update your calendar.',
    ].join('\n\n'),
    attachments: [
      buildCalendarAttachment(bookings, `Lesson with ${counterpartName}`),
    ],
  };
};

export const buildReportMail = booking => ({
  subject: `Your lesson report from ${booking.coachName}`,
  text: `${booking.coachName} wrote a report on your lesson of ${formatStart(booking)}. Read it and any homework in the Hoofspoor app, under You, then Lessons.`,
});

export const buildAccountClosedMail = firstLesson => ({
  subject: `Lesson cancelled: ${formatStart(firstLesson)}`,
  text: `Your lesson on ${formatStart(firstLesson)} is cancelled, with any later ones with the same person, because they closed their Hoofspoor account.`,
});
