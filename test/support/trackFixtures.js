import { buildTrack } from '@hoofspoor/shared/track/buildTrack.js';
import { encodeTrack } from '@hoofspoor/shared/track/codec.js';
import { createProjection } from '@hoofspoor/shared/track/geometry.js';
import { summarizeTrack } from '@hoofspoor/shared/track/summary.js';
import {
  createCorrelatedNoise,
  createRandom,
} from '../../dev/simulation/random.js';
import { KYALAMI } from '../../dev/simulation/rideSimulator.js';

export const START_T = Date.UTC(2026, 2, 14, 5);
export const { project, unproject } = createProjection(KYALAMI);

/**
 * Returns one fix a second, due north at `speedMs`. `getOverrides(second)` may
 * replace the projected `x` and `y`, or any field of the fix.
 */
export const createFixes = ({
  durationS,
  speedMs = 3,
  startT = START_T,
  getOverrides = () => ({}),
}) =>
  Array.from({ length: durationS + 1 }, (_, second) => {
    const { x = 0, y = second * speedMs, ...fields } = getOverrides(second);
    return {
      t: startT + second * 1000,
      ...unproject({ x, y }),
      altM: 1450,
      speedMs,
      accuracyM: 5,
      ...fields,
    };
  });

/** Adds correlated position error with `deviation` metres on each axis. */
export const addPositionNoise = (
  fixes,
  { seed, deviation, timeConstantS = 60 },
) => {
  const random = createRandom(seed);
  const sampleEastM = createCorrelatedNoise(random, {
    deviation,
    timeConstantS,
  });
  const sampleNorthM = createCorrelatedNoise(random, {
    deviation,
    timeConstantS,
  });
  return fixes.map(fix => {
    const { x, y } = project(fix);
    return {
      ...fix,
      ...unproject({ x: x + sampleEastM(), y: y + sampleNorthM() }),
    };
  });
};

/** Builds a track with one segment per array of fixes. */
export const buildTrackFromFixes = (...fixLists) =>
  buildTrack(
    fixLists.map(fixes => ({
      startT: fixes[0].t,
      endT: fixes.at(-1).t,
      fixes,
    })),
  );

/** Takes the options of createFixes. */
export const createEncodedTrack = options =>
  encodeTrack(buildTrackFromFixes(createFixes(options)));

export const summarizeFixes = (...fixLists) =>
  summarizeTrack(buildTrackFromFixes(...fixLists));
