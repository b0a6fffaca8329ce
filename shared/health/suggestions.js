import { max } from 'd3-array';
import { addDaysToDate, countDaysBetween } from '../dates.js';
import { DUE_SOON_DAYS, hasOpenReminder } from './reminders.js';
import {
  addInterval,
  AHS_RULES,
  DOSES_BY_DISEASE,
  getAhsSeason,
  getYear,
  INFLUENZA_RULES,
  isInAhsSeason,
} from './vaccinations.js';

export const ROUTINE_INTERVALS = {
  farrier: { days: 42 },
  dentist: { months: 12 },
  deworming: { months: 3 },
};

const INFLUENZA_INTERVALS_AFTER_DOSE = {
  first: { days: INFLUENZA_RULES.suggestedSecondDoseDays },
  second: { months: INFLUENZA_RULES.thirdDoseMonths },
  third: { months: INFLUENZA_RULES.maxBoosterMonths },
  booster: { months: INFLUENZA_RULES.maxBoosterMonths },
};

const getNextAhsSeason = date => {
  const season = getAhsSeason(getYear(date));
  return date < season.firstDate ? season : getAhsSeason(getYear(date) + 1);
};

/** The result is always in season; a new course leaves time for its second bottle. */
const suggestAhsDue = ({ date, dose }) => {
  const intervalDays = AHS_RULES.minBottleIntervalDays;
  const nextSeason = getNextAhsSeason(date);
  if (dose === 'bottle_1') {
    const secondBottleDate = addDaysToDate(date, intervalDays);
    return isInAhsSeason(secondBottleDate)
      ? secondBottleDate
      : nextSeason.firstDate;
  }
  if (!isInAhsSeason(date)) {
    return nextSeason.firstDate;
  }
  const courseAnniversary = addInterval(date, {
    months: 12,
    days: -intervalDays,
  });
  return max([courseAnniversary, nextSeason.firstDate]);
};

/** An unrelated visit must not cancel a follow-up that is not yet due soon. */
const getPendingFollowUp = (date, previousRecord) => {
  const isPending =
    hasOpenReminder(previousRecord) &&
    countDaysBetween(date, previousRecord.nextDue) > DUE_SOON_DAYS;
  return isPending ? previousRecord.nextDue : null;
};

/** `previousRecord` is the record that the entry follows in its series, if any. May return null. */
export const suggestNextDue = (entry, previousRecord) => {
  const { kind, disease, dose, date } = entry;
  if (kind in ROUTINE_INTERVALS) {
    return addInterval(date, ROUTINE_INTERVALS[kind]);
  }
  if (disease === 'ahs' && dose) {
    return suggestAhsDue(entry);
  }
  if (disease === 'influenza' && dose) {
    return addInterval(date, INFLUENZA_INTERVALS_AFTER_DOSE[dose]);
  }
  return getPendingFollowUp(date, previousRecord);
};

/**
 * Returns the values of one record for each of `horseIds`. A shared entry has one
 * `nextDue`; if that is null, each horse keeps its own pending follow-up.
 */
export const splitEntryByHorse = ({ horseIds, ...entry }, findPreviousRecord) =>
  horseIds.map(horseId => {
    const values = { ...entry, horseId };
    if (entry.nextDue || horseIds.length === 1) {
      return values;
    }
    return {
      ...values,
      nextDue: getPendingFollowUp(entry.date, findPreviousRecord(values)),
    };
  });

/** Returns the dose that follows that of `previousRecord`, or null without one. */
export const suggestDose = ({ date }, previousRecord) => {
  if (!previousRecord?.dose) {
    return null;
  }
  const { disease, dose } = previousRecord;
  if (disease === 'ahs') {
    const isCourseInProgress =
      dose === 'bottle_1' && getYear(previousRecord.date) === getYear(date);
    return isCourseInProgress ? 'bottle_2' : 'bottle_1';
  }
  const doses = DOSES_BY_DISEASE[disease];
  return doses[doses.indexOf(dose) + 1] ?? 'booster';
};
