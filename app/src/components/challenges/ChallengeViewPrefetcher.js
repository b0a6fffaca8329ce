import { ACHIEVEMENTS_PATH } from '@hoofspoor/shared/achievements.js';
import { getBoardPath } from '@hoofspoor/shared/challenges.js';
import { hasFeature } from '@hoofspoor/shared/tiers.js';
import { useCurrentUser } from '../../hooks/useAccount.js';
import {
  useCustomChallenges,
  useJoinedChallenges,
} from '../../hooks/useChallenges.js';
import { usePrefetchedViews } from '../../hooks/useServerView.js';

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
