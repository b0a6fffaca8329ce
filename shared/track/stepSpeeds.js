import { median } from 'd3-array';
import { measureSpeedMs } from './geometry.js';

// Over a longer step, reported speeds say little and position noise is minor.
const MAX_SHORT_STEP_S = 4;
const MAX_CLEAN_SPEED_JITTER = 0.75;
// Seconds of chord on each side of a step, for each m/s of jitter.
const CHORD_S_PER_JITTER = 4;
const MAX_HALF_CHORD_S = 8;

const isShortStep = ({ stepS }) => stepS > 0 && stepS <= MAX_SHORT_STEP_S;

/** Returns the median change in m/s between steps, which a circle leaves at 0. */
const measureSpeedJitter = (speeds, indexes) =>
  median(indexes, index => Math.abs(speeds[index] - speeds[index - 1])) ?? 0;

const measureChordSpeedMs = (samples, index, halfChordMs) => {
  let firstIndex = index - 1;
  let lastIndex = index;
  while (samples[firstIndex - 1]?.t >= samples[index - 1].t - halfChordMs) {
    firstIndex--;
  }
  while (samples[lastIndex + 1]?.t <= samples[index].t + halfChordMs) {
    lastIndex++;
  }
  return measureSpeedMs(samples[firstIndex], samples[lastIndex]);
};

/**
 * Returns the speed of the step to each of one segment's `samples`. The
 * receiver's Doppler speed is used where reported. Otherwise speed comes from
 * positions: noise lengthens every step, so noisy ones are measured over a
 * chord. Clean ones are not, because a chord cuts across circles.
 */
export const measureStepSpeeds = samples => {
  const noiseProneIndexes = [];
  const speeds = samples.map((sample, index) => {
    if (isShortStep(sample)) {
      const previous = samples[index - 1];
      if (previous.speedMs > 0 && sample.speedMs > 0) {
        return (previous.speedMs + sample.speedMs) / 2;
      }
      noiseProneIndexes.push(index);
    }
    return sample.stepS > 0 ? sample.stepM / sample.stepS : 0;
  });
  const speedJitter = measureSpeedJitter(speeds, noiseProneIndexes);
  if (speedJitter > MAX_CLEAN_SPEED_JITTER) {
    const halfChordS = Math.min(
      MAX_HALF_CHORD_S,
      CHORD_S_PER_JITTER * speedJitter,
    );
    for (const index of noiseProneIndexes) {
      speeds[index] = measureChordSpeedMs(samples, index, halfChordS * 1000);
    }
  }
  return speeds;
};
