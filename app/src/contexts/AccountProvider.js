import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, useState } from 'react';
import { useQueryInvalidation } from '../hooks/sync/useQueryInvalidation.js';
import { useRealtimeConnection } from '../hooks/sync/useRealtimeConnection.js';
import { useSession } from '../hooks/account/useSession.js';
import { useSyncTriggers } from '../hooks/sync/useSyncTriggers.js';
import { createQueryCache } from '../store/queryCache.js';
import { AccountContext } from './AccountContext.js';

export const AccountProvider = ({ user, token, store, children }) => {
  const session = useSession();
  const [{ client, persistOptions, eraseCache }] = useState(() =>
    createQueryCache(user.id),
  );
  const socket = useRealtimeConnection({ token, store, queryClient: client });
  useQueryInvalidation(store, client);
  useSyncTriggers(store);

  useEffect(
    () =>
      session.state.subscribe(state => {
        if (!state.user) {
          eraseCache();
        }
      }),
    [session.state, eraseCache],
  );

  const account = useMemo(
    () => ({ user, store, socket }),
    [user, store, socket],
  );

  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider
        client={client}
        persistOptions={persistOptions}
      >
        {children}
      </PersistQueryClientProvider>
    </AccountContext>
  );
};
