// Challenges and achievements measure rides in kilometres, rides or hours.

export const METRICS = ['distance', 'rides', 'duration'];

export const EMPTY_TOTALS = { rideCount: 0, distanceM: 0, durationS: 0 };

const METRIC_GETTERS = {
  // Whole metres, so that floating-point error in a sum cannot miss a threshold.
  distance: ({ distanceM }) => Math.round(distanceM) / 1000,
  rides: ({ rideCount }) => rideCount,
  duration: ({ durationS }) => durationS / 3600,
};

export const getMetricValue = (metric, totals) =>
  METRIC_GETTERS[metric](totals);

export const addRideToTotals = (totals, ride) => ({
  rideCount: totals.rideCount + 1,
  distanceM: totals.distanceM + ride.distanceM,
  durationS: totals.durationS + ride.durationS,
});
