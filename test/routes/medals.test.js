import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { sort } from 'd3-array';
import { grantTier } from '../../server/services/entitlements.js';
import {
  MIDWEEK_INSTANT,
  getHorseId,
  listMedalLevels,
  postCurrentRide,
  postDistanceRide,
} from '../support/challenges.js';
import { listRecords, postHorse, postRecord } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';
import { START_T, createEncodedTrack } from '../support/trackFixtures.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const listMedals = async user =>
  sort(await listRecords(user, 'medals'), medal => medal.startDate);

const listWeekTotals = async user =>
  (await listMedals(user)).map(({ startDate, total }) => [startDate, total]);

const postShortRides = async (user, rideCount) => {
  for (let index = 0; index < rideCount; index++) {
    await postCurrentRide(user, 1);
  }
};

const postRecordedRide = async (user, trackOptions) =>
  postRecord(user, 'rides', {
    horseId: await getHorseId(user),
    source: 'recorded',
    track: createEncodedTrack(trackOptions),
  });

describe('awarding', () => {
  test('19.9 km in a week earns nothing', async () => {
    const user = await server.createUser();
    await postCurrentRide(user, 19.9);
    assert.deepEqual(await listMedals(user), []);
  });

  test('rides totalling 21 km earn bronze', async () => {
    const user = await server.createUser();
    await postCurrentRide(user, 12);
    await postCurrentRide(user, 9);
    assert.deepEqual(await listMedalLevels(user), ['bronze']);
  });

  test('a higher threshold raises the same medal', async () => {
    const user = await server.createUser();
    await postDistanceRide(user, 21);
    const [bronzeMedal] = await listMedals(user);
    await postDistanceRide(user, 30);
    assert.deepEqual(
      (await listMedals(user)).map(({ id, level }) => [id, level]),
      [[bronzeMedal.id, 'gold']],
    );
  });

  test('a ride that keeps the level keeps awardedAt', async () => {
    const user = await server.createUser();
    await postDistanceRide(user, 21);
    const [{ awardedAt }] = await listMedals(user);
    await postDistanceRide(user, 1);
    assert.equal((await listMedals(user))[0].awardedAt, awardedAt);
  });

  test('Sunday 23:59 and Monday 00:01 SAST fall in different weeks', async () => {
    const user = await server.createUser();
    await postDistanceRide(user, 21, '2026-03-15T23:59:00+02:00');
    await postDistanceRide(user, 22, '2026-03-16T00:01:00+02:00');
    assert.deepEqual(await listWeekTotals(user), [
      ['2026-03-09', 21],
      ['2026-03-16', 22],
    ]);
  });

  test('a ride synced after its week closed earns a medal dated in that week', async () => {
    const user = await server.createUser();
    await postDistanceRide(user, 21, MIDWEEK_INSTANT);
    assert.equal((await listMedals(user))[0].earnedAt, MIDWEEK_INSTANT);
  });

  test('two concurrent saves that each reach bronze award one medal', async () => {
    const user = await server.createUser();
    await postHorse(user);
    await Promise.all([postDistanceRide(user, 21), postDistanceRide(user, 21)]);
    assert.deepEqual(await listWeekTotals(user), [['2026-03-09', 42]]);
  });

  test('concurrent saves that reach bronze only together award it', async () => {
    const user = await server.createUser();
    await postHorse(user);
    await Promise.all(
      [5, 5, 5, 5].map(distanceKm => postDistanceRide(user, distanceKm)),
    );
    assert.deepEqual(await listWeekTotals(user), [['2026-03-09', 20]]);
  });
});

describe('recomputing', () => {
  test('shortening a ride lowers the medal', async () => {
    const user = await server.createUser();
    const ride = await postDistanceRide(user, 36);
    await user.api.patch(`/api/rides/${ride.id}`, { distanceM: 25_000 });
    assert.deepEqual(await listMedalLevels(user), ['bronze']);
  });

  test('moving a ride to another week moves the medal', async () => {
    const user = await server.createUser();
    const ride = await postDistanceRide(user, 21);
    await user.api.patch(`/api/rides/${ride.id}`, {
      startedAt: '2026-02-04T08:00:00Z',
    });
    assert.deepEqual(await listWeekTotals(user), [['2026-02-02', 21]]);
  });

  test('trimming a ride lowers the medal', async () => {
    const user = await server.createUser();
    const ride = await postRecordedRide(user, { durationS: 4500, speedMs: 8 });
    await user.api.patch(`/api/rides/${ride.id}`, {
      trim: { startT: START_T, endT: START_T + 3000 * 1000 },
    });
    assert.deepEqual(await listMedalLevels(user), ['bronze']);
  });

  test('deleting a ride removes the medal', async () => {
    const user = await server.createUser();
    const ride = await postDistanceRide(user, 21);
    await user.api.delete(`/api/rides/${ride.id}`);
    assert.deepEqual(await listMedals(user), []);
  });
});

describe('a Basic challenge', () => {
  test('awards a Basic user', async () => {
    const user = await server.createUser({ tier: 'basic' });
    await postShortRides(user, 4);
    assert.deepEqual(await listMedalLevels(user), ['bronze']);
  });

  test('does not award a Free user', async () => {
    const user = await server.createUser();
    await postShortRides(user, 4);
    assert.deepEqual(await listMedalLevels(user), []);
  });

  test("awards this week's earlier rides on upgrade", async () => {
    const user = await server.createUser();
    await postShortRides(user, 4);
    await grantTier(server.context, { userId: user.id, tier: 'basic' });
    assert.deepEqual(await listMedalLevels(user), ['bronze']);
  });

  test('keeps its medal at the same level after a downgrade', async () => {
    const user = await server.createUser({ tier: 'basic' });
    await postShortRides(user, 4);
    await grantTier(server.context, { userId: user.id, tier: 'free' });
    await postShortRides(user, 2);
    assert.deepEqual(await listMedalLevels(user), ['bronze']);
  });
});

describe('access', () => {
  test('no request creates a medal', async () => {
    const user = await server.createUser();
    const { status } = await user.api.post('/api/medals', {
      id: randomUUID(),
      level: 'gold',
    });
    assert.equal(status, 404);
  });

  test("another user's medal is not found", async () => {
    const [user, unrelatedUser] = [
      await server.createUser(),
      await server.createUser(),
    ];
    await postDistanceRide(user, 21);
    const [medal] = await listMedals(user);
    assert.equal(
      (await unrelatedUser.api.get(`/api/medals/${medal.id}`)).status,
      404,
    );
  });
});

describe('GET /api/achievements', () => {
  test('sums tracked rides and excludes manual ones', async () => {
    const user = await server.createUser({ tier: 'basic' });
    const { distanceM } = await postRecordedRide(user, { durationS: 600 });
    await postDistanceRide(user, 10);
    const { body } = await user.api.get('/api/achievements');
    assert.deepEqual(body.totals, { rideCount: 1, distanceM, durationS: 600 });
  });

  test('requires Basic', async () => {
    const user = await server.createUser();
    const { status, body } = await user.api.get('/api/achievements');
    assert.deepEqual([status, body.error.requiredTier], [403, 'basic']);
  });
});
