import { least, mean } from 'd3-array';
import { addDaysToDate, addMonthsToDate, getMonthStart } from '../dates.js';
import { hasStarted } from './entries.js';
import { getScoreRankKey } from './scores.js';

export const PERIOD_MONTH_COUNT = 12;

/** Period 0 ends with the month of `today`; each higher index is one period earlier. */
export const getAnalyticsPeriod = (today, periodIndex) => {
  const nextPeriodStart = addMonthsToDate(
    getMonthStart(today),
    1 - periodIndex * PERIOD_MONTH_COUNT,
  );
  return {
    firstDate: addMonthsToDate(nextPeriodStart, -PERIOD_MONTH_COUNT),
    lastDate: addDaysToDate(nextPeriodStart, -1),
  };
};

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
