import { formatRideStart } from '../../utils/rideText.js';

/** "Storm · Yesterday, 07:15" */
export const formatHorseAndStart = ride =>
  [ride.horseName, formatRideStart(ride)].filter(Boolean).join(' · ');
