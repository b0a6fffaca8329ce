import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

test('both transactions of a deadlock commit', async context => {
  const server = await startTestServer();
  context.after(() => server.stop());
  let lockCount = 0;
  const lockInOrder = (firstKey, secondKey) =>
    server.database.runTransaction(async transaction => {
      await transaction.query('SELECT pg_advisory_xact_lock($1)', [firstKey]);
      lockCount += 1;
      await waitUntil(() => lockCount >= 2);
      await transaction.query('SELECT pg_advisory_xact_lock($1)', [secondKey]);
      return 'committed';
    });

  const results = await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)]);

  assert.deepEqual(results, ['committed', 'committed']);
});
