import { measureDistanceM } from './geometry.js';

const MAX_CLEAN_JITTER_MS = 0.15;
// The half window on a straight line at 1 m/s of jitter.
const HALF_WINDOW_M = 12;
// The whole window would shrink a 10 m circle.
const MIN_WINDOW_RATIO = 0.63;
// These bound the window's duration at a halt and at a gallop.
const MIN_PATH_SPEED_MS = 0.7;
const MAX_PATH_SPEED_MS = 4;
// A parabola passes exactly through three points.
const MIN_FIT_POINT_COUNT = 4;

const getHalfWindowM = jitterMs =>
  jitterMs > MAX_CLEAN_JITTER_MS ? HALF_WINDOW_M * Math.cbrt(jitterMs) : 0;

const listWindowEntries = (entries, pathM, halfWindowM) =>
  entries.filter(entry => Math.abs(entry.pathM - pathM) < halfWindowM);

/** Narrows the window on a turn, by the ratio of its chord to its length. */
const narrowHalfWindowM = ({ pathM, halfWindowM }, entries) => {
  const windowEntries = listWindowEntries(entries, pathM, halfWindowM);
  if (windowEntries.length < MIN_FIT_POINT_COUNT) {
    return 0;
  }
  const first = windowEntries[0];
  const last = windowEntries[windowEntries.length - 1];
  const chordRatio =
    measureDistanceM(first.fix, last.fix) / (last.pathM - first.pathM);
  return halfWindowM * Math.min(1, Math.max(MIN_WINDOW_RATIO, chordRatio));
};

/** Returns the fix of `center`, moved onto a weighted least-squares parabola. */
const fitPosition = (center, entries) => {
  const { fix, pathM } = center;
  const halfWindowM = narrowHalfWindowM(center, entries);
  const neighbors = listWindowEntries(entries, pathM, halfWindowM).map(
    entry => {
      const offset = (entry.pathM - pathM) / halfWindowM;
      return { position: entry.fix, offset, weight: 1 - offset * offset };
    },
  );
  if (neighbors.length < MIN_FIT_POINT_COUNT) {
    return fix;
  }
  // `moments[n]` is the sum of weight × offsetⁿ.
  const moments = [0, 0, 0, 0, 0];
  for (const { offset, weight } of neighbors) {
    for (let power = 0, term = weight; power < moments.length; power++) {
      moments[power] += term;
      term *= offset;
    }
  }
  // Cramer's rule on the normal equations, for the value at offset 0.
  const constant = moments[2] * moments[4] - moments[3] * moments[3];
  const linear = moments[2] * moments[3] - moments[1] * moments[4];
  const quadratic = moments[1] * moments[3] - moments[2] * moments[2];
  const determinant =
    constant * moments[0] + linear * moments[1] + quadratic * moments[2];
  let { lat, lng } = fix;
  for (const { position, offset, weight } of neighbors) {
    const coefficient =
      (weight * (constant + offset * (linear + offset * quadratic))) /
      determinant;
    lat += coefficient * (position.lat - fix.lat);
    lng += coefficient * (position.lng - fix.lng);
  }
  return { ...fix, lat, lng };
};

/**
 * Removes position noise, which lengthens every step, by local quadratic
 * regression along the path. Unlike a moving average, a parabola follows a
 * circle. Clean fixes reach `onFix(fix, movement)` unchanged and at once;
 * noisy ones wait until the second half of their window has arrived.
 */
export const createPositionSmoother = ({ onFix }) => {
  const entries = [];
  let pendingIndex = 0;

  const emitPendingFix = () => {
    const entry = entries[pendingIndex++];
    onFix(fitPosition(entry, entries), entry.movement);
    while (entries[0].pathM < entry.pathM - entry.halfWindowM) {
      entries.shift();
      pendingIndex--;
    }
  };

  const measurePathM = (fix, movement) => {
    const previous = entries[entries.length - 1];
    if (!previous) {
      return 0;
    }
    const speedMs = Math.min(
      MAX_PATH_SPEED_MS,
      Math.max(MIN_PATH_SPEED_MS, fix.speedMs ?? movement.speedMs),
    );
    return previous.pathM + (speedMs * (fix.t - previous.fix.t)) / 1000;
  };

  return {
    addFix: (fix, movement) => {
      const pathM = measurePathM(fix, movement);
      const halfWindowM = getHalfWindowM(movement.jitterMs);
      entries.push({ fix, movement, pathM, halfWindowM });
      const isWindowComplete = entry =>
        entry && entry.pathM + entry.halfWindowM <= pathM;
      while (isWindowComplete(entries[pendingIndex])) {
        emitPendingFix();
      }
    },
    flush: () => {
      while (pendingIndex < entries.length) {
        emitPendingFix();
      }
    },
  };
};
