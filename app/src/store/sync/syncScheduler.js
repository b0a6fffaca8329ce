import { createStore } from 'zustand/vanilla';
import { ApiRequestError } from '../../services/apiClient.js';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60000;

/** Runs `runPass` one at a time, merges concurrent requests and retries with backoff. */
export const createSyncScheduler = ({
  runPass,
  canSync,
  hasSynced,
  reportError,
}) => {
  const status = createStore(() => ({ hasSynced, errorCode: null }));
  let activeRun = null;
  let isPassRequested = false;
  let isStopped = false;
  let retryTimer = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  const scheduleRetry = () => {
    clearTimeout(retryTimer);
    if (!isStopped) {
      retryTimer = setTimeout(requestSync, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  };

  const runRequestedPasses = async () => {
    let errorCode = null;
    do {
      isPassRequested = false;
      clearTimeout(retryTimer);
      try {
        await runPass();
        errorCode = null;
        status.setState({ hasSynced: true });
        retryDelayMs = FIRST_RETRY_DELAY_MS;
      } catch (error) {
        const isRequestError = error instanceof ApiRequestError;
        errorCode = isRequestError ? error.code : 'storage_error';
        if (!isRequestError && !isStopped) {
          reportError(error);
        }
        scheduleRetry();
      }
    } while (isPassRequested && !isStopped && canSync());
    activeRun = null;
    status.setState({ errorCode });
    return errorCode === null;
  };

  /** Resolves with whether the sync succeeded; never rejects. */
  async function requestSync() {
    if (isStopped || !canSync()) {
      return false;
    }
    isPassRequested = true;
    activeRun ??= runRequestedPasses();
    return activeRun;
  }

  const stopSync = () => {
    isStopped = true;
    clearTimeout(retryTimer);
  };

  return { status, requestSync, scheduleRetry, stopSync };
};
