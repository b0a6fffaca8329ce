import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postHealthRecord } from '../support/health.js';
import {
  offerHorse,
  shareHorse,
  transferHorse,
} from '../support/horseShares.js';
import { assertRefused, listRecords, postHorse } from '../support/records.js';
import { setUpYardSuite } from '../support/yardSuite.js';

const suite = setUpYardSuite();

const listHorseRoles = async user =>
  (await listRecords(user, 'horses')).map(
    ({ name, role }) => `${name}: ${role}`,
  );

const linkHorse = (user, contract, horseId) =>
  user.api.post(`/api/livery-contracts/${contract.id}/link-horse`, { horseId });

/** A linked client whose contract has the yard's own profile, named Storm. */
const createLivery = async () => {
  const { client, user } = await suite.yard.addLinkedClient();
  return { client, user, contract: await suite.yard.addContract(client) };
};

const createLiveryWithConsent = async () => {
  const livery = await createLivery();
  const horse = await postHorse(livery.user, { name: 'Naledi' });
  assert.equal(
    (await linkHorse(livery.user, livery.contract, horse.id)).status,
    200,
  );
  return { ...livery, horse };
};

test("the owner's horse replaces the yard's profile", async () => {
  await createLiveryWithConsent();
  assert.deepEqual(await listHorseRoles(suite.yard.manager), [
    'Naledi: stable',
  ]);
});

test("care that the yard recorded moves to the owner's horse", async () => {
  const { user, contract } = await createLivery();
  await postHealthRecord(suite.yard.manager, { id: contract.horseId });
  const horse = await postHorse(user);
  await linkHorse(user, contract, horse.id);
  const records = await listRecords(suite.yard.manager, 'health-records');
  assert.deepEqual(
    records.map(record => record.horseId),
    [horse.id],
  );
});

test("a client adopts the yard's profile, and a replay changes nothing", async () => {
  const { user, contract } = await createLivery();
  await linkHorse(user, contract, null);
  assert.equal((await linkHorse(user, contract, null)).status, 200);
  assert.deepEqual(await listHorseRoles(user), ['Storm: owner']);
  assert.deepEqual(await listHorseRoles(suite.yard.manager), ['Storm: stable']);
});

test('adopting a profile counts toward the Free limit', async () => {
  const { user, contract } = await createLivery();
  await postHorse(user);
  await postHorse(user);
  assertRefused(await linkHorse(user, contract, null), 'horse_limit_reached');
});

test('a client cannot adopt a horse that the yard leases to them', async () => {
  const { manager, addLinkedClient, addContract } = suite.yard;
  const { client, user } = await addLinkedClient();
  const contract = await addContract(client, {
    horseId: (await postHorse(manager)).id,
  });
  assertRefused(await linkHorse(user, contract, null), 'horse_not_found');
});

test("a manager cannot consent on the owner's behalf", async () => {
  const { user, contract } = await createLivery();
  const horse = await postHorse(user);
  assertRefused(
    await linkHorse(suite.yard.manager, contract, horse.id),
    'forbidden',
  );
});

test('a co-owner cannot consent', async () => {
  const { user, contract } = await createLivery();
  const owner = await suite.server.createUser();
  const horse = await postHorse(owner);
  await shareHorse(owner, horse, user, 'co_owner');
  assertRefused(await linkHorse(user, contract, horse.id), 'forbidden');
});

test('the yard group does not see a linked horse', async () => {
  await createLiveryWithConsent();
  assert.deepEqual(await listHorseRoles(await suite.yard.addGroupMember()), []);
});

test('withdrawing consent ends the access', async () => {
  const { user, contract } = await createLiveryWithConsent();
  await user.api.post(`/api/livery-contracts/${contract.id}/unlink-horse`);
  assert.deepEqual(await listHorseRoles(suite.yard.manager), []);
});

test('unlinking the account ends the access', async () => {
  const { user, client } = await createLiveryWithConsent();
  await user.api.post(`/api/livery-clients/${client.id}/unlink`);
  assert.deepEqual(await listHorseRoles(suite.yard.manager), []);
});

test('consent does not pass to a new owner', async () => {
  const { user, horse } = await createLiveryWithConsent();
  await transferHorse(user, horse, await suite.server.createUser());
  assert.deepEqual(await listHorseRoles(suite.yard.manager), []);
});

test('reopening an ended contract restores no access', async () => {
  const { manager } = suite.yard;
  const { contract } = await createLiveryWithConsent();
  const path = `/api/livery-contracts/${contract.id}`;
  await manager.api.patch(path, { endDate: '2030-03-01' });
  const { body } = await manager.api.patch(path, { endDate: null });
  assert.equal(body.record.status, 'active');
  assert.deepEqual(await listHorseRoles(manager), []);
});

test("the yard's details fill only the blanks of the owner's horse", async () => {
  const { user, contract } = await createLivery();
  await suite.yard.manager.api.patch(`/api/horses/${contract.horseId}`, {
    passportNumber: 'ZA 1',
    colour: 'Bay',
  });
  const horse = await postHorse(user, { colour: 'Dark bay' });
  await linkHorse(user, contract, horse.id);
  const [{ passportNumber, colour }] = await listRecords(user, 'horses');
  assert.deepEqual([passportNumber, colour], ['ZA 1', 'Dark bay']);
});

test('a replaced profile that has notes stays with the yard', async () => {
  const { api } = suite.yard.manager;
  const { user, contract } = await createLivery();
  const path = `/api/horses/${contract.horseId}`;
  await api.patch(path, { notes: 'Kicks when fed.' });
  await linkHorse(user, contract, (await postHorse(user)).id);
  assert.equal((await api.get(path)).body.record.notes, 'Kicks when fed.');
});

test('adopting a profile cancels what the yard had shared or offered', async () => {
  const { manager } = suite.yard;
  const { user, contract } = await createLivery();
  const profile = { id: contract.horseId };
  const rider = await suite.server.createUser();
  await shareHorse(manager, profile, rider);
  await offerHorse(manager, profile, rider.email);
  await linkHorse(user, contract, null);
  assert.deepEqual(await listHorseRoles(rider), []);
  assert.deepEqual(await listRecords(rider, 'horse-transfers'), []);
});

test("deleting a linked account keeps the yard's contract without the client's name", async () => {
  const { user } = await createLiveryWithConsent();
  await user.api.post('/api/account/deletion', { password: user.password });
  const [{ clientName, horseId }] = await listRecords(
    suite.yard.manager,
    'livery-contracts',
  );
  assert.deepEqual(
    { clientName, horseId },
    { clientName: 'Former client', horseId: null },
  );
});
