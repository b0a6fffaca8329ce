import { lungeLogType } from '@hoofspoor/shared/lunge/logs.js';
import { requireAssignableHorse } from '../access/horses.js';
import { requireSameUser } from '../access/users.js';
import { lungeLogTable } from '../queries/lunge.js';
import { emitTeamUpdate } from '../services/horseEvents.js';

const lungeLogResource = {
  type: lungeLogType,
  table: lungeLogTable,

  async prepareCreate(request) {
    await requireAssignableHorse(request, 'addRide');
    return { userId: request.user.id };
  },

  async prepareUpdate(request) {
    const { user, record } = request;
    requireSameUser(user, record.userId);
    await requireAssignableHorse(request, 'addRide');
  },

  prepareDelete: ({ user, record }) => requireSameUser(user, record.userId),

  afterCreate: emitTeamUpdate,
  afterUpdate: emitTeamUpdate,
  afterDelete: emitTeamUpdate,
};

export const lungeFeature = { resources: [lungeLogResource] };
