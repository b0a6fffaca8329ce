import { useOwnClients } from './useLivery.js';
import { useStables } from './useStables.js';

/**
 * Lists `{id, name, stable, clients}` for each yard where the user is a client or
 * an ordinary member. `stable` is undefined for a former client.
 */
export const useOwnYards = () => {
  const { stables, isLoading: areStablesLoading } = useStables();
  const { clients, isLoading: areClientsLoading } = useOwnClients();
  const namesById = new Map([
    ...clients.map(client => [client.stableId, client.stableName]),
    ...stables
      .filter(stable => !stable.isManager)
      .map(stable => [stable.id, stable.name]),
  ]);
  return {
    yards: [...namesById].map(([id, name]) => ({
      id,
      name,
      stable: stables.find(stable => stable.id === id),
      clients: clients.filter(client => client.stableId === id),
    })),
    isLoading: areStablesLoading || areClientsLoading,
  };
};
