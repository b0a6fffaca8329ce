import {
  arenaBookingType,
  arenaType,
  findBookingTimeError,
} from '@hoofspoor/shared/arenas.js';
import { hasFeature } from '@hoofspoor/shared/tiers.js';
import { requireAssignableHorse } from '../access/horses.js';
import { managerHooks } from '../access/managerHooks.js';
import {
  requireManagerRole,
  requireStableManager,
  requireYardMember,
} from '../access/stables.js';
import { ApiError } from '../errors.js';
import {
  arenaBookingTable,
  arenaTable,
  listUpcomingBookings,
} from '../queries/arenas.js';
import { emitToYard } from '../services/stableEvents.js';
import { notifyBookingChanges } from '../services/stableNotices.js';

const SCHEDULE_FIELDS = ['arenaId', 'startsAt', 'endsAt'];

const publishChange = ({ transaction, context, record }) =>
  emitToYard(transaction, context, record.stableId);

const arenaResource = {
  type: arenaType,
  table: arenaTable,
  ...managerHooks,

  async prepareDelete(request) {
    const { transaction, context, id } = request;
    await managerHooks.prepareDelete(request);
    const bookings = await listUpcomingBookings(transaction, id, context.now());
    await notifyBookingChanges(request, bookings, 'arena_cancelled');
  },

  afterCreate: publishChange,
  afterUpdate: publishChange,
  afterDelete: publishChange,
};

/** Returns the arena of `request.values` if the user may reserve that time in it. */
const requireReservableArena = async request => {
  const { transaction, context, user, values } = request;
  // Concurrent inserts that violate an exclusion constraint can deadlock, so they take turns.
  await arenaTable.lockRow(transaction, values.arenaId);
  const arena = await context.records.requireRecord(
    transaction,
    user.id,
    arenaTable,
    values.arenaId,
  );
  const stable = await requireYardMember(request, arena.stableId);
  if (values.kind === 'block') {
    await requireStableManager(request, stable.id);
  } else if (!hasFeature(stable.ownerTier, 'stable')) {
    throw new ApiError(
      403,
      'yard_bookings_closed',
      'The stable\'s owner lacks the feature "stable".',
    );
  }
  const errorCode = findBookingTimeError(values, arena, context.now());
  if (errorCode) {
    throw new ApiError(
      409,
      errorCode,
      'startsAt and endsAt must be within opening hours, today or later.',
    );
  }
  return arena;
};

const bookingResource = {
  type: arenaBookingType,
  table: arenaBookingTable,
  immutableFields: ['kind'],

  async prepareCreate(request) {
    const { user, values } = request;
    const { stableId } = await requireReservableArena(request);
    await requireAssignableHorse(request, 'view');
    return { stableId, userId: values.kind === 'block' ? null : user.id };
  },

  async prepareUpdate(request) {
    const { user, record } = request;
    if (record.userId !== user.id) {
      await requireStableManager(request, record.stableId);
    }
    await requireReservableArena(request);
    await requireAssignableHorse(request, 'view');
  },

  async prepareDelete(request) {
    const { user, record } = request;
    if (record.userId !== user.id) {
      await requireManagerRole(request, record.stableId);
    }
  },

  async afterCreate(request) {
    await notifyBookingChanges(request, [request.record], 'arena_booked');
    await publishChange(request);
  },

  async afterUpdate(request) {
    const { record, previous } = request;
    if (SCHEDULE_FIELDS.some(field => record[field] !== previous[field])) {
      await notifyBookingChanges(request, [record], 'arena_moved');
    }
    await publishChange(request);
  },

  async afterDelete(request) {
    await notifyBookingChanges(request, [request.record], 'arena_cancelled');
    await publishChange(request);
  },
};

export const arenasFeature = {
  resources: [arenaResource, bookingResource],
  constraintErrors: { arena_bookings_no_overlap: 'arena_taken' },
};
