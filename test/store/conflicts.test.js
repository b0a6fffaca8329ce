import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@hoofspoor/shared/dates.js';
import { horseType } from '@hoofspoor/shared/horses.js';
import { listHorseNames, listRecords, postHorse } from '../support/records.js';
import { setUpStoreSuite } from '../support/storeSuite.js';

const suite = setUpStoreSuite();

const openTwoOfflinePhones = async () => {
  const { user, phone: first } = await suite.createUserWithPhone();
  const second = await suite.openPhone(user);
  const horse = await postHorse(user);
  for (const phone of [first, second]) {
    await phone.sync();
    phone.network.mode = 'offline';
  }
  return { user, first, second, horse };
};

/** Queues an edit as if the phone's clock had read now + `clockOffsetMs`. */
const queueEdit = async (phone, horse, values, clockOffsetMs) => {
  await phone.store.updateRecord(horseType, horse, values);
  await phone.sync();
  await phone.store.database.executeBatch([
    [
      'UPDATE outbox SET queued_at = ?',
      [new Date(Date.now() + clockOffsetMs).toISOString()],
    ],
  ]);
};

const reconnectInOrder = async (...phones) => {
  for (const phone of phones) {
    phone.network.mode = 'online';
    await phone.sync();
  }
};

const listConflicts = phone =>
  phone.events
    .filter(event => event.kind === 'conflict')
    .map(event => event.conflict);

test('an earlier edit that arrives last loses, and its phone is told', async () => {
  const { user, first, second, horse } = await openTwoOfflinePhones();
  await queueEdit(first, horse, { name: 'Earlier' }, -2 * HOUR_MS);
  await queueEdit(second, horse, { name: 'Later' }, -HOUR_MS);

  await reconnectInOrder(second, first);

  assert.deepEqual(await listHorseNames(user), ['Later']);
  assert.deepEqual(listConflicts(first), [
    { wonFields: [], lostFields: ['name'] },
  ]);
});

test('a later edit that arrives last wins, and its phone is told', async () => {
  const { user, first, second, horse } = await openTwoOfflinePhones();
  await queueEdit(first, horse, { name: 'Earlier' }, -2 * HOUR_MS);
  await queueEdit(second, horse, { name: 'Later' }, -HOUR_MS);

  await reconnectInOrder(first, second);

  assert.deepEqual(await listHorseNames(user), ['Later']);
  assert.deepEqual(listConflicts(second), [
    { wonFields: ['name'], lostFields: [] },
  ]);
});

test('edits to different fields are both kept', async () => {
  const { user, first, second, horse } = await openTwoOfflinePhones();
  await queueEdit(first, horse, { colour: 'Bay' }, -2 * HOUR_MS);
  await queueEdit(second, horse, { breed: 'Boerperd' }, -HOUR_MS);

  await reconnectInOrder(second, first);

  const [{ colour, breed }] = await listRecords(user, 'horses');
  assert.deepEqual([colour, breed], ['Bay', 'Boerperd']);
});

test('an edit stamped by a clock in the future wins nothing', async () => {
  const { user, first, second, horse } = await openTwoOfflinePhones();
  await queueEdit(first, horse, { name: 'Future' }, 365 * DAY_MS);
  await queueEdit(second, horse, { name: 'Present' }, -HOUR_MS);

  await reconnectInOrder(second, first);

  assert.deepEqual(await listHorseNames(user), ['Present']);
});

test('an edit does not revive a deleted record', async () => {
  const { user, first, second, horse } = await openTwoOfflinePhones();
  await first.store.deleteRecord(horseType, horse);
  await queueEdit(second, horse, { name: 'Revived' }, 0);

  await reconnectInOrder(first, second);

  assert.deepEqual(await listHorseNames(user), []);
  assert.equal(await second.store.getRecord(horseType, horse.id), null);
});
