import { ACHIEVEMENTS_PATH } from '@hoofspoor/shared/achievements.js';
import { getBoardPath } from '@hoofspoor/shared/challenges.js';
import { hasFeature } from '@hoofspoor/shared/tiers.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import {
  useCustomChallenges,
  useJoinedChallenges,
} from '../../hooks/challenges/useChallenges.js';
import { usePrefetchedViews } from '../../hooks/data/useServerView.js';

export const ChallengeViewPrefetcher = () => {
  const { tier } = useCurrentUser();
  const challenges = [...useCustomChallenges(), ...useJoinedChallenges()];
  const paths = new Set(
    challenges.map(challenge => getBoardPath(challenge.groupId, challenge)),
  );
  if (hasFeature(tier, 'achievements')) {
    paths.add(ACHIEVEMENTS_PATH);
  }
  usePrefetchedViews([...paths]);
  return null;
};
