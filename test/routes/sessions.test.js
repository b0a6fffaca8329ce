import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import jwt from 'jsonwebtoken';
import { deleteExpiredRowsJob } from '../../server/jobs/deleteExpiredRows.js';
import { updateTier } from '../../server/queries/users.js';
import { SESSION_LIFETIME_DAYS } from '../../server/services/sessions.js';
import { waitForCode } from '../support/accounts.js';
import { startTestServer } from '../support/testServer.js';

const SESSION_LIFETIME_MS = SESSION_LIFETIME_DAYS * millisecondsInDay;

let server;
let clockOffsetMs = 0;
before(async () => {
  server = await startTestServer({
    now: () => new Date(Date.now() + clockOffsetMs),
  });
});
afterEach(() => {
  clockOffsetMs = 0;
});
after(() => server.stop());

const getAccountStatus = async token =>
  (await server.createApi(token).get('/api/account')).status;

const listExpiries = (table, userId) =>
  server.database.query(`SELECT expires_at FROM ${table} WHERE user_id = $1`, [
    userId,
  ]);

test('sign-out ends only the current session', async () => {
  const { api, email, password, token } = await server.createUser();
  const secondPhone = await server.anonymousApi.post('/api/sessions', {
    email,
    password,
  });
  await api.delete('/api/sessions/current');
  assert.equal(await getAccountStatus(token), 401);
  assert.equal(await getAccountStatus(secondPhone.body.token), 200);
});

test('a token signed with another secret is refused', async () => {
  const { token } = await server.createUser();
  assert.equal(
    await getAccountStatus(jwt.sign(jwt.decode(token), 'another secret')),
    401,
  );
});

test('an unused session expires', async () => {
  const { token } = await server.createUser();
  clockOffsetMs = SESSION_LIFETIME_MS + millisecondsInDay;
  assert.equal(await getAccountStatus(token), 401);
});

test('a session in use outlives its first expiry', async () => {
  const { token } = await server.createUser();
  clockOffsetMs = SESSION_LIFETIME_MS - millisecondsInDay;
  await getAccountStatus(token);
  clockOffsetMs = SESSION_LIFETIME_MS + millisecondsInDay;
  assert.equal(await getAccountStatus(token), 200);
});

test('the expiry is not rewritten within a day', async () => {
  const { id, token } = await server.createUser();
  const expectedExpiries = await listExpiries('sessions', id);
  clockOffsetMs = 20 * millisecondsInHour;
  await getAccountStatus(token);
  assert.deepEqual(await listExpiries('sessions', id), expectedExpiries);
});

test('a lapsed plan reads as free', async () => {
  const { id, api } = await server.createUser();
  const expiresAt = new Date(Date.now() + millisecondsInHour);
  await updateTier(server.database, id, { tier: 'premium', expiresAt });
  assert.equal((await api.get('/api/account')).body.user.tier, 'premium');
  clockOffsetMs = 2 * millisecondsInHour;
  assert.equal((await api.get('/api/account')).body.user.tier, 'free');
});

for (const table of ['sessions', 'account_codes']) {
  test(`clean-up deletes only the expired rows of ${table}`, async () => {
    const createUserWithCode = async () => {
      const user = await server.createUser({ isEmailVerified: false });
      await user.api.post('/api/email-verification-codes');
      await waitForCode(server.mailbox, user.email);
      return user;
    };
    const expiredUser = await createUserWithCode();
    clockOffsetMs = SESSION_LIFETIME_MS + millisecondsInDay;
    const activeUser = await createUserWithCode();
    await deleteExpiredRowsJob.run(server.context);
    assert.equal((await listExpiries(table, expiredUser.id)).length, 0);
    assert.equal((await listExpiries(table, activeUser.id)).length, 1);
  });
}
