// Android 7 ships SQLite 3.9: no UPSERT, RETURNING, JSON1 or boolean literals.
export const CORE_MIGRATIONS = [
  {
    name: 'core-1',
    statements: [
      'CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
      // local_data is server_data with queued writes applied, NULL if there are none.
      `CREATE TABLE records (
        type TEXT NOT NULL, id TEXT NOT NULL, server_data TEXT, local_data TEXT,
        PRIMARY KEY (id, type))`,
      `CREATE TABLE record_keys (
        key TEXT NOT NULL, type TEXT NOT NULL, id TEXT NOT NULL,
        PRIMARY KEY (key, id, type)) WITHOUT ROWID`,
      'CREATE INDEX record_keys_by_record ON record_keys (id, type)',
      'CREATE TABLE scopes (scope TEXT PRIMARY KEY, cursor TEXT NOT NULL)',
      `CREATE TABLE record_scopes (
        scope TEXT NOT NULL, type TEXT NOT NULL, id TEXT NOT NULL,
        PRIMARY KEY (scope, id, type)) WITHOUT ROWID`,
      'CREATE INDEX record_scopes_by_record ON record_scopes (id, type)',
      `CREATE TABLE outbox (
        sequence INTEGER PRIMARY KEY AUTOINCREMENT,
        type TEXT NOT NULL, id TEXT NOT NULL, effect TEXT NOT NULL,
        patch TEXT NOT NULL, method TEXT NOT NULL, path TEXT NOT NULL,
        base_revision INTEGER NOT NULL, queued_at TEXT NOT NULL,
        refusal TEXT, body TEXT NOT NULL)`,
      'CREATE INDEX outbox_by_record ON outbox (id, type)',
      `CREATE TABLE photos (
        key TEXT PRIMARY KEY, status TEXT NOT NULL, mime_type TEXT,
        has_thumbnail INTEGER NOT NULL DEFAULT 0,
        attempt_count INTEGER NOT NULL DEFAULT 0, created_at TEXT NOT NULL)`,
      'CREATE INDEX photos_by_status ON photos (status)',
    ],
  },
];

/** Applies each migration that has not run yet, atomically and in order. */
export const migrateDatabase = async (database, migrations) => {
  await database.executeBatch([
    ['CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY)', []],
  ]);
  const rows = await database.query('SELECT name FROM migrations', []);
  const appliedNames = new Set(rows.map(row => row.name));
  for (const { name, statements } of migrations) {
    if (!appliedNames.has(name)) {
      await database.executeBatch([
        ...statements.map(sql => [sql, []]),
        ['INSERT INTO migrations (name) VALUES (?)', [name]],
      ]);
    }
  }
};
