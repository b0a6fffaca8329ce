import { horseType } from '@hoofspoor/shared/horses.js';
import {
  requireHorseCapacity,
  requireHorsePermission,
} from '../access/horses.js';
import { HORSE_SCOPES_QUERY, horseTable } from '../queries/horses.js';
import { emitHorseUpdate } from '../services/horseEvents.js';
import { resyncOwnedHorses } from '../services/horseOwnership.js';

const horseResource = {
  type: horseType,
  table: horseTable,

  async prepareCreate({ transaction, user }) {
    await requireHorseCapacity(transaction, user);
    return { ownerId: user.id };
  },

  async prepareUpdate(request) {
    await requireHorsePermission(request, request.id, 'editProfile');
    await emitHorseUpdate(request.transaction, request.context, request.id);
  },

  async prepareDelete(request) {
    await requireHorsePermission(request, request.id, 'delete');
    await emitHorseUpdate(request.transaction, request.context, request.id);
  },

  async afterDelete({ transaction, user }) {
    // On a paid tier no horse is read-only, whatever their number.
    if (user.tier === 'free') {
      await resyncOwnedHorses(transaction, user.id);
    }
  },
};

export const horsesFeature = {
  resources: [horseResource],
  scopeQueries: [HORSE_SCOPES_QUERY],
};
