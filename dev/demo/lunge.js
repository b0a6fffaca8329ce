import { addDaysToDate, toSastDate } from '@hoofspoor/shared/dates.js';
import { range } from 'd3-array';
import { createRecord } from './createRecord.js';

const DAYS_AGO = range(1, 84, 9);

const SESSIONS = [
  {
    durationS: 1200,
    intervalS: 300,
    notes:
      'Stretched well after the transitions. Still falls in on the right rein.',
  },
  { durationS: 1080, intervalS: 180 },
  { durationS: 1440, intervalS: 240, notes: 'Trot poles on the circle.' },
  { durationS: 845, intervalS: 300, notes: 'Stopped early for the thunder.' },
];

export const seedLungeLogs = async ({ accounts, horses, context }) => {
  const today = toSastDate(context.now());
  for (const tier of ['free', 'basic', 'professional']) {
    for (const [index, daysAgo] of DAYS_AGO.entries()) {
      await createRecord(accounts[tier], 'lunge-logs', {
        horseId: horses[tier][0].id,
        date: addDaysToDate(today, -daysAgo),
        ...SESSIONS[index % SESSIONS.length],
      });
    }
  }
};
