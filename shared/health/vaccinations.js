// Published South African guidance, kept as data. The app shows it as dated
// advice, never as clearance to compete.
import { addDaysToDate, addMonthsToDate } from '../dates.js';

const GENERIC_DOSES = ['first', 'second', 'booster'];

/** Each disease's doses, in the order in which they are given. */
export const DOSES_BY_DISEASE = {
  ahs: ['bottle_1', 'bottle_2'],
  influenza: ['first', 'second', 'third', 'booster'],
  tetanus: GENERIC_DOSES,
  rabies: GENERIC_DOSES,
  herpes: GENERIC_DOSES,
  west_nile: GENERIC_DOSES,
  other: GENERIC_DOSES,
};

export const DISEASES = Object.keys(DOSES_BY_DISEASE);
export const DOSES = [...new Set(Object.values(DOSES_BY_DISEASE).flat())];

/** African horse sickness. Season bounds are inclusive MM-DD values. */
export const AHS_RULES = {
  source: 'nhra.co.za, erasa.co.za',
  publishedMonth: '2024-11',
  seasonStart: '06-01',
  seasonEnd: '10-31',
  minBottleIntervalDays: 21,
};

export const INFLUENZA_RULES = {
  source: 'SAEF, erasa.co.za',
  publishedMonth: '2024-01',
  minSecondDoseDays: 21,
  maxSecondDoseDays: 60,
  suggestedSecondDoseDays: 28,
  thirdDoseMonths: 6,
  maxBoosterMonths: 12,
  competitionValidity: { months: 6, days: 21 },
  // Applies after a vaccination against any disease.
  competitionRestDays: 7,
};

export const addInterval = (date, { months = 0, days = 0 }) =>
  addDaysToDate(addMonthsToDate(date, months), days);

export const getYear = date => Number(date.slice(0, 4));

export const getAhsSeason = year => ({
  firstDate: `${year}-${AHS_RULES.seasonStart}`,
  lastDate: `${year}-${AHS_RULES.seasonEnd}`,
});

export const isInAhsSeason = date => {
  const { firstDate, lastDate } = getAhsSeason(getYear(date));
  return date >= firstDate && date <= lastDate;
};
