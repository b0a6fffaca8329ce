import { listManagerIds, listYardMemberIds } from '../queries/stables.js';
import { emitUserEvent } from './userEvents.js';

const emitUpdate = (transaction, context, stableId, userIds) =>
  emitUserEvent(transaction, context, userIds, 'stable:update', { stableId });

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
