import assert from 'node:assert/strict';
import { test } from 'node:test';
import { horseType } from '@hoofspoor/shared/horses.js';
import { defineRecordType } from '@hoofspoor/shared/recordType.js';
import { postHorse } from '../support/records.js';
import { setUpStoreSuite } from '../support/storeSuite.js';

const suite = setUpStoreSuite();

const listNames = async (phone, query, recordType = horseType) =>
  (
    await phone.store.listRecords(recordType, { index: 'byName', ...query })
  ).map(horse => horse.name);

const setOwner = (horse, user) =>
  suite.server.database.query('UPDATE horses SET owner_id = $2 WHERE id = $1', [
    horse.id,
    user.id,
  ]);

test('a pull of several pages delivers every record', async () => {
  const { user, phone } = await suite.createUserWithPhone();
  await suite.server.database.query(
    `INSERT INTO horses (id, owner_id, name, sex)
     SELECT gen_random_uuid(), $1, 'Horse ' || number, 'mare' FROM generate_series(1, 1100) number`,
    [user.id],
  );

  await phone.sync();

  assert.equal(await phone.store.countRecords(horseType), 1100);
});

test('losing access removes the record from the phone', async () => {
  const { user, phone } = await suite.createUserWithPhone();
  const horse = await postHorse(user);
  await phone.sync();

  await setOwner(horse, await suite.server.createUser());
  await phone.sync();

  assert.deepEqual(await listNames(phone), []);
});

test('a transaction that commits after a later one is not skipped', async () => {
  const { user, phone } = await suite.createUserWithPhone();
  const slowHorse = await postHorse(user, { name: 'A' });
  const fastHorse = await postHorse(user, { name: 'B' });

  await suite.server.database.runTransaction(async transaction => {
    await transaction.query("UPDATE horses SET name = 'Slow' WHERE id = $1", [
      slowHorse.id,
    ]);
    await user.api.patch(`/api/horses/${fastHorse.id}`, { name: 'Fast' });
    await phone.sync();
  });
  await phone.sync();

  assert.deepEqual(await listNames(phone), ['Fast', 'Slow']);
});

test('an index range includes "to" and excludes "before"', async () => {
  const { user, phone } = await suite.createUserWithPhone();
  for (const name of ['a', 'b', 'c', 'cc', 'd']) {
    await postHorse(user, { name });
  }
  await phone.sync();

  assert.deepEqual(await listNames(phone, { from: 'b', to: 'c' }), ['b', 'c']);
  assert.deepEqual(
    await listNames(phone, { before: 'c', isDescending: true }),
    ['b', 'a'],
  );
});

test('an index added by a new release covers stored records', async () => {
  const { user, phone } = await suite.createUserWithPhone();
  await postHorse(user, { name: 'Bles', sex: 'mare' });
  await postHorse(user, { name: 'Storm', sex: 'gelding' });
  await phone.sync();
  const upgradedType = defineRecordType({
    name: 'horses',
    indexes: { bySex: horse => [horse.sex] },
  });

  await phone.restartApp({ recordTypes: [upgradedType] });

  assert.deepEqual(
    await listNames(phone, { index: 'bySex', prefix: ['mare'] }, upgradedType),
    ['Bles'],
  );
});

test('the first page after a long gap gets a longer timeout', async testContext => {
  const { phone } = await suite.createUserWithPhone();
  await phone.sync();
  const requestSpy = testContext.mock.method(phone.store.api, 'sendRequest');

  await phone.sync();
  await phone.store.writeSetting('lastSyncedAt', '2020-01-01T00:00:00.000Z');
  await phone.sync();

  assert.deepEqual(
    requestSpy.mock.calls.map(call => call.arguments[0].extraTimeoutMs > 0),
    [false, true],
  );
});
