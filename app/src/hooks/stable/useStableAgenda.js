import { stableType } from '@hoofspoor/shared/stables.js';
import { useAgenda } from '../useAgenda.js';

/** Defines a 'stable.agenda' source, whose `loadItems` also receives a `stableId`. */
export const defineStableSource = ({ topics, loadItems }) => ({
  topics: [stableType, ...topics],
  async loadItems(options) {
    const loadStableItems = async ({ id: stableId }) => {
      const items = await loadItems({ ...options, stableId });
      return items.map(item => ({ ...item, stableId }));
    };
    const stables = await options.store.listRecords(stableType);
    const itemLists = await Promise.all(
      stables.filter(stable => stable.isManager).map(loadStableItems),
    );
    return itemLists.flat();
  },
});

export const useStableAgenda = (stableId, firstDate, lastDate) => {
  const { items, isLoading } = useAgenda('stable.agenda', firstDate, lastDate);
  return { items: items.filter(item => item.stableId === stableId), isLoading };
};
