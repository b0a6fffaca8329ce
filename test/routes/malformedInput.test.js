// A phone retries a 5xx or 429 indefinitely, so either would block its outbox.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { WRITE_HEADERS } from '@hoofspoor/shared/recordType.js';
import { createLocalPurchaseVerifier } from '../../dev/server/localPurchaseVerifier.js';
import { createUserOfEveryFeature } from '../support/featureUsage.js';
import { listRecordsByResource } from '../support/records.js';
import { buildRouteUrl, listRoutes } from '../support/routes.js';
import { startTestServer } from '../support/testServer.js';

const UNSTORABLE_TEXT = "\u0000\ud800'\\";
const SIGN_OUT_ROUTE = 'DELETE /api/sessions/current';

/** The body fields of actions, and of the routes that belong to no record type. */
const OTHER_FIELDS = `amountCents capacity code currentPassword date displayName
  distanceM dueDate durationMin email hasConsent horseId horseIds id
  includesLaterSlots inviteCode invoices isDone isPaused method month newPassword
  password paymentId position receipt route scopeDigest scopes shouldJoinGroup
  since slots state taskId totalCents track until venue`.split(/\s+/);

const buildUniformObject = (keys, value) =>
  Object.fromEntries(keys.map(key => [key, value]));

const MALFORMED_BODIES = [
  undefined,
  [],
  ...[null, UNSTORABLE_TEXT, 1e308, [{}], randomUUID()].map(value =>
    buildUniformObject(OTHER_FIELDS, value),
  ),
];

const MALFORMED_QUERY =
  '?afterId=1&limit=1e99&cursor=1e99&date=0000-00-00&kind=a&kind=b';

/** Values of the same type as `value`, which a schema is most likely to let through. */
const listExtremeValues = value => {
  if (typeof value === 'number') {
    return [0, 0.0001, Number.MAX_SAFE_INTEGER];
  }
  if (Array.isArray(value)) {
    return [[null], [{}]];
  }
  if (/^\d{4}-\d\d-\d\d/.test(value)) {
    return ['1900', '2199'].map(year => year + value.slice(4));
  }
  return [UNSTORABLE_TEXT, randomUUID()];
};

const listFieldChanges = ({ schema }, record) =>
  Object.keys(schema?.shape ?? {}).flatMap(field =>
    [null, ...listExtremeValues(record[field])].map(value => ({
      [field]: value,
    })),
  );

let server;
let user;
let recordsByResource;
let failures;
before(async () => {
  server = await startTestServer({
    purchaseVerifier: createLocalPurchaseVerifier(),
  });
});
beforeEach(async () => {
  ({ user } = await createUserOfEveryFeature(server));
  recordsByResource = await listRecordsByResource(server, user);
  failures = [];
});
after(() => server.stop());

// Only the writes of record types go through the outbox.
const isRecordUrl = url =>
  [...recordsByResource.keys()].some(({ type }) => url.startsWith(type.path));

const sendRequest = async (method, url, body, options) => {
  const { status } = await user.api[method](url, body, options);
  if (status >= 500 || status === 401 || (status === 429 && isRecordUrl(url))) {
    failures.push(`${status} ${method} ${url} ${JSON.stringify(body)}`);
  }
};

const findOwnRecordId = route =>
  [...recordsByResource].find(([{ type }]) =>
    route.path.startsWith(`${type.path}/`),
  )?.[1][0].id;

test('no route fails on a malformed id, query or body', async () => {
  const routes = listRoutes(server.app).filter(
    route => route.name !== SIGN_OUT_ROUTE,
  );
  for (const route of routes) {
    const url = buildRouteUrl(route, findOwnRecordId(route) ?? randomUUID());
    await sendRequest(route.method, buildRouteUrl(route, '%00'));
    if (route.method === 'get') {
      await sendRequest('get', url + MALFORMED_QUERY);
    } else if (route.method !== 'delete') {
      for (const body of MALFORMED_BODIES) {
        await sendRequest(route.method, url, body);
      }
    }
  }
  assert.deepEqual(failures, []);
});

test('no create or update fails on an extreme value in one field', async () => {
  for (const [{ type }, [record]] of recordsByResource) {
    for (const change of listFieldChanges(type, record)) {
      await sendRequest('post', type.path, {
        ...record,
        ...change,
        id: randomUUID(),
      });
      await sendRequest('patch', `${type.path}/${record.id}`, {
        ...record,
        ...change,
      });
    }
  }
  assert.deepEqual(failures, []);
});

test('no write fails on extreme write headers', async () => {
  const { ageMs, baseRevision, sequence } = WRITE_HEADERS;
  const options = {
    headers: buildUniformObject(
      [ageMs, baseRevision, sequence],
      Number.MAX_SAFE_INTEGER,
    ),
  };
  // In reverse, so that most records are deleted before their parents.
  for (const [{ type }, [record]] of [...recordsByResource].reverse()) {
    await sendRequest(
      'post',
      type.path,
      { ...record, id: randomUUID() },
      options,
    );
    await sendRequest('patch', `${type.path}/${record.id}`, record, options);
    await sendRequest(
      'delete',
      `${type.path}/${record.id}`,
      undefined,
      options,
    );
  }
  assert.deepEqual(failures, []);
});
