import { createDriftFilter } from './driftFilter.js';
import { isValidPosition } from './geometry.js';
import { createMovementEstimator } from './movementEstimator.js';
import { createOutlierFilter } from './outlierFilter.js';
import { createPositionSmoother } from './positionSmoother.js';

const MAX_ACCURACY_M = 30;
const MAX_ALTITUDE_M = 9000;
const MAX_REPORTED_SPEED_MS = 25;
const MAX_STRIDES_PER_MIN = 200;

// Android reports a missing reading as 0, and iOS an invalid one as negative.
const normalizeFix = fix => ({
  t: Math.round(fix.t),
  lat: fix.lat,
  lng: fix.lng,
  altM: fix.altM && Math.abs(fix.altM) <= MAX_ALTITUDE_M ? fix.altM : null,
  speedMs:
    fix.speedMs > 0 && fix.speedMs <= MAX_REPORTED_SPEED_MS
      ? fix.speedMs
      : null,
  accuracyM: fix.accuracyM || null,
  accelMag: fix.accelMag ?? null,
  stridesPerMin:
    fix.stridesPerMin > 0 && fix.stridesPerMin <= MAX_STRIDES_PER_MIN
      ? fix.stridesPerMin
      : null,
});

export const isUsableFix = fix => {
  const accuracyM = fix.accuracyM ?? 0;
  return (
    Number.isFinite(fix.t) &&
    isValidPosition(fix) &&
    accuracyM >= 0 &&
    accuracyM <= MAX_ACCURACY_M
  );
};

const createPassThrough = addFix => ({ addFix, flush: () => {} });

/** The stages that follow the outlier filter, for one unbroken line. */
const createLineFilter = ({ onPoint, isDriftFree, isSmoothed }) => {
  const estimator = createMovementEstimator();
  const driftFilter = isDriftFree
    ? createPassThrough(fix => onPoint(fix))
    : createDriftFilter({ onPoint });
  const smoother = isSmoothed
    ? createPassThrough(driftFilter.addFix)
    : createPositionSmoother({ onFix: driftFilter.addFix });
  return {
    addFix: fix => {
      estimator.addFix(fix);
      smoother.addFix(fix, estimator.getMovement());
    },
    flush: () => {
      smoother.flush();
      driftFilter.flush();
    },
    getMovement: estimator.getMovement,
  };
};

/**
 * Filters the fixes of one unpaused segment that began at `startT`, in
 * constant time and memory per fix. `onPoint` receives each kept point.
 * `onDiscontinuity(t)` means that the next point does not join the previous.
 * `isDriftFree` means that the source already omits stationary fixes, and
 * `isSmoothed` that it has already removed position noise.
 */
export const createFixFilter = ({
  startT,
  onDiscontinuity,
  ...lineOptions
}) => {
  let lastT = startT - 1;
  let lineFilter = createLineFilter(lineOptions);
  const outlierFilter = createOutlierFilter({
    getJitterMs: () => lineFilter.getMovement().jitterMs,
    onFix: fix => lineFilter.addFix(fix),
    onDiscontinuity: t => {
      lineFilter.flush();
      lineFilter = createLineFilter(lineOptions);
      onDiscontinuity(t);
    },
  });

  return {
    addFix: rawFix => {
      const fix = normalizeFix(rawFix);
      if (isUsableFix(rawFix) && fix.t > lastT) {
        lastT = fix.t;
        outlierFilter.addFix(fix);
      }
    },
    flush: () => {
      outlierFilter.flush();
      lineFilter.flush();
    },
    getSpeedMs: () =>
      outlierFilter.getLastFix()?.speedMs ?? lineFilter.getMovement().speedMs,
  };
};
