import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { features } from '../../server/features.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

test('every foreign key has a full index that starts with one of its columns', async () => {
  const unindexedKeys = await server.database.queryColumn(
    `SELECT conname FROM pg_constraint
     WHERE contype = 'f' AND connamespace = 'public'::regnamespace AND NOT EXISTS (
       SELECT 1 FROM pg_index
       WHERE indrelid = conrelid AND indkey[0] = ANY (conkey) AND indpred IS NULL)`,
  );
  assert.deepEqual(unindexedKeys, []);
});

test('every constraint that a feature maps to an error code exists', async () => {
  const existingNames = await server.database.queryColumn(
    'SELECT conname FROM pg_constraint UNION SELECT indexname FROM pg_indexes',
  );
  const mappedNames = features.flatMap(feature =>
    Object.keys(feature.constraintErrors ?? {}),
  );
  assert.deepEqual(
    mappedNames.filter(name => !existingNames.includes(name)),
    [],
  );
});
