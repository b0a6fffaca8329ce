import { MEDAL_LEVELS } from './medals.js';

export const ACHIEVEMENTS_PATH = '/api/achievements';

const MILESTONE_TARGETS = {
  distance: [10, 50, 100, 250, 500, 1000, 2500, 5000, 10000],
  rides: [1, 10, 25, 50, 100, 250, 500, 1000, 2500],
  duration: [1, 10, 25, 50, 100, 250, 500, 1000, 2000],
};

/** `total` is the lifetime value of `metric`. The levels are spread evenly over its targets. */
export const listMilestones = (metric, total) =>
  MILESTONE_TARGETS[metric].map((target, index, targets) => ({
    metric,
    target,
    level:
      MEDAL_LEVELS[Math.floor((index * MEDAL_LEVELS.length) / targets.length)],
    isReached: total >= target,
    progress: Math.min(1, total / target),
  }));
