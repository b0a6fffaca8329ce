import { useQueries, useQuery } from '@tanstack/react-query';
import { SERVER_QUERY_KEY } from '../../store/queryCache.js';
import { useApi } from '../account/useAccount.js';

const buildViewQuery = (api, path) => ({
  queryKey: [SERVER_QUERY_KEY, path],
  queryFn: () => api.get(path),
});

/** A view that the server computes. Its last result stays readable offline. */
export const useServerView = (path, { isEnabled = true } = {}) => {
  const api = useApi();
  const { data, error, isPending, refetch } = useQuery({
    ...buildViewQuery(api, path),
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
