import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { LOCAL_QUERY_KEY } from '../../store/queryCache.js';
import { useAccountStore } from '../account/useAccount.js';

/**
 * Reads the phone's store, and reads again when one of `topics` (record types,
 * or names passed to `store.notifyChange`) changes. `key` must hold every input
 * of `load`, which must not resolve with undefined.
 */
export const useStoreQuery = ({
  key,
  topics,
  load,
  isEnabled = true,
  shouldKeepPrevious = false,
}) => {
  const store = useAccountStore();
  const { data, isPending } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: () => load(store),
    meta: { topics: topics.map(topic => topic.name ?? topic) },
    enabled: isEnabled,
    placeholderData: shouldKeepPrevious ? keepPreviousData : undefined,
    // An unobserved result would be stale on the next mount, and a form reads it only once.
    gcTime: 0,
    throwOnError: true,
  });
  return { data, isLoading: isEnabled && isPending };
};
