import assert from 'node:assert/strict';
import { test } from 'node:test';
import { healthRecordType } from '@hoofspoor/shared/health/records.js';
import { horseType } from '@hoofspoor/shared/horses.js';
import { listReminders } from '../../app/src/store/health/careQueries.js';
import { getRelativeDate } from '../support/dates.js';
import {
  AHS_SECOND_BOTTLE,
  FLU_BOOSTER,
  postHealthRecord,
} from '../support/health.js';
import { postHorse } from '../support/records.js';
import { setUpStoreSuite } from '../support/storeSuite.js';

const suite = setUpStoreSuite();

/** Syncs one horse with a record for each of `entries`, then goes offline. */
const openOfflinePhone = async entries => {
  const { user, phone } = await suite.createUserWithPhone();
  const horse = await postHorse(user);
  const records = [];
  for (const entry of entries) {
    records.push(await postHealthRecord(user, horse, entry));
  }
  await phone.sync();
  phone.network.mode = 'offline';
  const { store } = phone;

  return {
    store,
    horse,
    records,
    addRecord: values =>
      store.createRecord(
        healthRecordType,
        {
          horseId: horse.id,
          kind: 'farrier',
          date: getRelativeDate(0),
          ...values,
        },
        { localFields: { reminderState: 'scheduled' } },
      ),
    async listDueDates() {
      const today = getRelativeDate(0);
      const reminders = await listReminders({ store, user: user.user, today });
      return reminders.map(reminder => reminder.dueDate);
    },
  };
};

test('a flu vaccination closes the flu reminder and keeps the AHS reminder', async () => {
  const { addRecord, listDueDates } = await openOfflinePhone([
    { ...AHS_SECOND_BOTTLE, nextDue: getRelativeDate(5) },
    { ...FLU_BOOSTER, nextDue: getRelativeDate(6) },
  ]);

  await addRecord({ ...FLU_BOOSTER, nextDue: null });

  assert.deepEqual(await listDueDates(), [getRelativeDate(5)]);
});

test('a backdated record does not replace the current reminder', async () => {
  const { addRecord, listDueDates } = await openOfflinePhone([
    { nextDue: getRelativeDate(12) },
  ]);

  await addRecord({
    date: getRelativeDate(-72),
    nextDue: getRelativeDate(-30),
  });

  assert.deepEqual(await listDueDates(), [getRelativeDate(12)]);
});

test('deleting the latest record reopens the previous reminder', async () => {
  const { store, records, listDueDates } = await openOfflinePhone([
    { nextDue: getRelativeDate(12) },
    { date: getRelativeDate(0), nextDue: getRelativeDate(42) },
  ]);

  await store.deleteRecord(healthRecordType, records[1]);

  assert.deepEqual(await listDueDates(), [getRelativeDate(12)]);
});

test('deleting a horse removes its reminders', async () => {
  const { store, horse, listDueDates } = await openOfflinePhone([
    { nextDue: getRelativeDate(12) },
  ]);

  await store.deleteRecord(horseType, horse);

  assert.deepEqual(await listDueDates(), []);
});

test('other vaccinations form one series for each name, ignoring case and spaces', async () => {
  const other = { kind: 'vaccination', disease: 'other', dose: 'booster' };
  const { listDueDates } = await openOfflinePhone([
    { ...other, product: 'Botu Vax', nextDue: getRelativeDate(1) },
    { ...other, product: 'Botuvax Plus é', nextDue: getRelativeDate(2) },
    { ...other, product: 'botuvax', nextDue: getRelativeDate(3) },
  ]);

  assert.deepEqual(await listDueDates(), [2, 3].map(getRelativeDate));
});
