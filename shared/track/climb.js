import { median } from 'd3-array';

const MIN_THRESHOLD_M = 1.5;
const MAX_THRESHOLD_M = 8;
const THRESHOLD_PER_RESIDUAL = 10;

/** A smaller rise or dip is noise, of which GPS has more than a barometer. */
const measureThresholdM = samples => {
  const residualM = median(samples, sample => sample.altResidualM) ?? 0;
  return Math.min(
    MAX_THRESHOLD_M,
    Math.max(MIN_THRESHOLD_M, THRESHOLD_PER_RESIDUAL * residualM),
  );
};

/** Sums the rises of the smoothed altitude within each segment of `profile`. */
export const measureClimbM = profile => {
  const samples = profile.filter(({ altM }) => altM !== null);
  const thresholdM = measureThresholdM(samples);
  let climbM = 0;
  let segmentIndex = null;
  let extremeM = 0;
  let isClimbing = false;
  for (const sample of samples) {
    if (sample.segmentIndex !== segmentIndex) {
      segmentIndex = sample.segmentIndex;
      extremeM = sample.altM;
      isClimbing = false;
    }
    const changeM = sample.altM - extremeM;
    const isSameDirection = isClimbing ? changeM > 0 : changeM < 0;
    if (isSameDirection || Math.abs(changeM) >= thresholdM) {
      isClimbing = changeM > 0;
      climbM += Math.max(0, changeM);
      extremeM = sample.altM;
    }
  }
  return climbM;
};
