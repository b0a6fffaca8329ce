import { healthRecordType } from '@hoofspoor/shared/health/records.js';
import { isReminderOpen } from '@hoofspoor/shared/health/reminders.js';
import {
  listReminders,
  REMINDER_TOPICS,
} from '../../store/health/careQueries.js';
import { useCurrentUser } from '../account/useAccount.js';
import { useRecordActions } from '../data/useRecordActions.js';
import { useStoreQuery } from '../data/useStoreQuery.js';
import { useToday } from '../useToday.js';

const NO_REMINDERS = [];

/** All reminders by due date: `{id, horseId, horseName, dueDate, state, isOverdue, record}`. */
export const useReminders = () => {
  const user = useCurrentUser();
  const today = useToday();
  const { data, isLoading } = useStoreQuery({
    key: ['reminders', user.tier, today],
    topics: REMINDER_TOPICS,
    load: store => listReminders({ store, user, today }),
  });
  return { reminders: data ?? NO_REMINDERS, isLoading };
};

/** Groups the reminders of `horseIds`, or of every horse, by urgency. */
export const useDueCare = horseIds => {
  const { reminders, isLoading } = useReminders();
  const selected = reminders.filter(
    ({ horseId }) => !horseIds || horseIds.includes(horseId),
  );
  const open = selected.filter(isReminderOpen);
  return {
    open,
    overdue: open.filter(({ isOverdue }) => isOverdue),
    dueSoon: open.filter(
      ({ state, isOverdue }) => state === 'sent' && !isOverdue,
    ),
    dueLater: open.filter(({ state }) => state === 'scheduled'),
    closed: selected.filter(reminder => !isReminderOpen(reminder)),
    isLoading,
  };
};

/** Returns `(reminder, state)`, which queues a change to scheduled, done or dismissed. */
export const useSetReminderState = () => {
  const { runAction } = useRecordActions(healthRecordType);
  return ({ record, dueDate }, state) =>
    runAction(record, 'set-reminder-state', {
      body: { state, dueDate },
      localFields: { reminderState: state },
    });
};
