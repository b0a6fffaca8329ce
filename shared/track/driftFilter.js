import { measureDistanceM, measureSpeedMs } from './geometry.js';
import {
  MIN_MOVING_SPEED_MS,
  createMovementDetector,
} from './movementDetector.js';

const MAX_DRIFT_M = 60;
// Position noise inflates the sum of shorter steps.
const MIN_STEP_M = 2.5;
const MAX_STEP_S = 3;

/**
 * Drops the position drift of a stationary phone. The receiver's speed proves
 * movement. Without it, fixes are buffered until they leave the drift
 * radius at walking speed or faster.
 */
export const createDriftFilter = ({ onPoint }) => {
  const detector = createMovementDetector();
  let lastPoint = null;
  let lastMovingFix = null;
  let buffer = [];

  const emitPoint = fix => {
    lastPoint = fix;
    onPoint(fix);
  };

  const emitMovingFixes = fixes => {
    for (const fix of fixes) {
      const stepM = measureDistanceM(lastPoint, fix);
      const stepS = (fix.t - lastPoint.t) / 1000;
      const isSlowStep =
        stepS >= MAX_STEP_S &&
        (stepM / stepS >= MIN_MOVING_SPEED_MS || fix.stridesPerMin !== null);
      const progressM = Math.min(stepM, (fix.speedMs ?? Infinity) * stepS);
      if (progressM >= MIN_STEP_M || isSlowStep) {
        emitPoint(fix);
      }
      lastMovingFix = fix;
    }
    buffer = [lastMovingFix];
  };

  const bufferFix = (fix, radiusM) => {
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
    addFix: (fix, { jitterMs }) => {
      const { movingFixCount, driftRadiusM } = detector.addFix(fix, jitterMs);
      if (lastPoint === null) {
        buffer = [fix];
        emitPoint(fix);
      } else if (movingFixCount > 0) {
        emitMovingFixes([...buffer.slice(1), fix].slice(-movingFixCount));
      } else {
        bufferFix(fix, driftRadiusM);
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
