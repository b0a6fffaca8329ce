import { z } from 'zod';
import {
  defineBooleanField,
  defineIdField,
  defineListField,
  defineOptionalField,
  defineTextField,
} from './fields.js';
import { defineRecordType } from './recordType.js';

export const MAX_TASK_COUNT = 12;

const taskSchema = z.object({
  id: defineIdField(),
  text: defineTextField(300),
  exerciseId: defineOptionalField(defineTextField(80)),
});

export const listOpenTasks = ({ homework, doneTaskIds }) =>
  homework.filter(task => !doneTaskIds.includes(task.id));

/**
 * Only its coach and its rider receive a report. The server adds `isViewerCoach`
 * and `doneTaskIds`, which is separate from `homework` so that a rider's tick
 * never conflicts with a coach's edit.
 */
export const lessonReportType = defineRecordType({
  name: 'lesson-reports',
  schema: z.object({
    bookingId: defineIdField(),
    summary: defineTextField(4000),
    homework: defineListField(taskSchema, MAX_TASK_COUNT),
  }),
  indexes: {
    byBooking: report => [report.bookingId],
    withOpenTasks: report =>
      !report.isViewerCoach && listOpenTasks(report).length > 0
        ? [report.createdAt]
        : null,
  },
});

export const taskStateSchema = z.object({
  taskId: defineIdField(),
  isDone: defineBooleanField(),
});

/** Returns `doneTaskIds` with the state of one task applied. */
export const applyTaskState = (doneTaskIds, { taskId, isDone }) => {
  const otherIds = doneTaskIds.filter(id => id !== taskId);
  return isDone ? [...otherIds, taskId] : otherIds;
};
