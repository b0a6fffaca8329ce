import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureLineM } from '@hoofspoor/shared/track/geometry.js';
import { summarizeTrack } from '@hoofspoor/shared/track/summary.js';
import { createRandom } from '../../dev/simulation/random.js';
import { assertNear } from '../support/assertNear.js';
import {
  addPositionNoise,
  buildTrackFromFixes,
  createFixes,
  summarizeFixes,
} from '../support/trackFixtures.js';

const SEEDS = [1, 2, 3, 4, 5];
const DURATION_S = 600;
const NOISES = {
  'no noise': { deviation: 0 },
  '3 m of drift': { deviation: 3, timeConstantS: 60 },
  '3 m of uncorrelated noise': { deviation: 3, timeConstantS: 0.1 },
};

/** Rides a circle of `diameterM`, or a straight line without it. */
const createPathFixes = ({ speedMs, diameterM, isSpeedReported = true }) =>
  createFixes({
    durationS: DURATION_S,
    speedMs,
    getOverrides: second => {
      const radiusM = diameterM / 2;
      const angle = (second * speedMs) / radiusM;
      return {
        ...(diameterM && {
          x: radiusM * Math.cos(angle),
          y: radiusM * Math.sin(angle),
        }),
        speedMs: isSpeedReported ? speedMs : null,
      };
    },
  });

// Each case is [name, path, tolerance in percent for each of NOISES].
const DISTANCE_CASES = [
  ['a 3 km/h walk', { speedMs: 0.83 }, [0.1, 4, 5]],
  ['a walk', { speedMs: 1.5 }, [0.1, 2.5, 4]],
  ['a trot', { speedMs: 3.3 }, [0.1, 2, 5]],
  ['a canter', { speedMs: 5.5 }, [0.1, 1, 5]],
  ['a walk on a 10 m circle', { speedMs: 1.5, diameterM: 10 }, [2, 3.5, 6]],
  ['a trot on a 10 m circle', { speedMs: 3, diameterM: 10 }, [2, 3.5, 6]],
  ['a canter on a 20 m circle', { speedMs: 5, diameterM: 20 }, [2, 2, 5]],
  [
    'a trot without reported speed',
    { speedMs: 3.3, isSpeedReported: false },
    [0.1, 2, 6],
  ],
  [
    'a trot on a 10 m circle without reported speed',
    { speedMs: 3, diameterM: 10, isSpeedReported: false },
    [2, 4, 12],
  ],
];

for (const [name, path, tolerancesPercent] of DISTANCE_CASES) {
  Object.entries(NOISES).forEach(([noiseName, noise], index) => {
    test(`${name} with ${noiseName} is within ${tolerancesPercent[index]}%`, () => {
      for (const seed of SEEDS) {
        const { distanceM } = summarizeFixes(
          addPositionNoise(createPathFixes(path), { ...noise, seed }),
        );
        assertNear(
          (100 * distanceM) / (path.speedMs * DURATION_S),
          100,
          tolerancesPercent[index],
        );
      }
    });
  });
}

for (const [noiseName, noise] of Object.entries(NOISES)) {
  test(`a halt with ${noiseName} on a phone that never reports speed gains under 75 m`, () => {
    const fixes = createPathFixes({ speedMs: 0, isSpeedReported: false });
    for (const seed of SEEDS) {
      assertNear(
        summarizeFixes(addPositionNoise(fixes, { ...noise, seed })).distanceM,
        0,
        75,
      );
    }
  });
}

test('a halt with noisy reported speeds gains under 25 m', () => {
  for (const seed of SEEDS) {
    const random = createRandom(seed + SEEDS.length);
    const fixes = createFixes({
      durationS: DURATION_S,
      speedMs: 0,
      getOverrides: () => ({ speedMs: Math.abs(random.sampleNormal(0.4)) }),
    });
    assertNear(
      summarizeFixes(
        addPositionNoise(fixes, { seed, deviation: 3, timeConstantS: 20 }),
      ).distanceM,
      0,
      25,
    );
  }
});

test('clean positions are kept as measured', () => {
  const fixes = createPathFixes({ speedMs: 3, diameterM: 10 });
  const listPositions = points => points.map(({ lat, lng }) => [lat, lng]);
  assert.deepEqual(
    listPositions(buildTrackFromFixes(fixes).segments[0].points),
    listPositions(fixes),
  );
});

test('the distance of a noisy track is the haversine sum of its points', () => {
  const track = buildTrackFromFixes(
    addPositionNoise(createPathFixes({ speedMs: 3 }), {
      seed: 1,
      deviation: 3,
      timeConstantS: 3,
    }),
  );
  assertNear(
    summarizeTrack(track).distanceM,
    measureLineM(track.segments[0].points),
    0.1,
  );
});

test('flat ground with 3 m of altitude noise has no climb', () => {
  const random = createRandom(1);
  const fixes = createFixes({
    durationS: 3600,
    getOverrides: () => ({ altM: 1450 + random.sampleNormal(3) }),
  });
  assert.equal(summarizeFixes(fixes).elevGainM, 0);
});

test('ten 2.5 m rises in clean altitudes count as climb', () => {
  const fixes = createFixes({
    durationS: 1200,
    getOverrides: second => ({
      altM: 1450 - 1.25 * Math.cos((2 * Math.PI * second) / 120),
    }),
  });
  assertNear(summarizeFixes(fixes).elevGainM, 25, 1);
});

test('a stride rhythm proves a slow walk on a 10 m circle without reported speed', () => {
  const fixes = createPathFixes({
    speedMs: 0.8,
    diameterM: 10,
    isSpeedReported: false,
  }).map(fix => ({ ...fix, stridesPerMin: 42 }));
  assertNear(summarizeFixes(fixes).distanceM, 480, 10);
});
