import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { updateTier } from '../../server/queries/users.js';
import { collectStatuses } from '../support/accounts.js';
import { joinGroup } from '../support/groups.js';
import {
  createOwnerAndMember,
  createSharedHorse,
  inviteToHorse,
  listHorseRoles,
  listNoticeKinds,
  revokeShare,
  shareHorse,
} from '../support/horseShares.js';
import { listRecords, postHorse, postRecord } from '../support/records.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';
import { createYard } from '../support/yard.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const getSharePath = share => `/api/horse-shares/${share.id}`;

const createYardMember = async ({ manager }) => {
  const user = await server.createUser();
  const [group] = await listRecords(manager, 'groups');
  await joinGroup(user, group.inviteCode);
  return user;
};

/** Returns a horse that is shared with the owner of a yard that has a second manager. */
const createYardShare = async role => {
  const { owner, horse } = await createOwnerAndMember(server);
  const yard = await createYard(server);
  const secondManager = await createYardMember(yard);
  await postRecord(yard.manager, 'stable-staff', {
    stableId: yard.stable.id,
    userId: secondManager.id,
  });
  await shareHorse(owner, horse, yard.manager, role);
  return { owner, horse, yard, secondManager };
};

test('accepting grants the invited role', async () => {
  const { member } = await createSharedHorse(server, 'co_owner');

  assert.deepEqual(await listHorseRoles(member), ['co_owner']);
});

test('concurrent acceptances all succeed and notify the owner once', async () => {
  const { owner, member, horse } = await createOwnerAndMember(server);
  const share = await inviteToHorse(owner, horse, member.email);

  const statuses = await collectStatuses(3, () =>
    member.api.post(`${getSharePath(share)}/accept`),
  );

  assert.deepEqual(statuses, [200, 200, 200]);
  assert.deepEqual(await listNoticeKinds(owner), ['share_accepted']);
});

test('the owner cannot accept for the recipient', async () => {
  const { owner, member, horse } = await createOwnerAndMember(server);
  const share = await inviteToHorse(owner, horse, member.email);

  const { status } = await owner.api.post(`${getSharePath(share)}/accept`);

  assert.equal(status, 403);
});

test('a member cannot change their own role', async () => {
  const { member, share } = await createSharedHorse(server);

  const { status } = await member.api.patch(getSharePath(share), {
    role: 'co_owner',
  });

  assert.equal(status, 403);
});

test('a share cannot grant the owner role', async () => {
  const { owner, share } = await createSharedHorse(server);

  const { body } = await owner.api.patch(getSharePath(share), {
    role: 'owner',
  });

  assert.deepEqual(body.error.fields, { role: 'invalid_choice' });
});

test('a change of role notifies the member', async () => {
  const { owner, member, share } = await createSharedHorse(server);

  await owner.api.patch(getSharePath(share), { role: 'stable' });

  assert.deepEqual(await listNoticeKinds(member), ['share_role_changed']);
});

test('revoking notifies the member', async () => {
  const { owner, member, share } = await createSharedHorse(server);

  await revokeShare(owner, share);

  assert.deepEqual(await listNoticeKinds(member), ['share_revoked']);
});

test('revoking emits share:update to the member', async testContext => {
  const { owner, member, horse, share } = await createSharedHorse(server);
  const socket = await connectSocket(testContext, server.url, member.token);
  const payload = waitForEvent(socket, 'share:update');

  await revokeShare(owner, share);

  assert.deepEqual(await payload, { horseId: horse.id });
});

test('replayed writes do not restore a revoked share', async () => {
  const { owner, member, share } = await createSharedHorse(server);
  await revokeShare(owner, share);

  await owner.api.post('/api/horse-shares', share);
  await owner.api.patch(getSharePath(share), { role: 'co_owner' });
  await member.api.post(`${getSharePath(share)}/accept`);

  assert.deepEqual(await listHorseRoles(member), []);
});

test('a revoked member can be invited again', async () => {
  const { owner, member, horse, share } = await createSharedHorse(server);
  await revokeShare(owner, share);

  await shareHorse(owner, horse, member, 'stable');

  assert.deepEqual(await listHorseRoles(member), ['stable']);
});

test('a share of a read-only horse can be revoked', async () => {
  const { owner, member } = await createOwnerAndMember(server);
  await postHorse(owner);
  const share = await shareHorse(owner, await postHorse(owner), member);
  await updateTier(server.database, owner.id, { tier: 'free' });

  await revokeShare(owner, share);

  assert.deepEqual(await listHorseRoles(member), []);
});

test('a shared horse does not count toward the Free limit', async () => {
  const { member } = await createSharedHorse(server);

  await postHorse(member);
  await postHorse(member);

  assert.deepEqual(await listHorseRoles(member), ['owner', 'owner', 'rider']);
});

test('a member sees the name of another member but not the address', async () => {
  const { owner, member, horse } = await createSharedHorse(server);
  const otherMember = await server.createUser({ displayName: 'Priya Naidoo' });
  const otherShare = await shareHorse(owner, horse, otherMember);

  const { record } = (await member.api.get(getSharePath(otherShare))).body;

  assert.deepEqual([record.displayName, record.email], ['Priya Naidoo', null]);
});

test('a stable share covers the other managers of the yard', async () => {
  const { secondManager } = await createYardShare('stable');

  assert.deepEqual(await listHorseRoles(secondManager), ['stable']);
});

test('a stable share does not cover the yard group', async () => {
  const { yard } = await createYardShare('stable');

  assert.deepEqual(await listHorseRoles(await createYardMember(yard)), []);
});

test('a rider share held by a yard owner does not cover the managers', async () => {
  const { secondManager } = await createYardShare('rider');

  assert.deepEqual(await listHorseRoles(secondManager), []);
});

test('a direct share replaces the role that a manager has through the yard', async () => {
  const { owner, horse, secondManager } = await createYardShare('stable');

  await shareHorse(owner, horse, secondManager, 'co_owner');

  assert.deepEqual(await listHorseRoles(secondManager), ['co_owner']);
});
