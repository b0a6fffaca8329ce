import { CHALLENGE_PERIODS } from '@hoofspoor/shared/challenges.js';
import { useTranslation } from 'react-i18next';
import {
  useCustomChallenges,
  useStandardChallenges,
} from '../../hooks/challenges/useChallenges.js';
import { useGroups } from '../../hooks/groups/useGroups.js';
import { AppText, Section } from '../index.js';
import { ChallengeCard } from './ChallengeCard.js';

export const ActiveChallengesTab = () => {
  const { t } = useTranslation('challenges');
  const standardChallenges = useStandardChallenges();
  const customChallenges = useCustomChallenges();
  const { groupsById } = useGroups();

  return (
    <>
      {CHALLENGE_PERIODS.map(period => (
        <Section key={period} title={t(`periods.${period}.current`)}>
          {standardChallenges
            .filter(challenge => challenge.period === period)
            .map(challenge => (
              <ChallengeCard key={challenge.id} challenge={challenge} />
            ))}
        </Section>
      ))}
      {customChallenges.length > 0 && (
        <Section title={t('fromGroups')}>
          {customChallenges.map(challenge => (
            <ChallengeCard
              key={challenge.id}
              challenge={challenge}
              caption={groupsById.get(challenge.groupId)?.name}
            />
          ))}
        </Section>
      )}
      <AppText variant="detail" tone="secondary" isCentered>
        {t('rule')}
      </AppText>
    </>
  );
};
