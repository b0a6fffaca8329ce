import { getEndInstant } from '@hoofspoor/shared/lessons.js';
import { i18n } from '../i18n/i18n.js';
import { formatTime } from './format.js';

export const formatLessonTimes = lesson =>
  `${formatTime(lesson.startsAt)}–${formatTime(getEndInstant(lesson))}`;

export const getCounterpartName = booking =>
  booking.isViewerCoach ? booking.pupilName : booking.coachName;

export const formatLessonTitle = booking =>
  i18n.t('lessons:lessonWith', { name: getCounterpartName(booking) });

export const formatPupilNames = bookings =>
  bookings.map(booking => booking.pupilName).join(', ');

export const formatVacancies = (capacity, bookedCount) => {
  if (capacity === 1) {
    return i18n.t('lessons:slot.private');
  }
  return bookedCount >= capacity
    ? i18n.t('lessons:slot.groupFull')
    : i18n.t('lessons:slot.vacancies', { count: capacity - bookedCount });
};

/** `lesson` is a booking, optionally with its `report`. */
export const getLessonBadge = lesson => {
  if (lesson.status === 'cancelled') {
    return { label: i18n.t('lessons:status.cancelled'), tone: 'neutral' };
  }
  if (lesson.isUnconfirmed) {
    return { label: i18n.t('lessons:status.unconfirmed'), tone: 'warning' };
  }
  return lesson.report
    ? { label: i18n.t('lessons:report.title'), tone: 'success' }
    : undefined;
};
