// A track is `{segments: [{startT, endT, points}]}`, one segment per unpaused
// interval. A point is `{t, lat, lng, altM, speedMs, accuracyM, accelMag,
// stridesPerMin}`; all but the first three may be null.
import { HOUR_MS } from '../dates.js';
import { runToCompletion } from '../timeSlices.js';
import { createFixFilter } from './fixFilter.js';

export const MAX_TRACK_POINTS = 150000;
// A longer gap is an overnight stop or a wrong clock, not lost signal.
export const MAX_SIGNAL_GAP_MS = 6 * HOUR_MS;
const FIXES_PER_STEP = 500;

function* filterSegment({ startT, endT, fixes, ...sourceOptions }) {
  let segment = { startT, endT, points: [] };
  const segments = [segment];
  const filter = createFixFilter({
    startT,
    ...sourceOptions,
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
  for (let index = 0; index < fixes.length; index++) {
    if (index % FIXES_PER_STEP === 0) {
      yield;
    }
    if (fixes[index].t <= endT) {
      filter.addFix(fixes[index]);
    }
  }
  filter.flush();
  return segments;
}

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

/** A task that builds a track from unfiltered `[{startT, endT, fixes, isDriftFree?, isSmoothed?}]`. */
export function* buildTrackInSteps(rawSegments) {
  const segmentGroups = [];
  for (const rawSegment of rawSegments) {
    segmentGroups.push(yield* filterSegment(rawSegment));
  }
  return downsampleTrack({ segments: segmentGroups.flat() });
}

export const buildTrack = rawSegments =>
  runToCompletion(buildTrackInSteps(rawSegments));
