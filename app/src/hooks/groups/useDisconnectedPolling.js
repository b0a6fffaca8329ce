import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSocket } from '../account/useAccount.js';
import { useRefresh } from '../sync/useSyncStatus.js';

const POLL_INTERVAL_MS = 15_000;

/** While the socket is disconnected, syncs when the screen gains focus and then periodically. */
export const useDisconnectedPolling = () => {
  const socket = useSocket();
  const refresh = useRefresh();

  useFocusEffect(
    useCallback(() => {
      const pollServer = () => {
        if (!socket?.connected && focusManager.isFocused()) {
          refresh();
        }
      };
      pollServer();
      const timerId = setInterval(pollServer, POLL_INTERVAL_MS);
      return () => clearInterval(timerId);
    }, [socket, refresh]),
  );
};
