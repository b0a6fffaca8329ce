import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { buildRouteUrl, listRoutes } from '../support/routes.js';
import { startTestServer } from '../support/testServer.js';

/** The only routes that may answer a caller who has no session. */
const PUBLIC_ROUTES = [
  'GET /api/health',
  'GET /follow/:token',
  'POST /api/accounts',
  'POST /api/password-reset-codes',
  'POST /api/password-resets',
  'POST /api/sessions',
];

const listRoutesNotRefused = async api => {
  const routeNames = [];
  for (const route of listRoutes(server.app)) {
    const { status } = await api[route.method](
      buildRouteUrl(route, randomUUID()),
    );
    if (status !== 401) {
      routeNames.push(route.name);
    }
  }
  return routeNames.sort();
};

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

test('every route refuses a caller with no session unless listed as public', async () => {
  assert.deepEqual(
    await listRoutesNotRefused(server.anonymousApi),
    PUBLIC_ROUTES.toSorted(),
  );
});

test('every route refuses a signed-out token unless listed as public', async () => {
  const { api } = await server.createUser();
  await api.delete('/api/sessions/current');
  assert.deepEqual(await listRoutesNotRefused(api), PUBLIC_ROUTES.toSorted());
});
