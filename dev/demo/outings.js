import { addDaysToDate, toSastDate } from '@hoofspoor/shared/dates.js';
import { createRecord } from './createRecord.js';

const ALL_YES = {
  riderTraining: 'yes',
  horseTraining: 'yes',
  riderConfidence: 'yes',
  horseConfidence: 'yes',
};

const OUTINGS = [
  {
    tier: 'basic',
    horseIndex: 0,
    dayCount: 2,
    type: 'dressage',
    venue: 'Kyalami Park',
    answers: {
      ...ALL_YES,
      riderConfidence: 'unsure',
      horseConfidence: 'unsure',
    },
  },
  {
    tier: 'basic',
    horseIndex: 2,
    dayCount: 36,
    type: 'endurance',
    venue: 'Parys',
    answers: { ...ALL_YES, horseTraining: 'no', horseConfidence: 'unsure' },
  },
  {
    tier: 'basic',
    horseIndex: 1,
    dayCount: -26,
    type: 'other',
    venue: 'Magaliesberg outride',
    answers: ALL_YES,
  },
  {
    tier: 'professional',
    horseIndex: 1,
    dayCount: 9,
    type: 'show_jumping',
    venue: 'Shongweni',
    answers: ALL_YES,
  },
];

export const seedOutings = async ({ accounts, horses, context }) => {
  const today = toSastDate(context.now());
  for (const { tier, horseIndex, dayCount, ...values } of OUTINGS) {
    const outing = await createRecord(accounts[tier], 'outings', {
      horseId: horses[tier][horseIndex].id,
      date: addDaysToDate(today, dayCount),
      ...values,
    });
    await createRecord(accounts[tier], 'packing-items', {
      outingId: outing.id,
      category: 'horse',
      label: 'Carrots',
      isChecked: true,
    });
  }
};
