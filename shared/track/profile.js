import { classifySamples } from './gaits.js';
import { measureDistanceM } from './geometry.js';
import { measureStepSpeeds } from './stepSpeeds.js';

const SPEED_HALF_WINDOW_MS = 3000;
const ALTITUDE_HALF_WINDOW_MS = 7000;
const MIN_EDGE_HALT_MS = 5000;

const createHaltPoint = (point, t) => ({
  ...point,
  t,
  speedMs: null,
  accelMag: null,
  stridesPerMin: null,
});

// A stationary phone keeps no points, so a halt at either end needs one.
const addEdgeHalts = ({ startT, endT, points }) => {
  const first = points[0];
  const last = points[points.length - 1];
  const leading =
    first.t - startT >= MIN_EDGE_HALT_MS
      ? [createHaltPoint(first, startT)]
      : [];
  const trailing =
    endT - last.t >= MIN_EDGE_HALT_MS ? [createHaltPoint(last, endT)] : [];
  return leading.concat(points, trailing);
};

/** Like getTrackRoute, but its times also span a halt at either end. */
export const getTimedRoute = track =>
  track.segments.filter(({ points }) => points.length > 1).map(addEdgeHalts);

/** Returns the time-weighted mean speed around the middle of each step. */
const smoothSpeeds = samples => {
  const stepSpeeds = measureStepSpeeds(samples);
  let firstIndex = 1;
  return samples.map(sample => {
    const middleT = sample.t - (sample.stepS * 1000) / 2;
    const fromT = middleT - SPEED_HALF_WINDOW_MS;
    const toT = middleT + SPEED_HALF_WINDOW_MS;
    while (firstIndex < samples.length && samples[firstIndex].t <= fromT) {
      firstIndex++;
    }
    let weightedSum = 0;
    let totalMs = 0;
    for (
      let index = firstIndex;
      index < samples.length && samples[index - 1].t < toT;
      index++
    ) {
      const overlapMs =
        Math.min(toT, samples[index].t) - Math.max(fromT, samples[index - 1].t);
      weightedSum += overlapMs * stepSpeeds[index];
      totalMs += overlapMs;
    }
    return totalMs > 0 ? weightedSum / totalMs : 0;
  });
};

/** Returns the moving average of the altitudes, or null where one is missing. */
const smoothAltitudes = samples => {
  const known = samples.filter(sample => sample.altM !== null);
  let startIndex = 0;
  let endIndex = 0;
  let sumM = 0;
  return samples.map(({ t, altM }) => {
    if (altM === null) {
      return null;
    }
    while (
      endIndex < known.length &&
      known[endIndex].t <= t + ALTITUDE_HALF_WINDOW_MS
    ) {
      sumM += known[endIndex++].altM;
    }
    while (known[startIndex].t < t - ALTITUDE_HALF_WINDOW_MS) {
      sumM -= known[startIndex++].altM;
    }
    return sumM / (endIndex - startIndex);
  });
};

const buildSegmentProfile = (segment, { segmentIndex, offsetS, offsetM }) => {
  const points = addEdgeHalts(segment);
  let distanceM = offsetM;
  const samples = points.map((point, index) => {
    const previous = index > 0 ? points[index - 1] : point;
    const stepS = (point.t - previous.t) / 1000;
    const stepM = measureDistanceM(previous, point);
    distanceM += stepM;
    return {
      t: point.t,
      lat: point.lat,
      lng: point.lng,
      segmentIndex,
      elapsedS: offsetS + (point.t - segment.startT) / 1000,
      distanceM,
      stepS,
      stepM,
      speedMs: point.speedMs ?? 0,
      altM: point.altM ?? null,
      altResidualM: 0,
      stridesPerMin: point.stridesPerMin ?? null,
      gait: null,
    };
  });
  const speeds = smoothSpeeds(samples);
  const altitudes = smoothAltitudes(samples);
  samples.forEach((sample, index) => {
    sample.speedMs = speeds[index];
    sample.altResidualM = Math.abs(sample.altM - altitudes[index]);
    sample.altM = altitudes[index];
  });
  classifySamples(samples).forEach((gait, index) => {
    samples[index].gait = gait;
  });
  return samples;
};

/**
 * Returns one sample per point, with smoothed `speedMs`, `altM` and `gait`.
 * `elapsedS` and `distanceM` are cumulative and exclude pauses. `stepS` and
 * `stepM` measure from the previous sample, and are 0 at a segment's start.
 * `altResidualM` is the distance of the measured altitude from `altM`.
 */
export const buildTrackProfile = track => {
  let offsetS = 0;
  let offsetM = 0;
  return track.segments.flatMap((segment, segmentIndex) => {
    const samples =
      segment.points.length > 0
        ? buildSegmentProfile(segment, { segmentIndex, offsetS, offsetM })
        : [];
    offsetS += (segment.endT - segment.startT) / 1000;
    offsetM = samples[samples.length - 1]?.distanceM ?? offsetM;
    return samples;
  });
};
