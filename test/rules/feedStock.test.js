import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDaysToDate } from '@hoofspoor/shared/dates.js';
import { feedPlanType, listRecipients } from '@hoofspoor/shared/feedStock.js';
import fc from 'fast-check';
import {
  buildFeedSheet,
  computeStockKg,
  estimateMonthlyCostCents,
  getMealAt,
  listUsageEntries,
  projectStock,
} from '@hoofspoor/shared/feedUsage.js';

const ID = '6f1d0c1e-7a52-4c53-9d0e-2b8a1c9f4e11';
const ITEM = {
  packKg: 40,
  reorderPackCount: 2,
  stockKg: 100,
  stockDate: '2027-03-01',
};
const PLAN = {
  contractId: 'storm',
  horseName: 'Storm',
  feedItemId: 'meal',
  feedName: 'Meal',
  amountPerFeedKg: 2.5,
  meals: ['morning', 'evening'],
};

const projectItem = options =>
  projectStock({
    item: ITEM,
    plans: [PLAN],
    pendingMovements: [],
    today: '2027-03-05',
    ...options,
  });

test('stock falls by the plans for each day that has passed', () => {
  assert.deepEqual(projectItem(), {
    stockKg: 80,
    dailyKg: 5,
    packCount: 2,
    daysLeft: 16,
    isLow: false,
  });
});

test('stock is low once it is below the reorder level', () => {
  assert.equal(projectItem({ today: '2027-03-06' }).isLow, true);
});

test('a plan uses feed only from the first to the last day of its contract', () => {
  const plans = [{ ...PLAN, startDate: '2027-03-02', endDate: '2027-03-03' }];
  assert.equal(projectItem({ plans }).stockKg, 90);
});

test('a horse that is still onboarding uses no feed', () => {
  const { stockKg, daysLeft } = projectItem({
    plans: [{ ...PLAN, contractStatus: 'onboarding' }],
  });
  assert.deepEqual({ stockKg, daysLeft }, { stockKg: 100, daysLeft: null });
});

test('a phone whose date is behind the server deducts nothing', () => {
  assert.equal(projectItem({ today: '2027-02-28' }).stockKg, 100);
});

test('days without stock are not deducted from a later delivery', () => {
  const pendingMovements = [
    { kind: 'delivery', date: '2027-05-01', quantityKg: 400 },
  ];
  assert.equal(
    projectItem({ pendingMovements, today: '2027-05-01' }).stockKg,
    400,
  );
});

test('a stocktake replaces the stock, and usage continues from its day', () => {
  const pendingMovements = [
    { kind: 'stocktake', date: '2027-03-03', quantityKg: 60 },
  ];
  assert.equal(projectItem({ pendingMovements }).stockKg, 50);
});

test('days left are exact for amounts that binary fractions cannot hold', () => {
  const { daysLeft } = projectItem({
    item: { ...ITEM, stockKg: 0.3 },
    plans: [{ ...PLAN, amountPerFeedKg: 0.05 }],
    today: ITEM.stockDate,
  });
  assert.equal(daysLeft, 3);
});

test('posting usage in two parts gives the same stock as posting it at once', () => {
  const kilograms = fc
    .integer({ min: 1, max: 50_000 })
    .map(grams => grams / 1000);
  fc.assert(
    fc.property(
      fc.nat(5000),
      kilograms,
      fc.nat(40),
      fc.nat(40),
      (openingKg, amountPerFeedKg, firstDayCount, secondDayCount) => {
        const plans = [{ ...PLAN, amountPerFeedKg }];
        const middleDate = addDaysToDate(ITEM.stockDate, firstDayCount);
        const lastDate = addDaysToDate(middleDate, secondDayCount);
        const middleKg = computeStockKg(
          openingKg,
          listUsageEntries(plans, ITEM.stockDate, middleDate),
        );
        assert.equal(
          computeStockKg(
            middleKg,
            listUsageEntries(plans, middleDate, lastDate),
          ),
          computeStockKg(
            openingKg,
            listUsageEntries(plans, ITEM.stockDate, lastDate),
          ),
        );
      },
    ),
    { seed: 7 },
  );
});

test('the feed sheet totals only the horses that are fed at that meal on that day', () => {
  const plans = [
    PLAN,
    { ...PLAN, contractId: 'bles', horseName: 'Bles', amountPerFeedKg: 0.1 },
    { ...PLAN, contractId: 'evening only', meals: ['evening'] },
    { ...PLAN, contractId: 'departed', endDate: '2027-02-28' },
  ];
  const { recipients, totals } = buildFeedSheet(plans, '2027-03-01', 'morning');
  assert.deepEqual(
    recipients.map(recipient => recipient.horseName),
    ['Storm', 'Bles'],
  );
  assert.deepEqual(totals, [
    { feedItemId: 'meal', feedName: 'Meal', totalKg: 2.6 },
  ]);
});

test('every time of day has a meal', () => {
  assert.deepEqual(['00:00', '10:00', '14:00', '23:59'].map(getMealAt), [
    'morning',
    'midday',
    'evening',
    'night',
  ]);
});

test('a livery horse is listed once, by its contract', () => {
  const recipients = listRecipients({
    contracts: [{ id: 'contract', horseId: 'storm', horseName: 'Storm' }],
    horses: [
      { id: 'storm', name: 'Storm' },
      { id: 'pony', name: 'Pony' },
    ],
    plans: [],
  });
  assert.deepEqual(
    recipients.map(({ contractId, horseId }) => contractId ?? horseId),
    ['contract', 'pony'],
  );
});

test('the monthly cost follows the pack price', () => {
  assert.equal(
    estimateMonthlyCostCents({ packKg: 40, packPriceCents: 400_00 }, 12),
    3650_00,
  );
});

test('an amount may be typed with a decimal comma and its unit', () => {
  const plan = feedPlanType.schema.parse({
    stableId: ID,
    feedItemId: ID,
    horseId: ID,
    amountPerFeedKg: '1,5 kg',
    meals: ['morning'],
  });
  assert.equal(plan.amountPerFeedKg, 1.5);
});
