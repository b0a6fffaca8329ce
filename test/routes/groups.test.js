import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { range } from 'd3-array';
import { groupsFeature } from '../../server/routes/groups.js';
import {
  createTestGroup,
  getMemberPath,
  joinGroup,
} from '../support/groups.js';
import { postRecord } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const getGroup = (user, group) => user.api.get(`/api/groups/${group.id}`);
const leaveGroup = (user, group) =>
  user.api.post(`/api/groups/${group.id}/leave`);
const listStatuses = responses => responses.map(({ status }) => status).sort();

const listAdminIds = async group => {
  const rows = await server.database.query(
    'SELECT user_id FROM group_members WHERE group_id = $1 AND is_admin',
    [group.id],
  );
  return rows.map(row => row.userId);
};

const createGroupWithTwoAdmins = async () => {
  const { admin, member, group } = await createTestGroup(server);
  await admin.api.patch(await getMemberPath(member, group), { isAdmin: true });
  await joinGroup(await server.createUser(), group.inviteCode);
  return { admins: [admin, member], group };
};

const postAnnouncement = (user, group) =>
  postRecord(user, 'announcements', {
    groupId: group.id,
    body: 'Farrier at 9',
  });

test('the creator of a group is its only admin', async () => {
  const { admin, group } = await createTestGroup(server);
  assert.deepEqual(await listAdminIds(group), [admin.id]);
});

test('a lower-case invite code joins the group', async () => {
  const { group } = await createTestGroup(server);
  const user = await server.createUser();
  const { body } = await joinGroup(user, group.inviteCode.toLowerCase());
  assert.equal(body.record.id, group.id);
});

test('an admin who joins again stays an admin', async () => {
  const { admin, group } = await createTestGroup(server);
  const { body } = await joinGroup(admin, group.inviteCode);
  assert.equal(body.record.isAdmin, true);
});

test('only ten parallel wrong codes are answered', async () => {
  const user = await server.createUser();
  const responses = await Promise.all(
    range(12).map(() => joinGroup(user, '00000000')),
  );
  assert.deepEqual(listStatuses(responses), [...Array(10).fill(404), 429, 429]);
});

test('correct codes do not count towards the rate limit', async () => {
  const { member, group } = await createTestGroup(server);
  for (let attempt = 0; attempt < 11; attempt++) {
    assert.equal((await joinGroup(member, group.inviteCode)).status, 200);
  }
});

test('renewing the invite code invalidates the old one', async () => {
  const { admin, group } = await createTestGroup(server);
  const user = await server.createUser();
  const { body } = await admin.api.post(`/api/groups/${group.id}/renew-code`);
  assert.equal((await joinGroup(user, group.inviteCode)).status, 404);
  assert.equal((await joinGroup(user, body.record.inviteCode)).status, 200);
});

test('a yard member does not receive the invite code', async () => {
  const { member, group } = await createTestGroup(server, { kind: 'yard' });
  assert.equal((await getGroup(member, group)).body.record.inviteCode, null);
});

test('a non-member cannot read a group', async () => {
  const { group } = await createTestGroup(server);
  assert.equal((await getGroup(await server.createUser(), group)).status, 404);
});

test('an ordinary member is refused every admin action', async () => {
  const { admin, member, group } = await createTestGroup(server);
  const announcement = await postAnnouncement(admin, group);
  const { api } = member;
  const responses = [
    await api.patch(`/api/groups/${group.id}`, { name: 'Mine' }),
    await api.post(`/api/groups/${group.id}/renew-code`),
    await api.delete(`/api/groups/${group.id}`),
    await api.patch(await getMemberPath(member, group), { isAdmin: true }),
    await api.delete(await getMemberPath(admin, group)),
    await api.post('/api/announcements', { ...announcement, id: randomUUID() }),
    await api.patch(`/api/announcements/${announcement.id}`, { body: 'No' }),
    await api.delete(`/api/announcements/${announcement.id}`),
  ];
  assert.deepEqual(listStatuses(responses), Array(8).fill(403));
});

test('only the member decides whether to appear on the board', async () => {
  const { admin, member, group } = await createTestGroup(server);
  const path = await getMemberPath(member, group);
  assert.equal((await admin.api.patch(path, { isOnBoard: true })).status, 403);
  assert.equal((await member.api.patch(path, { isOnBoard: true })).status, 200);
});

test('the last admin cannot leave a group that has other members', async () => {
  const { admin, group } = await createTestGroup(server);
  assert.equal((await leaveGroup(admin, group)).body.error.code, 'last_admin');
});

test('the last admin cannot give up the role', async () => {
  const { admin, group } = await createTestGroup(server);
  const { body } = await admin.api.patch(await getMemberPath(admin, group), {
    isAdmin: false,
  });
  assert.equal(body.error.code, 'last_admin');
});

test('of two admins who leave concurrently, one is refused', async () => {
  const { admins, group } = await createGroupWithTwoAdmins();
  const responses = await Promise.all(
    admins.map(user => leaveGroup(user, group)),
  );
  assert.deepEqual(listStatuses(responses), [200, 409]);
});

test('two admins who demote each other concurrently leave one admin', async () => {
  const { admins, group } = await createGroupWithTwoAdmins();
  const paths = await Promise.all(
    admins.map(user => getMemberPath(user, group)),
  );
  await Promise.all([
    admins[0].api.patch(paths[1], { isAdmin: false }),
    admins[1].api.patch(paths[0], { isAdmin: false }),
  ]);
  assert.equal((await listAdminIds(group)).length, 1);
});

test('deleting the last admin’s account promotes the earliest member', async () => {
  const { admin, member, group } = await createTestGroup(server);
  await joinGroup(await server.createUser(), group.inviteCode);
  await server.database.runTransaction(transaction =>
    groupsFeature.beforeUserDelete(transaction, admin, server.context),
  );
  assert.deepEqual(await listAdminIds(group), [member.id]);
});

test('a group is deleted when its last member leaves', async () => {
  const { admin, member, group } = await createTestGroup(server);
  await leaveGroup(member, group);
  await leaveGroup(admin, group);
  assert.equal((await joinGroup(member, group.inviteCode)).status, 404);
});

test('a removed member cannot rejoin with the code they know', async () => {
  const { admin, member, group } = await createTestGroup(server);
  await admin.api.delete(await getMemberPath(member, group));
  assert.equal((await joinGroup(member, group.inviteCode)).status, 404);
});

test('a member who left cannot read announcements', async () => {
  const { admin, member, group } = await createTestGroup(server);
  await postAnnouncement(admin, group);
  await leaveGroup(member, group);
  assert.deepEqual(
    (await member.api.get('/api/announcements')).body.records,
    [],
  );
});

test('contacts are the other members, without e-mail addresses', async () => {
  const { admin, member } = await createTestGroup(server);
  assert.deepEqual((await member.api.get('/api/contacts')).body.contacts, [
    { id: admin.id, displayName: 'Sipho Dlamini' },
  ]);
});
