// A session is `{intervalS, totalS, firstRein, completedMs, resumedT}`.
// `resumedT` is null while paused; `completedMs` is the time run before it.
import { z } from 'zod';
import {
  defineDecimalField,
  defineEnumField,
  defineIdField,
} from '../fields.js';
import { defineIntervalField, MAX_DURATION_MIN } from './logs.js';

export const REINS = ['left', 'right'];

const planFieldsSchema = z.object({
  intervalS: defineIntervalField(),
  totalMin: defineDecimalField({
    min: 0,
    max: MAX_DURATION_MIN,
    unitPattern: /min\w*$/i,
  }),
  firstRein: defineEnumField(REINS),
});

const convertTotalToSeconds = schema =>
  schema
    .transform(({ totalMin, ...fields }) => ({
      ...fields,
      totalS: Math.round(totalMin * 60),
    }))
    .refine(({ intervalS, totalS }) => intervalS <= totalS, {
      path: ['totalMin'],
      error: 'shorter_than_interval',
    });

/** Takes `totalMin`; outputs `{intervalS, totalS, firstRein}`. */
export const lungePlanSchema = convertTotalToSeconds(planFieldsSchema);

/** A plan with its `horseId`. */
export const lungeSettingsSchema = convertTotalToSeconds(
  planFieldsSchema.extend({ horseId: defineIdField() }),
);

export const countIntervals = ({ intervalS, totalS }) =>
  Math.ceil(totalS / intervalS);

const getRein = ({ firstRein }, intervalIndex) =>
  REINS[(REINS.indexOf(firstRein) + intervalIndex) % REINS.length];

/** Returns the planned seconds on each rein as `{left, right}`. */
export const calculateReinSeconds = settings => {
  const { intervalS, totalS } = settings;
  const reinSeconds = { left: 0, right: 0 };
  for (let index = 0; index < countIntervals(settings); index++) {
    reinSeconds[getRein(settings, index)] += Math.min(
      intervalS,
      totalS - index * intervalS,
    );
  }
  return reinSeconds;
};

const getElapsedMs = ({ totalS, completedMs, resumedT }, nowT) =>
  Math.min(
    totalS * 1000,
    completedMs + (resumedT === null ? 0 : nowT - resumedT),
  );

export const pauseSession = (session, nowT) => ({
  ...session,
  completedMs: getElapsedMs(session, nowT),
  resumedT: null,
});

/** Times are whole seconds. The last interval ends with the session, so it may be shorter. */
export const getSessionProgress = (session, nowT) => {
  const { intervalS, totalS } = session;
  const elapsedS = Math.floor(getElapsedMs(session, nowT) / 1000);
  const intervalCount = countIntervals(session);
  const intervalIndex = Math.min(
    Math.floor(elapsedS / intervalS),
    intervalCount - 1,
  );
  const intervalEndS = Math.min((intervalIndex + 1) * intervalS, totalS);
  return {
    elapsedS,
    remainingS: totalS - elapsedS,
    intervalCount,
    intervalIndex,
    intervalDurationS: intervalEndS - intervalIndex * intervalS,
    intervalRemainingS: intervalEndS - elapsedS,
    rein: getRein(session, intervalIndex),
    isPaused: session.resumedT === null,
    isFinished: elapsedS === totalS,
  };
};
