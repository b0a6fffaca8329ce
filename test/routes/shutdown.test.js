import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../support/testServer.js';

test('stopping lets a chain of unawaited queries finish', async () => {
  const server = await startTestServer();
  const secondRow = server.database
    .query('SELECT pg_sleep(0.5)')
    .then(() => server.database.queryOne('SELECT 2 AS query_number'));
  await server.stop();
  assert.deepEqual(await secondRow, { queryNumber: 2 });
});
