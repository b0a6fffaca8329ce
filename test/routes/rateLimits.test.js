import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  ACCOUNT_RATE_LIMITS,
  getNetworkKey,
} from '../../server/services/accountRateLimits.js';
import {
  buildProxyOptions,
  buildSignUp,
  collectStatuses,
  createEmail,
} from '../support/accounts.js';
import { startTestServer } from '../support/testServer.js';

const YARD_IP = '192.0.2.10';
const OTHER_IP = '192.0.2.20';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const signIn = ({ email, password }, clientIp) =>
  server.anonymousApi.post(
    '/api/sessions',
    { email, password },
    buildProxyOptions(clientIp),
  );

const failSignIn = (email, clientIp) =>
  signIn({ email, password: 'wrong' }, clientIp);

/** Sends one request more than `rule` allows; returns how many got 429. */
const exceedLimit = async (rule, sendRequest) => {
  const statuses = await collectStatuses(rule.limit + 1, sendRequest);
  return statuses.filter(status => status === 429).length;
};

const createBlockedUser = async () => {
  const user = await server.createUser();
  await exceedLimit(ACCOUNT_RATE_LIMITS.signInPerClient, () =>
    failSignIn(user.email, YARD_IP),
  );
  return user;
};

test('repeated failures block sign-in and say for how long', async () => {
  const { status, body, headers } = await signIn(
    await createBlockedUser(),
    YARD_IP,
  );
  assert.deepEqual([status, body.error.code], [429, 'rate_limited']);
  assert.ok(Number(headers['retry-after']) > 0);
});

test('a blocked rider does not block others at the same IP address', async () => {
  await createBlockedUser();
  assert.equal((await signIn(await server.createUser(), YARD_IP)).status, 201);
});

test('failures from one network do not block the owner on another', async () => {
  assert.equal((await signIn(await createBlockedUser(), OTHER_IP)).status, 201);
});

test('only the address that the trusted proxy appended counts', async () => {
  const { status } = await signIn(
    await createBlockedUser(),
    `${OTHER_IP}, ${YARD_IP}`,
  );
  assert.equal(status, 429);
});

test('successful sign-ins do not count', async () => {
  const user = await server.createUser();
  for (
    let count = 0;
    count <= ACCOUNT_RATE_LIMITS.signInPerClient.limit;
    count += 1
  ) {
    assert.equal((await signIn(user, YARD_IP)).status, 201);
  }
});

test('failures for one account are limited across networks', async () => {
  const email = createEmail();
  const refusedCount = await exceedLimit(
    ACCOUNT_RATE_LIMITS.signInPerEmail,
    index => failSignIn(email, `198.51.100.${index}`),
  );
  assert.equal(refusedCount, 1);
});

test('sign-up attempts are limited per network', async () => {
  const account = buildSignUp();
  const refusedCount = await exceedLimit(
    ACCOUNT_RATE_LIMITS.signUpPerNetwork,
    () => server.anonymousApi.post('/api/accounts', account),
  );
  assert.equal(refusedCount, 1);
});

test('code requests are limited per e-mail address', async () => {
  const email = createEmail();
  const refusedCount = await exceedLimit(
    ACCOUNT_RATE_LIMITS.codeRequestPerEmail,
    () => server.anonymousApi.post('/api/password-reset-codes', { email }),
  );
  assert.equal(refusedCount, 1);
});

test('code attempts are limited per e-mail address', async () => {
  const reset = {
    email: createEmail(),
    code: '123456',
    newPassword: 'a new password',
  };
  const refusedCount = await exceedLimit(
    ACCOUNT_RATE_LIMITS.codeAttemptPerEmail,
    () => server.anonymousApi.post('/api/password-resets', reset),
  );
  assert.equal(refusedCount, 1);
});

test('password checks within a session are limited per user', async () => {
  const { api } = await server.createUser();
  const change = { currentPassword: 'wrong', newPassword: 'a new password' };
  const refusedCount = await exceedLimit(
    ACCOUNT_RATE_LIMITS.passwordCheckPerUser,
    () => api.put('/api/account/password', change),
  );
  assert.equal(refusedCount, 1);
});

for (const [ip, expectedKey] of [
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:aaaa::1', '2001:db8:1:2::'],
  ['fe80::1%eth0', 'fe80::'],
  [undefined, 'unknown'],
]) {
  test(`the network key of ${ip} is ${expectedKey}`, () => {
    assert.equal(getNetworkKey({ ip }), expectedKey);
  });
}
