import { max, mode, pairs, sum } from 'd3-array';
import { DAY_MS, HOUR_MS } from '../dates.js';
import { runInTimeSlices } from '../timeSlices.js';
import { MAX_SIGNAL_GAP_MS, buildTrackInSteps } from '../track/buildTrack.js';
import { MAX_HORSE_SPEED_KMH } from '../track/gaits.js';
import {
  KMH_PER_MS,
  isValidPosition,
  measureSpeedMs,
} from '../track/geometry.js';
import { countRoutePoints, getTrackRoute } from '../track/route.js';
import { GpxError } from './gpxError.js';
import { parseGpxInSteps } from './parseGpx.js';

// Route planners write placeholder times in 1970 or the year 1.
const MIN_TIMESTAMP_MS = Date.UTC(1990, 0, 1);
const MIN_TIMED_POINT_RATIO = 0.9;
const INTERVAL_SAMPLE_SIZE = 500;
const MIN_REGULAR_INTERVAL_RATIO = 0.6;
// More than this means a route that was spliced or reversed in an editor.
const MAX_BACKWARD_STEP_RATIO = 0.02;
export const MAX_RIDE_DAYS = 7;
// Covers a device that writes South African time as if it were UTC.
const MAX_CLOCK_SKEW_MS = 3 * HOUR_MS;

const filterRoutePoints = (route, isKept) =>
  route.map(line => line.filter(isKept)).filter(line => line.length > 1);

const splitAtTimeGaps = line => {
  const parts = [[]];
  line.forEach((point, index) => {
    if (
      index > 0 &&
      Math.abs(point.t - line[index - 1].t) > MAX_SIGNAL_GAP_MS
    ) {
      parts.push([]);
    }
    parts[parts.length - 1].push(point);
  });
  return parts.filter(part => part.length > 1);
};

/**
 * Detects "smart recording": sparse points at varying intervals, logged when
 * the device moved. Filtering them for drift would remove real distance.
 */
const isLoggedOnMovement = fixes => {
  const intervalsS = pairs(fixes.slice(0, INTERVAL_SAMPLE_SIZE), (from, to) =>
    Math.round((to.t - from.t) / 1000),
  );
  const usualIntervalS = mode(intervalsS);
  const regularCount = intervalsS.filter(
    intervalS => intervalS <= 1 || intervalS === usualIntervalS,
  ).length;
  return regularCount < MIN_REGULAR_INTERVAL_RATIO * intervalsS.length;
};

/** Sorts `lines` by time and clips overlaps, so a repeated track counts once. */
const buildRawSegments = lines => {
  const segments = [];
  let previousEndT = -Infinity;
  for (const fixes of lines.sort((first, second) => first[0].t - second[0].t)) {
    const startT = Math.max(fixes[0].t, previousEndT);
    const endT = max(fixes, fix => fix.t);
    if (endT > startT) {
      segments.push({
        startT,
        endT,
        fixes,
        isDriftFree: isLoggedOnMovement(fixes),
        isSmoothed: true,
      });
      previousEndT = endT;
    }
  }
  return segments;
};

const measureOverspeedMs = ({ fixes }) => {
  let overspeedMs = 0;
  for (let index = 1; index < fixes.length; index++) {
    const speedMs = measureSpeedMs(fixes[index - 1], fixes[index]);
    if (speedMs * KMH_PER_MS > MAX_HORSE_SPEED_KMH) {
      overspeedMs += fixes[index].t - fixes[index - 1].t;
    }
  }
  return overspeedMs;
};

const countBackwardSteps = fixes =>
  fixes.filter((fix, index) => index > 0 && fix.t < fixes[index - 1].t).length;

const findTimingError = ({ timedLines, segments }, nowMs) => {
  const fixCount = countRoutePoints(timedLines);
  if (
    sum(timedLines, countBackwardSteps) >
    MAX_BACKWARD_STEP_RATIO * fixCount
  ) {
    return 'gpx_unordered_times';
  }
  const { endT } = segments[segments.length - 1];
  if (segments[0].startT > nowMs + MAX_CLOCK_SKEW_MS) {
    return 'gpx_future_times';
  }
  if (endT - segments[0].startT > MAX_RIDE_DAYS * DAY_MS) {
    return `gpx_too_many_days:${MAX_RIDE_DAYS}`;
  }
  const durationMs = sum(segments, segment => segment.endT - segment.startT);
  return sum(segments, measureOverspeedMs) > durationMs / 2
    ? 'gpx_too_fast'
    : null;
};

const buildRideTrack = async (lines, nowMs) => {
  const timedLines = filterRoutePoints(lines, ({ t }) => t >= MIN_TIMESTAMP_MS);
  const segments = buildRawSegments(timedLines.flatMap(splitAtTimeGaps));
  const hasTimes =
    segments.length > 0 &&
    countRoutePoints(timedLines) >=
      MIN_TIMED_POINT_RATIO * countRoutePoints(lines);
  const rideErrorCode = hasTimes
    ? findTimingError({ timedLines, segments }, nowMs)
    : 'gpx_no_times';
  if (rideErrorCode) {
    return { track: null, rideErrorCode };
  }
  const track = await runInTimeSlices(buildTrackInSteps(segments));
  return getTrackRoute(track).length > 0
    ? { track, rideErrorCode: null }
    : { track: null, rideErrorCode: 'gpx_no_movement' };
};

/**
 * Resolves to `{name, route, track, rideErrorCode}`. `route` can become a trail.
 * `track` is null when the file cannot be a ride, and `rideErrorCode` then
 * gives the cause. Rejects with GpxError when the file can be neither.
 */
export const importGpx = async (text, nowMs = Date.now()) => {
  const { name, trackLines, routeLines } = await runInTimeSlices(
    parseGpxInSteps(text),
  );
  const recordedLines = filterRoutePoints(trackLines, isValidPosition);
  // A file with both holds the same course twice, and the track is finer.
  const route =
    recordedLines.length > 0
      ? recordedLines
      : filterRoutePoints(routeLines, isValidPosition);
  if (route.length === 0) {
    throw new GpxError('gpx_no_route', 'no track or route has 2 valid points');
  }
  return { name, route, ...(await buildRideTrack(recordedLines, nowMs)) };
};
