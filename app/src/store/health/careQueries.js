import {
  healthRecordType,
  isHealthUnlocked,
} from '@hoofspoor/shared/health/records.js';
import { buildReminders } from '@hoofspoor/shared/health/reminders.js';
import { horseType } from '@hoofspoor/shared/horses.js';
import { index } from 'd3-array';
import { listLatestRecords } from '../records/latestRecords.js';

export const REMINDER_TOPICS = [healthRecordType, horseType];

/** Returns the latest health record of each series. */
export const listLatestCare = store =>
  listLatestRecords(store.database, healthRecordType, 'bySeries');

/** Returns the reminders of horses whose health is unlocked, each with `horseName`. */
export const listReminders = async ({ store, user, today }) => {
  const horses = await store.listRecords(horseType);
  const horsesById = index(
    horses.filter(horse => isHealthUnlocked(user, horse)),
    horse => horse.id,
  );
  return buildReminders(await listLatestCare(store), today)
    .filter(reminder => horsesById.has(reminder.horseId))
    .map(reminder => ({
      ...reminder,
      horseName: horsesById.get(reminder.horseId).name,
    }));
};
