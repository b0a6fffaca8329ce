const SERVER_PATH_PATTERN = '^/(api|socket\\.io|follow)\\b';

const readCookie = (request, name) =>
  new RegExp(`(?:^|; )${name}=([^;]*)`).exec(request.headers.cookie)?.[1];

const sendJson = (response, body) => {
  response.setHeader('Content-Type', 'application/json');
  response.end(JSON.stringify(body));
};

/**
 * Proxies the API on the preview's origin and serves the control panel's data.
 * It implements airplane mode by resetting the TCP connections of a browser
 * whose `airplane_mode` cookie is set, so every kind of request really fails.
 */
export const createGatewayPlugin = ({
  apiUrl,
  mailbox,
  logins = [],
  buildEvents,
}) => {
  const deviceIdsBySocket = new Map();

  // Vite calls this with no `response` for a WebSocket upgrade.
  const interceptRequest = (request, response) => {
    const { socket } = request;
    if (readCookie(request, 'airplane_mode') === 'true') {
      socket.destroy();
      return false;
    }
    deviceIdsBySocket.set(socket, readCookie(request, 'device_id'));
    (response ?? socket).once('close', () => deviceIdsBySocket.delete(socket));
    return undefined;
  };

  const disconnectDevice = (request, response) => {
    for (const [socket, deviceId] of deviceIdsBySocket) {
      if (deviceId === readCookie(request, 'device_id')) {
        socket.destroy();
      }
    }
    sendJson(response, {});
  };

  const listMail = () =>
    mailbox.messages.map(({ to, subject, text }) => ({ to, subject, text }));

  const streamBuildEvents = (_request, response) => {
    const sendEvent = () => response.write('data: built\n\n');
    response.writeHead(200, {
      'Content-Type': 'text/event-stream',
      'Content-Encoding': 'identity',
    });
    buildEvents?.on('built', sendEvent);
    response.once('close', () => buildEvents?.off('built', sendEvent));
  };

  const addRoutes = ({ middlewares }) => {
    middlewares.use('/gateway/builds', streamBuildEvents);
    middlewares.use('/gateway/disconnect', disconnectDevice);
    middlewares.use('/gateway/logins', (_request, response) =>
      sendJson(response, logins),
    );
    middlewares.use('/gateway/mail', (_request, response) =>
      sendJson(response, listMail()),
    );
  };

  const proxy = {
    [SERVER_PATH_PATTERN]: {
      target: apiUrl,
      ws: true,
      bypass: interceptRequest,
    },
  };

  return {
    name: 'hoofspoor:gateway',
    config: () => ({ preview: { proxy } }),
    configurePreviewServer: addRoutes,
  };
};
