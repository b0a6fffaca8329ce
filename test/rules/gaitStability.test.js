import { test } from 'node:test';
import { summarizeTrack } from '@hoofspoor/shared/track/summary.js';
import { assertNear } from '../support/assertNear.js';
import {
  addPositionNoise,
  buildTrackFromFixes,
  createFixes,
} from '../support/trackFixtures.js';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
const TROT_WITHOUT_SPEED = createFixes({
  durationS: 600,
  speedMs: 3.3,
  getOverrides: () => ({ speedMs: null }),
});

for (const timeConstantS of [0.1, 3, 10]) {
  test(`a trot stays a trot with 3 m of noise correlated over ${timeConstantS} s`, () => {
    for (const seed of SEEDS) {
      const fixes = addPositionNoise(TROT_WITHOUT_SPEED, {
        seed,
        deviation: 3,
        timeConstantS,
      });
      const { gaitChanges, gaitSeconds } = summarizeTrack(
        buildTrackFromFixes(fixes),
      );
      assertNear(gaitChanges, 0, 3);
      assertNear(gaitSeconds.trot, 600, 30);
    }
  });
}

test('a canter on 20 m circles without reported speed stays a canter', () => {
  const fixes = createFixes({
    durationS: 120,
    getOverrides: second => ({
      x: 10 * Math.cos(0.5 * second),
      y: 10 * Math.sin(0.5 * second),
      speedMs: null,
    }),
  });
  assertNear(
    summarizeTrack(buildTrackFromFixes(fixes)).gaitSeconds.canter,
    120,
    2,
  );
});
