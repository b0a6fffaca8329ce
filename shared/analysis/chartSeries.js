import { greatest, group, range } from 'd3-array';
import { GAITS } from '../track/gaits.js';
import { KMH_PER_MS, interpolatePosition } from '../track/geometry.js';
import { summarizeTempo } from './tempoReadings.js';

export const MAX_CHART_POINTS = 200;
// A shorter bucket could fall between two points at walk and have no tempo.
const MIN_BUCKET_S = 5;

/** Returns where the rider was at `elapsedS`, on the step to `profile[index]`. */
const interpolateSample = (profile, index, elapsedS) => {
  const sample = profile[index];
  const remainingS = Math.max(0, sample.elapsedS - elapsedS);
  const remainingFraction = sample.stepS > 0 ? remainingS / sample.stepS : 0;
  return {
    ...interpolatePosition(
      sample,
      profile[index - 1] ?? sample,
      remainingFraction,
    ),
    distanceM: sample.distanceM - sample.stepM * remainingFraction,
    altM: sample.altM,
  };
};

/** Spreads each step's time over the buckets that it overlaps. */
const fillBuckets = (profile, { bucketCount, bucketS }) => {
  const buckets = range(bucketCount).map(() => ({
    durationS: 0,
    distanceM: 0,
    gaitSeconds: {},
  }));
  for (const { elapsedS, stepS, speedMs, gait } of profile) {
    const startS = elapsedS - stepS;
    const lastIndex = Math.round(elapsedS / bucketS);
    for (
      let index = Math.round(startS / bucketS);
      index <= lastIndex;
      index++
    ) {
      const overlapS =
        Math.min(elapsedS, (index + 0.5) * bucketS) -
        Math.max(startS, (index - 0.5) * bucketS);
      const bucket = buckets[index];
      bucket.durationS += overlapS;
      bucket.distanceM += overlapS * speedMs;
      bucket.gaitSeconds[gait] = (bucket.gaitSeconds[gait] ?? 0) + overlapS;
    }
  }
  return buckets;
};

/**
 * Returns 2 to MAX_CHART_POINTS points, evenly spaced in riding time, so one
 * index addresses every chart and the map. `profile` must span some time.
 */
export const buildChartSeries = (profile, tempoReadings) => {
  const durationS = profile[profile.length - 1].elapsedS;
  const intervalCount = Math.min(
    MAX_CHART_POINTS - 1,
    Math.ceil(durationS / MIN_BUCKET_S),
  );
  const bucketS = durationS / intervalCount;
  const readingsByIndex = group(tempoReadings, ({ elapsedS }) =>
    Math.round(elapsedS / bucketS),
  );
  const buckets = fillBuckets(profile, {
    bucketCount: intervalCount + 1,
    bucketS,
  });
  let sampleIndex = 0;
  return buckets.map((bucket, index) => {
    const elapsedS = index * bucketS;
    while (
      sampleIndex < profile.length - 1 &&
      profile[sampleIndex].elapsedS < elapsedS
    ) {
      sampleIndex++;
    }
    return {
      elapsedS,
      ...interpolateSample(profile, sampleIndex, elapsedS),
      speedKmh:
        bucket.durationS > 0
          ? (bucket.distanceM / bucket.durationS) * KMH_PER_MS
          : 0,
      gait: greatest(GAITS, gait => bucket.gaitSeconds[gait] ?? 0),
      ...summarizeTempo(readingsByIndex.get(index) ?? []),
    };
  });
};
