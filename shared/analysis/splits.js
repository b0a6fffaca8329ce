import { calculateAverageSpeedKmh } from '../track/summary.js';

export const SPLIT_M = 1000;
// The speed over a shorter remainder is mostly GPS noise.
const MIN_LAST_SPLIT_M = 20;

/**
 * Returns `{endM, distanceM, durationS, avgSpeedKmh}` for each kilometre and
 * for the remainder. Like the ride's duration, a split includes its halts.
 */
export const listSplits = profile => {
  const splits = [];
  let startM = 0;
  let startS = 0;
  const addSplit = (endM, endS) => {
    const distanceM = endM - startM;
    // Rounding the boundaries makes the durations sum to the ride's duration.
    const durationS = Math.round(endS) - Math.round(startS);
    const avgSpeedKmh = calculateAverageSpeedKmh(distanceM, endS - startS);
    splits.push({ endM, distanceM, durationS, avgSpeedKmh });
    startM = endM;
    startS = endS;
  };
  for (const { distanceM, elapsedS, stepM, stepS } of profile) {
    while (distanceM >= startM + SPLIT_M) {
      const endM = startM + SPLIT_M;
      addSplit(endM, elapsedS - (stepS * (distanceM - endM)) / stepM);
    }
  }
  const last = profile[profile.length - 1];
  if (last.distanceM - startM >= MIN_LAST_SPLIT_M) {
    addSplit(last.distanceM, last.elapsedS);
  }
  return splits;
};
