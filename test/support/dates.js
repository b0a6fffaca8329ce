import { addDaysToDate, toSastDate } from '@hoofspoor/shared/dates.js';

/** Returns the South African date that is `dayCount` days from now. */
export const getRelativeDate = dayCount =>
  addDaysToDate(toSastDate(Date.now()), dayCount);
