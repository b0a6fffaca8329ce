import {
  addDaysToDate,
  DAY_MS,
  toLocalInstant,
} from '@hoofspoor/shared/dates.js';
import { lessonReportType } from '@hoofspoor/shared/lessonReports.js';
import {
  areSlotsOverlapping,
  getEndInstant,
  guestPupilType,
  lessonBookingType,
  lessonSlotType,
  REPORT_DUE_DAY_COUNT,
} from '@hoofspoor/shared/lessons.js';
import { getNameKey } from '@hoofspoor/shared/recordType.js';
import { sort } from 'd3-array';
import { listLatestRecords } from './records/latestRecords.js';

const MAX_OPEN_REPORT_COUNT = 5;

export const findReport = async (store, bookingId) => {
  const [report = null] = await store.listRecords(lessonReportType, {
    index: 'byBooking',
    prefix: [bookingId],
  });
  return report;
};

/** Lists the bookings that match `query`, each with its `report` or null. */
export const listLessons = async (store, query) => {
  const bookings = await store.listRecords(lessonBookingType, query);
  return Promise.all(
    bookings.map(async booking => ({
      ...booking,
      report: await findReport(store, booking.id),
    })),
  );
};

/** Lists the slots that start in `{from, before}`, each with its active `bookings`. */
export const listDiarySlots = async (store, { from, before }) => {
  const slots = await store.listRecords(lessonSlotType, {
    index: 'byStart',
    from,
    before,
  });
  return Promise.all(
    slots.map(async slot => ({
      ...slot,
      bookings: await store.listRecords(lessonBookingType, {
        index: 'bySlot',
        prefix: [slot.id],
      }),
    })),
  );
};

export const listUnreportedLessons = async (store, now) => {
  const lessons = await listLessons(store, {
    index: 'asCoach',
    from: new Date(now - REPORT_DUE_DAY_COUNT * DAY_MS).toISOString(),
    to: new Date(now).toISOString(),
    isDescending: true,
  });
  return lessons.filter(lesson => !lesson.report);
};

/** Lists `{id, name, isGuest}` for the coach's guests and each rider who was ever booked. */
export const listPupils = async store => {
  const guests = await store.listRecords(guestPupilType);
  const latestBookings = await listLatestRecords(
    store.database,
    lessonBookingType,
    'byPupil',
  );
  const riders = latestBookings
    .filter(booking => booking.riderId)
    .map(booking => ({
      id: booking.riderId,
      name: booking.pupilName,
      isGuest: false,
    }));
  return sort(
    [...riders, ...guests.map(({ id, name }) => ({ id, name, isGuest: true }))],
    pupil => getNameKey(pupil.name),
  );
};

/** Lists the rider's latest lessons whose `report` has open tasks. */
export const listLessonsWithHomework = async store => {
  const reports = await store.listRecords(lessonReportType, {
    index: 'withOpenTasks',
    isDescending: true,
    limit: MAX_OPEN_REPORT_COUNT,
  });
  const lessons = await Promise.all(
    reports.map(async report => {
      const booking = await store.getRecord(
        lessonBookingType,
        report.bookingId,
      );
      // During a first sync a report can arrive before its booking.
      return booking && { ...booking, report };
    }),
  );
  return lessons.filter(Boolean);
};

export const hasOverlappingSlot = async (store, slot, ignoredSlotIds) => {
  // Stored slots never overlap each other, so only the latest other one can overlap `slot`.
  const precedingSlots = await store.listRecords(lessonSlotType, {
    index: 'byStart',
    before: getEndInstant(slot),
    isDescending: true,
    limit: ignoredSlotIds.length + 1,
  });
  return precedingSlots.some(
    other =>
      !ignoredSlotIds.includes(other.id) && areSlotsOverlapping(other, slot),
  );
};

export const getInstantRange = (firstDate, dayCount) => ({
  from: toLocalInstant(firstDate),
  before: toLocalInstant(addDaysToDate(firstDate, dayCount)),
});
