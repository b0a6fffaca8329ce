import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { closePool, createPool } from '../database.js';

// Clients send only the handshake; every write goes through HTTP.
const MAX_CLIENT_MESSAGE_BYTES = 4096;

// The adapter listens again 1 to 3 s after it loses its connection.
const ADAPTER_RECONNECT_MS = 3500;

const getUserRoom = userId => `user:${userId}`;
const getSessionRoom = sessionId => `session:${sessionId}`;

/**
 * The adapter reconnects after a dropped connection without releasing the
 * dead client, which would exhaust the pool and block `pool.end()`.
 */
const createAdapterPool = ({ config, logger }, onConnectionLost) => {
  // One connection listens. The other publishes, which keeps events in order.
  const pool = createPool({ databaseUrl: config.databaseUrl, logger, max: 2 });
  const acquiredClients = new Set();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client =>
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
        onConnectionLost();
      }
    }),
  );
  return pool;
};

/** Returns the rooms that `token` may join, or null without a valid session. */
const listAllowedRooms = async ({ database, features, sessions }, token) => {
  const session = await sessions.authenticateToken(token);
  if (!session) {
    return null;
  }
  const results = await Promise.all(
    features
      .flatMap(feature => feature.roomQueries ?? [])
      .map(sql => database.query(sql, [session.user.id])),
  );
  return [
    getUserRoom(session.user.id),
    getSessionRoom(session.sessionId),
    ...results.flat().map(row => row.room),
  ];
};

const authenticateSocket = async (context, socket, next) => {
  const rooms = await listAllowedRooms(context, socket.handshake.auth.token);
  if (!rooms) {
    next(new Error('session_expired'));
    return;
  }
  socket.data.initialRooms = rooms;
  await socket.join(rooms);
  next();
};

/** Applies revocations that missed the socket while it was in its handshake. */
const revalidateSocket = async (context, socket) => {
  const rooms = await listAllowedRooms(context, socket.handshake.auth.token);
  if (!rooms) {
    socket.disconnect(true);
    return;
  }
  for (const room of socket.data.initialRooms) {
    if (!rooms.includes(room)) {
      await socket.leave(room);
    }
  }
};

export const createRealtime = context => {
  const { logger } = context;
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
  });

  // A client reconnects after a closed transport, but not after a refusal.
  const forceReconnect = socket => socket.conn.close();

  // Events and revocations from other instances are lost while the adapter
  // is disconnected, so every client has to authenticate and refresh again.
  const pool = createAdapterPool(context, () =>
    setTimeout(
      () => io.of('/').sockets.forEach(forceReconnect),
      ADAPTER_RECONNECT_MS,
    ).unref(),
  );

  const handleSetupError = (socket, err) => {
    logger.warn({ err }, 'socket setup failed');
    forceReconnect(socket);
  };

  const attach = httpServer => {
    io.adapter(
      createAdapter(pool, {
        errorHandler: err => logger.warn({ err }, 'realtime adapter error'),
      }),
    );
    io.use((socket, next) =>
      authenticateSocket(context, socket, next).catch(err =>
        handleSetupError(socket, err),
      ),
    );
    io.on('connection', socket =>
      revalidateSocket(context, socket).catch(err =>
        handleSetupError(socket, err),
      ),
    );
    io.attach(httpServer);
  };

  // Socket.IO reads an empty list of rooms as "every socket".
  const selectRooms = rooms => (rooms.length > 0 ? io.to(rooms) : null);

  return {
    attach,
    emitToUsers: (userIds, event, payload) =>
      selectRooms([...userIds].map(getUserRoom))?.emit(event, payload),
    emitToRoom: (room, event, payload) => io.to(room).emit(event, payload),
    joinRoom: (userId, room) => io.in(getUserRoom(userId)).socketsJoin(room),
    leaveRoom: (userId, room) => io.in(getUserRoom(userId)).socketsLeave(room),
    disconnectSessions: sessionIds =>
      selectRooms(sessionIds.map(getSessionRoom))?.disconnectSockets(true),
    /** Closes every socket, and then the HTTP server. */
    closeServer: () => io.close(),
    close: () => closePool(pool),
  };
};
