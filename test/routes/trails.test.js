import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { encodeTrailRoute } from '@hoofspoor/shared/track/trailRoute.js';
import { createWindingPath } from '../../dev/simulation/paths.js';
import { createRandom } from '../../dev/simulation/random.js';
import { postTrackedRide } from '../support/accountData.js';
import { assertNear } from '../support/assertNear.js';
import { listRecords, postHorse } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';
import { unproject } from '../support/trackFixtures.js';
import { createStraightLine, postTrail } from '../support/trailFixtures.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const encodeStraightTrail = lengthM =>
  encodeTrailRoute([createStraightLine(0, lengthM)]);

const requestTrail = async (tier, polyline) => {
  const user = await server.createUser({ tier });
  return user.api.post('/api/trails', {
    id: randomUUID(),
    name: 'Dam loop',
    polyline,
  });
};

const createOwnedTrail = async values => {
  const owner = await server.createUser({ tier: 'basic' });
  const trail = await postTrail(owner, values);
  return { owner, trail, path: `/api/trails/${trail.id}` };
};

const createDowngradedTrail = async () => {
  const created = await createOwnedTrail();
  await server.setTier(created.owner, 'free');
  return created;
};

test('the server measures a trail and ignores a distance that was sent', async () => {
  const { trail } = await createOwnedTrail({ distanceM: 5 });
  assertNear(trail.distanceM, 3000, 2);
});

test('a winding 160 km route fits and keeps its distance within 1%', async () => {
  const advancePath = createWindingPath(createRandom(3));
  const line = Array.from({ length: 40000 }, () => unproject(advancePath(4)));
  const { trail } = await createOwnedTrail({ route: [line] });
  assertNear(trail.distanceM, 160_000, 1600);
});

test('creating a trail requires Basic', async () => {
  const { status, body } = await requestTrail(
    'free',
    encodeStraightTrail(3000),
  );
  assert.deepEqual([status, body.error.requiredTier], [403, 'basic']);
});

const INVALID_POLYLINES = [
  ['a missing polyline', undefined, 'required'],
  ['unencoded coordinates', '-25.9,28.0', 'invalid_trail'],
  ['a polyline above the size limit', 'AA'.repeat(50000), 'invalid_trail'],
  ['a position outside the globe', '_gsia@??A', 'invalid_trail'],
  ['a 20 m route', encodeStraightTrail(20), 'trail_too_short:50'],
  ['a 1,200 km route', encodeStraightTrail(1200_000), 'trail_too_long:1000'],
];

for (const [name, polyline, expectedCode] of INVALID_POLYLINES) {
  test(`${name} is refused with ${expectedCode}`, async () => {
    const { status, body } = await requestTrail('basic', polyline);
    assert.deepEqual(
      [status, body.error.fields],
      [400, { polyline: expectedCode }],
    );
  });
}

test('an update renames a trail but cannot change its route', async () => {
  const { owner, trail, path } = await createOwnedTrail();
  const { body } = await owner.api.patch(path, {
    name: ' Koppie ',
    polyline: encodeStraightTrail(900),
  });
  assert.deepEqual(
    [body.record.name, body.record.polyline],
    ['Koppie', trail.polyline],
  );
});

test("another user's trail id gives nothing", async () => {
  const { path } = await createOwnedTrail();
  const { api } = await server.createUser({ tier: 'basic' });
  const responses = [
    await api.get(path),
    await api.patch(path, { name: 'Mine' }),
    await api.delete(path),
  ];
  assert.deepEqual(
    responses.map(({ status }) => status),
    [404, 404, 404],
  );
});

test('after a downgrade a trail is read-only', async () => {
  const { owner, path } = await createDowngradedTrail();
  assert.equal((await owner.api.patch(path, { name: 'Koppie' })).status, 403);
  assert.equal((await owner.api.get(path)).body.record.name, 'Dam loop');
});

test('after a downgrade a trail can be deleted', async () => {
  const { owner, path } = await createDowngradedTrail();
  await owner.api.delete(path);
  assert.deepEqual(await listRecords(owner, 'trails'), []);
});

const postTrailRide = async (user, trail) =>
  postTrackedRide(user, await postHorse(user), { trailId: trail.id });

test("a ride keeps the id of its rider's trail", async () => {
  const user = await server.createUser({ tier: 'basic' });
  const trail = await postTrail(user);
  assert.equal((await postTrailRide(user, trail)).trailId, trail.id);
});

test("a ride is saved without the id of another user's trail", async () => {
  const trail = await postTrail(await server.createUser({ tier: 'basic' }));
  const ride = await postTrailRide(await server.createUser(), trail);
  assert.equal(ride.trailId, null);
});
