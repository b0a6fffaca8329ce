import { setImmediate, setTimeout } from 'node:timers/promises';
import { camelCase } from 'change-case';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 10;

const DEADLOCK_DETECTED = '40P01';
// "cached plan must not change result type", after another instance has migrated a table.
const STALE_STATEMENT = '0A000';
const MAX_TRANSACTION_ATTEMPTS = 3;
const MAX_STATEMENT_COUNT = 1000;

const BEGIN_STATEMENTS = {
  'read committed': 'BEGIN',
  'repeatable read': 'BEGIN ISOLATION LEVEL REPEATABLE READ',
};

const createTypeParsers = () => {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, text => text);
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  types.setTypeParser(TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
  return types;
};

const propertyNames = new Map();

const getPropertyName = columnName => {
  if (!propertyNames.has(columnName)) {
    propertyNames.set(
      columnName,
      camelCase(columnName, { mergeAmbiguousCharacters: true }),
    );
  }
  return propertyNames.get(columnName);
};

const statementNames = new Map();

/** A named statement is parsed and planned once per connection. */
const getStatementName = text => {
  // Bounded, because an UPDATE's text depends on the fields in the request.
  if (!statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
};

const createQueryMethods = client => {
  const runStatement = (text, values = []) =>
    client.query({
      // A text without `values` may hold several statements, which cannot be prepared.
      name: values.length > 0 ? getStatementName(text) : undefined,
      text,
      values,
      rowMode: 'array',
    });
  const query = async (text, values) => {
    const result = await runStatement(text, values);
    const keys = result.fields.map(field => getPropertyName(field.name));
    return result.rows.map(columns => {
      const row = {};
      keys.forEach((key, index) => {
        row[key] = columns[index];
      });
      return row;
    });
  };
  const queryOne = async (text, values) =>
    (await query(text, values))[0] ?? null;
  /** Returns the first column of each row. */
  const queryColumn = async (text, values) => {
    const result = await runStatement(text, values);
    return result.rows.map(([value]) => value);
  };
  return { query, queryOne, queryColumn };
};

/** A pg pool that logs a dropped connection instead of crashing the process. */
export const createPool = ({ databaseUrl, logger, ...poolOptions }) => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    application_name: 'hoofspoor',
    ...poolOptions,
  });
  const logError = err => logger.warn({ err }, 'database connection lost');
  pool.on('error', logError);
  // The pool only listens for errors on idle clients.
  pool.on('acquire', client => client.on('error', logError));
  pool.on('release', (_error, client) => client.off('error', logError));
  return pool;
};

/**
 * Ends `pool` once it is idle. `pool.end()` alone rejects the next query of
 * work that nothing awaits, such as pg-boss's scheduler or an aborted request.
 */
export const closePool = async pool => {
  await setImmediate();
  while (pool.waitingCount > 0 || pool.idleCount < pool.totalCount) {
    await setTimeout(IDLE_CHECK_INTERVAL_MS);
  }
  await pool.end();
};

export const createDatabase = ({ config, logger }) => {
  const pool = createPool({
    databaseUrl: config.databaseUrl,
    logger,
    max: config.databasePoolSize,
    types: createTypeParsers(),
  });

  // The write is already durable, so a failing callback must not fail it.
  const runCommitCallback = async callback => {
    try {
      await callback();
    } catch (err) {
      logger.error({ err }, 'afterCommit callback failed');
    }
  };

  const attemptTransaction = async (
    operation,
    { isolation = 'read committed' } = {},
  ) => {
    const client = await pool.connect();
    const commitCallbacks = [];
    let result;
    try {
      await client.query(BEGIN_STATEMENTS[isolation]);
      result = await operation({
        ...createQueryMethods(client),
        afterCommit: callback => {
          commitCallbacks.push(callback);
        },
      });
      // COMMIT of an aborted transaction succeeds with the tag ROLLBACK.
      const { command } = await client.query('COMMIT');
      if (command !== 'COMMIT') {
        throw new Error('transaction was aborted by a caught query error');
      }
    } catch (error) {
      await client.query('ROLLBACK').then(
        // release(true) closes the connection, and with it its prepared statements.
        () => client.release(error.code === STALE_STATEMENT),
        rollbackError => client.release(rollbackError),
      );
      throw error;
    }
    client.release();
    for (const callback of commitCallbacks) {
      await runCommitCallback(callback);
    }
    return result;
  };

  /** `operation` may run again, so its side effects belong in `afterCommit`. */
  const runTransaction = async (operation, options) => {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await attemptTransaction(operation, options);
      } catch (error) {
        if (
          error.code !== DEADLOCK_DETECTED ||
          attemptCount === MAX_TRANSACTION_ATTEMPTS
        ) {
          throw error;
        }
      }
    }
  };

  return {
    ...createQueryMethods(pool),
    runTransaction,
    /** Outside a transaction each statement has committed: runs at once. */
    afterCommit: runCommitCallback,
    close: () => closePool(pool),
  };
};
