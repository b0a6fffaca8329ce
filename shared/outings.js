import { sum } from 'd3-array';
import { z } from 'zod';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineTextField,
} from './fields.js';
import { defineRecordType } from './recordType.js';

export const OUTING_TYPES = [
  'show_jumping',
  'eventing',
  'dressage',
  'endurance',
  'other',
];

export const READINESS_QUESTIONS = [
  'riderTraining',
  'horseTraining',
  'riderConfidence',
  'horseConfidence',
];

const POINTS_BY_ANSWER = { yes: 2, unsure: 1, no: 0 };

export const READINESS_ANSWERS = Object.keys(POINTS_BY_ANSWER);
export const MAX_READINESS_SCORE =
  READINESS_QUESTIONS.length * POINTS_BY_ANSWER.yes;

const READINESS_CATEGORIES = [
  { name: 'ready', minScore: 7 },
  { name: 'nearly_ready', minScore: 4 },
  { name: 'not_ready', minScore: 0 },
];

export const calculateReadinessScore = answers =>
  sum(READINESS_QUESTIONS, question => POINTS_BY_ANSWER[answers[question]]);

export const getReadinessCategory = score =>
  READINESS_CATEGORIES.find(({ minScore }) => score >= minScore).name;

export const outingType = defineRecordType({
  name: 'outings',
  schema: z.object({
    horseId: defineIdField(),
    type: defineEnumField(OUTING_TYPES),
    date: defineDateField(),
    venue: defineTextField(80),
    answers: z.object(
      Object.fromEntries(
        READINESS_QUESTIONS.map(question => [
          question,
          defineEnumField(READINESS_ANSWERS),
        ]),
      ),
      'required',
    ),
  }),
  indexes: { byDate: outing => [outing.date] },
});
