import { MAX_HORSE_SPEED_KMH } from './gaits.js';
import { KMH_PER_MS, measureDistanceM, measureSpeedMs } from './geometry.js';

const MAX_SPEED_MS = MAX_HORSE_SPEED_KMH / KMH_PER_MS;
const CONFIRMATION_FIX_COUNT = 5;
const SPIKE_MAX_INTERVAL_S = 3;
const SPIKE_SPEED_RATIO = 1.5;
const SPIKE_TOLERANCE_M = 9;
const SPIKE_TOLERANCE_M_PER_JITTER = 2;

const measureRunSpeedMs = run =>
  run.length > 1 ? measureSpeedMs(run[0], run[run.length - 1]) : null;

/** Returns the speed from `run` to `fix`, or Infinity if it is implausible. */
const measureJoinSpeedMs = (run, fix, toleranceM) => {
  if (run.length === 0) {
    return Infinity;
  }
  const previous = run[run.length - 1];
  const intervalS = (fix.t - previous.t) / 1000;
  const distanceM = measureDistanceM(previous, fix);
  const speedMs = distanceM / intervalS;
  if (intervalS <= SPIKE_MAX_INTERVAL_S && distanceM > toleranceM) {
    const expectedSpeedMs = fix.speedMs ?? measureRunSpeedMs(run) ?? speedMs;
    const expectedDistanceM = expectedSpeedMs * intervalS;
    if (distanceM > expectedDistanceM * SPIKE_SPEED_RATIO + toleranceM) {
      return Infinity;
    }
  }
  return speedMs > MAX_SPEED_MS ? Infinity : speedMs;
};

/**
 * Drops fixes that no horse could have reached. A run is a sequence of
 * mutually consistent fixes, passed to `onFix` once it is long enough to
 * trust. A candidate run that outlasts the current one replaces it, so a bad
 * first fix cannot reject the rest; `onDiscontinuity` then reports the jump.
 */
export const createOutlierFilter = ({
  getJitterMs,
  onFix,
  onDiscontinuity,
}) => {
  let currentRun = [];
  let candidateRun = [];
  let isConfirmed = false;

  const confirmRun = run => {
    currentRun = run;
    candidateRun = [];
    isConfirmed = true;
    run.forEach(fix => onFix(fix));
  };

  const extendCurrentRun = fix => {
    candidateRun.length = 0;
    currentRun.push(fix);
    if (isConfirmed) {
      currentRun.shift();
      onFix(fix);
    } else if (currentRun.length === CONFIRMATION_FIX_COUNT) {
      confirmRun(currentRun);
    }
  };

  const extendCandidateRun = fix => {
    candidateRun.push(fix);
    if (candidateRun.length === CONFIRMATION_FIX_COUNT) {
      if (isConfirmed) {
        onDiscontinuity(candidateRun[0].t);
      }
      confirmRun(candidateRun);
    }
  };

  return {
    addFix: fix => {
      const toleranceM =
        SPIKE_TOLERANCE_M + SPIKE_TOLERANCE_M_PER_JITTER * getJitterMs();
      const currentSpeedMs = measureJoinSpeedMs(currentRun, fix, toleranceM);
      const candidateSpeedMs = measureJoinSpeedMs(
        candidateRun,
        fix,
        toleranceM,
      );
      // After a signal gap both runs fit about equally, so the longer one wins.
      if (
        candidateSpeedMs / candidateRun.length <
        currentSpeedMs / currentRun.length
      ) {
        extendCandidateRun(fix);
      } else if (currentSpeedMs < Infinity || currentRun.length === 0) {
        extendCurrentRun(fix);
      } else {
        candidateRun = [fix];
      }
    },
    /** Ends the input, accepting the longer run if none was confirmed. */
    flush: () => {
      if (!isConfirmed) {
        confirmRun(
          candidateRun.length > currentRun.length ? candidateRun : currentRun,
        );
      }
    },
    getLastFix: () => currentRun[currentRun.length - 1],
  };
};
