import { toSastDate } from '@hoofspoor/shared/dates.js';
import {
  computeStockKg,
  isBelowReorderLevel,
  listUsageEntries,
} from '@hoofspoor/shared/feedUsage.js';
import {
  feedItemTable,
  insertUsageEntries,
  listEntriesSinceStocktake,
  listItemPlans,
  lockFeedItem,
  lockOutdatedItems,
} from '../queries/feedStock.js';
import { notifyLowStock } from './stableNotices.js';

/** Stores the new `stockKg` and `stockDate` of `items`, whose `isLow` is still the stored one. */
const saveStock = async (transaction, context, items) => {
  const isLowNow = item => isBelowReorderLevel(item, item.stockKg);
  await feedItemTable.updateRows(
    transaction,
    items.map(item => ({
      id: item.id,
      stockKg: item.stockKg,
      stockDate: item.stockDate,
      isLow: isLowNow(item),
    })),
  );
  const newlyLowItems = items.filter(item => isLowNow(item) && !item.isLow);
  if (newlyLowItems.length > 0) {
    await notifyLowStock(transaction, context, newlyLowItems);
  }
};

/**
 * Deducts the usage of each past day that has not been posted yet. It must run
 * before any change to a plan or a contract, which applies from today only.
 */
export const postFeedUsage = async (transaction, context, stableId) => {
  const today = toSastDate(context.now());
  const items = await lockOutdatedItems(transaction, stableId, today);
  if (items.length === 0) {
    return;
  }
  const plans = await listItemPlans(
    transaction,
    items.map(item => item.id),
  );
  const postedItems = items.map(item => {
    const itemPlans = plans.filter(plan => plan.feedItemId === item.id);
    const entries = listUsageEntries(itemPlans, item.stockDate, today);
    return {
      ...item,
      entries: entries.map(entry => ({ ...entry, feedItemId: item.id })),
      stockKg: computeStockKg(item.stockKg, entries),
      stockDate: today,
    };
  });
  await insertUsageEntries(
    transaction,
    postedItems.flatMap(item => item.entries),
  );
  await saveStock(transaction, context, postedItems);
};

/** Applies a stored `movement`. Only a backdated one needs the ledger replayed. */
export const applyMovement = async (transaction, context, movement) => {
  const item = await lockFeedItem(transaction, movement.feedItemId);
  const stockKg =
    movement.date < item.stockDate
      ? computeStockKg(0, await listEntriesSinceStocktake(transaction, item.id))
      : computeStockKg(item.stockKg, [movement]);
  await saveStock(transaction, context, [{ ...item, stockKg }]);
};

export const checkReorderLevel = async (transaction, context, feedItemId) => {
  const item = await lockFeedItem(transaction, feedItemId);
  await saveStock(transaction, context, [item]);
};
