import { toLocalInstant } from '@hoofspoor/shared/dates.js';
import { lessonReportType } from '@hoofspoor/shared/lessonReports.js';
import {
  guestPupilType,
  hasLessonStarted,
  lessonBookingType,
  lessonSlotType,
} from '@hoofspoor/shared/lessons.js';
import { getNameKey } from '@hoofspoor/shared/recordType.js';
import { sort } from 'd3-array';
import { useState } from 'react';
import {
  findReport,
  getInstantRange,
  listDiarySlots,
  listLessons,
  listLessonsWithHomework,
  listPupils,
  listUnreportedLessons,
} from '../../store/lessonQueries.js';
import { useContacts } from '../groups/useContacts.js';
import { useRecords } from '../data/useRecords.js';
import { useServerView } from '../data/useServerView.js';
import { useStoreQuery } from '../data/useStoreQuery.js';
import { useCurrentMinute, useToday } from '../useToday.js';

export const COACHES_PATH = '/api/coaches';
const PAGE_SIZE = 30;
const LESSON_TOPICS = [lessonBookingType, lessonReportType];

export const useDiarySlots = (firstDate, dayCount) => {
  const range = getInstantRange(firstDate, dayCount);
  const { data: slots = [], isLoading } = useStoreQuery({
    key: ['diarySlots', range],
    topics: [lessonSlotType, lessonBookingType],
    load: store => listDiarySlots(store, range),
  });
  return { slots, isLoading };
};

/** The number of scheduled slots that follow `slot` in its weekly series. */
/** The scheduled slots that follow `slot` in its series. `slot` may be undefined. */
export const useLaterSlots = slot => {
  const { records } = useRecords(lessonSlotType, {
    index: 'bySeries',
    prefix: [slot?.seriesId],
    from: slot?.startsAt,
    isEnabled: Boolean(slot?.seriesId),
  });
  return records.filter(other => other.id !== slot.id);
};

export const useLaterSlotCount = slot => useLaterSlots(slot).length;

/** Counts the pupil's bookings that follow `booking` in its series. */
export const useLaterBookingCount = booking => {
  const { records } = useRecords(lessonBookingType, {
    index: 'bySeries',
    prefix: [booking.seriesId, booking.pupilId],
    from: booking.startsAt,
    isEnabled: Boolean(booking.seriesId),
  });
  return records.filter(other => other.id !== booking.id).length;
};

/** A lesson is a booking with its `report`, which may be null. */
export const useLessons = query => {
  const { data: lessons = [], isLoading } = useStoreQuery({
    key: ['lessons', query],
    topics: LESSON_TOPICS,
    load: store => listLessons(store, query),
    shouldKeepPrevious: true,
  });
  return { lessons, isLoading };
};

/** Newest first; grows by a page on `loadMore`. */
export const useLessonHistory = query => {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { lessons, isLoading } = useLessons({
    ...query,
    isDescending: true,
    limit,
  });
  const loadMore = () => {
    if (lessons.length === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  };
  return { lessons, isLoading, loadMore };
};

export const useReport = bookingId => {
  const { data: report = null, isLoading } = useStoreQuery({
    key: ['lessonReport', bookingId],
    topics: [lessonReportType],
    load: store => findReport(store, bookingId),
  });
  return { report, isLoading };
};

export const useUnreportedLessons = () => {
  const now = useCurrentMinute();
  const { data: lessons = [], isLoading } = useStoreQuery({
    key: ['unreportedLessons', now],
    topics: LESSON_TOPICS,
    load: store => listUnreportedLessons(store, now),
    shouldKeepPrevious: true,
  });
  return { lessons, isLoading };
};

export const useLessonsWithHomework = () => {
  const { data: lessons = [] } = useStoreQuery({
    key: ['lessonsWithHomework'],
    topics: LESSON_TOPICS,
    load: listLessonsWithHomework,
  });
  return lessons;
};

export const usePupils = () => {
  const { data: pupils = [], isLoading } = useStoreQuery({
    key: ['pupils'],
    topics: [guestPupilType, lessonBookingType],
    load: listPupils,
  });
  return { pupils, isLoading };
};

/** The coach's guests and contacts as `{id, name, isGuest}`, by name. */
export const useBookablePupils = () => {
  const { pupils } = usePupils();
  const { contacts } = useContacts();
  return sort(
    [
      ...pupils.filter(pupil => pupil.isGuest),
      ...contacts.map(({ id, displayName }) => ({
        id,
        name: displayName,
        isGuest: false,
      })),
    ],
    pupil => getNameKey(pupil.name),
  );
};

/** The coaches of the user's groups, each with their open `slots`. */
export const useCoaches = () => {
  const { data, ...view } = useServerView(COACHES_PATH);
  return { coaches: data?.coaches ?? [], ...view };
};

/** Omits the cached slots that have started or that the rider has booked. */
export const useBookableSlots = coach => {
  const now = useCurrentMinute();
  const today = useToday();
  const { records: bookings } = useRecords(lessonBookingType, {
    index: 'asRider',
    from: toLocalInstant(today),
  });
  const bookedSlotIds = bookings
    .filter(booking => booking.status !== 'cancelled')
    .map(booking => booking.slotId);
  return coach.slots.filter(
    slot => !hasLessonStarted(slot, now) && !bookedSlotIds.includes(slot.id),
  );
};
