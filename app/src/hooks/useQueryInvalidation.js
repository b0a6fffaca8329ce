import { useEffect } from 'react';
import { SERVER_QUERY_KEY } from '../store/queryCache.js';

const refetchTopics = async (queryClient, topics) => {
  const filters = {
    predicate: query =>
      query.meta?.topics.some(topic => topics.includes(topic)) ?? false,
  };
  // invalidateQueries reuses a first fetch in flight, which may predate the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
};

export const useQueryInvalidation = (store, queryClient) => {
  useEffect(
    () =>
      store.subscribe(event => {
        if (event.kind === 'change') {
          refetchTopics(queryClient, event.topics);
        } else if (event.kind === 'synced' && event.hasChanges) {
          queryClient.invalidateQueries({ queryKey: [SERVER_QUERY_KEY] });
        }
      }),
    [store, queryClient],
  );
};
