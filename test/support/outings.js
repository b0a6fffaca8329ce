import { getRelativeDate } from './dates.js';
import { postRecord } from './records.js';

export const buildAnswers = (
  riderTraining,
  horseTraining,
  riderConfidence,
  horseConfidence,
) => ({ riderTraining, horseTraining, riderConfidence, horseConfidence });

export const buildOuting = (horse, values) => ({
  horseId: horse.id,
  type: 'dressage',
  date: getRelativeDate(0),
  venue: 'Kyalami Park',
  answers: buildAnswers('yes', 'yes', 'unsure', 'no'),
  ...values,
});

export const postOuting = (user, horse, values) =>
  postRecord(user, 'outings', buildOuting(horse, values));
