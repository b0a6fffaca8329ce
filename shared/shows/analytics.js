import { least, mean } from 'd3-array';
import { getTrailingPeriod } from '../dates.js';
import { hasStarted } from './entries.js';
import { getScoreRankKey } from './scores.js';

export const PERIOD_MONTH_COUNT = 12;

export const getAnalyticsPeriod = (today, periodIndex) =>
  getTrailingPeriod(today, PERIOD_MONTH_COUNT, periodIndex);

export const summarizePlacings = entries => {
  const starts = entries.filter(hasStarted);
  const placings = starts
    .map(entry => entry.placing)
    .filter(placing => placing !== null);
  return {
    startCount: starts.length,
    completedCount: starts.filter(entry => entry.result === 'completed').length,
    winCount: placings.filter(placing => placing === 1).length,
    topThreeCount: placings.filter(placing => placing <= 3).length,
  };
};

/** `entries` share one discipline. Both values are null without a score. */
export const summarizeScores = entries => {
  const scoredEntries = entries.filter(entry => entry.score !== null);
  return {
    bestEntry: least(scoredEntries, getScoreRankKey) ?? null,
    averageScore: mean(scoredEntries, entry => entry.score) ?? null,
  };
};

/**
 * An elimination or retirement counts as a round that was not clear. A withdrawal,
 * and a completed round whose faults are unknown, are excluded.
 */
export const countClearRounds = entries => {
  const rounds = entries.filter(
    entry =>
      entry.discipline === 'show_jumping' &&
      hasStarted(entry) &&
      (entry.result !== 'completed' || entry.score !== null),
  );
  return {
    roundCount: rounds.length,
    clearCount: rounds.filter(entry => entry.score === 0).length,
  };
};
