import { toLocalDate, toLocalTime } from '@hoofspoor/shared/dates.js';
import { rideType } from '@hoofspoor/shared/rides.js';
import { formatRideTitle, formatRideTotals } from '../../utils/rideText.js';

const buildAgendaItem = ride => ({
  id: ride.id,
  kind: 'ride',
  date: toLocalDate(ride.startedAt),
  time: toLocalTime(ride.startedAt),
  horseId: ride.horseId,
  title: formatRideTitle(ride),
  subtitle: formatRideTotals(ride),
  totals: {
    rideCount: 1,
    distanceM: ride.distanceM,
    durationS: ride.durationS,
  },
  screen: 'RideDetail',
  params: { rideId: ride.id },
});

export const rideAgendaSource = {
  topics: [rideType],
  async loadItems({ store, from, before }) {
    const rides = await store.listRecords(rideType, {
      index: 'byDate',
      from,
      before,
    });
    return rides.map(buildAgendaItem);
  },
};
