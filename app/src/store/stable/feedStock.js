import {
  feedItemType,
  feedMovementType,
  feedPlanType,
} from '@hoofspoor/shared/feedStock.js';
import { projectStock } from '@hoofspoor/shared/feedUsage.js';

/** Projects each feed item's stock to `today` without reading its history. */
export const loadFeedStock = async (store, stableId, today) => {
  const prefix = [stableId];
  const [items, currentPlans, movements] = await Promise.all([
    store.listRecords(feedItemType, { index: 'byStable', prefix }),
    store.listRecords(feedPlanType, { index: 'current', prefix }),
    store.listRecords(feedMovementType, { index: 'pending', prefix }),
  ]);
  return items.map(item => {
    const isOfItem = record => record.feedItemId === item.id;
    const plans = currentPlans.filter(isOfItem);
    const pendingMovements = movements.filter(isOfItem);
    return {
      item,
      plans,
      ...projectStock({ item, plans, pendingMovements, today }),
    };
  });
};
