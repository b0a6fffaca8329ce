import { NativeModules } from 'react-native';
import { createSqlite } from '../../app/src/services/native/sqlite.js';

const INVALID_SQL = 'INVALID';

let executedSql;
let database;

const executeStatement = ({ sql }) => {
  executedSql.push(sql);
  return sql === INVALID_SQL
    ? { type: 'error', result: { message: 'syntax error' } }
    : { type: 'success', result: { rows: [{ id: 1 }] } };
};

// The library's JavaScript runs unmodified; only its native module is stubbed.
beforeEach(async () => {
  executedSql = [];
  NativeModules.SQLite = {
    open: (_options, onSuccess) => onSuccess(),
    close: (_options, onSuccess) => onSuccess(),
    backgroundExecuteSqlBatch: ({ executes }, onSuccess) =>
      setTimeout(() => onSuccess(executes.map(executeStatement))),
  };
  database = await createSqlite().openDatabase('test.db');
});

test('query resolves with an array of rows', async () => {
  expect(await database.query('SELECT id FROM rides')).toEqual([{ id: 1 }]);
});

test('query rejects with the SQLite message', async () => {
  await expect(database.query(INVALID_SQL)).rejects.toThrow('syntax error');
});

test('executeBatch resolves after the commit', async () => {
  await database.executeBatch([['DELETE FROM rides', []]]);
  expect(executedSql).toEqual(['BEGIN', 'DELETE FROM rides', 'COMMIT']);
});

test('executeBatch rolls back when a statement fails', async () => {
  await expect(database.executeBatch([[INVALID_SQL, []]])).rejects.toThrow(
    'syntax error',
  );
  expect(executedSql).toEqual(['BEGIN', INVALID_SQL, 'ROLLBACK']);
});

test('close waits for a pending batch', async () => {
  database.executeBatch([['DELETE FROM rides', []]]);
  await database.close();
  expect(executedSql).toContain('COMMIT');
});

test('query rejects after close', async () => {
  await database.close();
  await expect(database.query('SELECT 1')).rejects.toThrow('is closed');
});

test('openDatabase rejects when the native open fails', async () => {
  NativeModules.SQLite.open = (_options, _onSuccess, onError) => onError();
  await expect(createSqlite().openDatabase('corrupt.db')).rejects.toThrow(
    'Could not open database',
  );
});
