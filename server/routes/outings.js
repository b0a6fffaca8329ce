import {
  calculateReadinessScore,
  outingType,
} from '@hoofspoor/shared/outings.js';
import { packingItemType } from '@hoofspoor/shared/packing.js';
import { requireAssignableHorse } from '../access/horses.js';
import { requireFeature } from '../access/users.js';
import { outingTable, packingItemTable } from '../queries/outings.js';
import { emitUserEvent } from '../services/userEvents.js';

// These records are visible only to their owner, who may delete them on any tier.
const allowDelete = () => {};

/** Two phones often pack together, so each sees the other's change at once. */
const emitPackingUpdate = ({ transaction, context, user, record }) =>
  emitUserEvent(transaction, context, [user.id], 'packing:update', {
    outingId: record.outingId,
  });

const outingResource = {
  type: outingType,
  table: outingTable,

  async prepareCreate(request) {
    const { user, values } = request;
    requireFeature(user, 'outings');
    await requireAssignableHorse(request, 'view');
    return { userId: user.id, score: calculateReadinessScore(values.answers) };
  },

  async prepareUpdate(request) {
    const { user, values } = request;
    requireFeature(user, 'outings');
    await requireAssignableHorse(request, 'view');
    return { score: calculateReadinessScore(values.answers) };
  },

  prepareDelete: allowDelete,
};

const packingItemResource = {
  type: packingItemType,
  table: packingItemTable,
  immutableFields: ['outingId', 'templateKey'],

  async prepareCreate({ transaction, context, user, values }) {
    requireFeature(user, 'outings');
    await context.records.requireRecord(
      transaction,
      user.id,
      outingTable,
      values.outingId,
    );
  },

  prepareUpdate: ({ user }) => requireFeature(user, 'outings'),
  prepareDelete: allowDelete,

  afterCreate: emitPackingUpdate,
  afterUpdate: emitPackingUpdate,
  afterDelete: emitPackingUpdate,
};

export const outingsFeature = {
  resources: [outingResource, packingItemResource],
};
