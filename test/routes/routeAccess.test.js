import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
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

const listRoutes = router =>
  router.stack.flatMap(({ route, handle }) => {
    if (!route) {
      return handle.stack ? listRoutes(handle) : [];
    }
    return [route.path]
      .flat()
      .flatMap(path =>
        Object.keys(route.methods).map(method => ({ method, path })),
      );
  });

const listRoutesNotRefused = async api => {
  const routeNames = [];
  for (const { method, path } of listRoutes(server.app.router)) {
    const url = path.replace(/[{}]/g, '').replace(/[:*]\w+/g, randomUUID());
    const { status } = await api[method](url);
    if (status !== 401) {
      routeNames.push(`${method.toUpperCase()} ${path}`);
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
