import { sort } from 'd3-array';
import { addMonthsToDate, countDaysBetween } from '../dates.js';
import {
  addInterval,
  AHS_RULES,
  getAhsSeason,
  getYear,
  INFLUENZA_RULES,
} from './vaccinations.js';

const filterByDisease = (vaccinations, disease) =>
  vaccinations.filter(vaccination => vaccination.disease === disease);

const checkRestPeriod = (vaccinations, eventDate) => {
  const latest = vaccinations.at(-1);
  const isTooRecent =
    latest &&
    countDaysBetween(latest.date, eventDate) <=
      INFLUENZA_RULES.competitionRestDays;
  return isTooRecent ? { code: 'recent_vaccination', date: latest.date } : null;
};

const isValidInfluenzaInterval = (previous, latest) => {
  const { minSecondDoseDays, maxSecondDoseDays, maxBoosterMonths } =
    INFLUENZA_RULES;
  if (previous.dose === 'first') {
    const dayCount = countDaysBetween(previous.date, latest.date);
    return dayCount >= minSecondDoseDays && dayCount <= maxSecondDoseDays;
  }
  return latest.date <= addMonthsToDate(previous.date, maxBoosterMonths);
};

const checkInfluenza = (vaccinations, eventDate) => {
  const doses = filterByDisease(vaccinations, 'influenza');
  const latest = doses.at(-1);
  const previous = doses.at(-2);
  if (!latest) {
    return { code: 'influenza_missing' };
  }
  const { date } = latest;
  if (eventDate > addInterval(date, INFLUENZA_RULES.competitionValidity)) {
    return { code: 'influenza_expired', date };
  }
  if (latest.dose === 'first') {
    return { code: 'influenza_incomplete', date };
  }
  if (previous && !isValidInfluenzaInterval(previous, latest)) {
    return { code: 'influenza_interval', date };
  }
  return null;
};

const hasAhsCourse = (vaccinations, year) => {
  const { firstDate, lastDate } = getAhsSeason(year);
  const bottles = filterByDisease(vaccinations, 'ahs').filter(
    ({ date }) => date >= firstDate && date <= lastDate,
  );
  return bottles.some(earlier =>
    bottles.some(
      later =>
        later.dose !== earlier.dose &&
        countDaysBetween(earlier.date, later.date) >=
          AHS_RULES.minBottleIntervalDays,
    ),
  );
};

/** Last year's course counts until this year's season has ended. */
const checkAhs = (vaccinations, eventDate) => {
  const eventYear = getYear(eventDate);
  const hasSeasonEnded = eventDate > getAhsSeason(eventYear).lastDate;
  const year = hasSeasonEnded ? eventYear : eventYear - 1;
  const isCovered =
    hasAhsCourse(vaccinations, year) || hasAhsCourse(vaccinations, eventYear);
  return isCovered ? null : { code: 'ahs_incomplete', year };
};

/**
 * Returns `{code, date?, year?}` for each rule that one horse's recorded
 * `vaccinations` do not meet on `eventDate`. Later vaccinations are ignored.
 */
export const listVaccinationWarnings = (vaccinations, eventDate) => {
  const priorVaccinations = sort(
    vaccinations.filter(({ date }) => date <= eventDate),
    ({ date }) => date,
  );
  return [checkRestPeriod, checkInfluenza, checkAhs]
    .map(checkRule => checkRule(priorVaccinations, eventDate))
    .filter(Boolean);
};
