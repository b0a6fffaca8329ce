import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startTestServer } from '../support/testServer.js';

let server;
let database;
before(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  database = server.database;
  await database.query('CREATE TABLE fixtures (id integer PRIMARY KEY)');
});
after(() => server.stop());

const insertRow = (transaction, id) =>
  transaction.query('INSERT INTO fixtures VALUES ($1)', [id]);
const findRow = id =>
  database.queryOne('SELECT id FROM fixtures WHERE id = $1', [id]);

test('rows have camelCase keys and JSON-ready values', async () => {
  const row = await database.queryOne(
    `SELECT '2027-01-08 12:00+02'::timestamptz AS started_at,
            '2027-01-08'::date AS due_on,
            5000000000::bigint AS total_cents,
            1.5::numeric AS line_1_kg`,
  );
  assert.deepEqual(row, {
    startedAt: '2027-01-08T10:00:00.000Z',
    dueOn: '2027-01-08',
    totalCents: 5_000_000_000,
    line1Kg: 1.5,
  });
});

test('an afterCommit callback sees the committed row', async () => {
  let row;
  await database.runTransaction(async transaction => {
    transaction.afterCommit(async () => {
      row = await findRow(1);
    });
    await insertRow(transaction, 1);
  });
  assert.deepEqual(row, { id: 1 });
});

test('an error rolls back the transaction and skips afterCommit', async t => {
  const callback = t.mock.fn();
  const result = database.runTransaction(async transaction => {
    await insertRow(transaction, 2);
    transaction.afterCommit(callback);
    throw new Error('refused');
  });
  await assert.rejects(result, /refused/);
  assert.equal(await findRow(2), null);
  assert.equal(callback.mock.callCount(), 0);
});

test('a failing afterCommit callback does not fail the transaction', async () => {
  const result = await database.runTransaction(transaction => {
    transaction.afterCommit(() => Promise.reject(new Error('callback failed')));
    return 'committed';
  });
  assert.equal(result, 'committed');
});

test('a transaction that swallowed a query error does not report success', async () => {
  const result = database.runTransaction(transaction =>
    transaction.query('SELECT 1 / 0').catch(() => null),
  );
  await assert.rejects(result, /aborted/);
});

test('a connection lost within a transaction fails only that transaction', async () => {
  const result = database.runTransaction(async transaction => {
    await insertRow(transaction, 3);
    await transaction.query('SELECT pg_terminate_backend(pg_backend_pid())');
  });
  await assert.rejects(result, /terminat/);
  assert.equal(await findRow(3), null);
});

test('a statement with parameters is prepared once per connection', async () => {
  const text = 'SELECT $1::integer AS prepared_value';

  const statements = await database.runTransaction(async transaction => {
    await transaction.query(text, [1]);
    await transaction.query(text, [2]);
    return transaction.queryColumn(
      'SELECT statement FROM pg_prepared_statements WHERE statement = $1',
      [text],
    );
  });

  assert.deepEqual(statements, [text]);
});

test('a statement that a migration made stale succeeds on the next request', async () => {
  await database.query('CREATE TABLE migrated AS SELECT 1 AS id');
  const readRow = () =>
    database.runTransaction(transaction =>
      transaction.queryOne('SELECT * FROM migrated WHERE id = $1', [1]),
    );
  await readRow();
  await database.query('ALTER TABLE migrated ADD name text');
  await readRow().catch(() => {});

  assert.deepEqual(await readRow(), { id: 1, name: null });
});
