import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { useRefresh } from './useSyncStatus.js';

/** Syncs on each push message. Does nothing if the entry handed in no `push` service. */
export const usePushMessages = () => {
  const { push, crashReports } = useServices();
  const refresh = useRefresh();

  useEffect(() => {
    push?.register().catch(crashReports.recordError);
    return push?.onMessage(refresh);
  }, [push, crashReports, refresh]);
};
