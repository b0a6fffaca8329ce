import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const INVALID_CATALOG_NAME = '3D000';

/** The default has no host, port or password, so that PG* variables apply. */
export const getDatabaseUrl = () => {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL ?? `postgres:///hoofspoor_dev?user=${user}`;
};

const replaceDatabaseName = (databaseUrl, databaseName) => {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
};

const runStatement = async (databaseUrl, sql) => {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
};

const runAdminStatement = (databaseUrl, sql) =>
  runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);

const createDatabase = databaseUrl => {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runAdminStatement(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
};

/** Creates the database that `databaseUrl` names unless it exists. */
export const ensureDatabase = async databaseUrl => {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== INVALID_CATALOG_NAME) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
};

export const createTemporaryDatabase = async () => {
  const name = `hoofspoor_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabase(url);
  return {
    url,
    drop: () =>
      runAdminStatement(url, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
};
