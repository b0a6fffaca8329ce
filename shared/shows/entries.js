import { z } from 'zod';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineIntegerField,
  isPastDate,
  defineNotesField,
  defineOptionalField,
  defineTextField,
} from '../fields.js';
import { defineRecordType } from '../recordType.js';
import {
  getScoreRankKey,
  hasScores,
  isPossibleScore,
  defineScoreField,
} from './scores.js';

export const DISCIPLINES = [
  'dressage',
  'show_jumping',
  'eventing',
  'endurance',
  'other',
];
export const SHOW_RESULTS = [
  'entered',
  'completed',
  'eliminated',
  'retired',
  'withdrawn',
];

const STARTED_RESULTS = ['completed', 'eliminated', 'retired'];
const MAX_STARTER_COUNT = 999;

export const hasStarted = entry => STARTED_RESULTS.includes(entry.result);

const clearInapplicableFields = entry => {
  if (entry.result !== 'completed') {
    return { ...entry, score: null, placing: null, starterCount: null };
  }
  return hasScores(entry.discipline) ? entry : { ...entry, score: null };
};

const validateResult = (entry, context) => {
  const addIssue = (field, message) =>
    context.addIssue({ code: 'custom', path: [field], message });
  if (entry.score !== null && !isPossibleScore(entry)) {
    addIssue('score', `invalid_${entry.discipline}_score`);
  }
  if (entry.starterCount !== null && entry.placing > entry.starterCount) {
    addIssue('placing', `placing_exceeds_starters:${entry.starterCount}`);
  }
  if (hasStarted(entry) && !isPastDate(entry.date)) {
    addIssue('result', 'future_show_result');
  }
};

const defineCountField = () =>
  defineOptionalField(defineIntegerField({ min: 1, max: MAX_STARTER_COUNT }));

const getRankParts = (entry, prefix) =>
  entry.score === null ? null : [...prefix, getScoreRankKey(entry), entry.date];

export const showEntryType = defineRecordType({
  name: 'show-entries',
  schema: z
    .object({
      horseId: defineIdField(),
      discipline: defineEnumField(DISCIPLINES),
      showName: defineTextField(80),
      date: defineDateField(),
      className: defineTextField(60),
      result: defineEnumField(SHOW_RESULTS).default('entered'),
      score: defineOptionalField(defineScoreField()),
      placing: defineCountField(),
      starterCount: defineCountField(),
      notes: defineNotesField(),
    })
    .overwrite(clearInapplicableFields)
    .superRefine(validateResult),
  indexes: {
    byDate: entry => [entry.date, entry.createdAt],
    byHorse: entry => [entry.horseId, entry.date, entry.createdAt],
    byScore: entry => getRankParts(entry, [entry.discipline]),
    byHorseScore: entry =>
      getRankParts(entry, [entry.horseId, entry.discipline]),
  },
});

/** Ignores text left in the fields that the form hides. */
export const showEntryFormSchema = z.preprocess(
  clearInapplicableFields,
  showEntryType.schema,
);
