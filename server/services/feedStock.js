import { toSastDate } from '@hoofspoor/shared/dates.js';
import {
  computeStockKg,
  isBelowReorderLevel,
  listUsageEntries,
} from '@hoofspoor/shared/feedStock.js';
import {
  feedItemTable,
  insertUsageEntries,
  listEntriesSinceStocktake,
  listItemPlans,
  lockFeedItem,
  lockOutdatedItems,
} from '../queries/feedStock.js';
import { notifyLowStock } from './stableNotices.js';

const saveStock = async (transaction, context, item, changes) => {
  const isLow = isBelowReorderLevel(item, changes.stockKg);
  await feedItemTable.updateRow(transaction, item.id, { ...changes, isLow });
  if (isLow && !item.isLow) {
    await notifyLowStock(transaction, context, item);
  }
};

/**
 * Deducts the usage of each past day that has not been posted yet. It must run
 * before any change to a plan or a contract, which applies from today only.
 */
export const postFeedUsage = async (transaction, context, stableId) => {
  const today = toSastDate(context.now());
  for (const item of await lockOutdatedItems(transaction, stableId, today)) {
    const plans = await listItemPlans(transaction, item.id);
    const entries = listUsageEntries(plans, item.stockDate, today);
    await insertUsageEntries(transaction, item.id, entries);
    await saveStock(transaction, context, item, {
      stockKg: computeStockKg(item.stockKg, entries),
      stockDate: today,
    });
  }
};

/** Applies a stored `movement`. Only a backdated one needs the ledger replayed. */
export const applyMovement = async (transaction, context, movement) => {
  const item = await lockFeedItem(transaction, movement.feedItemId);
  const stockKg =
    movement.date < item.stockDate
      ? computeStockKg(0, await listEntriesSinceStocktake(transaction, item.id))
      : computeStockKg(item.stockKg, [movement]);
  await saveStock(transaction, context, item, { stockKg });
};

export const checkReorderLevel = async (transaction, context, feedItemId) => {
  const item = await lockFeedItem(transaction, feedItemId);
  await saveStock(transaction, context, item, { stockKg: item.stockKg });
};
