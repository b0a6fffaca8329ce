import { QueryClient, useQuery } from '@tanstack/react-query';

const queryClient = new QueryClient();

/** Reads the list that vite/gatewayPlugin.js serves at `/gateway/<name>`. */
export const useGatewayList = (name, { refetchInterval } = {}) => {
  const { data } = useQuery(
    {
      queryKey: [name],
      queryFn: async () => (await fetch(`/gateway/${name}`)).json(),
      networkMode: 'always',
      refetchInterval,
    },
    queryClient,
  );
  return data ?? [];
};
