import { io } from 'socket.io-client';

export const createSocketRealtime = () => ({
  connect: ({ url, token }) =>
    io(url, {
      auth: { token },
      // Long polling would need sticky sessions across server instances.
      transports: ['websocket'],
      reconnectionDelayMax: 30000,
    }),
});
