import { KMH_PER_MS } from './geometry.js';

/** Each gait's speed range in km/h: `min` inclusive, `max` exclusive. */
export const GAIT_SPEEDS_KMH = {
  halt: { min: 0, max: 1.5 },
  walk: { min: 1.5, max: 7 },
  trot: { min: 7, max: 15 },
  canter: { min: 15, max: 25 },
  gallop: { min: 25, max: Infinity },
};

export const GAITS = Object.keys(GAIT_SPEEDS_KMH);

export const MAX_HORSE_SPEED_KMH = 80;

const MIN_RUN_S = 5;
const MIN_NEAR_THRESHOLD_RUN_S = 20;
const HYSTERESIS_RATIO = 0.12;

export const classifyGait = speedMs =>
  GAITS.find(gait => speedMs * KMH_PER_MS < GAIT_SPEEDS_KMH[gait].max);

const groupRuns = samples => {
  const runs = [];
  let run = null;
  for (const sample of samples) {
    const gait = classifyGait(sample.speedMs);
    if (gait !== run?.gait) {
      run = { gait, durationS: 0, distanceM: 0, sampleCount: 0 };
      runs.push(run);
    }
    run.durationS += sample.stepS;
    run.distanceM += sample.stepS * sample.speedMs;
    run.sampleCount++;
  }
  return runs;
};

const isTransition = (currentGait, run) => {
  if (run.durationS < MIN_RUN_S) {
    return false;
  }
  const { min, max } = GAIT_SPEEDS_KMH[currentGait];
  const speedKmh = (run.distanceM / run.durationS) * KMH_PER_MS;
  const isNearThreshold =
    speedKmh > min * (1 - HYSTERESIS_RATIO) &&
    speedKmh < max * (1 + HYSTERESIS_RATIO);
  return !isNearThreshold || run.durationS >= MIN_NEAR_THRESHOLD_RUN_S;
};

/**
 * Returns a gait for each `{speedMs, stepS}` sample of one segment. A brief
 * or near-threshold change of speed continues the previous gait.
 */
export const classifySamples = samples => {
  const runs = groupRuns(samples);
  let gait = (runs.find(run => run.durationS >= MIN_RUN_S) ?? runs[0])?.gait;
  return runs.flatMap(run => {
    if (isTransition(gait, run)) {
      gait = run.gait;
    }
    return new Array(run.sampleCount).fill(gait);
  });
};
