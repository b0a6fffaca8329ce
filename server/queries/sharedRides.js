import {
  decodeRoute,
  encodeRoute,
  hideRouteEnds,
} from '@hoofspoor/shared/track/route.js';
import { index } from 'd3-array';
import { defineTable } from './syncedTable.js';

/**
 * The only form in which a ride leaves its horse's team: figures, and the route
 * without its ends. Does not check access.
 */
export const loadSharedRides = async (database, rideIds) => {
  const rides = await database.query(
    `SELECT rides.id, rides.user_id, source, started_at, duration_s, distance_m,
       avg_speed_kmh, max_speed_kmh, elev_gain_m, is_lesson, route,
       horses.name AS horse_name, rider.display_name AS rider_name
     FROM rides
     JOIN users rider ON rider.id = rides.user_id
     LEFT JOIN horses ON horses.id = rides.horse_id
     WHERE rides.id = ANY ($1)`,
    [rideIds],
  );
  return rides.map(ride => ({
    ...ride,
    route: encodeRoute(hideRouteEnds(decodeRoute(ride.route))),
  }));
};

const baseTable = defineTable({
  name: 'ride_shares',
  select: `
    SELECT ride_shares.*, recipient.display_name AS recipient_name
    FROM ride_shares JOIN users recipient ON recipient.id = ride_shares.recipient_id`,
});

export const rideShareTable = {
  ...baseTable,
  async loadRecords(database, ids, viewer) {
    const shares = await baseTable.loadRecords(database, ids, viewer);
    const receivedRideIds = shares
      .filter(share => share.recipientId === viewer.id)
      .map(share => share.rideId);
    const ridesById = index(
      await loadSharedRides(database, receivedRideIds),
      ride => ride.id,
    );
    return shares.map(share => ({
      ...share,
      ride: ridesById.get(share.rideId) ?? null,
    }));
  },
};

export const deleteRideShare = (transaction, { rideId, recipientId }) =>
  transaction.query(
    'DELETE FROM ride_shares WHERE ride_id = $1 AND recipient_id = $2',
    [rideId, recipientId],
  );

export const findRideAudience = (database, rideId) =>
  database.queryOne(
    `SELECT ARRAY(SELECT group_id FROM feed_posts WHERE ride_id = $1) AS group_ids,
       ARRAY(SELECT recipient_id FROM ride_shares WHERE ride_id = $1) AS recipient_ids`,
    [rideId],
  );
