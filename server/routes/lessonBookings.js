import {
  lessonBookingType,
  seriesOptionsSchema,
} from '@hoofspoor/shared/lessons.js';
import { requireAssignableHorse } from '../access/horses.js';
import {
  consumeSchedulingQuota,
  requireBookableSlot,
  requireNotStarted,
} from '../access/lessons.js';
import { requireFeature } from '../access/users.js';
import { parseInput } from '../errors.js';
import {
  cancelPupilBookings,
  copyBookingToSlots,
  lessonBookingTable,
  lockLaterSlots,
} from '../queries/lessons.js';
import {
  emitDiaryUpdate,
  notifyLessonChange,
} from '../services/lessonNotices.js';

const publishChange = request =>
  emitDiaryUpdate(request, request.record.coachId);

/** Returns the ids of the bookings that a coach's `includesLaterSlots` added. */
const bookLaterSlots = async ({ transaction, body, record }) => {
  const { includesLaterSlots } = parseInput(seriesOptionsSchema, body);
  if (!includesLaterSlots || !record.isViewerCoach) {
    return [];
  }
  const slotIds = await lockLaterSlots(transaction, record.slotId);
  return copyBookingToSlots(transaction, record.id, slotIds);
};

const cancelBooking = async request => {
  const { transaction, record, values } = request;
  if (record.isCancelled) {
    return;
  }
  if (!record.isViewerCoach) {
    requireNotStarted(request, record);
  }
  const laterSlotIds = values.includesLaterSlots
    ? await lockLaterSlots(transaction, record.slotId)
    : [];
  const bookingIds = await cancelPupilBookings(transaction, record.pupilId, [
    record.slotId,
    ...laterSlotIds,
  ]);
  await notifyLessonChange(request, 'cancelled', bookingIds);
  await publishChange(request);
};

export const lessonBookingResource = {
  type: lessonBookingType,
  table: lessonBookingTable,
  immutableFields: ['slotId', 'riderId', 'guestId'],

  async prepareCreate(request) {
    const { coachId } = await requireBookableSlot(request);
    await requireAssignableHorse(request, 'view');
    await consumeSchedulingQuota(request);
    return { coachId };
  },

  async prepareUpdate(request) {
    const { user, record } = request;
    if (record.isViewerCoach) {
      requireFeature(user, 'coaching');
    }
    await requireAssignableHorse(request, 'view');
  },

  async afterCreate(request) {
    const laterIds = await bookLaterSlots(request);
    await notifyLessonChange(request, 'booked', [request.id, ...laterIds]);
    await publishChange(request);
  },

  afterUpdate: publishChange,

  actions: { cancel: { schema: seriesOptionsSchema, run: cancelBooking } },
};
