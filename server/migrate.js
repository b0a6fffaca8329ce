import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('./migrations', import.meta.url),
);

/** Instances that start together take turns on an advisory lock. */
export const runMigrations = async ({ config, logger }) => {
  const migrations = await runner({
    databaseUrl: config.databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
  for (const { name } of migrations) {
    logger.info({ migration: name }, 'migration applied');
  }
};
