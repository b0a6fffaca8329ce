import { EMPTY_TOTALS, getMetricValue } from '@hoofspoor/shared/metrics.js';
import { rank, sort, sum } from 'd3-array';
import { listBoardGroupIds } from '../queries/challenges.js';
import { listBoardTotals } from '../queries/rideTotals.js';
import { emitGroupEvent } from './groups.js';
import { updateRiderMedals } from './medals.js';

const COUNTED_RIDE_FIELDS = ['startedAt', 'distanceM', 'durationS'];

/** Call after `ride` was created, deleted, or updated from `previousRide`. */
export const updateChallengeProgress = async (
  transaction,
  context,
  ride,
  previousRide,
) => {
  if (
    previousRide &&
    COUNTED_RIDE_FIELDS.every(field => previousRide[field] === ride[field])
  ) {
    return;
  }
  const instants = previousRide
    ? [ride.startedAt, previousRide.startedAt]
    : [ride.startedAt];
  await updateRiderMedals(transaction, context, ride.userId, instants);
  for (const groupId of await listBoardGroupIds(transaction, ride.userId)) {
    emitGroupEvent(transaction, context, groupId, 'group:update');
  }
};

const sumTotals = members =>
  Object.fromEntries(
    Object.keys(EMPTY_TOTALS).map(field => [
      field,
      sum(members, member => member[field]),
    ]),
  );

/**
 * Does not check access. The group's total covers only the listed members:
 * otherwise subtraction would reveal the rides of a member who did not opt in.
 */
export const loadBoard = async (database, groupId, challenge) => {
  const members = await listBoardTotals(database, groupId, challenge);
  const totals = members.map(member =>
    getMetricValue(challenge.metric, member),
  );
  const ranks = rank(totals, total => -total);
  const rows = members.map(({ userId, displayName }, index) => ({
    userId,
    displayName,
    total: totals[index],
    rank: ranks[index] + 1,
  }));
  return {
    total: getMetricValue(challenge.metric, sumTotals(members)),
    rows: sort(rows, row => row.rank),
  };
};
