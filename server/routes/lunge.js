import { lungeLogType } from '@hoofspoor/shared/lunge/logs.js';
import { requireHorsePermission } from '../access/horses.js';
import { requireSameUser } from '../access/users.js';
import { lungeLogTable } from '../queries/lunge.js';
import { emitHorseUpdate } from '../services/horseEvents.js';

const emitLogUpdate = async ({
  transaction,
  context,
  record,
  previous = record,
}) => {
  for (const horseId of new Set([previous.horseId, record.horseId])) {
    await emitHorseUpdate(transaction, context, horseId);
  }
};

const lungeLogResource = {
  type: lungeLogType,
  table: lungeLogTable,

  async prepareCreate(request) {
    await requireHorsePermission(request, request.values.horseId, 'addRide');
    return { userId: request.user.id };
  },

  async prepareUpdate(request) {
    const { user, record, values } = request;
    requireSameUser(user, record.userId);
    if (values.horseId !== record.horseId) {
      await requireHorsePermission(request, values.horseId, 'addRide');
    }
  },

  prepareDelete: ({ user, record }) => requireSameUser(user, record.userId),

  afterCreate: emitLogUpdate,
  afterUpdate: emitLogUpdate,
  afterDelete: emitLogUpdate,
};

export const lungeFeature = { resources: [lungeLogResource] };
