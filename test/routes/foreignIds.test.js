// Two unrelated users have used every feature. One sends the other's ids to every route.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { createLocalPurchaseVerifier } from '../../dev/server/localPurchaseVerifier.js';
import { createUserOfEveryFeature } from '../support/featureUsage.js';
import { listRecordsByResource } from '../support/records.js';
import { buildRouteUrl, listRoutes } from '../support/routes.js';
import { startTestServer } from '../support/testServer.js';

const REFERENCE_FIELD = /Ids?$|^photoKeys$/;

// A series is only a label, which is compared among one coach's slots.
const UNCHECKED_FIELDS = ['seriesId'];

let server;
let user;
let ownRecords;
let foreignRecords;
before(async () => {
  server = await startTestServer({
    purchaseVerifier: createLocalPurchaseVerifier(),
  });
  ({ user } = await createUserOfEveryFeature(server));
  const { user: otherUser } = await createUserOfEveryFeature(server);
  ownRecords = await listRecordsByResource(server, user);
  foreignRecords = await listRecordsByResource(server, otherUser);
});
after(() => server.stop());

/** Returns `{field, value}` for each reference that a foreign record of `resource` has. */
const listForeignReferences = resource =>
  Object.keys(resource.type.schema?.shape ?? {})
    .filter(
      field => REFERENCE_FIELD.test(field) && !UNCHECKED_FIELDS.includes(field),
    )
    .flatMap(field => {
      const record = foreignRecords
        .get(resource)
        .find(candidate => candidate[field]?.length > 0);
      return record ? [{ field, value: record[field] }] : [];
    });

const isRefusedOrIgnored = ({ status, body }, value) =>
  status < 500 &&
  ![value].flat().some(id => JSON.stringify(body.record ?? {}).includes(id));

test("every route answers 404 to another user's id in its path", async () => {
  const failures = [];
  for (const [{ type }, [record]] of foreignRecords) {
    const routes = listRoutes(server.app).filter(route =>
      route.path.startsWith(`${type.path}/:id`),
    );
    for (const route of routes) {
      const body = route.method === 'get' ? undefined : record;
      const { status } = await user.api[route.method](
        buildRouteUrl(route, record.id),
        body,
      );
      if (status !== 404) {
        failures.push(`${status} ${route.name}`);
      }
    }
  }
  assert.deepEqual(failures, []);
});

test("a create with the id of another user's record answers 404", async () => {
  for (const [{ type }, [record]] of foreignRecords) {
    assert.equal(
      (await user.api.post(type.path, record)).status,
      404,
      type.name,
    );
  }
});

test("no create or update stores a reference to another user's record", async () => {
  const failures = [];
  for (const [resource, records] of ownRecords) {
    const { path } = resource.type;
    for (const { field, value } of listForeignReferences(resource)) {
      const record = records.find(candidate => candidate[field]?.length > 0);
      const responses = [
        await user.api.post(path, {
          ...record,
          [field]: value,
          id: randomUUID(),
        }),
        await user.api.patch(`${path}/${record.id}`, { [field]: value }),
      ];
      if (!responses.every(response => isRefusedOrIgnored(response, value))) {
        failures.push(`${path} ${field}`);
      }
    }
  }
  assert.deepEqual(failures, []);
});
