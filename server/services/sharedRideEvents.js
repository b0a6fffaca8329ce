import { findRideAudience } from '../queries/sharedRides.js';
import { emitGroupEvent } from './groups.js';
import { emitUserEvent } from './userEvents.js';

/** After commit, notifies the groups and people that the ride is shared with now. */
export const emitSharedRideUpdate = async (transaction, context, rideId) => {
  const { groupIds, recipientIds } = await findRideAudience(
    transaction,
    rideId,
  );
  for (const groupId of groupIds) {
    emitGroupEvent(transaction, context, groupId, 'group:update');
  }
  if (recipientIds.length > 0) {
    emitUserEvent(transaction, context, recipientIds, 'share:update', {
      rideId,
    });
  }
};
