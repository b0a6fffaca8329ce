import { createFixFilter } from './fixFilter.js';
import { classifyGait } from './gaits.js';
import { measureDistanceM } from './geometry.js';
import { countRoutePoints, simplifyRoute } from './route.js';

export const MAX_LIVE_ROUTE_POINTS = 600;

/**
 * Running totals and a bounded route for a ride in progress. It applies the
 * same filter as buildTrack, so replaying the stored fixes restores it.
 */
export const createLiveTrack = () => {
  let filter = null;
  let segmentStartT = null;
  let completedMs = 0;
  let distanceM = 0;
  let lastPoint = null;
  let route = [];
  let routePointCount = 0;

  const addPoint = point => {
    if (lastPoint) {
      distanceM += measureDistanceM(lastPoint, point);
      const line = route[route.length - 1];
      if (line?.[line.length - 1] === lastPoint) {
        line.push(point);
        routePointCount++;
      } else {
        route.push([lastPoint, point]);
        routePointCount += 2;
      }
    }
    lastPoint = point;
    if (routePointCount > MAX_LIVE_ROUTE_POINTS) {
      route = simplifyRoute(route, MAX_LIVE_ROUTE_POINTS / 2);
      routePointCount = countRoutePoints(route);
    }
  };

  const endLine = () => {
    lastPoint = null;
  };

  return {
    startSegment: startT => {
      segmentStartT = startT;
      filter = createFixFilter({
        startT,
        onPoint: addPoint,
        onDiscontinuity: endLine,
      });
    },
    addFix: fix => filter.addFix(fix),
    endSegment: endT => {
      filter.flush();
      endLine();
      completedMs += endT - segmentStartT;
      filter = null;
      segmentStartT = null;
    },
    /** `completedMs` excludes the open segment, which began at `segmentStartT`. */
    getTotals: () => {
      const speedMs = filter?.getSpeedMs() ?? 0;
      return {
        distanceM,
        lastPoint,
        completedMs,
        segmentStartT,
        speedMs: classifyGait(speedMs) === 'halt' ? 0 : speedMs,
      };
    },
    getRoute: () => route.map(line => [...line]),
  };
};
