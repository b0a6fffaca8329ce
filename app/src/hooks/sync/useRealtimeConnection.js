import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { SERVER_QUERY_KEY } from '../../store/queryCache.js';

/** An event only signals a change; the data comes through sync and its access checks. */
export const useRealtimeConnection = ({ token, store, queryClient }) => {
  const { realtime, config } = useServices();
  const [socket, setSocket] = useState(null);

  useEffect(() => {
    const connection = realtime.connect({ url: config.apiUrl, token });
    let areViewsOutdated = false;
    const refetchViews = () => {
      areViewsOutdated = false;
      queryClient.invalidateQueries({ queryKey: [SERVER_QUERY_KEY] });
    };
    // Events that arrive during one sync share one refetch of the server views.
    const refreshData = async () => {
      areViewsOutdated = true;
      await store.requestSync();
      if (areViewsOutdated) {
        refetchViews();
      }
    };
    connection.on('connect', refreshData);
    connection.onAny(refreshData);
    connection.on('disconnect', reason => {
      // The server ends a socket with its session; a sync then meets the 401.
      if (reason === 'io server disconnect') {
        store.requestSync();
      }
    });
    const unsubscribeStore = store.subscribe(event => {
      if (event.kind === 'synced' && event.hasChanges) {
        refetchViews();
      }
      // Socket.IO does not retry a handshake that the server failed.
      if (event.kind === 'synced' && !connection.active) {
        connection.connect();
      }
    });
    setSocket(connection);
    return () => {
      unsubscribeStore();
      connection.disconnect();
    };
  }, [realtime, config, token, store, queryClient]);

  return socket;
};
