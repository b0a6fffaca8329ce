import { addDaysToDate, toSastDate } from '@hoofspoor/shared/dates.js';
import { postRecord } from './records.js';

/** Returns the South African date that is `dayCount` days from now. */
export const getRelativeDate = dayCount =>
  addDaysToDate(toSastDate(Date.now()), dayCount);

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
