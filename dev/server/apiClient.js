const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

const readBody = async response => {
  const contentType = response.headers.get('content-type');
  if (!contentType) {
    return null;
  }
  if (contentType.includes('json')) {
    return response.json();
  }
  return /^text\/|xml/.test(contentType)
    ? response.text()
    : Buffer.from(await response.arrayBuffer());
};

const isJsonBody = body =>
  body !== undefined &&
  body !== null &&
  !(body instanceof FormData || body instanceof Uint8Array);

/**
 * Each method resolves with `{status, body, headers}` for any status. FormData
 * and Buffers are sent as they are, other bodies as JSON.
 */
export const createApiClient = (baseUrl, token) => {
  const sendRequest = async (method, path, body, { headers } = {}) => {
    const response = await fetch(baseUrl + path, {
      method: method.toUpperCase(),
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJsonBody(body) && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJsonBody(body) ? JSON.stringify(body) : body,
    });
    return {
      status: response.status,
      body: await readBody(response),
      headers: Object.fromEntries(response.headers),
    };
  };
  return Object.fromEntries(
    HTTP_METHODS.map(method => [
      method,
      (...args) => sendRequest(method, ...args),
    ]),
  );
};
