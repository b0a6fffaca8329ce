import { listTeamUserIds } from '../queries/horses.js';
import { emitUserEvent } from './userEvents.js';

/** Emits `share:update` to the horse's team and to `otherUserIds` after commit. */
export const emitHorseUpdate = async (
  transaction,
  context,
  horseId,
  otherUserIds = [],
) => {
  const teamUserIds = await listTeamUserIds(transaction, horseId);
  emitUserEvent(
    transaction,
    context,
    [...teamUserIds, ...otherUserIds],
    'share:update',
    {
      horseId,
    },
  );
};

/** The `after…` hook of a resource whose records have a `horseId`. */
export const emitTeamUpdate = async ({
  transaction,
  context,
  record,
  previous = record,
}) => {
  for (const horseId of new Set([previous.horseId, record.horseId])) {
    await emitHorseUpdate(transaction, context, horseId);
  }
};
