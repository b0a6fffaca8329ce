import { listTeamUserIds } from '../queries/horseShares.js';

/** Emits `share:update` to the horse's team and to `otherUserIds` after commit. */
export const emitHorseUpdate = async (
  transaction,
  { realtime },
  horseId,
  otherUserIds = [],
) => {
  const teamUserIds = await listTeamUserIds(transaction, horseId);
  transaction.afterCommit(() =>
    realtime.emitToUsers([...teamUserIds, ...otherUserIds], 'share:update', {
      horseId,
    }),
  );
};
