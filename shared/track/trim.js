import { sum } from 'd3-array';

export const MIN_TRIMMED_DURATION_S = 30;

/** Returns the part of `track` within `trim` (`{startT, endT}`, or null for all). */
export const trimTrack = (track, trim) => {
  if (!trim) {
    return track;
  }
  const segments = track.segments
    .filter(({ startT, endT }) => endT > trim.startT && startT < trim.endT)
    .map(({ startT, endT, points }) => ({
      startT: Math.max(startT, trim.startT),
      endT: Math.min(endT, trim.endT),
      points: points.filter(({ t }) => t >= trim.startT && t <= trim.endT),
    }));
  return { segments };
};

const measureSegmentMs = ({ startT, endT }) => endT - startT;

/** Returns the riding time, which excludes pauses, up to the timestamp `t`. */
export const convertToElapsedS = ({ segments }, t) =>
  sum(segments, segment =>
    Math.max(0, Math.min(t - segment.startT, measureSegmentMs(segment))),
  ) / 1000;

/** The inverse of convertToElapsedS. */
export const convertToTimestamp = ({ segments }, elapsedS) => {
  let remainingMs = elapsedS * 1000;
  for (const segment of segments) {
    if (remainingMs <= measureSegmentMs(segment)) {
      return segment.startT + remainingMs;
    }
    remainingMs -= measureSegmentMs(segment);
  }
  return segments[segments.length - 1].endT;
};
