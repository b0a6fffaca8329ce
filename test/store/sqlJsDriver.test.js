import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemorySqlite } from '../support/memorySqlite.js';

const INSERT_SQL = 'INSERT INTO items VALUES (?)';

const openItemsDatabase = async (sqlite = createMemorySqlite()) => {
  const database = await sqlite.openDatabase('items');
  await database.executeBatch([
    ['CREATE TABLE IF NOT EXISTS items (id INTEGER PRIMARY KEY)'],
  ]);
  return database;
};

const listItems = database => database.query('SELECT id FROM items');

test('a failed batch writes nothing', async () => {
  const database = await openItemsDatabase();
  const insert = [INSERT_SQL, [1]];
  await assert.rejects(database.executeBatch([insert, insert]), /UNIQUE/);
  assert.deepEqual(await listItems(database), []);
});

test('rows survive close and reopen', async () => {
  const sqlite = createMemorySqlite();
  const database = await openItemsDatabase(sqlite);
  await database.executeBatch([[INSERT_SQL, [1]]]);
  await database.close();
  assert.deepEqual(await listItems(await openItemsDatabase(sqlite)), [
    { id: 1 },
  ]);
});

test('SELECT parameters bind as text, as on Android', async () => {
  const database = await openItemsDatabase();
  const rows = await database.query('SELECT ? AS number, ? AS absent', [
    7,
    null,
  ]);
  assert.deepEqual(rows, [{ number: '7', absent: '' }]);
});

test('syntax newer than SQLite 3.9 is rejected', async () => {
  const database = await openItemsDatabase();
  await assert.rejects(
    database.executeBatch([[`${INSERT_SQL} ON CONFLICT DO NOTHING`, [1]]]),
    /SQLite 3.9 does not support/,
  );
});
