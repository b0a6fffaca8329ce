// A track is `{segments: [{startT, endT, points}]}`, one segment per unpaused
// interval. A point is `{t, lat, lng, altM, speedMs, accuracyM, accelMag,
// stridesPerMin}`; all but the first three may be null.
import { createFixFilter } from './fixFilter.js';

export const MAX_TRACK_POINTS = 150000;

const filterSegment = ({ startT, endT, fixes, isDriftFree }) => {
  let segment = { startT, endT, points: [] };
  const segments = [segment];
  const filter = createFixFilter({
    startT,
    isDriftFree,
    onPoint: point => segment.points.push(point),
    onDiscontinuity: t => {
      // A single position before a jump is a stale fix that was repeated.
      if (segment.points.length < 2) {
        segment.points = [];
        return;
      }
      segment.endT = t;
      segment = { startT: t, endT, points: [] };
      segments.push(segment);
    },
  });
  for (const fix of fixes) {
    if (fix.t <= endT) {
      filter.addFix(fix);
    }
  }
  filter.flush();
  return segments;
};

export const countTrackPoints = track =>
  track.segments.reduce((count, { points }) => count + points.length, 0);

const downsampleTrack = track => {
  const factor = Math.ceil(countTrackPoints(track) / MAX_TRACK_POINTS);
  if (factor <= 1) {
    return track;
  }
  return {
    segments: track.segments.map(segment => ({
      ...segment,
      points: segment.points.filter((_, index) => (index + 1) % factor === 0),
    })),
  };
};

/** Builds a track from unfiltered `[{startT, endT, fixes, isDriftFree?}]`. */
export const buildTrack = rawSegments =>
  downsampleTrack({ segments: rawSegments.flatMap(filterSegment) });
