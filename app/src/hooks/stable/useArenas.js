import { arenaBookingType, arenaType } from '@hoofspoor/shared/arenas.js';
import { addDaysToDate, toSastInstant } from '@hoofspoor/shared/dates.js';
import { useRecords } from '../data/useRecords.js';

export const useArenas = stableId => {
  const { records, isLoading } = useRecords(arenaType, {
    index: 'byStable',
    prefix: [stableId],
  });
  return { arenas: records, isLoading };
};

/** The query for a stable's bookings and blocks on a South African `date`. */
export const buildDayQuery = (stableId, date) => ({
  index: 'byStable',
  prefix: [stableId],
  from: toSastInstant(date),
  before: toSastInstant(addDaysToDate(date, 1)),
});

export const useDayBookings = (stableId, date) => {
  const { records, isLoading } = useRecords(
    arenaBookingType,
    buildDayQuery(stableId, date),
  );
  return { bookings: records, isLoading };
};
