import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { useAccountStore } from './useAccount.js';
import { connectPushService } from '../services/pushService.js';

/** Like a socket event, a push message only triggers a sync. */
export const usePushConnection = () => {
  const { push, crashReports } = useServices();
  const store = useAccountStore();

  useEffect(() => {
    if (!push) {
      return undefined;
    }
    return connectPushService(push, {
      onMessage: () => store.requestSync(),
      onError: crashReports.recordError,
    });
  }, [push, crashReports, store]);
};
