import { groups, sort, sum } from 'd3-array';
import { z } from 'zod';
import { definePositiveMoneyField } from './books/fields.js';
import { countDaysBetween, listDates } from './dates.js';
import {
  defineDateField,
  defineDecimalField,
  defineEnumField,
  defineIdField,
  defineMoneyField,
  defineOptionalField,
  defineTextField,
} from './fields.js';
import { defineRecordType, getNameKey } from './recordType.js';

export const PACK_KINDS = ['bag', 'bale', 'tub'];
export const MEALS = ['morning', 'midday', 'evening', 'night'];

const MEAL_END_TIMES = {
  morning: '10:00',
  midday: '14:00',
  evening: '19:00',
  night: '24:00',
};
const KILOGRAM_PATTERN = /kg$/i;
const MAX_PACK_KG = 1000;
const MAX_PACK_COUNT = 100000;
const DAYS_PER_MONTH = 365 / 12;

const definePackCountField = () =>
  defineDecimalField({ min: 0, max: MAX_PACK_COUNT });

/** The server adds `stockKg`, which includes the usage of each day before `stockDate`. */
export const feedItemType = defineRecordType({
  name: 'feed-items',
  schema: z.object({
    stableId: defineIdField(),
    name: defineTextField(60),
    packKind: defineEnumField(PACK_KINDS),
    packKg: defineDecimalField({
      min: 0.1,
      max: MAX_PACK_KG,
      unitPattern: KILOGRAM_PATTERN,
    }),
    packPriceCents: defineOptionalField(defineMoneyField()),
    reorderPackCount: definePackCountField(),
  }),
  indexes: { byStable: item => [item.stableId, getNameKey(item.name)] },
});

export const feedItemFormSchema = feedItemType.schema.extend({
  openingPackCount: defineOptionalField(definePackCountField()),
});

export const feedMovementType = defineRecordType({
  name: 'feed-movements',
  schema: z.object({
    stableId: defineIdField(),
    feedItemId: defineIdField(),
    kind: defineEnumField(['delivery', 'stocktake']),
    date: defineDateField(),
    quantityKg: defineDecimalField({
      min: 0,
      max: MAX_PACK_KG * MAX_PACK_COUNT,
    }),
  }),
  indexes: {
    byItem: movement => [
      movement.feedItemId,
      movement.date,
      movement.createdAt,
    ],
    pending: movement =>
      movement.isPending ? [movement.stableId, movement.createdAt] : null,
  },
});

/** Movements are typed in packs and stored in kilograms. */
/** A delivery's `amountCents` is saved as an expense. */
export const movementFormSchema = z.object({
  packCount: definePackCountField(),
  amountCents: defineOptionalField(definePositiveMoneyField()),
  date: defineDateField(),
});

/**
 * A plan names either a livery contract or one of the yard's own horses. The server
 * adds `horseName`, `feedName`, and the contract's `contractStatus`, `startDate` and `endDate`.
 */
export const feedPlanType = defineRecordType({
  name: 'feed-plans',
  schema: z
    .object({
      stableId: defineIdField(),
      feedItemId: defineIdField(),
      contractId: defineOptionalField(defineIdField()),
      horseId: defineOptionalField(defineIdField()),
      amountPerFeedKg: defineDecimalField({
        min: 0.001,
        max: 50,
        unitPattern: KILOGRAM_PATTERN,
      }),
      meals: z
        .array(defineEnumField(MEALS), 'meal_required')
        .min(1, 'meal_required')
        .transform(meals => MEALS.filter(meal => meals.includes(meal))),
    })
    .refine(plan => Boolean(plan.contractId) !== Boolean(plan.horseId), {
      path: ['horseId'],
      message: 'invalid_choice',
    }),
  indexes: {
    current: plan =>
      plan.contractStatus === 'ended'
        ? null
        : [
            plan.stableId,
            getNameKey(plan.horseName),
            getNameKey(plan.feedName),
          ],
    byRecipient: plan => [getRecipientId(plan), getNameKey(plan.feedName)],
  },
});

/** Identifies the horse that a plan feeds. */
export const getRecipientId = ({ contractId, horseId }) =>
  contractId ?? horseId;

/** A recipient holds the fields that all of one horse's plans share. */
export const toContractRecipient = contract => ({
  stableId: contract.stableId,
  contractId: contract.id,
  horseName: contract.horseName,
  contractStatus: contract.status,
  startDate: contract.startDate,
  endDate: contract.endDate,
});

/** Lists the livery horses, then the other `horses` and those that only `plans` name. */
export const listRecipients = ({ stableId, contracts, horses, plans }) => {
  const liveryHorseIds = new Set(contracts.map(contract => contract.horseId));
  const otherNamesById = new Map([
    ...horses
      .filter(horse => !liveryHorseIds.has(horse.id))
      .map(horse => [horse.id, horse.name]),
    ...plans
      .filter(plan => plan.horseId)
      .map(plan => [plan.horseId, plan.horseName]),
  ]);
  return [
    ...contracts.map(toContractRecipient),
    ...[...otherNamesById].map(([horseId, horseName]) => ({
      stableId,
      horseId,
      horseName,
    })),
  ];
};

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
