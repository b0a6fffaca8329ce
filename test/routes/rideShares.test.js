import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { measureDistanceM } from '@hoofspoor/shared/track/geometry.js';
import { decodeRoute } from '@hoofspoor/shared/track/route.js';
import { extent } from 'd3-array';
import {
  RIDE_START,
  createTestGroup,
  joinGroup,
  listFeedPosts,
  postStraightRide,
} from '../support/groups.js';
import { postRecord } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

/** A 2,000 m ride that `rider` shared both to a group and to `viewer` personally. */
const createSharedRide = async rideValues => {
  const { admin: viewer, member: rider, group } = await createTestGroup(server);
  const ride = await postStraightRide(rider, rideValues);
  await postRecord(rider, 'feed-posts', { groupId: group.id, rideId: ride.id });
  const share = await postRecord(rider, 'ride-shares', {
    rideId: ride.id,
    recipientId: viewer.id,
  });
  return {
    viewer,
    rider,
    group,
    ride,
    sharePath: `/api/ride-shares/${share.id}`,
  };
};

/** Returns the route's nearest and farthest distance from the ride's start, to 10 m. */
const measureRouteExtentM = polylines =>
  extent(
    decodeRoute(polylines).flat(),
    point => 10 * Math.round(measureDistanceM(RIDE_START, point) / 10),
  );

test('the feed hides the first and last 200 m', async () => {
  const { viewer, group } = await createSharedRide();
  const [post] = await listFeedPosts(viewer, group);
  assert.deepEqual(measureRouteExtentM(post.ride.route), [200, 1800]);
});

test('a personal share hides the first and last 200 m', async () => {
  const { viewer, sharePath } = await createSharedRide();
  const { ride } = (await viewer.api.get(sharePath)).body.record;
  assert.deepEqual(measureRouteExtentM(ride.route), [200, 1800]);
});

test('a shared ride under 400 m has no route', async () => {
  const { viewer, group } = await createSharedRide({ lengthM: 380 });
  const [post] = await listFeedPosts(viewer, group);
  assert.deepEqual(post.ride.route, []);
});

test('sharing opens none of the GET routes under /api/rides/:id', async () => {
  const { viewer, ride } = await createSharedRide();
  const paths = server.app.router.stack
    .filter(({ route }) => route?.methods.get)
    .flatMap(({ route }) => route.path)
    .filter(path => path.startsWith('/api/rides/:id'));
  assert.ok(paths.includes('/api/rides/:id/track'));
  for (const path of paths) {
    const { status } = await viewer.api.get(path.replace(':id', ride.id));
    assert.equal(status, 404, path);
  }
});

test('sync sends the viewer the share but not the ride record', async () => {
  const { viewer } = await createSharedRide();
  const { scopeDigest } = (await viewer.api.post('/api/sync', { since: 0 }))
    .body;
  const { body } = await viewer.api.post('/api/sync', {
    since: 0,
    scopeDigest,
  });
  const types = body.changes.map(change => change.type);
  assert.ok(types.includes('ride-shares'));
  assert.ok(!types.includes('rides'));
});

test('a shared ride omits the rider’s notes', async () => {
  const { viewer, group, sharePath } = await createSharedRide({
    notes: 'Gate code 4471',
  });
  const responses = [
    await listFeedPosts(viewer, group),
    (await viewer.api.get(sharePath)).body,
  ];
  assert.doesNotMatch(JSON.stringify(responses), /Gate code/);
});

test('another member cannot read a personal share', async () => {
  const { group, sharePath } = await createSharedRide();
  const user = await server.createUser();
  await joinGroup(user, group.inviteCode);
  assert.equal((await user.api.get(sharePath)).status, 404);
});

test('a ride cannot be shared with someone who is not a contact', async () => {
  const { rider, ride } = await createSharedRide();
  const { body } = await rider.api.post('/api/ride-shares', {
    id: randomUUID(),
    rideId: ride.id,
    recipientId: (await server.createUser()).id,
  });
  assert.equal(body.error.code, 'contact_not_found');
});

test('the recipient cannot edit the message', async () => {
  const { viewer, sharePath } = await createSharedRide();
  assert.equal(
    (await viewer.api.patch(sharePath, { message: 'Hi' })).status,
    403,
  );
});

test('unsharing removes the ride from the recipient', async () => {
  const { viewer, rider, sharePath } = await createSharedRide();
  await rider.api.delete(sharePath);
  assert.equal((await viewer.api.get(sharePath)).status, 404);
});

test('deleting a ride removes it from the recipient', async () => {
  const { viewer, rider, ride, sharePath } = await createSharedRide();
  await rider.api.delete(`/api/rides/${ride.id}`);
  assert.equal((await viewer.api.get(sharePath)).status, 404);
});

test('the recipient’s inbox notice exists only while the ride is shared', async () => {
  const { viewer, rider, sharePath } = await createSharedRide();
  const countNotices = async () =>
    (await viewer.api.get('/api/notices')).body.records.length;
  assert.equal(await countNotices(), 1);
  await rider.api.delete(sharePath);
  assert.equal(await countNotices(), 0);
});

test('trimming a ride moves the hidden end of its shared route', async () => {
  const { viewer, rider, group, ride } = await createSharedRide();
  const startT = Date.parse(ride.startedAt);
  const endT = startT + (ride.durationS * 1000) / 2;
  await rider.api.patch(`/api/rides/${ride.id}`, { trim: { startT, endT } });
  const [post] = await listFeedPosts(viewer, group);
  assert.deepEqual(measureRouteExtentM(post.ride.route), [200, 800]);
});
