import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';
import { listMilestones } from '@hoofspoor/shared/achievements.js';
import {
  challengeType,
  getChallengeStatus,
  getPeriodBounds,
  getStandardChallenge,
  listStandardChallenges,
} from '@hoofspoor/shared/challenges.js';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import { calculateProgress } from '@hoofspoor/shared/medals.js';

const WEEKLY_DISTANCE = { period: 'weekly', metric: 'distance' };
const challenge = getStandardChallenge(WEEKLY_DISTANCE, '2026-03-11');

const createRide = (distanceM, startedAt = '2026-03-11T08:00:00.000Z') => ({
  startedAt,
  distanceM,
  durationS: 5400,
});

describe('standard challenges', () => {
  test('cover each metric weekly and monthly', () => {
    const names = listStandardChallenges('2031-07-19').map(
      ({ period, metric, tierRequired }) =>
        `${period} ${metric} ${tierRequired}`,
    );
    assert.deepEqual(names, [
      'weekly distance free',
      'weekly rides basic',
      'weekly duration basic',
      'monthly rides free',
      'monthly distance basic',
      'monthly duration basic',
    ]);
  });

  test('keep the id that stored medals refer to', () => {
    assert.equal(challenge.id, 'f3ab6344-2223-5c3f-965e-703a1fdf6893');
  });

  test('a month includes its leap day', () => {
    assert.deepEqual(getPeriodBounds('monthly', '2028-02-29'), {
      startDate: '2028-02-01',
      startsAt: '2028-01-31T22:00:00.000Z',
      endsAt: '2028-02-29T22:00:00.000Z',
    });
  });

  test('a week is active from Monday through Sunday', () => {
    const statuses = [
      '2026-03-08',
      '2026-03-09',
      '2026-03-15',
      '2026-03-16',
    ].map(today => getChallengeStatus(challenge, today));
    assert.deepEqual(statuses, ['upcoming', 'active', 'active', 'ended']);
  });
});

describe('the week turns at midnight SAST', () => {
  afterEach(() => {
    delete process.env.TZ;
  });

  for (const timeZone of ['UTC', 'America/Los_Angeles', 'Pacific/Auckland']) {
    test(`on a device in ${timeZone}`, () => {
      process.env.TZ = timeZone;
      const weekStarts = [
        '2026-03-15T23:59+02:00',
        '2026-03-16T00:01+02:00',
      ].map(
        instant =>
          getStandardChallenge(WEEKLY_DISTANCE, toSastDate(instant)).startsAt,
      );
      assert.deepEqual(weekStarts, [
        '2026-03-08T22:00:00.000Z',
        '2026-03-15T22:00:00.000Z',
      ]);
    });
  }
});

describe('calculateProgress', () => {
  for (const [distanceM, expectedLevel] of [
    [19_999, null],
    [20_000, 'bronze'],
    [35_000, 'silver'],
    [74_999, 'gold'],
    [200_000, 'platinum'],
  ]) {
    test(`${distanceM} m in a week reaches level ${expectedLevel}`, () => {
      assert.equal(
        calculateProgress(challenge, [createRide(distanceM)]).level,
        expectedLevel,
      );
    });
  }

  test('floating-point error does not miss a threshold', () => {
    const rides = Array(7).fill(createRide(20_000 / 7 - 1e-9));
    assert.equal(calculateProgress(challenge, rides).level, 'bronze');
  });

  test('includes startsAt and excludes endsAt', () => {
    const rides = [
      createRide(1000, challenge.startsAt),
      createRide(2000, challenge.endsAt),
    ];
    assert.equal(calculateProgress(challenge, rides).total, 1);
  });

  test('earnedAt is the start of the ride that reached the level', () => {
    const rides = ['10', '11', '12'].map(day =>
      createRide(11_000, `2026-03-${day}T08:00:00.000Z`),
    );
    assert.equal(
      calculateProgress(challenge, rides).earnedAt,
      rides[1].startedAt,
    );
  });

  test('measures duration in hours', () => {
    const rides = [createRide(0), createRide(0)];
    assert.equal(
      calculateProgress({ ...challenge, metric: 'duration' }, rides).total,
      3,
    );
  });
});

describe("a group challenge's thresholds", () => {
  const parseThresholds = (metric, [bronze, silver, gold, platinum]) =>
    challengeType.schema.safeParse({
      groupId: challenge.id,
      title: 'Summer fitness',
      period: 'weekly',
      metric,
      startDate: '2026-03-09',
      thresholds: { bronze, silver, gold, platinum },
    });
  const listErrors = ({ error }) =>
    error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);

  test('accept a decimal comma, spaces and a unit', () => {
    const { data } = parseThresholds('distance', ['7,5', ' 10 ', '15 km', 20]);
    assert.deepEqual(data.thresholds, {
      bronze: 7.5,
      silver: 10,
      gold: 15,
      platinum: 20,
    });
  });

  test('must ascend', () => {
    assert.deepEqual(listErrors(parseThresholds('distance', [5, 10, 10, 20])), [
      'thresholds.gold threshold_not_ascending',
    ]);
  });

  test('must be whole numbers of rides', () => {
    assert.deepEqual(listErrors(parseThresholds('rides', [1.5, 2, 3, 4])), [
      'thresholds.bronze not_integer',
    ]);
  });
});

test('a milestone is reached exactly at its target', () => {
  const reachedTargets = listMilestones('rides', 25)
    .filter(milestone => milestone.isReached)
    .map(milestone => milestone.target);
  assert.deepEqual(reachedTargets, [1, 10, 25]);
});
