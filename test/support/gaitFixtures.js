import { cumsum } from 'd3-array';
import { createFixes } from './trackFixtures.js';

export const HALT = { speedMs: 0, stridesPerMin: null };
export const WALK = { speedMs: 1.5, stridesPerMin: 50 };
export const TROT = { speedMs: 3, stridesPerMin: 80 };
export const CANTER = { speedMs: 6, stridesPerMin: 100 };
export const DRIVING = { speedMs: 15, stridesPerMin: null };

/** Returns one fix a second, due north, for `[[gait, durationS]]`. */
export const createGaitFixes = (intervals, options) => {
  const gaits = intervals.flatMap(([gait, durationS]) =>
    Array(durationS).fill(gait),
  );
  const distancesM = [0, ...cumsum(gaits, gait => gait.speedMs)];
  return createFixes({
    ...options,
    durationS: gaits.length,
    getOverrides: second => ({
      ...gaits[Math.max(0, second - 1)],
      y: distancesM[second],
    }),
  });
};
