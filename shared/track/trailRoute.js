import { sum } from 'd3-array';
import { measureLineM } from './geometry.js';
import { decodeRoute, encodeRoute, simplifyRoute } from './route.js';

export const MAX_TRAIL_POINTS = 6000;
// Denser points add GPS and rounding noise to the distance, but no shape.
const METRES_PER_POINT = 10;
const MIN_POINT_LIMIT = 20;
// The encoded polyline alphabet has no space.
const LINE_SEPARATOR = ' ';

export const measureRouteM = route => sum(route, measureLineM);

/** Simplifies `route` and returns it as a trail's `polyline`. */
export const encodeTrailRoute = route => {
  const pointLimit =
    MIN_POINT_LIMIT +
    2 * route.length +
    measureRouteM(route) / METRES_PER_POINT;
  const simplified = simplifyRoute(
    route,
    Math.min(MAX_TRAIL_POINTS, pointLimit),
  );
  return encodeRoute(simplified).join(LINE_SEPARATOR);
};

export const decodeTrailRoute = polyline =>
  decodeRoute(polyline.split(LINE_SEPARATOR));
