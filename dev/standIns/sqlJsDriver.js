const MAX_PARAMETER_COUNT = 999;
// A shorter journal is cheaper to replay than the whole database is to export.
const MAX_JOURNAL_VALUE_COUNT = 1000;

// sql.js accepts this syntax, but Android 7 ships SQLite 3.9, which does not.
const UNSUPPORTED_SYNTAX =
  /\bRETURNING\b|\bDO\s+(?:UPDATE|NOTHING)\b|\bOVER\s*\(|\bjson_\w+\s*\(|->>|\bNULLS\s+(?:FIRST|LAST)\b/i;

const assertAndroidSupport = (sql, params) => {
  const match = UNSUPPORTED_SYNTAX.exec(sql);
  if (match) {
    throw new Error(`SQLite 3.9 does not support "${match[0]}" in: ${sql}`);
  }
  if (params.length > MAX_PARAMETER_COUNT) {
    throw new Error(
      `params has ${params.length} values; the limit is ${MAX_PARAMETER_COUNT}`,
    );
  }
};

const toBoundValue = value =>
  typeof value === 'boolean' ? Number(value) : (value ?? null);

/** Android binds every SELECT parameter as text, and null as "". */
const toBoundText = value => String(toBoundValue(value) ?? '');

const selectRows = (database, sql, params) => {
  assertAndroidSupport(sql, params);
  const statement = database.prepare(sql, params.map(toBoundText));
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
};

const runTransaction = (database, statements) => {
  database.run('BEGIN');
  try {
    for (const [sql, params = []] of statements) {
      assertAndroidSupport(sql, params);
      database.run(sql, params.map(toBoundValue));
    }
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
};

/**
 * The `sqlite` service on sql.js. Databases stay in memory for the lifetime of
 * the driver. The optional `storage` persists each one as a snapshot plus a
 * journal of committed batches, so that a write never exports the database:
 * {load(name) → {snapshot, batches}, appendBatch(name, statements),
 * saveSnapshot(name, bytes) (also clears the journal), remove(name)}.
 */
export const createSqlJsDriver = ({ SQL, storage }) => {
  const databasePromises = new Map();

  const loadDatabase = async name => {
    const { snapshot, batches = [] } = (await storage?.load(name)) ?? {};
    const database = new SQL.Database(snapshot);
    batches.forEach(statements => runTransaction(database, statements));
    if (batches.flat(Infinity).length > MAX_JOURNAL_VALUE_COUNT) {
      await storage.saveSnapshot(name, database.export());
    }
    return database;
  };

  const openDatabase = async name => {
    if (!databasePromises.has(name)) {
      databasePromises.set(name, loadDatabase(name));
    }
    const databasePromise = databasePromises.get(name);
    const database = await databasePromise;
    let isOpen = true;

    const assertOpen = () => {
      if (!isOpen || databasePromises.get(name) !== databasePromise) {
        throw new Error(`database "${name}" is closed`);
      }
    };

    return {
      query: async (sql, params = []) => {
        assertOpen();
        return selectRows(database, sql, params);
      },
      executeBatch: async statements => {
        assertOpen();
        runTransaction(database, statements);
        await storage?.appendBatch(name, statements);
      },
      close: async () => {
        isOpen = false;
      },
    };
  };

  const deleteDatabase = async name => {
    const databasePromise = databasePromises.get(name);
    databasePromises.delete(name);
    (await databasePromise)?.close();
    await storage?.remove(name);
  };

  return { openDatabase, deleteDatabase };
};
