import { EMPTY_TOTALS, addRideToTotals, getMetricValue } from './metrics.js';
import { defineRecordType } from './recordType.js';

/** Ascending order. */
export const MEDAL_LEVELS = ['bronze', 'silver', 'gold', 'platinum'];

/**
 * Read-only: the server awards medals. Records carry their challenge's `title`,
 * `period`, `metric`, `thresholds` and `startDate`.
 */
export const medalType = defineRecordType({
  name: 'medals',
  indexes: {
    byEarnedAt: medal => [medal.earnedAt],
    byAwardedAt: medal => [medal.awardedAt],
    byChallenge: medal => [medal.challengeId],
    byLevel: medal => [medal.level],
  },
});

/** Returns -1 for null, which means no medal. */
export const getLevelIndex = level => MEDAL_LEVELS.indexOf(level);

export const getNextLevel = level =>
  MEDAL_LEVELS[getLevelIndex(level) + 1] ?? null;

/** Returns the highest level up to `maxLevel` that `total` reaches, or null. */
export const findLevel = (thresholds, total, maxLevel = 'platinum') =>
  MEDAL_LEVELS.slice(0, getLevelIndex(maxLevel) + 1).findLast(
    level => total >= thresholds[level],
  ) ?? null;

/**
 * Sums one rider's `rides` (oldest first) that started during `challenge`.
 * `earnedAt` is the start of the ride that reached `level`.
 */
export const calculateProgress = (challenge, rides, maxLevel) => {
  const { metric, thresholds, startsAt, endsAt } = challenge;
  let totals = EMPTY_TOTALS;
  let progress = { total: 0, level: null, earnedAt: null };
  for (const ride of rides) {
    if (ride.startedAt >= startsAt && ride.startedAt < endsAt) {
      totals = addRideToTotals(totals, ride);
      const total = getMetricValue(metric, totals);
      const level = findLevel(thresholds, total, maxLevel);
      const earnedAt =
        level === progress.level ? progress.earnedAt : ride.startedAt;
      progress = { total, level, earnedAt };
    }
  }
  return progress;
};
