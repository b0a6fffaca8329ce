import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { millisecondsInMinute } from 'date-fns/constants';
import { MAX_CODE_ATTEMPTS } from '../../server/services/accountCodes.js';
import {
  buildSignUp,
  collectStatuses,
  getDifferentCode,
  waitForCode,
} from '../support/accounts.js';
import { startTestServer } from '../support/testServer.js';

const hookUserIds = [];
const hookFeature = {
  onEmailVerified: (_transaction, user) => hookUserIds.push(user.id),
};

let server;
let clockOffsetMs = 0;
before(async () => {
  server = await startTestServer({
    now: () => new Date(Date.now() + clockOffsetMs),
    extraFeatures: [hookFeature],
  });
});
afterEach(() => {
  clockOffsetMs = 0;
});
after(() => server.stop());

const signUp = async () => {
  const { body } = await server.anonymousApi.post(
    '/api/accounts',
    buildSignUp(),
  );
  return {
    ...body.user,
    api: server.createApi(body.token),
    code: await waitForCode(server.mailbox, body.user.email),
  };
};

const submitCode = (api, code) =>
  api.post('/api/email-verifications', { code });

test('the code mailed at sign-up verifies the address', async () => {
  const { api, code } = await signUp();
  await submitCode(api, code);
  assert.equal((await api.get('/api/account')).body.user.isEmailVerified, true);
});

test('a code typed with spaces is accepted', async () => {
  const { api, code } = await signUp();
  const { body } = await submitCode(
    api,
    ` ${code.slice(0, 3)} ${code.slice(3)} `,
  );
  assert.equal(body.user.isEmailVerified, true);
});

test('a wrong code is reported at its field', async () => {
  const { api, code } = await signUp();
  const { body } = await submitCode(api, getDifferentCode(code));
  assert.deepEqual(body.error.fields, { code: 'invalid_code' });
});

for (const [failedAttemptCount, expectedStatus] of [
  [MAX_CODE_ATTEMPTS - 1, 200],
  [MAX_CODE_ATTEMPTS, 400],
]) {
  test(`the right code gets ${expectedStatus} after ${failedAttemptCount} wrong ones`, async () => {
    const { api, code } = await signUp();
    await collectStatuses(failedAttemptCount, () =>
      submitCode(api, getDifferentCode(code)),
    );
    assert.equal((await submitCode(api, code)).status, expectedStatus);
  });
}

test('a code expires after 30 minutes', async () => {
  const { api, code } = await signUp();
  clockOffsetMs = 30 * millisecondsInMinute;
  assert.equal((await submitCode(api, code)).status, 400);
});

test('a resent code replaces the earlier one', async () => {
  const { api, email, code } = await signUp();
  await api.post('/api/email-verification-codes');
  const resentCode = await waitForCode(server.mailbox, email);
  assert.equal((await submitCode(api, code)).status, 400);
  assert.equal((await submitCode(api, resentCode)).status, 200);
});

test('a repeated verification succeeds and runs the hooks once', async () => {
  const { id, api, code } = await signUp();
  await submitCode(api, code);
  assert.equal((await submitCode(api, code)).status, 200);
  assert.deepEqual(
    hookUserIds.filter(userId => userId === id),
    [id],
  );
});

test('the code is not stored in clear text', async () => {
  const { id, code } = await signUp();
  const { codeHash } = await server.database.queryOne(
    'SELECT code_hash FROM account_codes WHERE user_id = $1',
    [id],
  );
  assert.equal(codeHash.includes(code), false);
});

test('the mail follows Accept-Language', async () => {
  const account = buildSignUp();
  await server.anonymousApi.post('/api/accounts', account, {
    headers: { 'Accept-Language': 'af-ZA' },
  });
  const { subject } = await server.mailbox.waitForMessage({
    to: account.email,
  });
  assert.equal(subject, 'Bevestig jou e-posadres vir Hoofspoor');
});
