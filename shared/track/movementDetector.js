import { GAIT_SPEEDS_KMH } from './gaits.js';
import { KMH_PER_MS, measureSpeedMs } from './geometry.js';

export const MIN_MOVING_SPEED_MS = GAIT_SPEEDS_KMH.halt.max / KMH_PER_MS;
// A stationary receiver reports brief speeds, which add up to less than this.
const MIN_REPORTED_RUN_M = 4;
const MIN_DRIFT_RADIUS_M = 12;
const DRIFT_RADIUS_PER_ACCURACY = 1.5;
const DRIFT_RADIUS_M_PER_JITTER = 2;
// Drift is slow or erratic, so a steady pace or a stride rhythm need only
// cross a 10 m circle.
const STEADY_RADIUS_M = 7;
const MIN_STEADY_SPEED_MS = 1;
const MIN_STEADY_SPEED_PER_JITTER = 0.5;
const MIN_STEADY_SCORE = 8;
const MIN_STEADY_SCORE_PER_JITTER = 8;
const MAX_STEADY_SCORE_RATIO = 2;
const UNSTEADY_STEP_PENALTY = 2;

const getMinSteadyScore = jitterMs =>
  Math.max(MIN_STEADY_SCORE, MIN_STEADY_SCORE_PER_JITTER * jitterMs);

/**
 * Weighs the evidence that the phone is moving. `addFix` returns
 * `movingFixCount`, the number of latest fixes whose reported speed proves
 * movement, and `driftRadiusM`, the distance that proves it otherwise.
 */
export const createMovementDetector = () => {
  let previousFix = null;
  let hasReportedSpeed = false;
  let reportedFixCount = 0;
  let reportedDistanceM = 0;
  let steadyScore = 0;

  const updateReportedRun = fix => {
    if (fix.speedMs >= MIN_MOVING_SPEED_MS) {
      reportedFixCount++;
      reportedDistanceM += (fix.speedMs * (fix.t - previousFix.t)) / 1000;
    } else {
      reportedFixCount = 0;
      reportedDistanceM = 0;
    }
  };

  const updateSteadyScore = (fix, jitterMs) => {
    const speedMs = fix.speedMs ?? measureSpeedMs(previousFix, fix);
    const isSteadyStep =
      fix.stridesPerMin !== null ||
      speedMs >=
        Math.max(MIN_STEADY_SPEED_MS, MIN_STEADY_SPEED_PER_JITTER * jitterMs);
    steadyScore = isSteadyStep
      ? Math.min(
          MAX_STEADY_SCORE_RATIO * getMinSteadyScore(jitterMs),
          steadyScore + 1,
        )
      : Math.max(0, steadyScore - UNSTEADY_STEP_PENALTY);
  };

  const getDriftRadiusM = (fix, jitterMs) => {
    if (steadyScore >= getMinSteadyScore(jitterMs)) {
      return STEADY_RADIUS_M;
    }
    const radiusM = Math.max(
      MIN_DRIFT_RADIUS_M + DRIFT_RADIUS_M_PER_JITTER * jitterMs,
      DRIFT_RADIUS_PER_ACCURACY * (fix.accuracyM ?? 0),
    );
    // Android reports a standstill as a missing speed.
    const isReportedStationary = hasReportedSpeed && reportedFixCount === 0;
    return isReportedStationary ? 2 * radiusM : radiusM;
  };

  const addFix = (fix, jitterMs) => {
    hasReportedSpeed ||= fix.speedMs !== null;
    if (previousFix !== null) {
      updateReportedRun(fix);
      updateSteadyScore(fix, jitterMs);
    }
    previousFix = fix;
    const isReportedMoving =
      reportedFixCount > 1 && reportedDistanceM >= MIN_REPORTED_RUN_M;
    return {
      movingFixCount: isReportedMoving ? reportedFixCount : 0,
      driftRadiusM: getDriftRadiusM(fix, jitterMs),
    };
  };

  return { addFix };
};
