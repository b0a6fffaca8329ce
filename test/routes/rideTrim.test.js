import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { decodeTrack, encodeTrack } from '@hoofspoor/shared/track/codec.js';
import { assertNear } from '../support/assertNear.js';
import { DRIVING, TROT, createGaitFixes } from '../support/gaitFixtures.js';
import { shareHorse } from '../support/horseShares.js';
import { postHorse, postRecord } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';
import { START_T, buildTrackFromFixes } from '../support/trackFixtures.js';

const TRACK = encodeTrack(
  buildTrackFromFixes(
    createGaitFixes([
      [TROT, 600],
      [DRIVING, 300],
    ]),
  ),
);
const TRIM = { startT: START_T, endT: START_T + 600_000 };

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const createRide = async values => {
  const rider = await server.createUser({ tier: 'free' });
  const horse = await postHorse(rider);
  const ride = await postRecord(rider, 'rides', {
    horseId: horse.id,
    source: 'recorded',
    track: TRACK,
    ...values,
  });
  const path = `/api/rides/${ride.id}`;
  return {
    rider,
    horse,
    ride,
    path,
    patchRide: changes => rider.api.patch(path, changes),
  };
};

const addCoOwner = async ({ rider, horse }) => {
  const coOwner = await server.createUser();
  await shareHorse(rider, horse, coOwner, 'co_owner');
  return coOwner;
};

test('a trim recomputes the figures on the server', async () => {
  const { patchRide } = await createRide();
  const { record } = (await patchRide({ trim: TRIM, distanceM: 99000 })).body;
  assertNear(record.distanceM, 1800, 1);
  assert.deepEqual(
    [record.durationS, record.maxSpeedKmh, record.gaitSeconds.gallop],
    [600, 10.8, 0],
  );
});

test('removing the trim restores the whole ride', async () => {
  const { ride, patchRide } = await createRide();
  await patchRide({ trim: TRIM });
  const { record } = (await patchRide({ trim: null })).body;
  assert.deepEqual(
    [record.distanceM, record.endedAt],
    [ride.distanceM, ride.endedAt],
  );
});

test('a second trim can extend beyond the first', async () => {
  const { patchRide } = await createRide();
  await patchRide({ trim: TRIM });
  const { record } = (
    await patchRide({ trim: { ...TRIM, endT: START_T + 700_000 } })
  ).body;
  assert.equal(record.durationS, 700);
});

test('editing the notes keeps the trim', async () => {
  const { patchRide } = await createRide();
  await patchRide({ trim: TRIM });
  const { record } = (await patchRide({ notes: 'Relaxed' })).body;
  assert.deepEqual([record.trim, record.durationS], [TRIM, 600]);
});

test('a ride can be created with a trim', async () => {
  const { ride } = await createRide({ trim: TRIM });
  assert.equal(ride.durationS, 600);
});

test('the rider still downloads the whole track', async () => {
  const { rider, path } = await createRide({ trim: TRIM });
  assert.equal((await rider.api.get(`${path}/track`)).body.track, TRACK);
});

test("the horse's team downloads only the trimmed track, as a new version", async () => {
  const created = await createRide();
  const coOwner = await addCoOwner(created);
  await created.patchRide({ trim: TRIM });
  const { body } = await coOwner.api.get(`${created.path}/track`);
  assert.equal(body.trackVersion, created.ride.trackVersion + 1);
  assert.equal(
    decodeTrack(body.track).segments.at(-1).points.at(-1).t,
    TRIM.endT,
  );
});

test('only the rider can trim', async () => {
  const created = await createRide();
  const coOwner = await addCoOwner(created);
  assert.equal(
    (await coOwner.api.patch(created.path, { trim: TRIM })).status,
    403,
  );
});

test('a manual ride ignores a trim', async () => {
  const { patchRide } = await createRide({
    source: 'manual',
    startedAt: new Date(START_T).toISOString(),
    durationS: 1800,
  });
  const { record } = (await patchRide({ trim: TRIM })).body;
  assert.deepEqual([record.trim, record.durationS], [null, 1800]);
});

const INVALID_TRIMS = {
  'ends before it starts': { startT: TRIM.endT, endT: TRIM.startT },
  'lies outside the ride': { startT: 0, endT: 600_000 },
  'keeps 5 seconds': { startT: START_T, endT: START_T + 5000 },
};

for (const [name, trim] of Object.entries(INVALID_TRIMS)) {
  test(`a trim that ${name} is refused`, async () => {
    const { status, body } = await (await createRide()).patchRide({ trim });
    assert.deepEqual(
      [status, body.error.fields],
      [400, { trim: 'invalid_trim' }],
    );
  });
}
