import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

export const SERVER_QUERY_KEY = 'server';
export const LOCAL_QUERY_KEY = 'local';

// The cache is a single AsyncStorage value, which Android reads through a 2 MB window.
const MAX_CACHE_LENGTH = 600_000;

const getCacheKey = userId => `query-cache-${userId}`;

const serializeNewestQueries = client => {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  let totalLength = 0;
  const queries = newestFirst.filter(query => {
    totalLength += JSON.stringify(query).length;
    return totalLength <= MAX_CACHE_LENGTH;
  });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
};

/** Only views that the server computes are persisted; local queries re-read SQLite. */
export const createQueryCache = userId => {
  const client = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false } },
  });
  client.setQueryDefaults([SERVER_QUERY_KEY], {
    gcTime: Infinity,
    refetchOnReconnect: true,
  });
  client.setQueryDefaults([LOCAL_QUERY_KEY], { staleTime: Infinity });
  let isErased = false;
  const storage = {
    getItem: key => AsyncStorage.getItem(key),
    removeItem: key => AsyncStorage.removeItem(key),
    // The persister throttles its writes, so one can arrive after sign-out.
    setItem: (key, value) =>
      isErased ? undefined : AsyncStorage.setItem(key, value),
  };
  const eraseCache = () => {
    isErased = true;
    return storage.removeItem(getCacheKey(userId));
  };
  const persistOptions = {
    persister: createAsyncStoragePersister({
      storage,
      key: getCacheKey(userId),
      serialize: serializeNewestQueries,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] === SERVER_QUERY_KEY && state.data !== undefined,
    },
  };
  return { client, persistOptions, eraseCache };
};
