// A "date" is a YYYY-MM-DD string. An "instant" is anything `new Date` accepts.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// South African Standard Time (SAST) has no daylight saving.
const SAST_OFFSET_MS = 2 * HOUR_MS;

const toSastIsoString = instant =>
  new Date(new Date(instant).getTime() + SAST_OFFSET_MS).toISOString();

export const toSastDate = instant => toSastIsoString(instant).slice(0, 10);

export const toSastTime = instant => toSastIsoString(instant).slice(11, 16);

export const toSastInstant = (date, time = '00:00') =>
  new Date(`${date}T${time}:00+02:00`).toISOString();

export const toLocalDate = instant =>
  formatISO(new Date(instant), { representation: 'date' });

export const toLocalTime = instant =>
  formatISO(new Date(instant), { representation: 'time' }).slice(0, 5);

export const toLocalInstant = (date, time = '00:00') =>
  parseISO(`${date}T${time}`).toISOString();

export const getLocalToday = () => toLocalDate(Date.now());

export const addDaysToDate = (date, dayCount) =>
  toLocalDate(addDays(parseISO(date), dayCount));

export const addMonthsToDate = (date, monthCount) =>
  toLocalDate(addMonths(parseISO(date), monthCount));

export const countDaysBetween = (fromDate, toDate) =>
  differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));

/** Returns the Monday of the week that contains `date`. */
export const getWeekStart = date => toLocalDate(startOfISOWeek(parseISO(date)));

export const getMonthStart = date => `${date.slice(0, 7)}-01`;

export const listDates = (firstDate, dayCount) =>
  Array.from({ length: dayCount }, (_, index) =>
    addDaysToDate(firstDate, index),
  );

/** Period 0 is the `monthCount` months that end with that of `today`; each higher index is one period earlier. */
export const getTrailingPeriod = (today, monthCount, periodIndex) => {
  const nextPeriodStart = addMonthsToDate(
    getMonthStart(today),
    1 - periodIndex * monthCount,
  );
  return {
    firstDate: addMonthsToDate(nextPeriodStart, -monthCount),
    lastDate: addDaysToDate(nextPeriodStart, -1),
  };
};
