import { countDaysBetween } from '@hoofspoor/shared/dates.js';
import { isReminderOpen } from '@hoofspoor/shared/health/reminders.js';
import { i18n } from '../i18n/i18n.js';
import { joinDetails } from './format.js';

const MAX_DAYS_SHOWN = 20;
const MAX_WEEKS_SHOWN = 9;
const AVERAGE_MONTH_DAYS = 30.44;

/** Names a record's series, such as "Farrier" or "Flu vaccination". */
export const formatCareName = ({ kind, disease, product }) =>
  disease
    ? i18n.t(`health:vaccinationNames.${disease}`, { product })
    : i18n.t(`health:kinds.${kind}`);

/** Returns a line such as "Booster · ProteqFlu · Dr Botha". */
export const formatCareDetails = ({ dose, product, practitioner }) =>
  joinDetails([dose && i18n.t(`health:doses.${dose}`), product, practitioner]);

const formatDaySpan = dayCount => {
  const weekCount = Math.round(dayCount / 7);
  if (dayCount <= MAX_DAYS_SHOWN) {
    return i18n.t('health:spans.days', { count: dayCount });
  }
  if (weekCount <= MAX_WEEKS_SHOWN) {
    return i18n.t('health:spans.weeks', { count: weekCount });
  }
  return i18n.t('health:spans.months', {
    count: Math.round(dayCount / AVERAGE_MONTH_DAYS),
  });
};

export const formatInterval = ({ months, days }) =>
  months
    ? i18n.t('health:spans.months', { count: months })
    : formatDaySpan(days);

/** Returns "Due tomorrow", "Due in 6 weeks" or "3 days overdue", as seen on `today`. */
export const formatDueStatus = (dueDate, today) => {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount === 0) {
    return i18n.t('health:due.today');
  }
  if (dayCount === 1) {
    return i18n.t('health:due.tomorrow');
  }
  return i18n.t(dayCount < 0 ? 'health:due.overdue' : 'health:due.later', {
    span: formatDaySpan(Math.abs(dayCount)),
  });
};

export const formatReminderTitle = ({ horseName, record }) =>
  `${horseName} · ${formatCareName(record)}`;

export const formatReminderStatus = (reminder, today) =>
  isReminderOpen(reminder)
    ? formatDueStatus(reminder.dueDate, today)
    : i18n.t(`health:states.${reminder.state}`);

/** Returns a line such as "Storm · Farrier · Due tomorrow". */
export const formatReminderLine = (reminder, today) =>
  `${formatReminderTitle(reminder)} · ${formatReminderStatus(reminder, today)}`;
