import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { after, before, test } from 'node:test';
import { createApiClient } from '../../dev/server/apiClient.js';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { loadConfig } from '../../server/config.js';
import { ACCOUNT_RATE_LIMITS } from '../../server/services/accountRateLimits.js';
import { startServer } from '../../server/startServer.js';
import { collectStatuses, createEmail } from '../support/accounts.js';
import {
  SERVER_ENTRY,
  startServerProcess,
  terminateConnections,
} from '../support/serverProcess.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

let server;
before(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
});
after(() => server.stop());

const runEntryToExit = env =>
  spawnSync(process.execPath, [SERVER_ENTRY], {
    env: { ...process.env, ...server.env, ...env },
    encoding: 'utf8',
    timeout: 60_000,
  });

test('the entry names every invalid setting and exits', () => {
  const { status, stderr } = runEntryToExit({
    TOKEN_SECRET: 'short',
    MAIL_FROM: '',
    TRUST_PROXY: 'true',
  });
  assert.equal(status, 1);
  assert.match(
    stderr,
    /TOKEN_SECRET: must have at least 32 characters\n {2}MAIL_FROM: is required\n {2}TRUST_PROXY: must be/,
  );
});

test('the entry exits when its port is taken', () => {
  const { status, stdout } = runEntryToExit({ PORT: new URL(server.url).port });
  assert.equal(status, 1);
  assert.match(stdout, /EADDRINUSE/);
});

test('instances that start together on an empty database all come up', async () => {
  const { url, drop } = await createTemporaryDatabase();
  const config = loadConfig({ ...server.env, DATABASE_URL: url });
  const results = await Promise.allSettled(
    [1, 2, 3].map(() => startServer({ config })),
  );
  await Promise.all(results.map(result => result.value?.stop()));
  await drop();
  assert.deepEqual(
    results.filter(result => result.status === 'rejected'),
    [],
  );
});

test('the health check fails without the database', async t => {
  const { url, drop } = await createTemporaryDatabase();
  const instance = await startServerProcess(t, {
    ...server.env,
    DATABASE_URL: url,
  });
  await drop();
  assert.equal(
    (await createApiClient(instance.url).get('/api/health')).status,
    503,
  );
});

test('SIGTERM lets a request in flight finish', async t => {
  const instance = await startServerProcess(t, server.env);
  const { id, email, password } = await server.createUser();
  let signIn;
  let exit;
  await server.database.runTransaction(async transaction => {
    // The row lock holds the sign-in until the shutdown has begun.
    await transaction.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [id]);
    signIn = createApiClient(instance.url).post('/api/sessions', {
      email,
      password,
    });
    await waitUntil(() =>
      server.database.queryOne(
        `SELECT pid FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      ),
    );
    exit = instance.kill('SIGTERM');
    await instance.waitForLogEntry('server stopping');
  });
  assert.equal((await signIn).status, 201);
  assert.equal(await exit, 0);
});

test('a rate limit holds across instances', async t => {
  const instance = await startServerProcess(t, server.env);
  const apis = [server.anonymousApi, createApiClient(instance.url)];
  const email = createEmail();
  const statuses = await collectStatuses(
    ACCOUNT_RATE_LIMITS.codeRequestPerEmail.limit + 1,
    index => apis[index % 2].post('/api/password-reset-codes', { email }),
  );
  assert.deepEqual(statuses.slice(-2), [204, 429]);
});

test('sign-out on one instance disconnects the socket on another', async t => {
  const instance = await startServerProcess(t, server.env);
  const { api, token } = await server.createUser();
  const disconnection = waitForEvent(
    await connectSocket(t, instance.url, token),
    'disconnect',
  );
  await api.delete('/api/sessions/current');
  assert.equal(await disconnection, 'io server disconnect');
});

test('events cross instances again after every connection was dropped', async t => {
  const instance = await startServerProcess(t, server.env);
  const { id, token } = await server.createUser();
  const socket = await connectSocket(t, instance.url, token);
  const payloads = [];
  socket.on('update', payload => payloads.push(payload));
  const reconnection = waitForEvent(socket, 'connect');
  await terminateConnections(server);
  await reconnection;
  await waitUntil(() => {
    server.context.realtime.emitToUsers([id], 'update', 'delivered');
    return payloads.length > 0;
  });
  assert.equal(payloads[0], 'delivered');
});
