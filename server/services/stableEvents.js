import { listManagerIds, listYardMemberIds } from '../queries/stables.js';

const emitUpdate = (transaction, { realtime }, stableId, userIds) =>
  transaction.afterCommit(() =>
    realtime.emitToUsers(userIds, 'stable:update', { stableId }),
  );

/** Makes the managers' phones sync once `transaction` commits. */
export const emitToManagers = async (transaction, context, stableId) =>
  emitUpdate(
    transaction,
    context,
    stableId,
    await listManagerIds(transaction, stableId),
  );

/** Makes every yard member's phone sync once `transaction` commits. */
export const emitToYard = async (transaction, context, stableId) =>
  emitUpdate(
    transaction,
    context,
    stableId,
    await listYardMemberIds(transaction, stableId),
  );
