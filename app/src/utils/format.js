// Date formatters accept a YYYY-MM-DD date or an instant, and use the phone's time zone.
import {
  countDaysBetween,
  DAY_MS,
  getLocalToday,
  HOUR_MS,
  MINUTE_MS,
  toLocalDate,
} from '@hoofspoor/shared/dates.js';
import { groupThousands } from '@hoofspoor/shared/numbers.js';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { af } from 'date-fns/locale/af';
import { enZA } from 'date-fns/locale/en-ZA';
import { parseISO } from 'date-fns/parseISO';
import i18n from 'i18next';

const WEEKDAY_PATTERNS = { narrow: 'EEEEE', short: 'EEE', long: 'EEEE' };
const RELATIVE_DAY_KEYS = {
  '-1': 'days.yesterday',
  0: 'days.today',
  1: 'days.tomorrow',
};

// parseISO reads a bare date as local midnight; `new Date` would read it as UTC.
const parseValue = value =>
  typeof value === 'string' ? parseISO(value) : new Date(value);

const formatPattern = (value, pattern) =>
  format(parseValue(value), pattern, {
    locale: i18n.language === 'af' ? af : enZA,
  });

const appendUnit = (amount, unit) => `${amount} ${i18n.t(`units.${unit}`)}`;

export const formatDate = value => formatPattern(value, 'd MMM yyyy');

export const formatDayNumber = value => formatPattern(value, 'd');

export const formatYear = value => formatPattern(value, 'yyyy');

export const formatDayMonth = value => formatPattern(value, 'd MMM');

export const formatShortDate = value =>
  formatPattern(
    value,
    isSameYear(parseValue(value), Date.now()) ? 'EEE d MMM' : 'EEE d MMM yyyy',
  );

export const formatWeekday = (value, { width = 'short' } = {}) =>
  formatPattern(value, WEEKDAY_PATTERNS[width]);

export const formatMonth = (value, { isShort = false } = {}) =>
  formatPattern(value, isShort ? 'MMM' : 'MMMM yyyy');

export const formatMonthRange = (startValue, endValue) =>
  [startValue, endValue]
    .map(
      value => `${formatMonth(value, { isShort: true })} ${formatYear(value)}`,
    )
    .join(' – ');

export const formatTime = value => formatPattern(value, 'HH:mm');

export const formatDateTime = value =>
  `${formatShortDate(value)}, ${formatTime(value)}`;

export const formatDateRange = (startValue, endValue) => {
  const start = parseValue(startValue);
  const end = parseValue(endValue);
  if (isSameDay(start, end)) {
    return formatDate(end);
  }
  if (isSameMonth(start, end)) {
    return `${start.getDate()}–${formatDate(end)}`;
  }
  const startText = isSameYear(start, end)
    ? formatDayMonth(start)
    : formatDate(start);
  return `${startText} – ${formatDate(end)}`;
};

export const formatRelativeDay = value => {
  const dayOffset = countDaysBetween(
    getLocalToday(),
    toLocalDate(parseValue(value)),
  );
  const key = RELATIVE_DAY_KEYS[dayOffset];
  return key ? i18n.t(key) : formatShortDate(value);
};

/** "Yesterday, 07:15" */
export const formatRelativeDateTime = value =>
  `${formatRelativeDay(value)}, ${formatTime(value)}`;

export const formatTimeAgo = value => {
  const elapsedMs = Date.now() - parseValue(value).getTime();
  if (elapsedMs < MINUTE_MS) {
    return i18n.t('timeAgo.now');
  }
  if (elapsedMs < HOUR_MS) {
    return i18n.t('timeAgo.minutes', {
      value: Math.floor(elapsedMs / MINUTE_MS),
    });
  }
  if (elapsedMs < DAY_MS) {
    return i18n.t('timeAgo.hours', { value: Math.floor(elapsedMs / HOUR_MS) });
  }
  return formatRelativeDay(value);
};

const groupIntegerPart = numberText =>
  numberText.replace(/\d+/, groupThousands);

/** Rounds to at most `maxDigits` decimals, without trailing zeros. */
export const formatDecimal = (number, maxDigits = 1) =>
  groupIntegerPart(String(Number(number.toFixed(maxDigits))));

export const formatKilometres = (distanceM, digits = 1) =>
  groupIntegerPart((distanceM / 1000).toFixed(digits));

export const formatDistance = (distanceM, digits = 1) =>
  appendUnit(formatKilometres(distanceM, digits), 'km');

export const formatMetres = metres => appendUnit(formatDecimal(metres, 0), 'm');

/** "85 m" below a kilometre, and "1.2 km" from there. */
export const formatShortDistance = metres =>
  metres < 1000 ? formatMetres(metres) : formatDistance(metres);

export const formatSpeed = speedKmh => appendUnit(speedKmh.toFixed(1), 'kmh');

export const formatDuration = durationS => {
  const roundedS = Math.round(durationS);
  if (roundedS > 0 && roundedS < 60) {
    return appendUnit(roundedS, 's');
  }
  const totalMinutes = Math.round(roundedS / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return appendUnit(minutes, 'min');
  }
  const hoursText = appendUnit(groupThousands(hours), 'h');
  return minutes === 0
    ? hoursText
    : `${hoursText} ${appendUnit(minutes, 'min')}`;
};

export const formatStopwatch = durationS => {
  const totalSeconds = Math.max(0, Math.floor(durationS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
};

/** Joins the truthy `details` into one line, such as "Mare · Bay". */
export const joinDetails = details => details.filter(Boolean).join(' · ');
