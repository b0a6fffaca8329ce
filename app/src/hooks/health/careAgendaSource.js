import { healthRecordType } from '@hoofspoor/shared/health/records.js';
import { i18n } from '../../i18n/i18n.js';
import {
  listReminders,
  REMINDER_TOPICS,
} from '../../store/health/careQueries.js';
import { formatCareDetails, formatCareName } from '../../utils/careText.js';

const buildBaseItem = record => ({
  kind: 'care',
  horseId: record.horseId,
  screen: 'HealthRecord',
  params: { recordId: record.id },
});

const buildDueItem = ({ record, dueDate, state, isOverdue }) => ({
  ...buildBaseItem(record),
  id: `${record.id}:due`,
  date: dueDate,
  title: i18n.t('health:due.agendaTitle', { care: formatCareName(record) }),
  badge: isOverdue
    ? { label: i18n.t('health:groups.overdue'), tone: 'danger' }
    : undefined,
  isDone: state === 'done',
});

const buildLoggedItem = record => ({
  ...buildBaseItem(record),
  id: record.id,
  date: record.date,
  title: formatCareName(record),
  subtitle: formatCareDetails(record),
  isDone: true,
});

/** Care that is due, and care that was logged, between `firstDate` and `lastDate`. */
export const careAgendaSource = {
  topics: REMINDER_TOPICS,
  async loadItems({ store, user, today, firstDate, lastDate }) {
    const reminders = await listReminders({ store, user, today });
    const dueReminders = reminders.filter(
      ({ dueDate, state }) =>
        dueDate >= firstDate && dueDate <= lastDate && state !== 'dismissed',
    );
    const loggedRecords = await store.listRecords(healthRecordType, {
      index: 'byDate',
      from: firstDate,
      to: lastDate,
    });
    return [
      ...dueReminders.map(buildDueItem),
      ...loggedRecords.map(buildLoggedItem),
    ];
  },
};
