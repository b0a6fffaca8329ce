import {
  KMH_PER_MS,
  createProjection,
} from '@hoofspoor/shared/track/geometry.js';
import { createRoutePath, createWindingPath } from './paths.js';
import { createCorrelatedNoise, createRandom } from './random.js';

export const KYALAMI = { lat: -25.9712, lng: 28.0487 };

/** `harmonics` holds amplitudes in m/s² at multiples of the bounce rate. */
const GAIT_PROFILES = {
  halt: { speedKmh: 0, stridesPerMin: 0, bouncesPerStride: 0, harmonics: [] },
  walk: {
    speedKmh: 5.6,
    stridesPerMin: 43,
    bouncesPerStride: 2,
    harmonics: [0.9, 0.35, 0.7],
  },
  trot: {
    speedKmh: 12,
    stridesPerMin: 79,
    bouncesPerStride: 2,
    harmonics: [5.5, 1.6, 0.6],
  },
  canter: {
    speedKmh: 20,
    stridesPerMin: 102,
    bouncesPerStride: 1,
    harmonics: [6, 2.4, 0.9],
  },
  gallop: {
    speedKmh: 32,
    stridesPerMin: 122,
    bouncesPerStride: 1,
    harmonics: [6.5, 2, 1],
  },
};

/** The repeating `[gait, durationS]` sequence of automatic mode. */
const GAIT_SCHEDULE = [
  ['walk', 100],
  ['trot', 170],
  ['canter', 70],
  ['trot', 60],
  ['walk', 140],
  ['halt', 25],
  ['walk', 90],
  ['trot', 200],
  ['canter', 90],
  ['gallop', 30],
  ['canter', 25],
  ['trot', 70],
  ['walk', 220],
];

const FIX_INTERVAL_MS = 1000;
const MAX_ACCELERATION_MS2 = 1.2;
const MAX_OFFSET_STEP_M = 3;
const GRAVITY_MS2 = 9.81;
// The vertical as a unit vector in the axes of a phone tilted in a pocket.
const VERTICAL_AXIS = { x: 0.36, y: 0.8, z: 0.48 };

const getTerrainAltitudeM = ({ x, y }) =>
  1440 +
  22 * Math.sin(x / 420) +
  15 * Math.cos(y / 310) +
  5 * Math.sin((x + y) / 140);

/**
 * Simulates a phone's GPS and accelerometer on horseback. It follows `route`
 * (`[{lat, lng}]`) if given, and otherwise a winding loop from `origin`.
 * `positionErrorM` is the standard deviation of the position error on each axis.
 */
export const createRideSimulator = ({
  seed = 1,
  origin = KYALAMI,
  route,
  positionErrorM = 1.5,
} = {}) => {
  // Separate generators keep the output independent of advanceTo's step size.
  const fixRandom = createRandom(seed);
  const motionRandom = createRandom(seed + 7919);
  const { project, unproject } = createProjection(route ? route[0] : origin);
  const advancePath = route
    ? createRoutePath(route.map(project))
    : createWindingPath(fixRandom);
  const createNoise = (deviation, timeConstantS) =>
    createCorrelatedNoise(fixRandom, { deviation, timeConstantS });
  const sampleEastErrorM = createNoise(positionErrorM, 60);
  const sampleNorthErrorM = createNoise(positionErrorM, 60);
  const sampleAltitudeErrorM = createNoise(1.5, 40);
  const samplePaceVariation = createNoise(0.035, 20);

  let nextFixT = null;
  let nextSampleT = null;
  let selectedGait = null;
  let profile = GAIT_PROFILES.halt;
  let scheduleIndex = -1;
  let scheduleRemainingS = 0;
  let position = advancePath(0);
  let speedMs = 0;
  let paceVariation = 0;
  let offsetM = 0;
  let targetOffsetM = 0;
  let bouncePhase = 0;

  const advanceSchedule = () => {
    if (scheduleRemainingS <= 0) {
      scheduleIndex = (scheduleIndex + 1) % GAIT_SCHEDULE.length;
      scheduleRemainingS =
        GAIT_SCHEDULE[scheduleIndex][1] * fixRandom.sampleBetween(0.75, 1.25);
    }
    scheduleRemainingS--;
    return GAIT_SCHEDULE[scheduleIndex][0];
  };

  const approachValue = (value, target, maxStep) =>
    value + Math.max(-maxStep, Math.min(maxStep, target - value));

  const createFix = t => {
    profile = GAIT_PROFILES[selectedGait ?? advanceSchedule()];
    paceVariation = samplePaceVariation();
    const targetSpeedMs = (profile.speedKmh / KMH_PER_MS) * (1 + paceVariation);
    speedMs = approachValue(speedMs, targetSpeedMs, MAX_ACCELERATION_MS2);
    offsetM = approachValue(offsetM, targetOffsetM, MAX_OFFSET_STEP_M);
    const previous = position;
    position = advancePath(speedMs);
    if (position.x === previous.x && position.y === previous.y) {
      speedMs = 0;
      profile = GAIT_PROFILES.halt;
    }
    return {
      t,
      ...unproject({
        x:
          position.x -
          offsetM * Math.sin(position.heading) +
          sampleEastErrorM(),
        y:
          position.y +
          offsetM * Math.cos(position.heading) +
          sampleNorthErrorM(),
      }),
      altM: getTerrainAltitudeM(position) + sampleAltitudeErrorM(),
      speedMs: Math.abs(speedMs + fixRandom.sampleNormal(0.1)),
      accuracyM: Math.round(fixRandom.sampleBetween(4, 7)),
    };
  };

  const createSample = (t, intervalMs) => {
    const bounceHz =
      ((profile.stridesPerMin * profile.bouncesPerStride) / 60) *
      (1 + paceVariation / 4);
    const verticalMs2 = profile.harmonics.reduce(
      (sum, amplitude, index) =>
        sum + amplitude * Math.sin((index + 1) * bouncePhase + index),
      GRAVITY_MS2,
    );
    bouncePhase += (2 * Math.PI * bounceHz * intervalMs) / 1000;
    const sampleAxis = axis =>
      verticalMs2 * VERTICAL_AXIS[axis] + motionRandom.sampleNormal(0.3);
    return { t, x: sampleAxis('x'), y: sampleAxis('y'), z: sampleAxis('z') };
  };

  return {
    /** `gait` is a key of GAIT_PROFILES, or null for the automatic schedule. */
    setGait: gait => {
      selectedGait = gait;
    },
    /** Drifts to `metres` left of the path, at a speed that a horse reaches. */
    setOffsetM: metres => {
      targetOffsetM = metres;
    },
    /** Returns the events up to `tMs`. The first call sets the start time. */
    advanceTo: tMs => {
      nextFixT ??= tMs;
      nextSampleT ??= tMs;
      const fixes = [];
      const samples = [];
      while (Math.min(nextFixT, nextSampleT) <= tMs) {
        if (nextFixT <= nextSampleT) {
          fixes.push(createFix(nextFixT));
          nextFixT += FIX_INTERVAL_MS;
        } else {
          const intervalMs = Math.round(motionRandom.sampleBetween(20, 40));
          samples.push(createSample(nextSampleT, intervalMs));
          nextSampleT += intervalMs;
        }
      }
      return { fixes, samples };
    },
  };
};
