import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertRefused,
  attemptCreate,
  listRecords,
} from '../support/records.js';
import { STABLE_VALUES } from '../support/yard.js';
import { setUpYardSuite, TODAY } from '../support/yardSuite.js';

const suite = setUpYardSuite();

test('a new stable gets a yard group with its owner as admin', async () => {
  const { manager, stable } = suite.yard;
  const [{ id, kind, isAdmin }] = await listRecords(manager, 'groups');
  assert.deepEqual(
    { id, kind, isAdmin },
    { id: stable.groupId, kind: 'yard', isAdmin: true },
  );
});

test('a stable needs Premium', async () => {
  const user = await suite.server.createUser({ tier: 'basic' });
  assertRefused(
    await attemptCreate(user, 'stables', STABLE_VALUES),
    'tier_required',
  );
});

test('a user owns at most one stable', async () => {
  assertRefused(
    await attemptCreate(suite.yard.manager, 'stables', STABLE_VALUES),
    'stable_exists',
  );
});

test('after a downgrade a record can be read and deleted, but not edited', async () => {
  const { manager, addClient } = suite.yard;
  const path = `/api/livery-clients/${(await addClient()).id}`;
  await suite.server.setTier(manager, 'free');
  assert.equal((await manager.api.get(path)).status, 200);
  assertRefused(
    await manager.api.patch(path, { name: 'Renamed' }),
    'tier_required',
  );
  assert.equal((await manager.api.delete(path)).status, 200);
});

test('an admin of the yard group is not a manager', async () => {
  const { stable, addClient, addGroupMember } = suite.yard;
  await addClient();
  const admin = await addGroupMember({ tier: 'premium', isAdmin: true });
  assert.deepEqual(await listRecords(admin, 'livery-clients'), []);
  assertRefused(
    await admin.api.patch(`/api/stables/${stable.id}`, { name: 'Mine' }),
    'forbidden',
  );
});

test('an added manager sees the livery horses until removed', async () => {
  const { manager, addClient, addContract, addGroupMember, addRecord } =
    suite.yard;
  await addContract(await addClient());
  const member = await addGroupMember();
  const staff = await addRecord('stable-staff', { userId: member.id });
  assert.deepEqual(
    (await listRecords(member, 'horses')).map(horse => horse.role),
    ['stable'],
  );
  await manager.api.delete(`/api/stable-staff/${staff.id}`);
  assert.deepEqual(await listRecords(member, 'horses'), []);
});

test('only the owner adds managers', async () => {
  const { stable, addGroupMember, addRecord } = suite.yard;
  const coManager = await addGroupMember({ tier: 'premium' });
  await addRecord('stable-staff', { userId: coManager.id });
  const values = { stableId: stable.id, userId: (await addGroupMember()).id };
  assertRefused(
    await attemptCreate(coManager, 'stable-staff', values),
    'forbidden',
  );
});

test('a user outside the yard cannot be made a manager', async () => {
  const { manager, stable } = suite.yard;
  const values = {
    stableId: stable.id,
    userId: (await suite.server.createUser()).id,
  };
  assertRefused(
    await attemptCreate(manager, 'stable-staff', values),
    'not_a_yard_member',
  );
});

test('a deleted yard group can be replaced', async () => {
  const { manager, stable } = suite.yard;
  await manager.api.delete(`/api/groups/${stable.groupId}`);
  const { body } = await manager.api.post(
    `/api/stables/${stable.id}/restore-group`,
  );
  assert.notEqual(body.record.groupId, stable.groupId);
  assert.deepEqual(
    (await listRecords(manager, 'groups')).map(group => group.id),
    [body.record.groupId],
  );
});

test('a member sees only the events that are shown to the yard', async () => {
  const { addGroupMember, addRecord } = suite.yard;
  await addRecord('yard-events', { title: 'Bank meeting', date: TODAY });
  await addRecord('yard-events', {
    title: 'Farrier day',
    date: TODAY,
    isVisibleToYard: true,
  });
  const events = await listRecords(await addGroupMember(), 'yard-events');
  assert.deepEqual(
    events.map(event => event.title),
    ['Farrier day'],
  );
});

test('deleting a stable removes its contracts from the client', async () => {
  const { manager, stable, addLinkedClient, addContract } = suite.yard;
  const { client, user } = await addLinkedClient();
  await addContract(client);
  assert.equal(
    (await manager.api.delete(`/api/stables/${stable.id}`)).status,
    200,
  );
  assert.deepEqual(await listRecords(user, 'livery-contracts'), []);
});

test('a removed manager is no longer an admin of the yard group', async () => {
  const { manager, addGroupMember, addRecord } = suite.yard;
  const member = await addGroupMember();
  const staff = await addRecord('stable-staff', { userId: member.id });

  await manager.api.delete(`/api/stable-staff/${staff.id}`);

  const [group] = await listRecords(member, 'groups');
  assert.equal(group.isAdmin, false);
});
