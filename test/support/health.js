import { getRelativeDate } from './dates.js';
import { postRecord } from './records.js';

export const postHealthRecord = (user, horse, values) =>
  postRecord(user, 'health-records', {
    horseId: horse.id,
    kind: 'farrier',
    date: getRelativeDate(-30),
    ...values,
  });

export const FLU_BOOSTER = {
  kind: 'vaccination',
  disease: 'influenza',
  dose: 'booster',
};

export const AHS_SECOND_BOTTLE = {
  kind: 'vaccination',
  disease: 'ahs',
  dose: 'bottle_2',
};
