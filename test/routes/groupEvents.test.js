import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { loadConfig } from '../../server/config.js';
import { startServer } from '../../server/startServer.js';
import {
  createTestGroup,
  getMemberPath,
  joinGroup,
  postStraightRide,
} from '../support/groups.js';
import { postRecord } from '../support/records.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const postAnnouncement = (user, group) =>
  postRecord(user, 'announcements', {
    groupId: group.id,
    body: 'Arena closed',
  });

const shareRide = async (user, group) =>
  postRecord(user, 'feed-posts', {
    groupId: group.id,
    rideId: (await postStraightRide(user)).id,
  });

/** Removes a member connected to `url`, posts to the group, and lists what their socket received. */
const listEventsAfterRemoval = async (testContext, url) => {
  const { admin, member, group } = await createTestGroup(server);
  const socket = await connectSocket(testContext, url, member.token);
  const events = [];
  socket.onAny(event => events.push(event));

  await admin.api.delete(await getMemberPath(member, group));
  await postAnnouncement(admin, group);
  await shareRide(admin, group);

  // Events arrive in order, so nothing earlier can follow the sentinel.
  const sentinel = waitForEvent(socket, 'sentinel');
  server.context.realtime.emitToUsers([member.id], 'sentinel');
  await sentinel;
  return events;
};

test('a socket that was open before joining receives announcement:new', async testContext => {
  const { admin, group } = await createTestGroup(server);
  const user = await server.createUser();
  const socket = await connectSocket(testContext, server.url, user.token);
  await joinGroup(user, group.inviteCode);
  const payload = waitForEvent(socket, 'announcement:new');
  await postAnnouncement(admin, group);
  assert.deepEqual(await payload, { groupId: group.id });
});

test('a member receives feed:new for a shared ride', async testContext => {
  const { admin, member, group } = await createTestGroup(server);
  const socket = await connectSocket(testContext, server.url, member.token);
  const payload = waitForEvent(socket, 'feed:new');
  await shareRide(admin, group);
  assert.deepEqual(await payload, { groupId: group.id });
});

test('a removed member’s socket receives no further group events', async testContext => {
  assert.deepEqual(await listEventsAfterRemoval(testContext, server.url), [
    'share:update',
    'sentinel',
  ]);
});

test('a removal also applies to a socket on another instance', async testContext => {
  const secondInstance = await startServer({ config: loadConfig(server.env) });
  testContext.after(secondInstance.stop);
  assert.deepEqual(
    await listEventsAfterRemoval(testContext, secondInstance.url),
    ['share:update', 'sentinel'],
  );
});

test('deleting a shared ride notifies the group', async testContext => {
  const { admin, member, group } = await createTestGroup(server);
  const post = await shareRide(admin, group);
  const socket = await connectSocket(testContext, server.url, member.token);
  const payload = waitForEvent(socket, 'group:update');
  await admin.api.delete(`/api/rides/${post.rideId}`);
  assert.deepEqual(await payload, { groupId: group.id });
});
