// Tempo through the whole pipeline: fixes and motion in, readings out.
import { test } from 'node:test';
import { max, mean, pairs } from 'd3-array';
import { describeTrack } from '../../dev/analysis/describeTrack.js';
import { readReplay } from '../../dev/analysis/readReplay.js';
import {
  createCorrelatedNoise,
  createRandom,
} from '../../dev/simulation/random.js';
import { assertNear } from '../support/assertNear.js';
import { createGaitFixes } from '../support/gaitFixtures.js';
import { simulateMotion } from '../support/motionFixtures.js';
import {
  START_T,
  addPositionNoise,
  createFixes,
} from '../support/trackFixtures.js';

const WALK = {
  speedMs: 1.5,
  stridesPerMin: 45,
  bouncesPerStride: 2,
  bounceMs2: 1.2,
};
const FAST_TROT = {
  speedMs: 4.7,
  stridesPerMin: 86,
  bouncesPerStride: 2,
  bounceMs2: 6,
};
const SLOW_CANTER = {
  speedMs: 3.6,
  stridesPerMin: 98,
  bouncesPerStride: 1,
  bounceMs2: 6,
};

const createSamples = (gait, { startS = 0, durationS }) =>
  simulateMotion({ ...gait, seed: startS + 1, durationS }).map(sample => ({
    ...sample,
    t: START_T + startS * 1000 + sample.t,
  }));

const listReadings = (fixes, samples) => {
  const events = [...fixes, ...samples].sort(
    (first, second) => first.t - second.t,
  );
  return describeTrack(
    readReplay(events.map(event => JSON.stringify(event)).join('\n')),
  ).tempo;
};

const isAccurate = (reading, gait) =>
  Math.abs(reading.stridesPerMin / gait.stridesPerMin - 1) <= 0.05;

test('95% of readings are within 5% with a transition every 30 s', () => {
  const durationS = 30;
  const gaits = [WALK, FAST_TROT, SLOW_CANTER, FAST_TROT, WALK, SLOW_CANTER];
  const readings = listReadings(
    createGaitFixes(gaits.map(gait => [gait, durationS])),
    gaits.flatMap((gait, index) =>
      createSamples(gait, { startS: index * durationS, durationS }),
    ),
  );
  const getGait = ({ t }) =>
    gaits[Math.floor((t - START_T) / 1000 / durationS)];
  assertNear(
    mean(readings, reading => isAccurate(reading, getGait(reading))),
    1,
    0.05,
  );
});

test('a 13 km/h canter on a 10 m circle has its tempo without reported speed', () => {
  const radiusM = 5;
  const fixes = createFixes({
    durationS: 108,
    getOverrides: second => {
      const angle = (second * SLOW_CANTER.speedMs) / radiusM;
      return {
        x: radiusM * Math.cos(angle),
        y: radiusM * Math.sin(angle),
        speedMs: null,
      };
    },
  });
  const readings = listReadings(
    fixes,
    createSamples(SLOW_CANTER, { durationS: 108 }),
  );
  assertNear(
    readings.filter(reading => isAccurate(reading, SLOW_CANTER)).length,
    100,
    5,
  );
});

test('a 2 km/h walk with position drift has a reading every 5 s', () => {
  const fixes = addPositionNoise(
    createFixes({ durationS: 300, speedMs: 0.55 }),
    { seed: 1, deviation: 3 },
  );
  const readings = listReadings(fixes, createSamples(WALK, { durationS: 300 }));
  assertNear(max(pairs(readings, (from, to) => to.t - from.t)), 0, 5000);
});

test('low-frequency shaking without a rhythm gives a tempo under 1% of the time', () => {
  const sampleRateHz = 25;
  const durationS = 600;
  // The noise steps once a sample, so this time constant is 0.2 s.
  const sampleShake = createCorrelatedNoise(createRandom(1), {
    deviation: 1.5,
    timeConstantS: 5,
  });
  const samples = Array.from(
    { length: durationS * sampleRateHz },
    (_, index) => ({
      t: START_T + (index * 1000) / sampleRateHz,
      x: 0,
      y: 0,
      z: 9.8 + sampleShake(),
    }),
  );
  assertNear(
    listReadings(createFixes({ durationS }), samples).length / durationS,
    0,
    0.01,
  );
});
