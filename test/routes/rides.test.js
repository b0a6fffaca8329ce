import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import {
  MAX_ENCODED_TRACK_LENGTH,
  encodeTrack,
} from '@hoofspoor/shared/track/codec.js';
import { assertNear } from '../support/assertNear.js';
import { postTrackedRide } from '../support/accountData.js';
import { postHorse } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';
import {
  START_T,
  addPositionNoise,
  buildTrackFromFixes,
  createEncodedTrack,
  createFixes,
} from '../support/trackFixtures.js';

const RECORDED_RIDE = {
  source: 'recorded',
  track: createEncodedTrack({ durationS: 600 }),
};
const MANUAL_RIDE = {
  source: 'manual',
  startedAt: '2026-03-14T05:00:00.000Z',
  durationS: 1800,
  distanceM: 5000,
};

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const createRider = async () => {
  const user = await server.createUser({ tier: 'free' });
  const { id: horseId } = await postHorse(user);
  const postRide = fields =>
    user.api.post('/api/rides', { id: randomUUID(), horseId, ...fields });
  const createRide = async fields => (await postRide(fields)).body.record;
  return { ...user, horseId, postRide, createRide };
};

test('the server computes figures from the track and ignores those sent', async () => {
  const rider = await createRider();
  const ride = await rider.createRide({
    ...RECORDED_RIDE,
    distanceM: 99000,
    durationS: 5,
  });
  assertNear(ride.distanceM, 1800, 1);
  assert.equal(ride.durationS, 600);
  assert.equal(ride.avgSpeedKmh, 10.8);
});

test('the track is served on demand, not with the record', async () => {
  const rider = await createRider();
  const ride = await rider.createRide(RECORDED_RIDE);
  const { body } = await rider.api.get(`/api/rides/${ride.id}/track`);
  assert.equal(ride.track, undefined);
  assert.deepEqual(body, { track: RECORDED_RIDE.track, trackVersion: 1 });
});

test('a 24-hour ride is accepted', async () => {
  const rider = await createRider();
  const fixes = addPositionNoise(createFixes({ durationS: 86400 }), {
    seed: 1,
    deviation: 3,
  });
  const ride = await rider.createRide({
    source: 'recorded',
    track: encodeTrack(buildTrackFromFixes(fixes)),
  });
  assert.equal(ride.durationS, 86400);
});

test('a ride without GPS fixes keeps its duration', async () => {
  const rider = await createRider();
  const track = encodeTrack({
    segments: [{ startT: START_T, endT: START_T + 1800000, points: [] }],
  });
  const { durationS, distanceM, route } = await rider.createRide({
    source: 'recorded',
    track,
  });
  assert.deepEqual(
    { durationS, distanceM, route },
    { durationS: 1800, distanceM: 0, route: [] },
  );
});

test('a repeated create stores one ride', async () => {
  const rider = await createRider();
  const fields = { ...RECORDED_RIDE, id: randomUUID() };
  await Promise.all([rider.postRide(fields), rider.postRide(fields)]);
  assert.equal((await rider.api.get('/api/rides')).body.records.length, 1);
});

const CAR_SEGMENT = {
  startT: START_T,
  endT: START_T + 60000,
  points: createFixes({ durationS: 60, speedMs: 28 }),
};
const TRACK_REFUSALS = [
  { name: 'missing', track: undefined, expected: [400, 'invalid_input'] },
  { name: 'corrupt', track: '1:AAAA', expected: [400, 'invalid_track'] },
  {
    name: 'too large',
    track: '1:'.padEnd(MAX_ENCODED_TRACK_LENGTH + 1, 'A'),
    expected: [413, 'track_too_large'],
  },
  {
    name: '100 km/h',
    track: encodeTrack({ segments: [CAR_SEGMENT] }),
    expected: [400, 'implausible_speed'],
  },
];

for (const { name, track, expected } of TRACK_REFUSALS) {
  test(`a ${name} track is refused`, async () => {
    const rider = await createRider();
    const { status, body } = await rider.postRide({
      source: 'recorded',
      track,
    });
    assert.deepEqual([status, body.error.code], expected);
  });
}

const MANUAL_REFUSALS = [
  [{ durationS: null }, { durationS: 'required' }],
  [{ distanceM: -1 }, { distanceM: 'too_small:0' }],
  [{ distanceM: 100000 }, { distanceM: 'implausible_speed' }],
  [{ startedAt: '2150-01-01T00:00:00Z' }, { startedAt: 'future_ride' }],
];

for (const [fields, expectedErrors] of MANUAL_REFUSALS) {
  test(`a manual ride with ${JSON.stringify(fields)} is refused at that field`, async () => {
    const rider = await createRider();
    const { body } = await rider.postRide({ ...MANUAL_RIDE, ...fields });
    assert.deepEqual(body.error.fields, expectedErrors);
  });
}

test('editing a manual ride recomputes its end and average speed', async () => {
  const rider = await createRider();
  const ride = await rider.createRide(MANUAL_RIDE);
  const { body } = await rider.api.patch(`/api/rides/${ride.id}`, {
    durationS: 3600,
  });
  assert.equal(body.record.endedAt, '2026-03-14T06:00:00.000Z');
  assert.equal(body.record.avgSpeedKmh, 5);
});

test('an edit cannot change the figures or source of a recorded ride', async () => {
  const rider = await createRider();
  const ride = await rider.createRide(RECORDED_RIDE);
  const { body } = await rider.api.patch(`/api/rides/${ride.id}`, {
    distanceM: 9000,
    source: 'manual',
  });
  assert.deepEqual(
    [body.record.distanceM, body.record.source],
    [ride.distanceM, 'recorded'],
  );
});

test('deleting a ride deletes its track', async () => {
  const rider = await createRider();
  const ride = await rider.createRide(RECORDED_RIDE);
  await rider.api.delete(`/api/rides/${ride.id}`);
  assert.deepEqual(
    await server.database.query(
      'SELECT 1 FROM ride_tracks WHERE ride_id = $1',
      [ride.id],
    ),
    [],
  );
});

test('a ride stays editable, with the name of its horse, after the horse is deleted', async () => {
  const rider = await createRider();
  const ride = await rider.createRide(MANUAL_RIDE);
  await rider.api.delete(`/api/horses/${rider.horseId}`);
  const { body } = await rider.api.patch(`/api/rides/${ride.id}`, {
    notes: 'Our last outride',
  });
  assert.deepEqual(
    [body.record.horseName, body.record.notes],
    ['Storm', 'Our last outride'],
  );
});

test("a ride cannot be created on or moved to another user's horse", async () => {
  const [rider, otherUser] = [await createRider(), await createRider()];
  const ride = await rider.createRide(MANUAL_RIDE);
  const creation = await rider.postRide({
    ...MANUAL_RIDE,
    horseId: otherUser.horseId,
  });
  const update = await rider.api.patch(`/api/rides/${ride.id}`, {
    horseId: otherUser.horseId,
  });
  assert.deepEqual([creation.status, update.status], [404, 404]);
});

test("another user's ride and track are not found", async () => {
  const [rider, { api }] = [await createRider(), await createRider()];
  const path = `/api/rides/${(await rider.createRide(RECORDED_RIDE)).id}`;
  const responses = await Promise.all([
    api.get(path),
    api.get(`${path}/track`),
    api.patch(path, { notes: 'x' }),
    api.delete(path),
  ]);
  assert.deepEqual(
    responses.map(response => response.status),
    [404, 404, 404, 404],
  );
});

const createRideOnOtherOwnersHorse = async () => {
  const [rider, owner] = [await createRider(), await createRider()];
  const ride = await rider.createRide({
    ...RECORDED_RIDE,
    notes: 'Private',
    photoKeys: [randomUUID()],
  });
  await server.database.query('UPDATE horses SET owner_id = $1 WHERE id = $2', [
    owner.id,
    rider.horseId,
  ]);
  return { ride, owner };
};

test("the horse's team sees figures and route, but not notes or photos", async () => {
  const { ride, owner } = await createRideOnOtherOwnersHorse();
  const { body } = await owner.api.get(`/api/rides/${ride.id}`);
  assert.deepEqual(body.record, { ...ride, notes: null, photoKeys: [] });
});

test("the horse's owner cannot edit or delete another rider's ride", async () => {
  const { ride, owner } = await createRideOnOtherOwnersHorse();
  const update = await owner.api.patch(`/api/rides/${ride.id}`, {
    isLesson: true,
  });
  const deletion = await owner.api.delete(`/api/rides/${ride.id}`);
  assert.deepEqual([update.status, deletion.status], [403, 403]);
});

test("each create, update and delete notifies the horse's team", async testContext => {
  const rider = await createRider();
  const emitToUsers = testContext.mock.method(
    server.context.realtime,
    'emitToUsers',
  );
  const ride = await rider.createRide(MANUAL_RIDE);
  await rider.api.patch(`/api/rides/${ride.id}`, { isLesson: true });
  await rider.api.delete(`/api/rides/${ride.id}`);

  const expectedCall = [[rider.id], 'share:update', { horseId: rider.horseId }];
  const calls = emitToUsers.mock.calls
    .map(call => call.arguments)
    .filter(([, eventName]) => eventName === 'share:update');
  assert.deepEqual(calls, [expectedCall, expectedCall, expectedCall]);
});

test("a sync page holds a ride once for the rider's and the horse's scope", async () => {
  const user = await server.createUser();
  const horse = await postHorse(user);
  const ride = await postTrackedRide(user, horse);
  const { scopeDigest } = (await user.api.post('/api/sync', { since: 0 })).body;

  const { body } = await user.api.post('/api/sync', { since: 0, scopeDigest });

  assert.deepEqual(
    body.changes
      .filter(change => change.id === ride.id)
      .map(change => change.scopes.sort()),
    [[`horse:${horse.id}`, `user:${user.id}`]],
  );
});
