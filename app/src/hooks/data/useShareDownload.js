import { useServices } from '../../contexts/ServicesContext.js';
import {
  ApiRequestError,
  createOfflineError,
} from '../../services/apiClient.js';
import { useApi } from '../account/useAccount.js';
import { useRefresh } from '../sync/useSyncStatus.js';

// One reused name, so that documents do not accumulate in the cache.
const CACHE_FILE_NAME = 'shared-download';

const ERROR_CODES_BY_STATUS = {
  403: 'forbidden',
  404: 'not_found',
  429: 'rate_limited',
};

/**
 * Returns a function that downloads the API's `path` and opens the share sheet
 * with it as `filename`. It needs signal, and rejects with a translatable `code`.
 */
export const useShareDownload = () => {
  const api = useApi();
  const refresh = useRefresh();
  const { files, share } = useServices();

  return async ({ path, filename, mimeType = 'application/pdf' }) => {
    // The server builds the file, so queued writes go first.
    await refresh();
    const { status, uri } = await files
      .downloadToCache({
        ...api.getDownloadRequest(path),
        name: CACHE_FILE_NAME,
      })
      .catch(error => {
        throw createOfflineError(error.message);
      });
    if (status !== 200) {
      throw new ApiRequestError(status, {
        code: ERROR_CODES_BY_STATUS[status] ?? 'server_error',
        message: `GET ${path} returned status ${status}`,
      });
    }
    await share.shareFile({ uri, mimeType, filename, title: filename });
  };
};
