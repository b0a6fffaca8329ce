import { median } from 'd3-array';
import { measureSpeedMs } from './geometry.js';

// Over a longer step, reported speeds say little and position noise is minor.
const MAX_SHORT_STEP_S = 4;
const MAX_CLEAN_SPEED_JITTER = 0.15;
// Up to this jitter, noise varies the steps' lengths but adds little to their sum.
const MAX_UNBIASED_SPEED_JITTER = 1.5;
// Seconds on each side of a step, for each m/s of jitter.
const WINDOW_S_PER_JITTER = 16;
const MAX_HALF_WINDOW_S = 8;

const isShortStep = ({ stepS }) => stepS > 0 && stepS <= MAX_SHORT_STEP_S;

/** Returns the median change in m/s between steps, which a circle leaves at 0. */
const measureSpeedJitter = (speeds, indexes) =>
  median(indexes, index => Math.abs(speeds[index] - speeds[index - 1])) ?? 0;

const measurePathSpeedMs = (from, to) =>
  (to.distanceM - from.distanceM) / ((to.t - from.t) / 1000);

/** Returns the first and last sample within `halfWindowMs` of the step to `index`. */
const findWindowEnds = (samples, index, halfWindowMs) => {
  let firstIndex = index - 1;
  let lastIndex = index;
  while (samples[firstIndex - 1]?.t >= samples[index - 1].t - halfWindowMs) {
    firstIndex--;
  }
  while (samples[lastIndex + 1]?.t <= samples[index].t + halfWindowMs) {
    lastIndex++;
  }
  return [samples[firstIndex], samples[lastIndex]];
};

/**
 * Returns the speed of the step to each of one segment's `samples`. The
 * receiver's Doppler speed is used where reported. Otherwise speed comes from
 * positions, over a window that widens with their noise. Only very noisy ones
 * are measured along its chord, because a chord cuts across circles.
 */
export const measureStepSpeeds = samples => {
  const noiseSensitiveIndexes = [];
  const speeds = samples.map((sample, index) => {
    if (isShortStep(sample)) {
      const previous = samples[index - 1];
      if (previous.speedMs > 0 && sample.speedMs > 0) {
        return (previous.speedMs + sample.speedMs) / 2;
      }
      noiseSensitiveIndexes.push(index);
    }
    return sample.stepS > 0 ? sample.stepM / sample.stepS : 0;
  });
  const speedJitter = measureSpeedJitter(speeds, noiseSensitiveIndexes);
  if (speedJitter > MAX_CLEAN_SPEED_JITTER) {
    const halfWindowS = Math.min(
      MAX_HALF_WINDOW_S,
      WINDOW_S_PER_JITTER * speedJitter,
    );
    const measureWindowSpeedMs =
      speedJitter > MAX_UNBIASED_SPEED_JITTER
        ? measureSpeedMs
        : measurePathSpeedMs;
    for (const index of noiseSensitiveIndexes) {
      speeds[index] = measureWindowSpeedMs(
        ...findWindowEnds(samples, index, halfWindowS * 1000),
      );
    }
  }
  return speeds;
};
