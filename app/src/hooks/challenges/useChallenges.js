import {
  challengeEntryType,
  challengeType,
  getBoardPath,
  isSameSeries,
  listStandardChallenges,
} from '@hoofspoor/shared/challenges.js';
import { addDaysToDate, toSastInstant } from '@hoofspoor/shared/dates.js';
import { calculateProgress } from '@hoofspoor/shared/medals.js';
import { rideType } from '@hoofspoor/shared/rides.js';
import { isTierAtLeast } from '@hoofspoor/shared/tiers.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useCurrentUser } from '../account/useAccount.js';
import { useGroups } from '../groups/useGroups.js';
import { useRecords } from '../data/useRecords.js';
import { useServerView } from '../data/useServerView.js';
import { useSastToday } from '../useToday.js';

export const useStandardChallenges = () => {
  const today = useSastToday();
  return useMemo(() => listStandardChallenges(today), [today]);
};

/** The active and upcoming challenges that the admins of the user's groups added. */
export const useCustomChallenges = () => {
  const { records } = useRecords(challengeType, {
    index: 'byEnd',
    from: toSastInstant(addDaysToDate(useSastToday(), 1)),
  });
  return records;
};

/** The current standard challenges that the user's groups joined, each with its `groupId`. */
export const useJoinedChallenges = () => {
  const { records: entries } = useRecords(challengeEntryType);
  return useStandardChallenges().flatMap(challenge =>
    entries
      .filter(entry => isSameSeries(entry, challenge))
      .map(({ groupId }) => ({ ...challenge, groupId })),
  );
};

/** Returns `{group, entry?}` for each of the user's groups that takes part in `challenge`. */
export const useParticipatingGroups = challenge => {
  const { groups } = useGroups();
  const { records: entries } = useRecords(challengeEntryType);
  if (challenge.groupId) {
    return groups
      .filter(group => group.id === challenge.groupId)
      .map(group => ({ group }));
  }
  const findEntry = group =>
    entries.find(
      entry =>
        entry.groupId === group.id &&
        isSameSeries(entry, challenge) &&
        entry.createdAt < challenge.endsAt,
    );
  return groups
    .map(group => ({ group, entry: findEntry(group) }))
    .filter(({ entry }) => entry);
};

export const useIsChallengeLocked = challenge =>
  !isTierAtLeast(useCurrentUser().tier, challenge.tierRequired);

/** Computed on the phone, so it includes rides that have not synced. */
export const useChallengeProgress = challenge => {
  const { records: rides } = useRecords(rideType, {
    index: 'byRider',
    prefix: [useCurrentUser().id],
    from: challenge.startsAt,
    before: challenge.endsAt,
  });
  return { rides, ...calculateProgress(challenge, rides) };
};

export const useBoard = (groupId, challenge) =>
  useServerView(getBoardPath(groupId, challenge));

/** Returns a function that opens a challenge, showing the board of `groupId` first. */
export const useOpenChallenge = () => {
  const navigation = useNavigation();
  return ({ id, title, period, metric, groupId }) =>
    title
      ? navigation.navigate('CustomChallenge', { challengeId: id })
      : navigation.navigate('StandardChallenge', { period, metric, groupId });
};
