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
