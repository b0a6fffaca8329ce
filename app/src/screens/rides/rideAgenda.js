import { toLocalDate, toLocalTime } from '@hoofspoor/shared/dates.js';
import { rideType } from '@hoofspoor/shared/rides.js';
import { formatRideTitle, formatRideTotals } from '../../utils/rideText.js';

const NO_BREAK_SPACE = '\u00A0';

const buildAgendaItem = (ride, user) => ({
  id: ride.id,
  kind: 'ride',
  date: toLocalDate(ride.startedAt),
  time: toLocalTime(ride.startedAt),
  horseId: ride.horseId,
  title: formatRideTitle(ride),
  subtitle: formatRideTotals(ride).replace(/ /g, NO_BREAK_SPACE),
  totals: {
    rideCount: 1,
    teamRideCount: ride.userId === user.id ? 0 : 1,
    distanceM: ride.distanceM,
    durationS: ride.durationS,
  },
  screen: 'RideDetail',
  params: { rideId: ride.id },
});

export const rideAgendaSource = {
  topics: [rideType],
  async loadItems({ store, user, from, before }) {
    const rides = await store.listRecords(rideType, {
      index: 'byDate',
      from,
      before,
    });
    return rides.map(ride => buildAgendaItem(ride, user));
  },
};
