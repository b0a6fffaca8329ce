import {
  addDaysToDate,
  getWeekStart,
  toSastDate,
} from '@hoofspoor/shared/dates.js';
import { createRecord } from './createRecord.js';

const SHOW_NAMES = [
  'Midlands Riding Club Show',
  'Hillcrest Series',
  'Umgeni Valley Classic',
  'Karkloof Country Show',
];

/** A result is `[score, placing]` or an outcome. Results are oldest first. */
const SEASONS = [
  {
    horseIndex: 0,
    discipline: 'dressage',
    className: 'Elementary',
    weeksBetweenShows: 6,
    lastWeekOffset: 0,
    results: [
      [62.5, 9],
      [63.875, 7],
      [63.2, 8],
      [65.625, 5],
      [64.8, 6],
      [66.25, 3],
      [67.5, 2],
      [66.9, 4],
      [68.125, 2],
      [69.75, 1],
      'entered',
    ],
  },
  {
    horseIndex: 1,
    discipline: 'show_jumping',
    className: '1.10 m',
    weeksBetweenShows: 5,
    lastWeekOffset: 2,
    results: [
      [12, 17],
      [8, 14],
      [4, 9],
      'eliminated',
      [4, 7],
      [0, 3],
      'withdrawn',
      [0, 2],
      [4, 8],
      [0, 1],
      'entered',
    ],
  },
  {
    horseIndex: 1,
    discipline: 'eventing',
    className: '90 cm',
    weeksBetweenShows: 10,
    lastWeekOffset: -5,
    results: [[58.4, 12], 'retired', [41.2, 6], [34.8, 2]],
  },
];

const buildResultFields = result =>
  typeof result === 'string'
    ? { result }
    : {
        result: 'completed',
        score: result[0],
        placing: result[1],
        starterCount: result[1] + 9,
      };

export const seedShows = async ({ accounts, horses, context }) => {
  const sunday = addDaysToDate(getWeekStart(toSastDate(context.now())), 6);
  for (const {
    horseIndex,
    weeksBetweenShows,
    lastWeekOffset,
    results,
    ...values
  } of SEASONS) {
    for (const [index, result] of results.entries()) {
      const weekOffset =
        lastWeekOffset - (results.length - 1 - index) * weeksBetweenShows;
      await createRecord(accounts.professional, 'show-entries', {
        horseId: horses.professional[horseIndex].id,
        showName: SHOW_NAMES[Math.abs(weekOffset) % SHOW_NAMES.length],
        date: addDaysToDate(sunday, 7 * weekOffset),
        ...values,
        ...buildResultFields(result),
      });
    }
  }
};
