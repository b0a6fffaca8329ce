import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { loadConfig } from '../../server/config.js';
import { createEmail, waitForCode } from '../support/accounts.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer({
    env: { SUPPORT_DAYS: 'Mon - Sat', SUPPORT_HOURS: '07:30-18:00' },
  });
});
after(() => server.stop());

const createUnverifiedUser = () =>
  server.createUser({ isEmailVerified: false });

const correctEmail = (user, email, password = user.password) =>
  user.api.put('/api/account/email', { email, password });

test('support details come from the configuration', async () => {
  const { api } = await server.createUser();
  assert.deepEqual((await api.get('/api/support')).body, {
    email: 'support@example.test',
    phone: '011 555 0100',
    weekdayRange: [0, 5],
    timeRange: ['07:30', '18:00'],
  });
});

test('malformed support hours fail the configuration check', () => {
  assert.throws(
    () => loadConfig({ ...server.env, SUPPORT_HOURS: '8 to 5' }),
    /SUPPORT_HOURS: must be a range/,
  );
});

test('a corrected address receives a code that verifies it', async () => {
  const user = await createUnverifiedUser();
  const email = createEmail();
  await correctEmail(user, ` ${email.toUpperCase()} `);
  const code = await waitForCode(server.mailbox, email);
  const { body } = await user.api.post('/api/email-verifications', { code });
  assert.deepEqual([body.user.email, body.user.isEmailVerified], [email, true]);
});

test('a code sent to the earlier address does not verify the corrected one', async () => {
  const user = await createUnverifiedUser();
  await user.api.post('/api/password-reset-codes', { email: user.email });
  const code = await waitForCode(server.mailbox, user.email);
  const email = createEmail();
  await correctEmail(user, email);
  const { body } = await user.api.post('/api/password-resets', {
    email,
    code,
    newPassword: 'another password',
  });
  assert.equal(body.error.code, 'invalid_code');
});

test('correcting an address needs the password', async () => {
  const { body } = await correctEmail(
    await createUnverifiedUser(),
    createEmail(),
    'incorrect',
  );
  assert.deepEqual(body.error.fields, { password: 'wrong_password' });
});

test("another account's address is refused", async () => {
  const { email } = await server.createUser();
  const { body } = await correctEmail(await createUnverifiedUser(), email);
  assert.equal(body.error.code, 'email_in_use');
});

test('a verified address cannot change', async () => {
  const { body } = await correctEmail(await server.createUser(), createEmail());
  assert.equal(body.error.code, 'email_already_verified');
});
