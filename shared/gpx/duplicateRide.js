const MIN_OVERLAP_RATIO = 0.5;

const parseInterval = ({ startedAt, endedAt }) => ({
  startT: Date.parse(startedAt),
  endT: Date.parse(endedAt),
});

/**
 * Returns the first of one rider's `rides` that covers the same time as
 * `importedRide`. Comparing times, not file contents, also matches a ride that
 * was trimmed, or that both a watch and the phone recorded.
 */
export const findDuplicateRide = (importedRide, rides) => {
  const imported = parseInterval(importedRide);
  const isDuplicate = ride => {
    const { startT, endT } = parseInterval(ride);
    const overlapMs =
      Math.min(endT, imported.endT) - Math.max(startT, imported.startT);
    const shorterMs = Math.min(endT - startT, imported.endT - imported.startT);
    return overlapMs > MIN_OVERLAP_RATIO * shorterMs;
  };
  return rides.find(isDuplicate) ?? null;
};
