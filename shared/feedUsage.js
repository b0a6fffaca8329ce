import { groups, sort, sum } from 'd3-array';
import { countDaysBetween, listDates } from './dates.js';
import { getRecipientId, MEALS } from './feedStock.js';
import { getNameKey } from './recordType.js';

const MEAL_END_TIMES = {
  morning: '10:00',
  midday: '14:00',
  evening: '19:00',
  night: '24:00',
};
const DAYS_PER_MONTH = 365 / 12;

const toGrams = kilograms => Math.round(kilograms * 1000);

export const roundToGram = kilograms => toGrams(kilograms) / 1000;

const isPlanActiveOn = ({ contractStatus, startDate, endDate }, date) =>
  contractStatus !== 'onboarding' &&
  (!startDate || startDate <= date) &&
  (!endDate || date <= endDate);

export const getPlanDailyKg = plan =>
  roundToGram(plan.amountPerFeedKg * plan.meals.length);

const sumDailyKg = (plans, date) =>
  roundToGram(
    sum(
      plans.filter(plan => isPlanActiveOn(plan, date)),
      getPlanDailyKg,
    ),
  );

/** Lists what `plans` use on each day from `firstDate` up to, but excluding, `today`. */
export const listUsageEntries = (plans, firstDate, today) =>
  listDates(firstDate, countDaysBetween(firstDate, today)).map(date => ({
    kind: 'usage',
    date,
    quantityKg: sumDailyKg(plans, date),
  }));

const applyEntry = (stockKg, { kind, quantityKg }) => {
  if (kind === 'stocktake') {
    return quantityKg;
  }
  const changeKg = kind === 'delivery' ? quantityKg : -quantityKg;
  return Math.max(0, roundToGram(stockKg + changeKg));
};

/** Applies entries by date. Within a day, movements keep their order and usage comes last. */
export const computeStockKg = (openingKg, entries) =>
  sort(
    entries,
    entry => entry.date,
    entry => entry.kind === 'usage',
  ).reduce(applyEntry, openingKg);

export const isBelowReorderLevel = (item, stockKg) =>
  stockKg < roundToGram(item.reorderPackCount * item.packKg);

/** Brings the server's last figure for `item` up to `today`, so that it stays right offline. */
export const projectStock = ({ item, plans, pendingMovements, today }) => {
  const stockKg = computeStockKg(item.stockKg, [
    ...pendingMovements,
    ...listUsageEntries(plans, item.stockDate, today),
  ]);
  const dailyKg = sumDailyKg(plans, today);
  return {
    stockKg,
    dailyKg,
    packCount: stockKg / item.packKg,
    daysLeft:
      dailyKg > 0 ? Math.floor(toGrams(stockKg) / toGrams(dailyKg)) : null,
    isLow: isBelowReorderLevel(item, stockKg),
  };
};

/** An estimate in whole rand, returned as cents; null for an item without a price. */
export const estimateMonthlyCostCents = (
  { packKg, packPriceCents },
  dailyKg,
) => {
  if (packPriceCents === null) {
    return null;
  }
  const monthlyPackCount = (dailyKg * DAYS_PER_MONTH) / packKg;
  return Math.round((monthlyPackCount * packPriceCents) / 100) * 100;
};

/** The meal that is next or under way at an HH:MM `time`. */
export const getMealAt = time =>
  MEALS.find(meal => time < MEAL_END_TIMES[meal]);

/** Who gets what at one `meal` on `date`, with the total of each feed. */
export const buildFeedSheet = (plans, date, meal) => {
  const mealPlans = plans.filter(
    plan => isPlanActiveOn(plan, date) && plan.meals.includes(meal),
  );
  const totals = groups(mealPlans, plan => plan.feedItemId).map(
    ([feedItemId, itemPlans]) => ({
      feedItemId,
      feedName: itemPlans[0].feedName,
      totalKg: roundToGram(sum(itemPlans, plan => plan.amountPerFeedKg)),
    }),
  );
  return {
    recipients: groups(mealPlans, getRecipientId).map(([id, horsePlans]) => ({
      id,
      horseName: horsePlans[0].horseName,
      plans: horsePlans,
    })),
    totals: sort(totals, total => getNameKey(total.feedName)),
  };
};
