import {
  getChallengeStatus,
  getLastDate,
} from '@hoofspoor/shared/challenges.js';
import { countDaysBetween } from '@hoofspoor/shared/dates.js';
import { getNextLevel } from '@hoofspoor/shared/medals.js';
import i18n from 'i18next';
import {
  formatDateRange,
  formatDecimal,
  formatDuration,
  formatMonth,
  formatShortDate,
} from './format.js';

// The smallest amount that each metric displays: 100 m, one ride, one minute.
const DISPLAY_STEPS = { distance: 0.1, rides: 1, duration: 1 / 60 };

const translateKey = (key, options) => i18n.t(`challenges:${key}`, options);

/** "21.5 km", "4 rides" or "3 h 20 min" */
export const formatAmount = (metric, amount) =>
  metric === 'duration'
    ? formatDuration(amount * 3600)
    : translateKey(`amounts.${metric}`, {
        count: amount,
        value: formatDecimal(amount),
      });

/** Never rounds down to zero, because the target has not been reached. */
export const formatRemainder = (metric, total, target) =>
  formatAmount(metric, Math.max(DISPLAY_STEPS[metric], target - total));

/** Accepts a challenge, an entry or a medal. */
export const formatChallengeTitle = ({ title, period, metric }) =>
  title ?? translateKey(`series.${period}.${metric}`);

export const formatChallengeDates = challenge =>
  challenge.period === 'monthly'
    ? formatMonth(challenge.startDate)
    : formatDateRange(challenge.startDate, getLastDate(challenge));

export const formatMedalName = level => translateKey(`medalNames.${level}`);

/** "Weekly distance · 21 km" */
export const formatMedalResult = medal =>
  `${formatChallengeTitle(medal)} · ${formatAmount(medal.metric, medal.total)}`;

/** "Starts Mon 11 Jan", "3 days left" or "Ended" */
export const formatTimeLeft = (challenge, today) =>
  translateKey(`status.${getChallengeStatus(challenge, today)}`, {
    date: formatShortDate(challenge.startDate),
    count: countDaysBetween(today, getLastDate(challenge)) + 1,
  });

/** "14 km to silver", or the result once no higher level can be reached. */
export const formatNextGoal = (challenge, { total, level }, today) => {
  const nextLevel = getNextLevel(level);
  if (!nextLevel || getChallengeStatus(challenge, today) === 'ended') {
    return level ? formatMedalName(level) : translateKey('noMedal');
  }
  return translateKey(`toLevel.${nextLevel}`, {
    amount: formatRemainder(
      challenge.metric,
      total,
      challenge.thresholds[nextLevel],
    ),
  });
};
