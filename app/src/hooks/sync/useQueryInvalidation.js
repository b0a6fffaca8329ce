import { useEffect } from 'react';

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
        }
      }),
    [store, queryClient],
  );
};
