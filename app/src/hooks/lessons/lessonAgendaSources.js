import { lessonReportType } from '@hoofspoor/shared/lessonReports.js';
import {
  getLocalStart,
  lessonBookingType,
  lessonSlotType,
} from '@hoofspoor/shared/lessons.js';
import { i18n } from '../../i18n/i18n.js';
import { listDiarySlots, listLessons } from '../../store/lessonQueries.js';
import {
  formatLessonTitle,
  formatPupilNames,
  getLessonBadge,
} from '../../utils/lessonText.js';

const MAX_EXCERPT_WORD_COUNT = 18;

const formatExcerpt = text => {
  const words = text.split(/\s+/);
  const excerpt = words.slice(0, MAX_EXCERPT_WORD_COUNT).join(' ');
  return words.length > MAX_EXCERPT_WORD_COUNT ? `${excerpt}…` : excerpt;
};

const buildRiderItem = lesson => ({
  id: lesson.id,
  kind: 'lesson',
  ...getLocalStart(lesson),
  horseId: lesson.horseId,
  title: formatLessonTitle(lesson),
  subtitle: lesson.report ? formatExcerpt(lesson.report.summary) : lesson.venue,
  badge: getLessonBadge(lesson),
  screen: 'Lesson',
  params: { bookingId: lesson.id },
});

const buildCoachItem = slot => ({
  id: slot.id,
  kind: 'lesson',
  ...getLocalStart(slot),
  title: i18n.t('lessons:teaching', { names: formatPupilNames(slot.bookings) }),
  subtitle: slot.venue,
  badge: slot.bookings.map(getLessonBadge).find(Boolean),
  isDone: slot.status === 'completed',
  screen: 'LessonSlot',
  params: { slotId: slot.id },
});

export const riderLessonsSource = {
  topics: [lessonBookingType, lessonReportType],
  async loadItems({ store, from, before }) {
    const lessons = await listLessons(store, {
      index: 'asRider',
      from,
      before,
    });
    return lessons
      .filter(lesson => lesson.status !== 'cancelled')
      .map(buildRiderItem);
  },
};

export const coachLessonsSource = {
  topics: [lessonSlotType, lessonBookingType],
  async loadItems({ store, from, before }) {
    const slots = await listDiarySlots(store, { from, before });
    return slots.filter(slot => slot.bookings.length > 0).map(buildCoachItem);
  },
};
