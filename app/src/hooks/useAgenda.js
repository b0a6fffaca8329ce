import { addDaysToDate, toLocalInstant } from '@hoofspoor/shared/dates.js';
import { sort } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from './account/useAccount.js';
import { useExtensions } from './useExtensions.js';
import { useStoreQuery } from './data/useStoreQuery.js';
import { useToday } from './useToday.js';

const NO_ITEMS = [];

/**
 * Collects the dated items that features contribute to `slot`. A source is
 * `{topics, loadItems({store, user, today, firstDate, lastDate, from, before})}`,
 * where `from` and `before` are the range's instants in the phone's time zone.
 * An item is `{id, date, time?, kind, horseId?, title, subtitle?, badge?, isDone?,
 * totals?: {rideCount, teamRideCount, distanceM, durationS}, screen, params}`.
 */
export const useAgenda = (slot, firstDate, lastDate) => {
  const sources = useExtensions(slot);
  const user = useCurrentUser();
  const today = useToday();
  const { i18n } = useTranslation();
  const range = {
    today,
    firstDate,
    lastDate,
    from: toLocalInstant(firstDate),
    before: toLocalInstant(addDaysToDate(lastDate, 1)),
  };

  const { data, isLoading } = useStoreQuery({
    key: ['agenda', slot, range, user.tier, i18n.language],
    topics: sources.flatMap(source => source.topics),
    shouldKeepPrevious: true,
    async load(store) {
      const itemLists = await Promise.all(
        sources.map(source => source.loadItems({ store, user, ...range })),
      );
      return sort(itemLists.flat(), item => `${item.date} ${item.time ?? ''}`);
    },
  });
  return { items: data ?? NO_ITEMS, isLoading };
};
