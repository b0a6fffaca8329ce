// A "month" is a YYYY-MM string. A "period" is `{firstDate, lastDate}`, both inclusive.
import { range } from 'd3-array';
import { addDaysToDate, addMonthsToDate, countDaysBetween } from '../dates.js';

export const getMonth = date => date.slice(0, 7);

export const getDayOfMonth = date => Number(date.slice(8));

export const shiftMonth = (month, monthCount) =>
  getMonth(addMonthsToDate(`${month}-01`, monthCount));

/** Returns `monthCount` months in ascending order, ending with `lastMonth`. */
export const listMonths = (lastMonth, monthCount) =>
  range(1 - monthCount, 1).map(offset => shiftMonth(lastMonth, offset));

export const getMonthPeriod = (firstMonth, lastMonth = firstMonth) => ({
  firstDate: `${firstMonth}-01`,
  lastDate: addDaysToDate(`${shiftMonth(lastMonth, 1)}-01`, -1),
});

export const countPeriodDays = ({ firstDate, lastDate }) =>
  countDaysBetween(firstDate, lastDate) + 1;

/** Returns the part of `period` in which `contract` is billable, or null. */
export const clipPeriod = (period, { status, startDate, endDate }) => {
  const firstDate = startDate > period.firstDate ? startDate : period.firstDate;
  const lastDate =
    endDate && endDate < period.lastDate ? endDate : period.lastDate;
  return status !== 'onboarding' && firstDate <= lastDate
    ? { firstDate, lastDate }
    : null;
};
