import { hasLessonStarted } from '@hoofspoor/shared/lessons.js';
import { hasFeature } from '@hoofspoor/shared/tiers.js';
import { ApiError } from '../errors.js';
import {
  guestPupilTable,
  listGroupCoaches,
  lockSlot,
} from '../queries/lessons.js';
import { requireContacts } from './groups.js';
import { requireFeature, requireSameUser } from './users.js';

// Each booking or rescheduling sends mail to another person.
const SCHEDULING_QUOTA = {
  name: 'lesson-scheduling',
  limit: 300,
  windowS: 24 * 60 * 60,
  errorCode: 'lesson_quota_exceeded',
};

export const consumeSchedulingQuota = ({ context, user }) =>
  context.rateLimits.consume(SCHEDULING_QUOTA, user.id);

/** Lists the coaches whose open slots `user` may see. */
export const listVisibleCoaches = async ({
  context,
  user,
  transaction = context.database,
}) => {
  const coaches = await listGroupCoaches(transaction, user.id, context.now());
  return coaches.filter(coach => hasFeature(coach.tier, 'coaching'));
};

export const requireNotStarted = ({ context }, lesson) => {
  if (hasLessonStarted(lesson, context.now())) {
    throw new ApiError(409, 'lesson_started', 'startsAt is in the past.');
  }
};

const createUnavailableError = () =>
  new ApiError(
    404,
    'lesson_unavailable',
    'slotId is not a scheduled slot of a coach visible to the caller.',
  );

const requireCoachBookingAccess = async request => {
  const { transaction, context, user, values } = request;
  requireFeature(user, 'coaching');
  if (values.riderId) {
    await requireContacts(request, [values.riderId]);
  } else {
    await context.records.requireRecord(
      transaction,
      user.id,
      guestPupilTable,
      values.guestId,
    );
  }
};

const requireRiderBookingAccess = async (request, slot) => {
  const { user, values } = request;
  const coaches = await listVisibleCoaches(request);
  if (!coaches.some(coach => coach.id === slot.coachId)) {
    throw createUnavailableError();
  }
  requireFeature(user, 'lessonBooking');
  requireSameUser(user, values.riderId);
  requireNotStarted(request, slot);
};

/** Locks and returns the slot of `request.values`. A constraint enforces its capacity. */
export const requireBookableSlot = async request => {
  const slot = await lockSlot(request.transaction, request.values.slotId);
  if (!slot || slot.status === 'cancelled') {
    throw createUnavailableError();
  }
  if (slot.coachId === request.user.id) {
    await requireCoachBookingAccess(request);
  } else {
    await requireRiderBookingAccess(request, slot);
  }
  return slot;
};
