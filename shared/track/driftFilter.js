import { GAIT_SPEEDS_KMH } from './gaits.js';
import { KMH_PER_MS, measureDistanceM, measureSpeedMs } from './geometry.js';

const MIN_MOVING_SPEED_MS = GAIT_SPEEDS_KMH.halt.max / KMH_PER_MS;
const MIN_DRIFT_RADIUS_M = 12;
const DRIFT_RADIUS_PER_ACCURACY = 1.5;
const MAX_DRIFT_M = 60;
// Position noise inflates the sum of shorter steps.
const MIN_STEP_M = 2.5;
const MAX_STEP_S = 3;

const hasMovingSpeed = fix => fix.speedMs >= MIN_MOVING_SPEED_MS;

const getDriftRadiusM = (fix, hasReportedSpeed) => {
  const radiusM = Math.max(
    MIN_DRIFT_RADIUS_M,
    DRIFT_RADIUS_PER_ACCURACY * (fix.accuracyM ?? 0),
  );
  // Android reports a standstill as a missing speed.
  const isReportedStationary = hasReportedSpeed && !hasMovingSpeed(fix);
  return isReportedStationary ? 2 * radiusM : radiusM;
};

/**
 * Drops the position drift of a stationary phone. The receiver's speed proves
 * movement at once. Without it, fixes are buffered until they leave the drift
 * radius at walking speed or faster.
 */
export const createDriftFilter = ({ onPoint }) => {
  let lastPoint = null;
  let lastMovingFix = null;
  let buffer = [];
  let hasReportedSpeed = false;

  const emitPoint = fix => {
    lastPoint = fix;
    onPoint(fix);
  };

  const emitMovingFixes = fixes => {
    for (const fix of fixes) {
      const stepM = measureDistanceM(lastPoint, fix);
      const stepS = (fix.t - lastPoint.t) / 1000;
      const isSlowStep =
        stepS >= MAX_STEP_S && stepM / stepS >= MIN_MOVING_SPEED_MS;
      const progressM = Math.min(stepM, (fix.speedMs ?? Infinity) * stepS);
      if (progressM >= MIN_STEP_M || isSlowStep) {
        emitPoint(fix);
      }
      lastMovingFix = fix;
    }
    buffer = [lastMovingFix];
  };

  const bufferFix = fix => {
    const radiusM = getDriftRadiusM(fix, hasReportedSpeed);
    const windowStartT = fix.t - (radiusM / MIN_MOVING_SPEED_MS) * 1000;
    buffer.push(fix);
    while (buffer[1].t <= windowStartT) {
      buffer.shift();
    }
    const origin = buffer[0];
    if (measureDistanceM(origin, fix) >= radiusM) {
      const isAfterHalt = origin !== lastMovingFix && origin !== lastPoint;
      emitMovingFixes(
        isAfterHalt
          ? buffer.filter(
              buffered => measureDistanceM(origin, buffered) >= radiusM / 2,
            )
          : buffer.slice(1),
      );
    } else if (measureDistanceM(lastPoint, fix) >= MAX_DRIFT_M) {
      emitMovingFixes([fix]);
    }
  };

  return {
    addFix: fix => {
      hasReportedSpeed ||= fix.speedMs !== null;
      if (lastPoint === null) {
        buffer = [fix];
        emitPoint(fix);
      } else if (
        hasMovingSpeed(fix) &&
        hasMovingSpeed(buffer[buffer.length - 1])
      ) {
        emitMovingFixes([fix]);
      } else {
        bufferFix(fix);
      }
    },
    /** Ends the input, emitting the last metres if the phone was moving. */
    flush: () => {
      const isMoving =
        buffer.length > 1 &&
        buffer[0] === lastMovingFix &&
        measureSpeedMs(buffer[0], buffer[buffer.length - 1]) >=
          MIN_MOVING_SPEED_MS;
      if (isMoving) {
        emitMovingFixes(buffer.slice(1));
      }
      if (lastMovingFix !== null && lastMovingFix !== lastPoint) {
        emitPoint(lastMovingFix);
      }
    },
  };
};
