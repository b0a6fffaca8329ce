import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createPool } from '../database.js';

// Clients send only the handshake; every write goes through HTTP.
const MAX_CLIENT_MESSAGE_BYTES = 4096;

const getUserRoom = userId => `user:${userId}`;
const getSessionRoom = sessionId => `session:${sessionId}`;

/**
 * The adapter reconnects after a dropped connection without releasing the
 * dead client, which would exhaust the pool and block `pool.end()`.
 */
const createAdapterPool = ({ config, logger }) => {
  // One connection listens. The other publishes, which keeps events in order.
  const pool = createPool({ databaseUrl: config.databaseUrl, logger, max: 2 });
  const acquiredClients = new Set();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client =>
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
      }
    }),
  );
  return pool;
};

export const createRealtime = context => {
  const { database, features, logger, sessions } = context;
  const pool = createAdapterPool(context);
  const roomQueries = features.flatMap(feature => feature.roomQueries ?? []);
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
  });

  // A client reconnects after a closed transport, but not after a refusal.
  const closeTransport = (socket, err) => {
    logger.warn({ err }, 'socket setup failed');
    socket.conn.close();
  };

  const authenticateSocket = async (socket, next) => {
    const { token } = socket.handshake.auth;
    const session = await sessions.authenticateToken(token);
    if (!session) {
      next(new Error('session_expired'));
      return;
    }
    socket.data = { userId: session.user.id, sessionId: session.sessionId };
    await socket.join(await listRooms(socket.data));
    next();
  };

  const listRooms = async ({ userId, sessionId }) => {
    const results = await Promise.all(
      roomQueries.map(sql => database.query(sql, [userId])),
    );
    return [
      getUserRoom(userId),
      getSessionRoom(sessionId),
      ...results.flat().map(row => row.room),
    ];
  };

  const attach = httpServer => {
    io.adapter(
      createAdapter(pool, {
        errorHandler: err => logger.warn({ err }, 'realtime adapter error'),
      }),
    );
    io.use((socket, next) =>
      authenticateSocket(socket, next).catch(err =>
        closeTransport(socket, err),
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
    close: async () => {
      await io.close();
      await pool.end();
    },
  };
};
