import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { DEMO_LOGINS } from '../../dev/demo/accounts.js';
import { createApiClient } from '../../dev/server/apiClient.js';
import { createReceipt, getTier } from '../support/plans.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';

const GRANT_COMMAND = fileURLToPath(
  new URL('../../server/commands/grantTier.js', import.meta.url),
);

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const runGrantCommand = (...commandArguments) =>
  spawnSync(process.execPath, [GRANT_COMMAND, ...commandArguments], {
    env: { ...process.env, ...server.env },
    encoding: 'utf8',
    timeout: 60_000,
  });

test('the production server refuses the dev receipt', async testContext => {
  const { url } = await startServerProcess(testContext, server.env);
  const user = await server.createUser();
  const { body } = await createApiClient(url, user.token).post(
    '/api/purchases',
    { receipt: createReceipt() },
  );
  assert.equal(body.error.code, 'purchases_unavailable');
  assert.equal(await getTier(user), 'free');
});

test('the production server has no demo account', async testContext => {
  const { url } = await startServerProcess(testContext, server.env);
  for (const { email, password } of DEMO_LOGINS) {
    const { body } = await createApiClient(url).post('/api/sessions', {
      email,
      password,
    });
    assert.equal(body.error.code, 'invalid_credentials');
  }
});

test('grant-tier ignores the letter case of its arguments', async () => {
  const user = await server.createUser();
  runGrantCommand(user.email.toUpperCase(), 'Premium');
  assert.equal(await getTier(user), 'premium');
});

test('a grant with a date lasts through that South African day', async () => {
  const user = await server.createUser();
  runGrantCommand(user.email, 'basic', '2150-06-30');
  const { body } = await user.api.get('/api/account/entitlements');
  assert.deepEqual(body.entitlements, [
    {
      tier: 'basic',
      expiresAt: '2150-06-30T22:00:00.000Z',
      isPurchased: false,
    },
  ]);
});

test('granting free removes the earlier grant', async () => {
  const user = await server.createUser();
  runGrantCommand(user.email, 'premium');
  assert.equal(
    runGrantCommand(user.email, 'free').stdout,
    `${user.email} now has tier free.\n`,
  );
});

for (const [commandArguments, expectedMessage] of [
  [['nobody@example.test', 'basic'], /has no account/],
  [['nobody@example.test', 'gold'], /^Usage:/],
  [['nobody@example.test', 'basic', '2020-01-01'], /is in the past/],
]) {
  test(`grant-tier ${commandArguments.join(' ')} fails with its cause`, () => {
    const { status, stderr } = runGrantCommand(...commandArguments);
    assert.equal(status, 1);
    assert.match(stderr, expectedMessage);
  });
}
