import {
  applyTaskState,
  lessonReportType,
  taskStateSchema,
} from '@hoofspoor/shared/lessonReports.js';
import { requireFeature, requireSameUser } from '../access/users.js';
import { lessonBookingTable, lessonReportTable } from '../queries/lessons.js';
import {
  emitLessonUpdate,
  notifyNewReport,
} from '../services/lessonNotices.js';

const publishChange = request =>
  emitLessonUpdate(request, [request.record.coachId, request.record.riderId]);

const requireCoach = (user, { coachId }) => {
  requireSameUser(user, coachId);
  requireFeature(user, 'coaching');
};

// The coach may also set it, for a pupil without an account.
const setTaskState = async request => {
  const { transaction, id, record, values } = request;
  // The coach may have removed the task while this write was queued.
  if (!record.homework.some(task => task.id === values.taskId)) {
    return;
  }
  await lessonReportTable.updateRow(transaction, id, {
    doneTaskIds: applyTaskState(record.doneTaskIds, values),
  });
  publishChange(request);
};

export const lessonReportResource = {
  type: lessonReportType,
  table: lessonReportTable,
  immutableFields: ['bookingId'],

  async prepareCreate({ transaction, context, user, values }) {
    const booking = await context.records.requireRecord(
      transaction,
      user.id,
      lessonBookingTable,
      values.bookingId,
    );
    requireCoach(user, booking);
  },

  prepareUpdate: ({ user, record }) => requireCoach(user, record),
  prepareDelete: ({ user, record }) => requireSameUser(user, record.coachId),

  async afterCreate(request) {
    await notifyNewReport(request, request.record);
    publishChange(request);
  },

  afterUpdate: publishChange,
  afterDelete: publishChange,

  actions: { 'task-state': { schema: taskStateSchema, run: setTaskState } },
};
