// One position can match a loop, a lap or an out-and-back at several points,
// and in two directions. A Viterbi beam search keeps a hypothesis for each and
// prefers the one that best explains the movement so far. Costs are in metres.
import { min } from 'd3-array';
import { measureDistanceM } from './geometry.js';

const FORWARD = 1;
const REVERSE = -1;
const BEAM_WIDTH = 12;
// Over a shorter step, GPS noise can reverse the apparent direction.
const MIN_STEP_M = 10;
const MIN_PROGRESS_RATIO = 0.5;
// Cutting a corner advances along the line by more than the distance ridden.
const CORNER_TOLERANCE_M = 30;
const OFFSET_TOLERANCE_M = 20;
const OFFSET_COST_RATIO = 0.25;
const LATE_START_COST = 60;
const REVERSE_START_COST = 1;
const TURN_COST = 60;
const JUMP_COST = 150;

/** Tracks the distance left on a trail of `lengthM`, in either direction. */
export const createTrailProgress = lengthM => {
  let hypotheses = [];
  let lastPosition = null;

  const getRemainingM = ({ alongM, direction }) =>
    direction === FORWARD ? lengthM - alongM : alongM;

  const computeStartCost = candidate =>
    LATE_START_COST * (1 - getRemainingM(candidate) / lengthM) +
    (candidate.direction === REVERSE ? REVERSE_START_COST : 0);

  const computeStepCost = (previous, candidate, stepM) => {
    const progressM =
      (candidate.alongM - previous.alongM) * candidate.direction;
    const errorM = Math.max(
      0,
      MIN_PROGRESS_RATIO * stepM - progressM,
      progressM - stepM - CORNER_TOLERANCE_M,
    );
    const turnCost = candidate.direction === previous.direction ? 0 : TURN_COST;
    return Math.min(errorM, JUMP_COST) + turnCost;
  };

  const computeCost = (candidate, stepM) => {
    const pathCost =
      min(
        hypotheses,
        previous => previous.cost + computeStepCost(previous, candidate, stepM),
      ) ?? computeStartCost(candidate);
    return (
      pathCost +
      OFFSET_COST_RATIO * Math.max(0, candidate.offsetM - OFFSET_TOLERANCE_M)
    );
  };

  /** Takes the non-empty `matches` of `position`; returns the metres left. */
  const updateRemainingM = (position, matches) => {
    const stepM = lastPosition
      ? measureDistanceM(lastPosition, position)
      : Infinity;
    const candidates = matches.flatMap(({ alongM, offsetM }) =>
      [FORWARD, REVERSE].map(direction => ({
        alongM,
        direction,
        cost: computeCost({ alongM, offsetM, direction }, stepM),
      })),
    );
    candidates.sort((first, second) => first.cost - second.cost);
    if (stepM >= MIN_STEP_M) {
      hypotheses = candidates.slice(0, BEAM_WIDTH);
      lastPosition = position;
    }
    return getRemainingM(candidates[0]);
  };

  return { updateRemainingM };
};
