import { v5 as deriveUuid, version as getUuidVersion } from 'uuid';
import { z } from 'zod';
import {
  addDaysToDate,
  addMonthsToDate,
  getMonthStart,
  getWeekStart,
  toSastInstant,
} from './dates.js';
import {
  defineDateField,
  defineDecimalField,
  defineEnumField,
  defineIdField,
  defineTextField,
} from './fields.js';
import { MEDAL_LEVELS } from './medals.js';
import { METRICS } from './metrics.js';
import { defineRecordType } from './recordType.js';
import { FEATURE_TIERS } from './tiers.js';

export const CHALLENGE_PERIODS = ['weekly', 'monthly'];

const MAX_TITLE_LENGTH = 60;
const MAX_THRESHOLD = 5000;
// Stored medals refer to ids derived from this value, so it must never change.
const STANDARD_ID_NAMESPACE = '6f1d0c52-8a3e-4b7d-9c41-2e5a7b90d3f8';

const defineSeries = (period, metric, tierRequired, thresholds) => ({
  period,
  metric,
  tierRequired,
  thresholds: Object.fromEntries(
    MEDAL_LEVELS.map((level, index) => [level, thresholds[index]]),
  ),
});

const PAID_TIER = FEATURE_TIERS.basicChallenges;

/** A series repeats every week or month as a standard challenge. */
const STANDARD_SERIES = [
  defineSeries('weekly', 'distance', 'free', [20, 35, 50, 75]),
  defineSeries('weekly', 'rides', PAID_TIER, [4, 6, 8, 10]),
  defineSeries('weekly', 'duration', PAID_TIER, [3, 5, 7, 10]),
  defineSeries('monthly', 'rides', 'free', [8, 14, 20, 28]),
  defineSeries('monthly', 'distance', PAID_TIER, [80, 140, 200, 300]),
  defineSeries('monthly', 'duration', PAID_TIER, [10, 18, 28, 40]),
];

export const isSameSeries = (first, second) =>
  first.period === second.period && first.metric === second.metric;

export const getPeriodStart = (period, date) =>
  period === 'weekly' ? getWeekStart(date) : getMonthStart(date);

export const addPeriods = (period, startDate, periodCount) =>
  period === 'weekly'
    ? addDaysToDate(startDate, 7 * periodCount)
    : addMonthsToDate(startDate, periodCount);

/** The week or month that contains `date`, in SAST. `endsAt` is exclusive. */
export const getPeriodBounds = (period, date) => {
  const startDate = getPeriodStart(period, date);
  return {
    startDate,
    startsAt: toSastInstant(startDate),
    endsAt: toSastInstant(addPeriods(period, startDate, 1)),
  };
};

export const getLastDate = ({ period, startDate }) =>
  addDaysToDate(addPeriods(period, startDate, 1), -1);

/** `today` is the date in SAST. */
export const getChallengeStatus = (challenge, today) => {
  if (today < challenge.startDate) {
    return 'upcoming';
  }
  return today > getLastDate(challenge) ? 'ended' : 'active';
};

/** A pure function of the date, so an offline phone and the server agree on it. */
export const getStandardChallenge = ({ period, metric }, date) => {
  const bounds = getPeriodBounds(period, date);
  return {
    ...STANDARD_SERIES.find(series => isSameSeries(series, { period, metric })),
    ...bounds,
    id: deriveUuid(
      `${period}/${metric}/${bounds.startDate}`,
      STANDARD_ID_NAMESPACE,
    ),
    groupId: null,
    title: null,
  };
};

export const listStandardChallenges = date =>
  STANDARD_SERIES.map(series => getStandardChallenge(series, date));

export const isStandardChallengeId = id => getUuidVersion(id) === 5;

const validateThresholds = ({ metric, thresholds }, context) =>
  MEDAL_LEVELS.forEach((level, index) => {
    const reportError = message =>
      context.addIssue({
        code: 'custom',
        path: ['thresholds', level],
        message,
      });
    if (metric === 'rides' && !Number.isInteger(thresholds[level])) {
      reportError('not_integer');
    }
    if (index > 0 && thresholds[level] <= thresholds[MEDAL_LEVELS[index - 1]]) {
      reportError('threshold_not_ascending');
    }
  });

const thresholdField = defineDecimalField({
  min: 0.1,
  max: MAX_THRESHOLD,
  unitPattern: /(km|h)$/i,
});

const seriesFields = {
  period: defineEnumField(CHALLENGE_PERIODS),
  metric: defineEnumField(METRICS),
};

/** A group's own challenge. `startDate` may be any date in its week or month. */
export const challengeType = defineRecordType({
  name: 'challenges',
  schema: z
    .object({
      groupId: defineIdField(),
      title: defineTextField(MAX_TITLE_LENGTH),
      ...seriesFields,
      startDate: defineDateField(),
      thresholds: z.object(
        Object.fromEntries(MEDAL_LEVELS.map(level => [level, thresholdField])),
        'required',
      ),
    })
    .superRefine(validateThresholds),
  indexes: {
    byGroup: challenge => [challenge.groupId, challenge.endsAt],
    byEnd: challenge => [challenge.endsAt],
  },
});

/** A group's participation in a standard series. */
export const challengeEntryType = defineRecordType({
  name: 'challenge-entries',
  schema: z.object({ groupId: defineIdField(), ...seriesFields }),
});

export const boardQuerySchema = z.object({
  ...seriesFields,
  date: defineDateField(),
});

export const getBoardPath = (groupId, { period, metric, startDate }) =>
  `/api/groups/${groupId}/board?period=${period}&metric=${metric}&date=${startDate}`;
