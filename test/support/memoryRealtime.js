import { EventEmitter } from 'node:events';

const ANY_EVENT = Symbol('any event');

const createMemorySocket = () => {
  const events = new EventEmitter();
  const socket = {
    connected: false,
    get active() {
      return socket.connected;
    },
    on: (event, listener) => events.on(event, listener),
    off: (event, listener) => events.off(event, listener),
    onAny: listener => events.on(ANY_EVENT, listener),
    offAny: listener => events.off(ANY_EVENT, listener),
    receiveEvent: (event, payload) => {
      events.emit(ANY_EVENT, event, payload);
      events.emit(event, payload);
    },
    connect: () => {
      socket.connected = true;
      queueMicrotask(() => events.emit('connect'));
    },
    disconnect: () => {
      socket.connected = false;
      events.emit('disconnect', 'io client disconnect');
    },
  };
  return socket;
};

/** The `realtime` service as an in-process emitter, with no server. */
export const createMemoryRealtime = () => {
  const sockets = [];
  return {
    connect: () => {
      const socket = createMemorySocket();
      sockets.push(socket);
      socket.connect();
      return socket;
    },
    /** Delivers a server event, such as `feed:new`, to connected sockets. */
    emitFromServer: (event, payload) =>
      sockets
        .filter(socket => socket.connected)
        .forEach(socket => socket.receiveEvent(event, payload)),
  };
};
