import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { toLocalInstant } from '@hoofspoor/shared/dates.js';
import { lungeLogFormSchema } from '@hoofspoor/shared/lunge/logs.js';
import {
  calculateReinSeconds,
  getSessionProgress,
  lungePlanSchema,
} from '@hoofspoor/shared/lunge/session.js';
import { computeWeeklyWorkload } from '@hoofspoor/shared/workload.js';

const SESSION = {
  intervalS: 45,
  totalS: 120,
  firstRein: 'right',
  completedMs: 0,
  resumedT: 0,
};

const parsePlan = (intervalS, totalMin) =>
  lungePlanSchema.safeParse({ intervalS, totalMin, firstRein: 'left' });
const parseLog = (minutes, seconds) =>
  lungeLogFormSchema.safeParse({
    horseId: randomUUID(),
    date: '2024-05-04',
    minutes,
    seconds,
  });

for (const [intervalS, totalMin, expectedCode] of [
  ['9', '2', 'too_small:10'],
  ['601', '20', 'too_large:600'],
  ['30', '61', 'too_large:60'],
  ['300', '2', 'shorter_than_interval'],
]) {
  test(`${intervalS} s over ${totalMin} min is rejected with ${expectedCode}`, () => {
    assert.equal(
      parsePlan(intervalS, totalMin).error.issues[0].message,
      expectedCode,
    );
  });
}

test('the total accepts a decimal comma and its unit', () => {
  assert.equal(parsePlan('10', '7,5 min').data.totalS, 450);
});

test('the rein alternates at each interval boundary', () => {
  assert.deepEqual(
    [0, 44_999, 45_000, 90_000].map(
      nowT => getSessionProgress(SESSION, nowT).rein,
    ),
    ['right', 'right', 'left', 'right'],
  );
});

test('the last interval is shortened to end with the session', () => {
  assert.equal(getSessionProgress(SESSION, 90_000).intervalRemainingS, 30);
});

test('the time per rein includes a shortened last interval', () => {
  assert.deepEqual(calculateReinSeconds(SESSION), { left: 45, right: 75 });
});

test('the log form adds minutes and seconds', () => {
  assert.equal(parseLog('1', '35').data.durationS, 95);
});

test('the log form rejects more than 60 minutes', () => {
  assert.equal(
    parseLog('60', '1').error.issues[0].message,
    'lunge_too_long:60',
  );
});

const buildRide = (date, time) => ({
  startedAt: toLocalInstant(date, time),
  durationS: 1800,
  distanceM: 5000,
});
const computeWorkload = records =>
  computeWeeklyWorkload({
    rides: [],
    lungeLogs: [],
    today: '2026-03-11',
    ...records,
  });

test('workload sums the rides and lunge logs of a week', () => {
  const weeks = computeWorkload({
    rides: [buildRide('2026-03-09'), buildRide('2026-03-10')],
    lungeLogs: [{ date: '2026-03-11', durationS: 900 }],
  });
  assert.deepEqual(weeks.at(-1), {
    weekStart: '2026-03-09',
    rideDurationS: 3600,
    lungeDurationS: 900,
    distanceM: 10000,
  });
});

test('workload covers 12 local weeks from Monday to Sunday', () => {
  const weeks = computeWorkload({
    rides: [
      buildRide('2025-12-21', '23:59'),
      buildRide('2025-12-22'),
      buildRide('2026-03-08', '23:59'),
    ],
  });
  assert.deepEqual(
    weeks.map(week => week.distanceM),
    [5000, 0, 0, 0, 0, 0, 0, 0, 0, 0, 5000, 0],
  );
});
