import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  MAX_LIVE_ROUTE_POINTS,
  createLiveTrack,
} from '@hoofspoor/shared/track/liveTrack.js';
import { countRoutePoints } from '@hoofspoor/shared/track/route.js';
import { assertNear } from '../support/assertNear.js';
import {
  START_T,
  addPositionNoise,
  buildTrackFromFixes,
  createFixes,
  project,
  summarizeFixes,
} from '../support/trackFixtures.js';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

const recordLiveTrack = fixes => {
  const liveTrack = createLiveTrack();
  liveTrack.startSegment(fixes[0].t);
  fixes.forEach(liveTrack.addFix);
  liveTrack.endSegment(fixes.at(-1).t);
  return liveTrack;
};

const FAULTS = {
  'a fix at (0, 0)': second => (second === 50 ? { lat: 0, lng: 0 } : {}),
  'a NaN latitude': second => (second === 50 ? { lat: NaN } : {}),
  'an accuracy of 31 m': second =>
    second % 7 === 3 ? { x: 8, accuracyM: 31 } : {},
  'a negative accuracy': second =>
    second % 7 === 3 ? { x: 8, accuracyM: -1 } : {},
  'an out-of-order fix': second =>
    second === 50 ? { t: START_T + 46000, y: 138 } : {},
  'a 20 m spike': second => (second === 50 ? { x: 20 } : {}),
  'a 20 m spike without reported speed': second => ({
    x: second === 50 ? 20 : 0,
    speedMs: 0,
  }),
  'three fixes 400 m away': second =>
    second >= 50 && second < 53 ? { x: 400 } : {},
  'a permanent 400 m jump': second => (second >= 50 ? { x: 400 } : {}),
  'a first fix 18 m away': second => (second === 0 ? { x: 18 } : {}),
  'a first fix 2 km away': second => (second === 0 ? { x: 2000 } : {}),
  'a second fix 2 km away': second => (second === 1 ? { x: 2000 } : {}),
};

for (const [fault, getOverrides] of Object.entries(FAULTS)) {
  test(`${fault} changes neither distance nor top speed`, () => {
    const summary = summarizeFixes(
      createFixes({ durationS: 200, getOverrides }),
    );
    assertNear(summary.distanceM, 600, 4);
    assertNear(summary.maxSpeedKmh, 10.8, 0.3);
  });
}

test('an accuracy of exactly 30 m is kept', () => {
  const fixes = createFixes({
    durationS: 100,
    getOverrides: () => ({ accuracyM: 30 }),
  });
  assertNear(summarizeFixes(fixes).distanceM, 300, 1);
});

test('a repeated stale first position is not in the track', () => {
  const fixes = createFixes({
    durationS: 100,
    getOverrides: second => (second < 10 ? { x: 3000, y: 0, speedMs: 0 } : {}),
  });
  const [segment] = buildTrackFromFixes(fixes).segments;
  assertNear(project(segment.points[0]).x, 0, 1);
});

for (const reportedSpeedMs of [0, 0.1]) {
  test(`a stationary phone reporting ${reportedSpeedMs} m/s gains no distance`, () => {
    const fixes = createFixes({
      durationS: 600,
      speedMs: 0,
      getOverrides: () => ({ speedMs: reportedSpeedMs }),
    });
    for (const seed of SEEDS) {
      assertNear(
        summarizeFixes(addPositionNoise(fixes, { seed, deviation: 3 }))
          .distanceM,
        0,
        20,
      );
    }
  });
}

for (const reportedSpeedMs of [0, 0.6]) {
  test(`a 0.6 m/s walk reporting ${reportedSpeedMs} m/s keeps its distance`, () => {
    const fixes = createFixes({
      durationS: 500,
      speedMs: 0.6,
      getOverrides: () => ({ speedMs: reportedSpeedMs }),
    });
    assertNear(summarizeFixes(fixes).distanceM, 300, 1);
  });
}

test('20 m circles without reported speed keep their distance', () => {
  const fixes = createFixes({
    durationS: 300,
    getOverrides: second => ({
      x: 10 * Math.cos(second * 0.3),
      y: 10 * Math.sin(second * 0.3),
      speedMs: null,
    }),
  });
  assertNear(summarizeFixes(fixes).distanceM, 900, 9);
});

test('a signal gap counts as a straight line', () => {
  const fixes = createFixes({ durationS: 400 }).filter(
    (_, second) => second < 100 || second > 300,
  );
  assertNear(summarizeFixes(fixes).distanceM, 1200, 1);
});

test('a pause excludes time and distance', () => {
  const summary = summarizeFixes(
    createFixes({ durationS: 50 }),
    createFixes({
      durationS: 50,
      startT: START_T + 600000,
      getOverrides: () => ({ x: 900 }),
    }),
  );
  assert.equal(summary.durationS, 100);
  assertNear(summary.distanceM, 300, 1);
});

test('a halt counts toward duration and average speed', () => {
  const summary = summarizeFixes(
    createFixes({
      durationS: 200,
      getOverrides: second => (second > 100 ? { y: 300, speedMs: 0 } : {}),
    }),
  );
  assert.equal(summary.avgSpeedKmh, 5.4);
  assertNear(summary.gaitSeconds.halt, 100, 3);
});

test('a steady trot with 3 m of position noise changes gait at most three times', () => {
  const fixes = createFixes({
    durationS: 600,
    speedMs: 3.6,
    getOverrides: () => ({ speedMs: null }),
  });
  for (const seed of SEEDS) {
    const noisyFixes = addPositionNoise(fixes, {
      seed,
      deviation: 3,
      timeConstantS: 30,
    });
    assertNear(summarizeFixes(noisyFixes).gaitChanges, 0, 3);
  }
});

test('a walk-to-canter transition is one gait change', () => {
  const fixes = createFixes({
    durationS: 120,
    speedMs: 1.5,
    getOverrides: second =>
      second > 60 ? { y: 90 + (second - 60) * 5.5, speedMs: 5.5 } : {},
  });
  assert.equal(summarizeFixes(fixes).gaitChanges, 1);
});

test('altitude noise does not inflate climb', () => {
  const fixes = createFixes({
    durationS: 1000,
    getOverrides: second => ({
      altM: 1450 + second / 10 + 2 * Math.sin(second),
    }),
  });
  assertNear(summarizeFixes(fixes).elevGainM, 100, 3);
});

test('an altitude of 0 is a missing reading', () => {
  const fixes = createFixes({
    durationS: 100,
    getOverrides: second => (second < 30 ? { altM: 0 } : {}),
  });
  assert.equal(summarizeFixes(fixes).elevGainM, 0);
});

test('live distance equals the distance of the finished track', () => {
  const fixes = addPositionNoise(createFixes({ durationS: 3000 }), {
    seed: 1,
    deviation: 3,
  });
  assertNear(
    recordLiveTrack(fixes).getTotals().distanceM,
    summarizeFixes(fixes).distanceM,
    0.1,
  );
});

test('the live route stays bounded', () => {
  const fixes = addPositionNoise(createFixes({ durationS: 10000 }), {
    seed: 1,
    deviation: 3,
  });
  assert.ok(
    countRoutePoints(recordLiveTrack(fixes).getRoute()) <=
      MAX_LIVE_ROUTE_POINTS,
  );
});

test('a halt with missing speed after reported movement gains no distance', () => {
  const fixes = createFixes({
    durationS: 700,
    getOverrides: second => (second > 100 ? { y: 300, speedMs: null } : {}),
  });
  for (const seed of SEEDS) {
    const noisyFixes = addPositionNoise(fixes, {
      seed,
      deviation: 3,
      timeConstantS: 20,
    });
    assertNear(summarizeFixes(noisyFixes).distanceM, 300, 25);
  }
});
