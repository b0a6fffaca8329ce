import { showEntryType } from '@hoofspoor/shared/shows/entries.js';
import { loadShowAnalytics } from '../../store/showAnalytics.js';
import { buildHorseQuery } from '../../utils/horseQuery.js';
import { usePagedRecords, useRecords } from '../data/useRecords.js';
import { useStoreQuery } from '../data/useStoreQuery.js';
import { useToday } from '../useToday.js';

const RECENT_ENTRY_COUNT = 30;
const EMPTY_ANALYTICS = {
  starts: [],
  allTimeBests: [],
  hasEarlierEntries: false,
};

/** Lists upcoming entries, soonest first, and then all others, latest first. */
export const useShowEntries = horseId => {
  const today = useToday();
  const query = buildHorseQuery(horseId);
  const fromToday = useRecords(showEntryType, {
    ...query,
    from: today,
    shouldKeepPrevious: true,
  });
  const history = usePagedRecords(showEntryType, {
    ...query,
    isDescending: true,
  });
  const isUpcoming = entry => entry.result === 'entered' && entry.date >= today;
  return {
    entries: [
      ...fromToday.records.filter(isUpcoming),
      ...history.records.filter(entry => !isUpcoming(entry)),
    ],
    isUpcoming,
    isLoading: fromToday.isLoading || history.isLoading,
    loadMore: history.loadMore,
  };
};

export const useRecentShowEntries = () =>
  useRecords(showEntryType, {
    index: 'byDate',
    isDescending: true,
    limit: RECENT_ENTRY_COUNT,
  }).records;

/** `filter` is `{horseId, firstDate, lastDate}`; a null `horseId` selects all horses. */
export const useShowAnalytics = filter => {
  const { data = EMPTY_ANALYTICS, isLoading } = useStoreQuery({
    key: ['showAnalytics', filter],
    topics: [showEntryType],
    load: store => loadShowAnalytics(store, filter),
    shouldKeepPrevious: true,
  });
  return { ...data, isLoading };
};
