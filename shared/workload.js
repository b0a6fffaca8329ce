import { group, range, sum } from 'd3-array';
import { addDaysToDate, getWeekStart, toLocalDate } from './dates.js';

export const WORKLOAD_WEEK_COUNT = 12;

/** Ascending Mondays; the last is in the week of `today`. */
export const listWorkloadWeekStarts = today =>
  range(1 - WORKLOAD_WEEK_COUNT, 1).map(weekOffset =>
    addDaysToDate(getWeekStart(today), 7 * weekOffset),
  );

/** A ride counts in the local week in which it started. Lunging adds no distance. */
export const computeWeeklyWorkload = ({ rides, lungeLogs, today }) => {
  const ridesByWeek = group(rides, ride =>
    getWeekStart(toLocalDate(ride.startedAt)),
  );
  const logsByWeek = group(lungeLogs, log => getWeekStart(log.date));
  return listWorkloadWeekStarts(today).map(weekStart => {
    const weekRides = ridesByWeek.get(weekStart) ?? [];
    return {
      weekStart,
      rideDurationS: sum(weekRides, ride => ride.durationS),
      lungeDurationS: sum(
        logsByWeek.get(weekStart) ?? [],
        log => log.durationS,
      ),
      distanceM: sum(weekRides, ride => ride.distanceM),
    };
  });
};
