import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTempoEstimator } from '@hoofspoor/shared/track/tempo.js';
import { assertNear } from '../support/assertNear.js';
import { simulateMotion } from '../support/motionFixtures.js';

const SEEDS = [1, 2, 3, 4, 5, 6];
const FIRST_READING_T = 9000;
const WALK = {
  bouncesPerStride: 2,
  bounceMs2: 0.9,
  harmonics: { 3: 0.5, 4: 0.9, 6: 1.2 },
};
const TROT = {
  bouncesPerStride: 2,
  bounceMs2: 6,
  harmonics: { 1: 0.2, 3: 0.15 },
};
const CANTER = {
  bouncesPerStride: 1,
  bounceMs2: 6,
  harmonics: { 2: 0.4, 3: 0.3 },
};
const WORKING_TROT = { ...TROT, stridesPerMin: 79, speedKmh: 12 };

const GAIT_CASES = {
  'a walk': { ...WALK, stridesPerMin: 43, speedKmh: 5.5 },
  'a marching walk': { ...WALK, stridesPerMin: 57, speedKmh: 7.5 },
  'a walk with a dominant third stride harmonic': {
    ...WALK,
    harmonics: { 3: 1.3 },
    stridesPerMin: 43,
    speedKmh: 5.5,
  },
  'a jog': { ...TROT, stridesPerMin: 70, speedKmh: 6.5 },
  'a working trot': WORKING_TROT,
  'a rising trot': { ...WORKING_TROT, harmonics: { 1: 0.8 } },
  'a 17 km/h trot': { ...TROT, stridesPerMin: 88, speedKmh: 17 },
  'a 17 km/h rising trot': {
    ...TROT,
    harmonics: { 1: 0.6 },
    stridesPerMin: 88,
    speedKmh: 17,
  },
  'a pony trot': { ...TROT, stridesPerMin: 100, speedKmh: 13 },
  'a 13 km/h canter': { ...CANTER, stridesPerMin: 95, speedKmh: 13 },
  'a working canter': { ...CANTER, stridesPerMin: 102, speedKmh: 20 },
  'a gallop': { ...CANTER, stridesPerMin: 135, speedKmh: 40 },
};

/** Reads the estimator once a second, as the recorder does. */
const collectReadings = (samples, speedKmh) => {
  const estimator = createTempoEstimator();
  const readings = [];
  for (const sample of samples) {
    estimator.addSample(sample);
    if (sample.t >= FIRST_READING_T + readings.length * 1000) {
      const actual = estimator.readMotion(
        sample.t,
        speedKmh / 3.6,
      ).stridesPerMin;
      readings.push({ actual, expected: sample.stridesPerMin });
    }
  }
  return readings;
};

const createTrottingEstimator = durationS => {
  const estimator = createTempoEstimator();
  simulateMotion({ ...WORKING_TROT, seed: 1, durationS }).forEach(
    estimator.addSample,
  );
  return estimator;
};

for (const [name, gait] of Object.entries(GAIT_CASES)) {
  test(`95% of the readings of ${name} are within 5%`, () => {
    const readings = SEEDS.flatMap(seed =>
      collectReadings(
        simulateMotion({ ...gait, seed, durationS: 60 }),
        gait.speedKmh,
      ),
    );
    const accurateCount = readings.filter(
      ({ actual, expected }) => Math.abs(actual / expected - 1) <= 0.05,
    ).length;
    assertNear(accurateCount / readings.length, 1, 0.05);
  });
}

test('noise without a rhythm gives no tempo', () => {
  const readings = SEEDS.flatMap(seed =>
    collectReadings(
      simulateMotion({ ...WORKING_TROT, bounceMs2: 0, seed, durationS: 120 }),
      12,
    ),
  );
  assert.deepEqual(
    readings.filter(({ actual }) => actual !== null),
    [],
  );
});

test('a rhythm at a halt gives no tempo', () => {
  assert.equal(
    createTrottingEstimator(10).readMotion(10000, 0).stridesPerMin,
    null,
  );
});

test('there is no tempo until the window is full', () => {
  assert.equal(
    createTrottingEstimator(6).readMotion(6000, 3.3).stridesPerMin,
    null,
  );
});

test('a sensor that stopped gives no reading', () => {
  assert.deepEqual(createTrottingEstimator(10).readMotion(15000, 3.3), {
    accelMag: null,
    stridesPerMin: null,
  });
});

test('reset discards the window', () => {
  const estimator = createTrottingEstimator(10);
  estimator.reset();
  estimator.addSample({ t: 10020, x: 0, y: 0, z: 9.8 });
  assert.equal(estimator.readMotion(10020, 3.3).stridesPerMin, null);
});

test('invalid and out-of-order samples are ignored', () => {
  const estimator = createTrottingEstimator(10);
  estimator.addSample({ t: 10010, x: NaN, y: 0, z: 0 });
  estimator.addSample({ t: 9500, x: 500, y: 0, z: 0 });
  assertNear(estimator.readMotion(10000, 3.3).stridesPerMin, 80, 2);
});
