import { io } from 'socket.io-client';

/** Resolves with the payload of the next `event`. */
export const waitForEvent = (socket, event, { timeoutMs = 20_000 } = {}) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no "${event}" event within ${timeoutMs} ms`)),
      timeoutMs,
    );
    socket.once(event, payload => {
      clearTimeout(timer);
      resolve(payload);
    });
  });

/** Resolves with a connected socket that is closed when the test ends. */
export const connectSocket = (testContext, url, token) =>
  new Promise((resolve, reject) => {
    const socket = io(url, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelay: 50,
    });
    testContext.after(() => socket.close());
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
