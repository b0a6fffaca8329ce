import {
  getEndInstant,
  hasLessonStarted,
  lessonSlotType,
  seriesOptionsSchema,
  seriesUpdateSchema,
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

const requireCapacity = ({ bookedCount }, capacity) => {
  if (capacity < bookedCount) {
    throw new ApiError(
      409,
      'capacity_below_bookings',
      `capacity must be at least bookedCount (${bookedCount}).`,
    );
  }
};

/** `updates` are `{previous, slot}`. Notifies the pupils of those whose schedule changed. */
const publishUpdates = async (request, updates) => {
  const movedSlotIds = updates
    .filter(({ previous, slot }) =>
      SCHEDULE_FIELDS.some(field => slot[field] !== previous[field]),
    )
    .map(({ slot }) => slot.id);
  if (movedSlotIds.length > 0) {
    await consumeSchedulingQuota(request);
    const bookingIds = await listActiveBookingIds(
      request.transaction,
      movedSlotIds,
    );
    await notifyLessonChange(request, 'changed', bookingIds);
  }
  await publishChange(request);
};

/** Ignores an entry of `values.slots` that is neither this slot nor a later scheduled one. */
const updateSeries = async request => {
  const { transaction, context, user, id } = request;
  const { slots, ...details } = request.values;
  requireEditableSlot(request);
  const startsBySlotId = new Map(slots.map(slot => [slot.id, slot.startsAt]));
  const seriesSlotIds = [id, ...(await lockLaterSlots(transaction, id))];
  const previousSlots = await context.records.loadRecords(
    transaction,
    user.id,
    lessonSlotTable,
    seriesSlotIds.filter(slotId => startsBySlotId.has(slotId)),
  );
  const updates = previousSlots.map(previous => {
    requireCapacity(previous, details.capacity);
    const values = { ...details, startsAt: startsBySlotId.get(previous.id) };
    const slot = {
      ...values,
      id: previous.id,
      endsAt: getEndInstant(values),
      // The calendar attachment uses revision as its SEQUENCE.
      revision: previous.revision + 1,
    };
    return { previous, slot };
  });
  await lessonSlotTable.updateRows(
    transaction,
    updates.map(({ slot }) => slot),
  );
  await publishUpdates(request, updates);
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
    requireEditableSlot(request);
    requireCapacity(request.record, request.values.capacity);
    return { endsAt: getEndInstant(request.values) };
  },

  afterCreate: publishChange,

  afterUpdate: request =>
    publishUpdates(request, [
      { previous: request.previous, slot: request.record },
    ]),

  actions: {
    'update-series': { schema: seriesUpdateSchema, run: updateSeries },
    cancel: { schema: seriesOptionsSchema, run: cancelSlot },
    complete: { run: completeSlot },
    reopen: { run: request => updateStatus(request, 'scheduled') },
  },
};
