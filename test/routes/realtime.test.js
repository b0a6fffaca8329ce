import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';

const roomFeature = {
  roomQueries: ["SELECT 'tier:' || tier AS room FROM users WHERE id = $1"],
};

let server;
let realtime;
before(async () => {
  server = await startTestServer({ extraFeatures: [roomFeature] });
  realtime = server.context.realtime;
});
after(() => server.stop());

const connectUser = async (t, options) => {
  const user = await server.createUser(options);
  const socket = await connectSocket(t, server.url, user.token);
  const payloads = [];
  socket.on('update', payload => payloads.push(payload));

  // Events arrive in order, so a final one proves that none is in flight.
  const listPayloads = async () => {
    const flush = waitForEvent(socket, 'flush');
    realtime.emitToUsers([user.id], 'flush');
    await flush;
    return payloads;
  };
  return { ...user, socket, listPayloads };
};

for (const token of [undefined, 'not a token', { sid: 1 }]) {
  test(`a socket with the token ${JSON.stringify(token)} is refused`, async t => {
    await assert.rejects(
      connectSocket(t, server.url, token),
      /session_expired/,
    );
  });
}

test('emitToUsers reaches only the listed users', async t => {
  const recipient = await connectUser(t);
  const otherUser = await connectUser(t);
  realtime.emitToUsers([recipient.id], 'update', 1);
  assert.deepEqual(await recipient.listPayloads(), [1]);
  assert.deepEqual(await otherUser.listPayloads(), []);
});

test('an empty list of users or sessions addresses nobody', async t => {
  const user = await connectUser(t);
  realtime.emitToUsers([], 'update', 1);
  realtime.disconnectSessions([]);
  assert.deepEqual(await user.listPayloads(), []);
});

test('roomQueries decide which rooms a socket joins', async t => {
  const member = await connectUser(t, { tier: 'basic' });
  const nonMember = await connectUser(t);
  realtime.emitToRoom('tier:basic', 'update', 1);
  assert.deepEqual(await member.listPayloads(), [1]);
  assert.deepEqual(await nonMember.listPayloads(), []);
});

test('a user receives the events between joinRoom and leaveRoom', async t => {
  const user = await connectUser(t);
  realtime.emitToRoom('group:a', 'update', 1);
  realtime.joinRoom(user.id, 'group:a');
  realtime.emitToRoom('group:a', 'update', 2);
  realtime.leaveRoom(user.id, 'group:a');
  realtime.emitToRoom('group:a', 'update', 3);
  assert.deepEqual(await user.listPayloads(), [2]);
});

test('sign-out disconnects the socket of that session', async t => {
  const { api, socket } = await connectUser(t);
  const disconnection = waitForEvent(socket, 'disconnect');
  await api.delete('/api/sessions/current');
  assert.equal(await disconnection, 'io server disconnect');
});
