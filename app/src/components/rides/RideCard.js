import { formatDateTime } from '../../utils/format.js';
import { formatRideTitle } from '../../utils/rideText.js';
import { RouteCard } from './RouteCard.js';

/** A ride's map, title and main figures. `route` is decoded and memoised. */
export const RideCard = ({ ride, route, children }) => (
  <RouteCard
    route={route}
    caption={formatDateTime(ride.startedAt)}
    title={formatRideTitle(ride)}
    distanceM={ride.distanceM}
    durationS={ride.durationS}
  >
    {children}
  </RouteCard>
);
