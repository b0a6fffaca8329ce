import { useQueries, useQuery } from '@tanstack/react-query';
import { SERVER_QUERY_KEY } from '../store/queryCache.js';
import { useApi } from './useAccount.js';

const buildViewQuery = (api, path, params) => ({
  queryKey: [SERVER_QUERY_KEY, path, params ?? {}],
  queryFn: () => api.get(path, params),
});

/** A view that the server computes. Its last result stays readable offline. */
export const useServerView = (path, { params, isEnabled = true } = {}) => {
  const api = useApi();
  const { data, error, isPending, refetch } = useQuery({
    ...buildViewQuery(api, path, params),
    enabled: isEnabled,
  });
  return {
    data,
    error: data === undefined ? error : null,
    isLoading: isEnabled && isPending,
    refetch,
  };
};

/** Keeps views fetched ahead, so that they open offline even if never visited. */
export const usePrefetchedViews = paths => {
  const api = useApi();
  useQueries({
    queries: paths.map(path => ({
      ...buildViewQuery(api, path),
      notifyOnChangeProps: [],
    })),
  });
};
