// Every feature seeds demo data, so these tests cover a new feature without an edit.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { TIERS } from '@hoofspoor/shared/tiers.js';
import { seedDemoData } from '../../dev/demo/index.js';
import { listUserTraces, requestDeletion } from '../support/accountData.js';
import { waitForEmptyQueue } from '../support/accounts.js';
import { startTestServer } from '../support/testServer.js';

let server;
let accounts;
before(async () => {
  server = await startTestServer();
  ({ accounts } = await seedDemoData(server));
});
after(() => server.stop());

for (const tier of TIERS) {
  test(`deleting the ${tier} demo account leaves nothing of it in any table`, async () => {
    await requestDeletion(accounts[tier]);
    // Mail to other people may name the user until it has been sent.
    await waitForEmptyQueue(server.database, 'send-mail');
    assert.deepEqual(await listUserTraces(server.database, accounts[tier]), []);
  });
}
