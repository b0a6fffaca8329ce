import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@hoofspoor/shared/dates.js';
import { horseType } from '@hoofspoor/shared/horses.js';
import { listHorseNames, postHorse } from '../support/records.js';
import { setUpStoreSuite } from '../support/storeSuite.js';

const suite = setUpStoreSuite();

const createHorse = (phone, name) =>
  phone.store.createRecord(horseType, { name, sex: 'mare' });

const signIn = async (phone, { email, password }) =>
  phone.session.startSession(
    await phone.session.anonymousApi.post('/api/sessions', { email, password }),
  );

for (const mode of [
  'offline',
  'hanging',
  'captivePortal',
  'serverError',
  'replyLost',
]) {
  test(`a write is stored exactly once after network mode ${mode} and a restart`, async () => {
    const { user, phone } = await suite.createUserWithPhone({
      requestTimeoutMs: mode === 'hanging' ? 100 : undefined,
    });
    phone.network.mode = mode;
    await createHorse(phone, 'Bles');
    assert.equal(await phone.sync(), false);

    phone.services.config.requestTimeoutMs = undefined;
    await phone.restartApp();
    phone.network.mode = 'online';
    await phone.sync();

    assert.deepEqual(await listHorseNames(user), ['Bles']);
    assert.equal(await phone.store.countUnsyncedItems(), 0);
  });
}

test('a queued write is readable at once and marked as pending', async () => {
  const { phone } = await suite.createUserWithPhone();
  phone.network.mode = 'offline';

  await createHorse(phone, 'Bles');

  const [horse] = await phone.store.listRecords(horseType);
  assert.deepEqual([horse.name, horse.isPending], ['Bles', true]);
});

test('records and queued writes outlast 30 days offline', async context => {
  const { user, phone } = await suite.createUserWithPhone();
  await postHorse(user, { name: 'Storm' });
  await phone.sync();
  phone.network.mode = 'offline';
  await createHorse(phone, 'Bles');

  context.mock.timers.enable({ apis: ['Date'], now: Date.now() + 30 * DAY_MS });
  await phone.restartApp();
  assert.equal(await phone.store.countRecords(horseType), 2);
  phone.network.mode = 'online';
  await phone.sync();

  assert.deepEqual(await listHorseNames(user), ['Bles', 'Storm']);
});

const expireSessionWithQueuedWrite = async () => {
  const { user, phone } = await suite.createUserWithPhone();
  await user.api.delete('/api/sessions/current');
  await createHorse(phone, 'Bles');
  await phone.sync();
  assert.equal(phone.session.state.getState().status, 'expired');
  return { user, phone };
};

test('writes queued when the session expired are sent after signing in again', async () => {
  const { user, phone } = await expireSessionWithQueuedWrite();

  await phone.restartApp();
  await signIn(phone, user);
  await phone.sync();

  const { records } = await phone.store.api.get('/api/horses');
  assert.deepEqual(
    records.map(horse => horse.name),
    ['Bles'],
  );
});

test('another account on the phone neither sees nor sends queued writes', async () => {
  const { phone } = await expireSessionWithQueuedWrite();
  const otherUser = await suite.server.createUser();

  await signIn(phone, otherUser);
  await phone.sync();

  assert.equal(await phone.store.countRecords(horseType), 0);
  assert.deepEqual(await listHorseNames(otherUser), []);
});

test('signing out keeps unsynced work for the next sign-in', async () => {
  const { user, phone } = await suite.createUserWithPhone();
  phone.network.mode = 'offline';
  await createHorse(phone, 'Bles');
  await phone.sync();

  await phone.session.signOut();
  phone.network.mode = 'online';
  await signIn(phone, user);

  assert.equal(await phone.store.countUnsyncedItems(), 1);
});

test('signing out erases an account that is fully synced', async () => {
  const { user, phone } = await suite.createUserWithPhone();
  await createHorse(phone, 'Bles');
  await phone.sync();

  await phone.session.signOut();
  await signIn(phone, user);

  assert.equal(await phone.store.countRecords(horseType), 0);
});

const queueOverLimitHorse = async () => {
  const { user, phone } = await suite.createUserWithPhone({ tier: 'free' });
  const storm = await postHorse(user, { name: 'Storm' });
  await phone.sync();
  phone.network.mode = 'offline';
  const overLimitHorse = await createHorse(phone, 'Surplus');
  await postHorse(user, { name: 'Bles' });
  return { user, phone, storm, overLimitHorse };
};

test('a refused write keeps its reason and its values', async () => {
  const { phone } = await queueOverLimitHorse();

  phone.network.mode = 'online';
  await phone.sync();

  const [write] = await phone.store.outbox.listRefusedWrites();
  assert.deepEqual(
    [write.refusal.code, write.body.name],
    ['horse_limit_reached', 'Surplus'],
  );
});

test('a refused write does not block an unrelated one', async () => {
  const { user, phone, storm } = await queueOverLimitHorse();
  await phone.store.updateRecord(horseType, storm, { name: 'Stormy' });

  phone.network.mode = 'online';
  await phone.sync();

  assert.deepEqual(await listHorseNames(user), ['Bles', 'Stormy']);
});

test('edits behind a refused creation are sent when it is retried', async () => {
  const { user, phone, storm, overLimitHorse } = await queueOverLimitHorse();
  await phone.store.updateRecord(horseType, overLimitHorse, {
    name: 'Renamed',
  });
  phone.network.mode = 'online';
  await phone.sync();

  await user.api.delete(`/api/horses/${storm.id}`);
  await phone.store.retryWrites(await phone.store.outbox.listRefusedWrites());

  assert.deepEqual(await listHorseNames(user), ['Bles', 'Renamed']);
});
