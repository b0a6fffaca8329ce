import { addDaysToDate } from '@hoofspoor/shared/dates.js';
import { getPlanDailyKg } from '@hoofspoor/shared/feedUsage.js';

const STOCKTAKE_AGE_DAYS = 21;
const DELIVERY_AGE_DAYS = 9;
const TWICE_DAILY = ['morning', 'evening'];

// Every `horseInterval`th horse gets the feed, and about `daysLeft` of it remain.
const FEEDS = [
  {
    item: {
      name: 'Teff',
      packKind: 'bale',
      packKg: 20,
      packPriceCents: 95_00,
      reorderPackCount: 90,
    },
    plan: { amountPerFeedKg: 2.5, meals: ['morning', 'midday', 'night'] },
    horseInterval: 1,
    daysLeft: 18,
  },
  {
    item: {
      name: 'Lucerne',
      packKind: 'bale',
      packKg: 25,
      packPriceCents: 165_00,
      reorderPackCount: 15,
    },
    plan: { amountPerFeedKg: 1.5, meals: TWICE_DAILY },
    horseInterval: 2,
    daysLeft: 4,
  },
  {
    item: {
      name: '12% meal',
      packKind: 'bag',
      packKg: 40,
      packPriceCents: 385_00,
      reorderPackCount: 12,
    },
    plan: { amountPerFeedKg: 1, meals: TWICE_DAILY },
    horseInterval: 1,
    daysLeft: 14,
  },
  {
    item: {
      name: 'Balancer',
      packKind: 'bag',
      packKg: 25,
      packPriceCents: 520_00,
      reorderPackCount: 3,
    },
    plan: { amountPerFeedKg: 0.25, meals: TWICE_DAILY },
    horseInterval: 3,
    daysLeft: 32,
  },
  {
    item: {
      name: 'Beet pulp',
      packKind: 'bag',
      packKg: 20,
      packPriceCents: 460_00,
      reorderPackCount: 2,
    },
    plan: { amountPerFeedKg: 0.5, meals: ['evening'] },
    horseInterval: 5,
    daysLeft: 23,
  },
  {
    item: {
      name: 'Electrolytes',
      packKind: 'tub',
      packKg: 5,
      packPriceCents: 410_00,
      reorderPackCount: 1,
    },
    plan: { amountPerFeedKg: 0.05, meals: ['evening'] },
    horseInterval: 7,
    daysLeft: 40,
  },
];

export const seedFeed = async ({
  database,
  horses,
  contracts,
  addRecord,
  today,
}) => {
  const recipients = [
    ...contracts
      .filter(({ type }) => type !== 'diy')
      .map(({ id }) => ({ contractId: id })),
    ...horses.premium.map(({ id }) => ({ horseId: id })),
  ];
  const feedItems = [];
  for (const { item: itemValues, plan, horseInterval, daysLeft } of FEEDS) {
    const item = await addRecord('feed-items', itemValues);
    const fedRecipients = recipients.filter(
      (_, index) => index % horseInterval === 0,
    );
    for (const recipient of fedRecipients) {
      await addRecord('feed-plans', {
        ...recipient,
        ...plan,
        feedItemId: item.id,
      });
    }
    const dailyPackCount =
      (fedRecipients.length * getPlanDailyKg(plan)) / item.packKg;
    const addMovement = (kind, ageDays, supplyDays) =>
      addRecord('feed-movements', {
        feedItemId: item.id,
        kind,
        date: addDaysToDate(today, -ageDays),
        quantityKg: Math.round(dailyPackCount * supplyDays) * item.packKg,
      });

    // Backdates the item, so that the server posts the usage since the stocktake.
    await database.query(
      'UPDATE feed_items SET stock_date = stock_date - $2::integer WHERE id = $1',
      [item.id, STOCKTAKE_AGE_DAYS],
    );
    await addMovement(
      'stocktake',
      STOCKTAKE_AGE_DAYS,
      STOCKTAKE_AGE_DAYS - DELIVERY_AGE_DAYS,
    );
    await addMovement(
      'delivery',
      DELIVERY_AGE_DAYS,
      DELIVERY_AGE_DAYS + daysLeft,
    );
    feedItems.push(item);
  }
  return feedItems;
};
