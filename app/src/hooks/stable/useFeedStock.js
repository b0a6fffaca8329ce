import {
  feedItemType,
  feedMovementType,
  feedPlanType,
} from '@hoofspoor/shared/feedStock.js';
import { roundToGram } from '@hoofspoor/shared/feedUsage.js';
import { loadFeedStock } from '../../store/stable/feedStock.js';
import { useRecordActions } from '../data/useRecordActions.js';
import { useRecords } from '../data/useRecords.js';
import { useStoreQuery } from '../data/useStoreQuery.js';
import { useSastToday } from '../useToday.js';

const NO_STOCKS = [];

/** Lists `{item, plans, stockKg, dailyKg, packCount, daysLeft, isLow}` for today, by name. */
export const useFeedStock = stableId => {
  const today = useSastToday();
  const { data, isLoading } = useStoreQuery({
    key: ['feedStock', stableId, today],
    topics: [feedItemType, feedMovementType, feedPlanType],
    load: store => loadFeedStock(store, stableId, today),
  });
  const stocks = data ?? NO_STOCKS;
  return { stocks, lowStocks: stocks.filter(stock => stock.isLow), isLoading };
};

export const useFeedItems = stableId =>
  useRecords(feedItemType, { index: 'byStable', prefix: [stableId] }).records;

/** A stable's plans by horse name, without those of ended contracts. */
export const useCurrentPlans = stableId => {
  const { records, isLoading } = useRecords(feedPlanType, {
    index: 'current',
    prefix: [stableId],
  });
  return { plans: records, isLoading };
};

/** `recipientId` is the id of a contract, or of one of the yard's own horses. */
export const useRecipientPlans = recipientId =>
  useRecords(feedPlanType, { index: 'byRecipient', prefix: [recipientId] })
    .records;

export const useAddMovement = () => {
  const { createRecord } = useRecordActions(feedMovementType);
  return (item, { kind, date, packCount }) =>
    createRecord({
      stableId: item.stableId,
      feedItemId: item.id,
      kind,
      date,
      quantityKg: roundToGram(packCount * item.packKg),
    });
};
