import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { sum } from 'd3-array';

const forwardRequest = async (targetUrl, request, body) => {
  const outgoing = sendRequest(targetUrl + request.url, {
    method: request.method,
    headers: request.headers,
  });
  const [incoming] = await once(outgoing.end(body), 'response');
  return {
    status: incoming.statusCode,
    headers: incoming.headers,
    body: await buffer(incoming),
  };
};

/**
 * An HTTP proxy on loopback. `mode` is online, offline, hanging, captivePortal,
 * serverError or replyLost, and applies to paths that match `faultPattern`.
 */
export const startFaultProxy = async targetUrl => {
  const proxy = { targetUrl, mode: 'online', faultPattern: /./ };

  const handleRequest = async (request, response) => {
    const mode = proxy.faultPattern.test(request.url) ? proxy.mode : 'online';
    const requestBody = await buffer(request);
    if (mode === 'offline') {
      response.destroy();
    } else if (mode === 'captivePortal') {
      response
        .writeHead(200, { 'Content-Type': 'text/html' })
        .end('<h1>Log in to Wi-Fi</h1>');
    } else if (mode === 'serverError') {
      response
        .writeHead(500, { 'Content-Type': 'application/json' })
        .end(JSON.stringify({ error: { code: 'server_error' } }));
    } else if (mode === 'replyLost') {
      await forwardRequest(proxy.targetUrl, request, requestBody);
      response.destroy();
    } else if (mode === 'online') {
      const { status, headers, body } = await forwardRequest(
        proxy.targetUrl,
        request,
        requestBody,
      );
      response.writeHead(status, headers).end(body);
    }
  };

  const server = createServer((request, response) =>
    handleRequest(request, response).catch(() => response.destroy()),
  );
  const sockets = [];
  server.on('connection', socket => sockets.push(socket));
  proxy.countBytes = () =>
    sum(sockets, socket => socket.bytesRead + socket.bytesWritten);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  proxy.url = `http://127.0.0.1:${server.address().port}`;
  proxy.stop = () => {
    server.close();
    server.closeAllConnections();
  };
  return proxy;
};
