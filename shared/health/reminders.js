import { groups, sort } from 'd3-array';
import { z } from 'zod';
import { addDaysToDate, toLocalInstant } from '../dates.js';
import { defineDateField, defineEnumField } from '../fields.js';

export const DUE_SOON_DAYS = 7;
const ALERT_TIME = '08:00';
const ALERT_LEAD_DAYS = [DUE_SOON_DAYS, 1];

// Android allows 50 scheduled notifications and iOS 64; other features need a few.
const MAX_SCHEDULED_ALERTS = 45;

/** `dueDate` identifies the reminder that the user saw when choosing `state`. */
export const reminderChangeSchema = z.object({
  state: defineEnumField(['scheduled', 'done', 'dismissed']),
  dueDate: defineDateField(),
});

/** `record` must be the latest of its series. */
export const hasOpenReminder = record =>
  Boolean(record?.nextDue) && record.reminderState === 'scheduled';

/**
 * Derives the reminders of `latestRecords`, the latest record of each series,
 * by due date. An open reminder is 'sent' from the day of its first alert.
 */
export const buildReminders = (latestRecords, today) => {
  const lastSentDueDate = addDaysToDate(today, DUE_SOON_DAYS);
  const getState = ({ reminderState, nextDue }) =>
    reminderState === 'scheduled' && nextDue <= lastSentDueDate
      ? 'sent'
      : reminderState;

  const reminders = latestRecords
    .filter(record => record.nextDue)
    .map(record => ({
      id: record.id,
      horseId: record.horseId,
      dueDate: record.nextDue,
      state: getState(record),
      isOverdue: hasOpenReminder(record) && record.nextDue < today,
      record,
    }));
  return sort(reminders, reminder => reminder.dueDate);
};

export const isReminderOpen = ({ state }) =>
  state === 'scheduled' || state === 'sent';

/**
 * Returns the nearest future alerts as `{date, fireAt, reminders}`: one for each
 * morning, with `fireAt` in epoch milliseconds for the phone's current time zone.
 */
export const planAlerts = (reminders, nowMs) => {
  const occurrences = reminders.filter(isReminderOpen).flatMap(reminder =>
    ALERT_LEAD_DAYS.map(leadDays => ({
      date: addDaysToDate(reminder.dueDate, -leadDays),
      reminder,
    })),
  );
  const alerts = groups(occurrences, occurrence => occurrence.date).map(
    ([date, dayOccurrences]) => ({
      date,
      fireAt: Date.parse(toLocalInstant(date, ALERT_TIME)),
      reminders: dayOccurrences.map(occurrence => occurrence.reminder),
    }),
  );
  return sort(alerts, alert => alert.fireAt)
    .filter(alert => alert.fireAt > nowMs)
    .slice(0, MAX_SCHEDULED_ALERTS);
};
