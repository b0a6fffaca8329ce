import {
  addPeriods,
  getStandardChallenge,
} from '@hoofspoor/shared/challenges.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChallengeDetail } from '../../components/challenges/ChallengeDetail.js';
import { PeriodPager, Screen } from '../../components/index.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { useSastToday } from '../../hooks/useToday.js';
import {
  formatChallengeDates,
  formatChallengeTitle,
  formatTimeLeft,
} from '../../utils/challengeText.js';

export const StandardChallengeScreen = ({ route }) => {
  const { period, metric, groupId } = route.params;
  const { t } = useTranslation('challenges');
  const refresh = useRefresh();
  const today = useSastToday();
  const [periodOffset, setPeriodOffset] = useState(0);
  const challenge = getStandardChallenge(
    { period, metric },
    addPeriods(period, today, periodOffset),
  );
  const isCurrent = periodOffset === 0;

  return (
    <Screen title={formatChallengeTitle(challenge)} onRefresh={refresh}>
      <PeriodPager
        title={formatChallengeDates(challenge)}
        subtitle={formatTimeLeft(challenge, today)}
        previousLabel={t(`periods.${period}.previous`)}
        nextLabel={t(`periods.${period}.next`)}
        onPrevious={() => setPeriodOffset(periodOffset - 1)}
        onNext={isCurrent ? undefined : () => setPeriodOffset(periodOffset + 1)}
        onToday={isCurrent ? undefined : () => setPeriodOffset(0)}
      />
      <ChallengeDetail challenge={challenge} initialGroupId={groupId} />
    </Screen>
  );
};
