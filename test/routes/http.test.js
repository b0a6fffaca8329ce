import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createLogger } from '../../server/logger.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const OVERSIZED_BODY = { text: 'x'.repeat(300 * 1024) };
const JSON_OPTIONS = { headers: { 'Content-Type': 'application/json' } };

const echoBody = (request, response) => response.json(request.body);

const fixtureFeature = {
  bodyLimits: { '/api/fixture/large': '1mb' },
  constraintErrors: { fixtures_name_key: 'name_taken' },
  registerRoutes: (router, { database }) => {
    router.post('/api/fixture/echo/:linkKey', echoBody);
    router.post('/api/fixture/large', echoBody);
    router.post('/api/fixture/rows', async ({ body }, response) => {
      await database.query('INSERT INTO fixtures VALUES ($1, $2)', [
        body.id,
        body.name,
      ]);
      response.status(204).end();
    });
    router.get('/api/fixture/failure', () => {
      throw new Error('internal detail');
    });
  },
};

const logLines = [];
let server;
let user;
before(async () => {
  server = await startTestServer({
    extraFeatures: [fixtureFeature],
    logger: createLogger('info', { write: line => logLines.push(line) }),
  });
  user = await server.createUser();
  await server.database.query(
    'CREATE TABLE fixtures (id integer PRIMARY KEY CHECK (id > 0), name text NOT NULL UNIQUE)',
  );
  await server.database.query("INSERT INTO fixtures VALUES (1, 'Bles')");
});
after(() => server.stop());

const getRefusal = ({ status, body }) => [status, body.error.code];

test('the health check answers without a session', async () => {
  const { status, body } = await server.anonymousApi.get('/api/health');
  assert.deepEqual([status, body], [200, { status: 'ok' }]);
});

test('responses carry security headers', async () => {
  const { headers } = await user.api.get('/api/account');
  assert.equal(headers['x-content-type-options'], 'nosniff');
  assert.equal(headers['cache-control'], 'no-store');
  assert.match(headers['strict-transport-security'], /max-age=\d+/);
});

test('a large response is compressed', async () => {
  const { headers } = await user.api.post(
    '/api/fixture/large',
    OVERSIZED_BODY,
    {
      headers: { 'Accept-Encoding': 'gzip' },
    },
  );
  assert.equal(headers['content-encoding'], 'gzip');
});

test('a body over 256 KB is refused', async () => {
  const response = await user.api.post('/api/fixture/echo/a', OVERSIZED_BODY);
  assert.deepEqual(getRefusal(response), [413, 'payload_too_large']);
});

test('bodyLimits raises the limit for its path', async () => {
  assert.equal(
    (await user.api.post('/api/fixture/large', OVERSIZED_BODY)).status,
    200,
  );
});

test('malformed JSON is refused', async () => {
  const response = await user.api.post(
    '/api/fixture/large',
    Buffer.from('{'),
    JSON_OPTIONS,
  );
  assert.deepEqual(getRefusal(response), [400, 'invalid_input']);
});

test('a private route authenticates before it parses the body', async () => {
  const response = await server.anonymousApi.post(
    '/api/fixture/large',
    Buffer.from('{'),
    JSON_OPTIONS,
  );
  assert.deepEqual(getRefusal(response), [401, 'session_expired']);
});

test('an unknown route answers in the error shape', async () => {
  assert.deepEqual(getRefusal(await user.api.get('/api/unknown')), [
    404,
    'not_found',
  ]);
});

for (const [description, row, expected] of [
  ['a listed constraint', { id: 2, name: 'Bles' }, [409, 'name_taken']],
  ['an unlisted unique key', { id: 1, name: 'Vonk' }, [409, 'conflict']],
  ['a check', { id: -1, name: 'Vonk' }, [400, 'invalid_input']],
  ['a column type', { id: 'two', name: 'Vonk' }, [400, 'invalid_input']],
  ['the text encoding', { id: 2, name: 'Vonk\0' }, [400, 'invalid_input']],
]) {
  test(`violating ${description} gives ${expected.join(' ')}`, async () => {
    assert.deepEqual(
      getRefusal(await user.api.post('/api/fixture/rows', row)),
      expected,
    );
  });
}

test('an unexpected error is not disclosed to the caller', async () => {
  const { status, body } = await user.api.get('/api/fixture/failure');
  assert.equal(status, 500);
  assert.deepEqual(body.error, {
    code: 'server_error',
    message: 'Internal server error.',
  });
});

test('a request is logged by route pattern, without URL, token or body', async () => {
  const { headers } = await user.api.post(
    '/api/fixture/echo/secret?lat=-33.9',
    { code: '123456' },
  );
  const line = await waitUntil(() =>
    logLines.find(text => text.includes(headers['x-request-id'])),
  );
  const { level, time, pid, hostname, requestId, durationMs, ...entry } =
    JSON.parse(line);
  assert.deepEqual(entry, {
    method: 'POST',
    route: '/api/fixture/echo/:linkKey',
    status: 200,
    userId: user.id,
    msg: 'request completed',
  });
});

test('a logged database error omits the values of the row', async () => {
  const err = await server.database
    .query('INSERT INTO fixtures VALUES (-1, $1)', ['private value'])
    .catch(error => error);
  server.context.logger.error({ err }, 'query failed');
  assert.match(logLines.at(-1), /fixtures_id_check/);
  assert.doesNotMatch(logLines.at(-1), /private value/);
});
