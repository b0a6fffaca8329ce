import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { waitUntil } from './waitUntil.js';

export const SERVER_ENTRY = fileURLToPath(
  new URL('../../server/index.js', import.meta.url),
);

/** Runs `entry` in a child process that ends with the test. */
export const startServerProcess = async (
  testContext,
  env,
  entry = SERVER_ENTRY,
) => {
  const child = spawn(process.execPath, [entry], {
    env: { ...process.env, ...env, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit').then(([exitCode]) => exitCode);
  const kill = signal => {
    child.kill(signal);
    return exitPromise;
  };
  testContext.after(() => kill('SIGKILL'));

  const logEntries = [];
  createInterface(child.stdout).on('line', line =>
    logEntries.push(JSON.parse(line)),
  );
  const waitForLogEntry = message =>
    waitUntil(() => logEntries.find(entry => entry.msg === message), {
      timeoutMs: 60_000,
    });

  const { url } = await waitForLogEntry('server listening');
  return { url, kill, waitForLogEntry };
};

/** Drops every instance's connections to the temporary database of `server`. */
export const terminateConnections = async server => {
  const client = new pg.Client(server.env.DATABASE_URL);
  await client.connect();
  await client.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'hoofspoor'`,
  );
  await client.end();
};
