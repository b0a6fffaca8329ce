import { measureDistanceM } from './geometry.js';
import { createTrailIndex } from './trailIndex.js';
import { createTrailProgress } from './trailProgress.js';

export const OFF_ROUTE_M = 50;
// Hysteresis: GPS noise around OFF_ROUTE_M must not repeat the alert.
const REJOIN_M = 35;
const FINISH_M = 20;
// Turning back near the start also reaches an end, but does not finish the trail.
const MIN_COVERED_RATIO = 0.25;

/**
 * `addPosition` returns `{status, offsetM, remainingM, isDeparture}`. `status`
 * is 'approaching' until the rider first reaches the trail, then 'onRoute',
 * 'offRoute' or 'finished'. `isDeparture` is true once per departure.
 */
export const createTrailFollower = route => {
  const index = createTrailIndex(route);
  const progress = createTrailProgress(index.lengthM);
  let status = 'approaching';
  let remainingM = index.lengthM;
  let coveredM = 0;
  let lastPosition = null;

  const updateProgress = (position, matches) => {
    const previousRemainingM = remainingM;
    remainingM = progress.updateRemainingM(position, matches);
    const advanceM = previousRemainingM - remainingM;
    const stepM = measureDistanceM(lastPosition ?? position, position);
    lastPosition = position;
    // A larger change is a change of direction, not distance ridden.
    if (Math.abs(advanceM) <= 2 * (stepM + OFF_ROUTE_M)) {
      coveredM += advanceM;
    }
    const isFinished =
      remainingM <= FINISH_M && coveredM >= MIN_COVERED_RATIO * index.lengthM;
    status = isFinished ? 'finished' : 'onRoute';
  };

  const addPosition = position => {
    const radiusM = status === 'onRoute' ? OFF_ROUTE_M : REJOIN_M;
    const matches = index.findMatches(position, radiusM);
    const isDeparture = status === 'onRoute' && matches.length === 0;
    if (isDeparture) {
      status = 'offRoute';
    } else if (matches.length > 0) {
      updateProgress(position, matches);
    }
    return {
      status,
      offsetM: index.measureOffsetM(position),
      remainingM,
      isDeparture,
    };
  };

  return { addPosition };
};
