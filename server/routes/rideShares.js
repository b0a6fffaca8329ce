import { rideShareType } from '@hoofspoor/shared/feed.js';
import { requireShareableRecord } from '../access/feed.js';
import { requireContacts } from '../access/groups.js';
import { requireSameUser } from '../access/users.js';
import { rideTable } from '../queries/rides.js';
import { deleteRideShare, rideShareTable } from '../queries/sharedRides.js';
import { notifyUser } from '../services/notices.js';
import { emitUserEvent } from '../services/userEvents.js';

const emitShareUpdate = ({ transaction, context, record }) =>
  emitUserEvent(
    transaction,
    context,
    [record.riderId, record.recipientId],
    'share:update',
    { rideId: record.rideId },
  );

export const rideShareResource = {
  type: rideShareType,
  table: rideShareTable,
  immutableFields: ['rideId', 'recipientId'],

  async prepareCreate(request) {
    const { transaction, user, values } = request;
    await requireShareableRecord(request, rideTable, values.rideId);
    await requireContacts(request, [values.recipientId]);
    // Two phones can queue the same share; the later one replaces the earlier.
    await deleteRideShare(transaction, values);
    return { riderId: user.id };
  },

  async afterCreate(request) {
    const { transaction, context, user, record } = request;
    await notifyUser(transaction, context, {
      userId: record.recipientId,
      actorId: user.id,
      kind: 'ride_shared',
      params: { name: user.displayName },
      screen: 'SharedRide',
      screenParams: { rideId: record.rideId },
    });
    emitShareUpdate(request);
  },

  prepareUpdate: ({ user, record }) => requireSameUser(user, record.riderId),
  afterUpdate: emitShareUpdate,

  // A share is visible only to its rider and its recipient, and either may delete it.
  prepareDelete: () => {},
  afterDelete: emitShareUpdate,
};
