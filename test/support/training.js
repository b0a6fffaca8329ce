import { postRecord } from './records.js';

export const buildLungeLog = (horse, values) => ({
  horseId: horse.id,
  date: '2024-05-04',
  durationS: 1200,
  intervalS: 300,
  ...values,
});

export const postLungeLog = (user, horse, values) =>
  postRecord(user, 'lunge-logs', buildLungeLog(horse, values));

export const buildShowEntry = (horse, values) => ({
  horseId: horse.id,
  discipline: 'dressage',
  showName: 'Highveld Autumn Show',
  date: '2024-05-04',
  className: 'Novice',
  result: 'completed',
  ...values,
});

export const postShowEntry = (user, horse, values) =>
  postRecord(user, 'show-entries', buildShowEntry(horse, values));
