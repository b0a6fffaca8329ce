import { useOpenSharedRide } from '../../hooks/groups/useSharedRides.js';
import { formatHorseAndStart, formatRideTotals } from '../../utils/rideText.js';
import { ListRow } from '../index.js';
import { RouteThumbnail } from '../rides/RouteThumbnail.js';

/** A ride from useRidesSharedBy or useRidesSharedWithMe. */
export const SharedRideRow = ({ ride }) => {
  const openRide = useOpenSharedRide();
  return (
    <ListRow
      isCard
      leading={<RouteThumbnail polylines={ride.route} />}
      title={ride.riderName}
      subtitle={`${formatHorseAndStart(ride)}\n${formatRideTotals(ride)}`}
      onPress={() => openRide(ride.id)}
    />
  );
};
