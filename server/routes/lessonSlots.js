import {
  getEndInstant,
  hasLessonStarted,
  lessonSlotType,
  seriesOptionsSchema,
} from '@hoofspoor/shared/lessons.js';
import { consumeSchedulingQuota } from '../access/lessons.js';
import { requireFeature } from '../access/users.js';
import { ApiError } from '../errors.js';
import {
  cancelSlots,
  lessonSlotTable,
  listActiveBookingIds,
  lockLaterSlots,
} from '../queries/lessons.js';
import {
  emitDiaryUpdate,
  notifyLessonChange,
} from '../services/lessonNotices.js';

const SCHEDULE_FIELDS = ['startsAt', 'durationMin', 'venue'];

const publishChange = request => emitDiaryUpdate(request, request.user.id);

const requireEditableSlot = ({ user, record }) => {
  requireFeature(user, 'coaching');
  if (record.status === 'cancelled') {
    throw new ApiError(409, 'lesson_unavailable', 'The slot is cancelled.');
  }
};

const updateStatus = async (request, status) => {
  requireEditableSlot(request);
  await lessonSlotTable.updateRow(request.transaction, request.id, { status });
  await publishChange(request);
};

const completeSlot = async request => {
  if (!hasLessonStarted(request.record, request.context.now())) {
    throw new ApiError(409, 'lesson_not_started', 'startsAt is in the future.');
  }
  await updateStatus(request, 'completed');
};

// Needs no tier, so that a coach can still cancel after a downgrade.
const cancelSlot = async request => {
  const { transaction, id, values } = request;
  const laterSlotIds = values.includesLaterSlots
    ? await lockLaterSlots(transaction, id)
    : [];
  const bookingIds = await cancelSlots(transaction, [id, ...laterSlotIds]);
  await notifyLessonChange(request, 'cancelled', bookingIds);
  await publishChange(request);
};

// A slot is visible only to its coach, so the hooks need no ownership check.
export const lessonSlotResource = {
  type: lessonSlotType,
  table: lessonSlotTable,
  immutableFields: ['seriesId'],

  prepareCreate({ user, values }) {
    requireFeature(user, 'coaching');
    return { coachId: user.id, endsAt: getEndInstant(values) };
  },

  prepareUpdate(request) {
    const { record, values } = request;
    requireEditableSlot(request);
    if (values.capacity < record.bookedCount) {
      throw new ApiError(
        409,
        'capacity_below_bookings',
        `capacity must be at least bookedCount (${record.bookedCount}).`,
      );
    }
    return { endsAt: getEndInstant(values) };
  },

  afterCreate: publishChange,

  async afterUpdate(request) {
    const { transaction, id, record, previous } = request;
    if (SCHEDULE_FIELDS.some(field => record[field] !== previous[field])) {
      await consumeSchedulingQuota(request);
      const bookingIds = await listActiveBookingIds(transaction, id);
      await notifyLessonChange(request, 'changed', bookingIds);
    }
    await publishChange(request);
  },

  actions: {
    cancel: { schema: seriesOptionsSchema, run: cancelSlot },
    complete: { run: completeSlot },
    reopen: { run: request => updateStatus(request, 'scheduled') },
  },
};
