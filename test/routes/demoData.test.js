import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { TIERS } from '@hoofspoor/shared/tiers.js';
import { DEMO_LOGINS } from '../../dev/demo/accounts.js';
import { seedDemoData } from '../../dev/demo/index.js';
import { startTestServer } from '../support/testServer.js';

let server;

before(async () => {
  server = await startTestServer();
  await seedDemoData(server);
});

after(() => server.stop());

test('the demo logins sign in to one account of each tier', async () => {
  const tiers = [];
  for (const { email, password } of DEMO_LOGINS) {
    const { body } = await server.anonymousApi.post('/api/sessions', {
      email,
      password,
    });
    tiers.push(body.user.tier);
  }
  assert.deepEqual(tiers, TIERS);
});

test('a database that has users is not seeded again', async () => {
  assert.equal(await seedDemoData(server), null);
});
