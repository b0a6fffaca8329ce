import { mean, quantileSorted } from 'd3-array';
import { measureSpeedMs } from './geometry.js';

const SPEED_STEP_COUNT = 4;
const JITTER_STEP_COUNT = 61;

const appendToWindow = (values, value, maxLength) => {
  if (values.push(value) > maxLength) {
    values.shift();
  }
};

/**
 * Estimates `{speedMs, jitterMs}` from the latest positions alone. Jitter is
 * the median change of speed between steps: it measures position noise, since
 * circles and gait transitions leave it at 0.
 */
export const createMovementEstimator = () => {
  const fixes = [];
  const shortChordSpeeds = [];
  const speedChanges = [];
  let previousSpeedMs = null;
  let movement = { speedMs: 0, jitterMs: 0 };

  const updateJitter = fix => {
    const stepSpeedMs = measureSpeedMs(fixes[fixes.length - 2], fix);
    const changeMs = Math.abs(stepSpeedMs - (previousSpeedMs ?? stepSpeedMs));
    previousSpeedMs = stepSpeedMs;
    appendToWindow(speedChanges, changeMs, JITTER_STEP_COUNT);
    return quantileSorted(new Float64Array(speedChanges).sort(), 0.5);
  };

  // A long chord cuts across a circle. Short ones do not, but noise adds about
  // the jitter to their speed, in quadrature.
  const updateSpeed = (fix, jitterMs) => {
    const shortChordStart = fixes[Math.max(0, fixes.length - 3)];
    appendToWindow(
      shortChordSpeeds,
      measureSpeedMs(shortChordStart, fix),
      SPEED_STEP_COUNT,
    );
    const squaredSpeed = Math.max(
      0,
      mean(shortChordSpeeds) ** 2 - jitterMs ** 2,
    );
    return Math.max(measureSpeedMs(fixes[0], fix), Math.sqrt(squaredSpeed));
  };

  const addFix = fix => {
    appendToWindow(fixes, fix, SPEED_STEP_COUNT + 1);
    if (fixes.length > 1) {
      const jitterMs = updateJitter(fix);
      movement = { speedMs: updateSpeed(fix, jitterMs), jitterMs };
    }
  };

  return { addFix, getMovement: () => movement };
};
