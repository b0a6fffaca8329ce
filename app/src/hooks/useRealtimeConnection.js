import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { SERVER_QUERY_KEY } from '../store/queryCache.js';

/** An event only signals a change; the data comes through sync and its access checks. */
export const useRealtimeConnection = ({ token, store, queryClient }) => {
  const { realtime, config } = useServices();
  const [socket, setSocket] = useState(null);

  useEffect(() => {
    const connection = realtime.connect({ url: config.apiUrl, token });
    const refreshData = () => {
      store.requestSync();
      queryClient.invalidateQueries({ queryKey: [SERVER_QUERY_KEY] });
    };
    connection.on('connect', refreshData);
    connection.onAny(refreshData);
    connection.on('disconnect', reason => {
      // The server ends a socket with its session; a sync then meets the 401.
      if (reason === 'io server disconnect') {
        store.requestSync();
      }
    });
    // Socket.IO does not retry a handshake that the server failed.
    const unsubscribeStore = store.subscribe(event => {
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
