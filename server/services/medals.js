import { listStandardChallenges } from '@hoofspoor/shared/challenges.js';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import { calculateProgress, getLevelIndex } from '@hoofspoor/shared/medals.js';
import { isTierAtLeast } from '@hoofspoor/shared/tiers.js';
import { cross, group, index, max, min } from 'd3-array';
import {
  insertMissingChallenges,
  lockGroupChallenges,
} from '../queries/challenges.js';
import { listMemberUserIds } from '../queries/groups.js';
import {
  deleteMedals,
  listMedals,
  lockRiders,
  upsertMedals,
} from '../queries/medals.js';
import { listRideFigures } from '../queries/rideTotals.js';

const removeDuplicates = challenges => [
  ...new Map(challenges.map(challenge => [challenge.id, challenge])).values(),
];

/** Below the challenge's tier, a rider keeps an earlier medal but cannot raise it. */
const getMaxLevel = (rider, challenge, storedMedal) =>
  isTierAtLeast(rider.tier, challenge.tierRequired)
    ? 'platinum'
    : (storedMedal?.level ?? null);

/** Returns `{rider, challenge, storedMedal, progress}` for every pair. */
const loadResults = async (transaction, riders, challenges) => {
  const userIds = riders.map(rider => rider.id);
  const rides = await listRideFigures(transaction, userIds, {
    startsAt: min(challenges, challenge => challenge.startsAt),
    endsAt: max(challenges, challenge => challenge.endsAt),
  });
  const ridesByUser = group(rides, ride => ride.userId);
  const storedMedals = index(
    await listMedals(
      transaction,
      userIds,
      challenges.map(challenge => challenge.id),
    ),
    medal => `${medal.userId}/${medal.challengeId}`,
  );

  return cross(riders, challenges, (rider, challenge) => {
    const storedMedal = storedMedals.get(`${rider.id}/${challenge.id}`);
    const progress = calculateProgress(
      challenge,
      ridesByUser.get(rider.id) ?? [],
      getMaxLevel(rider, challenge, storedMedal),
    );
    return { rider, challenge, storedMedal, progress };
  });
};

const isRevoked = ({ storedMedal, progress }) =>
  storedMedal !== undefined && progress.level === null;

const isNewOrChanged = ({ storedMedal, progress }) =>
  progress.level !== null &&
  Object.keys(progress).some(field => progress[field] !== storedMedal?.[field]);

const buildMedal = ({ rider, challenge, storedMedal, progress }, now) => ({
  userId: rider.id,
  challengeId: challenge.id,
  ...progress,
  awardedAt:
    getLevelIndex(progress.level) > getLevelIndex(storedMedal?.level)
      ? now
      : storedMedal.awardedAt,
});

/** `riders` must come from `lockRiders`, so that concurrent saves see each other's rides. */
const recomputeMedals = async (transaction, { riders, challenges, now }) => {
  const results = await loadResults(transaction, riders, challenges);
  const revokedResults = results.filter(isRevoked);
  const changedResults = results.filter(isNewOrChanged);

  if (revokedResults.length > 0) {
    await deleteMedals(
      transaction,
      revokedResults.map(result => result.storedMedal.id),
    );
  }
  if (changedResults.length > 0) {
    await insertMissingChallenges(
      transaction,
      removeDuplicates(changedResults.map(result => result.challenge)),
    );
    await upsertMedals(
      transaction,
      changedResults.map(result => buildMedal(result, now)),
    );
  }
};

/** Recomputes a user's medals in every challenge that contains one of `instants`. */
export const updateRiderMedals = async (
  transaction,
  context,
  userId,
  instants = [context.now()],
) => {
  const now = context.now();
  const riders = await lockRiders(transaction, [userId], now);
  const challenges = removeDuplicates([
    ...instants.map(toSastDate).flatMap(listStandardChallenges),
    ...(await lockGroupChallenges(transaction, userId, instants)),
  ]);
  await recomputeMedals(transaction, { riders, challenges, now });
};

/** Recomputes the medals of every member in a group's own `challenge`. */
export const updateChallengeMedals = async (
  transaction,
  context,
  challenge,
) => {
  const now = context.now();
  const userIds = await listMemberUserIds(transaction, challenge.groupId);
  const riders = await lockRiders(transaction, userIds, now);
  await recomputeMedals(transaction, { riders, challenges: [challenge], now });
};
