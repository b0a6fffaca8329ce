import axios from 'axios';

const REQUEST_TIMEOUT_MS = 20000;

const RETRYABLE_STATUSES = [401, 408, 429];

export class ApiRequestError extends Error {
  /** `status` is null when no response came from the API itself. */
  constructor(status, { code, message, fields, requiredTier }) {
    super(message);
    this.name = 'ApiRequestError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.requiredTier = requiredTier;
    this.isRefusal =
      status !== null && status < 500 && !RETRYABLE_STATUSES.includes(status);
  }
}

export const createOfflineError = message =>
  new ApiRequestError(null, { code: 'offline', message });

// A proxy or captive portal can answer in the API's place. Only a response in
// the API's own format may count as an acceptance or a refusal.
const toRequestError = ({ response, message }) => {
  if (response?.data?.error?.code) {
    return new ApiRequestError(response.status, response.data.error);
  }
  return createOfflineError(message);
};

const isApiResponse = response =>
  response.status === 204 || typeof response.data === 'object';

export const createApiClient = ({
  baseUrl,
  getToken = () => null,
  getLanguage = () => 'en',
  onUnauthorized,
  timeoutMs = REQUEST_TIMEOUT_MS,
}) => {
  const http = axios.create({ baseURL: baseUrl });

  const getCommonHeaders = () => ({
    'Accept-Language': getLanguage(),
    ...(getToken() && { Authorization: `Bearer ${getToken()}` }),
  });

  const sendRequest = async ({
    method,
    path,
    body,
    params,
    headers,
    extraTimeoutMs = 0,
  }) => {
    const token = getToken();
    let response;
    try {
      response = await http.request({
        method,
        url: path,
        data: body,
        params,
        headers: { ...getCommonHeaders(), ...headers },
        timeout: timeoutMs + extraTimeoutMs,
      });
    } catch (axiosError) {
      const error = toRequestError(axiosError);
      // A late 401 for an old token must not end the session that replaced it.
      if (error.status === 401 && token && token === getToken()) {
        await onUnauthorized(error);
      }
      throw error;
    }
    if (!isApiResponse(response)) {
      throw createOfflineError(`${method} ${path} did not return JSON`);
    }
    return response.data;
  };

  return {
    sendRequest,
    get: (path, params) => sendRequest({ method: 'GET', path, params }),
    post: (path, body) => sendRequest({ method: 'POST', path, body }),
    put: (path, body) => sendRequest({ method: 'PUT', path, body }),
    patch: (path, body) => sendRequest({ method: 'PATCH', path, body }),
    delete: (path, body) => sendRequest({ method: 'DELETE', path, body }),
    /** Returns the `url` and `headers` for the files service's downloads. */
    getDownloadRequest: path => ({
      url: baseUrl + path,
      headers: getCommonHeaders(),
    }),
  };
};
