// Four clients write to two instances while one is killed and every connection is dropped.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { rideType } from '@hoofspoor/shared/rides.js';
import { createApiClient } from '../../dev/server/apiClient.js';
import { buildProxyOptions, buildSignUp } from '../support/accounts.js';
import { buildManualRide } from '../support/horseShares.js';
import { postHorse } from '../support/records.js';
import {
  startServerProcess,
  terminateConnections,
} from '../support/serverProcess.js';
import { setUpStoreSuite } from '../support/storeSuite.js';
import { waitUntil } from '../support/waitUntil.js';

const WRITES_PER_PHASE = 20;

const suite = setUpStoreSuite({ env: { LOG_LEVEL: 'silent' } });

/** Repeats `sendWrite(url, index)` throughout the failures. Returns the acknowledged bodies. */
const writeDuringFailover = async (testContext, sendWrite) => {
  const { server } = suite;
  const instance = await startServerProcess(testContext, server.env);
  const acknowledgedBodies = [];
  let isRunning = true;

  const runClient = async url => {
    while (isRunning) {
      const response = await sendWrite(url, acknowledgedBodies.length).catch(
        () => null,
      );
      if (response?.status === 201) {
        acknowledgedBodies.push(response.body);
      }
    }
  };
  const waitForWrites = () => {
    const targetCount = acknowledgedBodies.length + WRITES_PER_PHASE;
    return waitUntil(() => acknowledgedBodies.length >= targetCount, {
      timeoutMs: 60_000,
    });
  };

  const clients = [instance.url, instance.url, server.url, server.url].map(
    runClient,
  );
  try {
    await waitForWrites();
    await instance.kill('SIGKILL');
    await waitForWrites();
    await terminateConnections(server);
    await waitForWrites();
  } finally {
    isRunning = false;
    await Promise.all(clients);
  }
  return acknowledgedBodies;
};

test('a failover loses no acknowledged sign-up', async testContext => {
  const bodies = await writeDuringFailover(testContext, (url, index) =>
    createApiClient(url).post(
      '/api/accounts',
      buildSignUp(),
      buildProxyOptions(`192.0.2.${index % 256}`),
    ),
  );

  const storedIds = await suite.server.database.queryColumn(
    'SELECT id FROM users',
  );
  assert.deepEqual(
    bodies.filter(({ user }) => !storedIds.includes(user.id)),
    [],
  );
});

test('a phone that syncs during a failover receives every acknowledged ride', async testContext => {
  const { user, phone } = await suite.createUserWithPhone();
  const horse = await postHorse(user);

  const bodies = await writeDuringFailover(testContext, async url => {
    const response = await createApiClient(url, user.token).post('/api/rides', {
      id: randomUUID(),
      ...buildManualRide(horse),
    });
    phone.sync();
    return response;
  });
  await phone.sync();

  const syncedIds = (await phone.store.listRecords(rideType)).map(
    ride => ride.id,
  );
  assert.deepEqual(
    bodies.filter(({ record }) => !syncedIds.includes(record.id)),
    [],
  );
});
