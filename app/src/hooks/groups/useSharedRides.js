import { rideShareType } from '@hoofspoor/shared/feed.js';
import { rideType } from '@hoofspoor/shared/rides.js';
import { useNavigation } from '@react-navigation/native';
import { useAccountStore } from '../account/useAccount.js';
import { usePagedRecords } from '../data/useRecords.js';

const useReceivedRides = query => {
  const { records, ...paging } = usePagedRecords(rideShareType, {
    ...query,
    isDescending: true,
  });
  return { rides: records.map(share => share.ride), ...paging };
};

/** The rides that anyone shared with the user personally, latest share first. */
export const useRidesSharedWithMe = () =>
  useReceivedRides({ index: 'receivedByDate' });

/** The rides that `riderId` shared with the user personally, newest first. */
export const useRidesSharedBy = riderId =>
  useReceivedRides({ index: 'receivedByRider', prefix: [riderId] });

/**
 * Returns a handler that opens a shared ride: in full for its rider and its
 * horse's team. `groupId` names the feed that holds the ride, if any.
 */
export const useOpenSharedRide = () => {
  const navigation = useNavigation();
  const store = useAccountStore();

  return async (rideId, groupId) => {
    if (await store.getRecord(rideType, rideId)) {
      navigation.navigate('RideDetail', { rideId });
    } else {
      navigation.navigate('SharedRide', { rideId, groupId });
    }
  };
};
