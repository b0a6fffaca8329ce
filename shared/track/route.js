// A route is an array of lines, and a line is an array of `{lat, lng}`.
import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';
import {
  createProjection,
  interpolatePosition,
  measureDistanceM,
  measureLineM,
} from './geometry.js';

export const HIDDEN_END_M = 200;
export const MAX_MAP_POINTS = 800;
const MAX_PREVIEW_POINTS = 120;
const INITIAL_TOLERANCE_M = 1;
const TOLERANCE_GROWTH = 1.5;
// Douglas-Peucker takes quadratic time and linear stack depth at worst.
const MAX_SIMPLIFIER_INPUT_POINTS = 3000;

export const getTrackRoute = track =>
  track.segments.map(({ points }) => points).filter(line => line.length > 1);

export const countRoutePoints = route =>
  route.reduce((count, line) => count + line.length, 0);

const keepLongestLines = (route, maxLineCount) => {
  if (route.length <= maxLineCount) {
    return route;
  }
  return route
    .map((line, index) => ({ index, lengthM: measureLineM(line) }))
    .sort((first, second) => second.lengthM - first.lengthM)
    .slice(0, maxLineCount)
    .sort((first, second) => first.index - second.index)
    .map(({ index }) => route[index]);
};

const downsampleLines = lines => {
  const factor = Math.ceil(
    countRoutePoints(lines) / MAX_SIMPLIFIER_INPUT_POINTS,
  );
  return lines.map(line =>
    line.filter(
      (_, index) => index % factor === 0 || index === line.length - 1,
    ),
  );
};

/** Returns a subset of `route` with at most `maxPointCount` points. */
export const simplifyRoute = (route, maxPointCount) => {
  const drawableLines = route.filter(line => line.length > 1);
  const longestLines = keepLongestLines(
    drawableLines,
    Math.floor(maxPointCount / 2),
  );
  let lines = downsampleLines(longestLines).map(line => {
    const { project } = createProjection(line[0]);
    return line.map(position => {
      const { x, y } = project(position);
      return { x, y, position };
    });
  });
  for (
    let toleranceM = INITIAL_TOLERANCE_M;
    countRoutePoints(lines) > maxPointCount;
    toleranceM *= TOLERANCE_GROWTH
  ) {
    lines = lines.map(line => simplify(line, toleranceM));
  }
  return lines.map(line => line.map(({ position }) => position));
};

const trimRouteStart = (route, lengthM) => {
  let remainingM = lengthM;
  for (const [lineIndex, line] of route.entries()) {
    for (let index = 1; index < line.length; index++) {
      const stepM = measureDistanceM(line[index - 1], line[index]);
      if (stepM > remainingM) {
        const start = interpolatePosition(
          line[index - 1],
          line[index],
          remainingM / stepM,
        );
        return [[start, ...line.slice(index)], ...route.slice(lineIndex + 1)];
      }
      remainingM -= stepM;
    }
  }
  return [];
};

const reverseRoute = route => route.map(line => [...line].reverse()).reverse();

/** Removes the first and last HIDDEN_END_M. A shorter route becomes empty. */
export const hideRouteEnds = route => {
  const withoutStart = trimRouteStart(route, HIDDEN_END_M);
  return reverseRoute(trimRouteStart(reverseRoute(withoutStart), HIDDEN_END_M));
};

/** Returns one encoded polyline per line. */
export const encodeRoute = route =>
  route.map(line => polyline.encode(line.map(({ lat, lng }) => [lat, lng])));

/** Returns a coarse encoded copy of `route` for thumbnails. */
export const encodePreviewRoute = route =>
  encodeRoute(simplifyRoute(route, MAX_PREVIEW_POINTS));

export const decodeRoute = polylines =>
  polylines.map(text =>
    polyline.decode(text).map(([lat, lng]) => ({ lat, lng })),
  );
