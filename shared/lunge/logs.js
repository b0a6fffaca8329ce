import { z } from 'zod';
import {
  defineIdField,
  defineIntegerField,
  defineNotesField,
  defineOptionalField,
  definePastDateField,
} from '../fields.js';
import { defineRecordType } from '../recordType.js';

export const MIN_INTERVAL_S = 10;
export const MAX_INTERVAL_S = 600;
export const MAX_DURATION_MIN = 60;

export const defineIntervalField = () =>
  defineIntegerField({ min: MIN_INTERVAL_S, max: MAX_INTERVAL_S });

const logDetailsSchema = z.object({
  horseId: defineIdField(),
  date: definePastDateField('future_lunge_log'),
  intervalS: defineOptionalField(defineIntervalField()),
  notes: defineNotesField(),
});

export const lungeLogType = defineRecordType({
  name: 'lunge-logs',
  schema: logDetailsSchema.extend({
    durationS: defineIntegerField({ min: 1, max: MAX_DURATION_MIN * 60 }),
  }),
  indexes: {
    byDate: log => [log.date, log.createdAt],
    byHorse: log => [log.horseId, log.date, log.createdAt],
  },
});

/** Takes `minutes` and `seconds`; outputs log fields. */
export const lungeLogFormSchema = logDetailsSchema
  .extend({
    minutes: defineOptionalField(
      defineIntegerField({ min: 0, max: MAX_DURATION_MIN }),
    ),
    seconds: defineOptionalField(defineIntegerField({ min: 0, max: 59 })),
  })
  .transform(({ minutes, seconds, ...details }) => ({
    ...details,
    durationS: (minutes ?? 0) * 60 + (seconds ?? 0),
  }))
  .refine(log => log.durationS > 0, { path: ['minutes'], error: 'required' })
  .refine(log => log.durationS <= MAX_DURATION_MIN * 60, {
    path: ['minutes'],
    error: `lunge_too_long:${MAX_DURATION_MIN}`,
  });
