import {
  ACHIEVEMENTS_PATH,
  listMilestones,
} from '@hoofspoor/shared/achievements.js';
import { METRICS, getMetricValue } from '@hoofspoor/shared/metrics.js';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useServerView } from '../../hooks/data/useServerView.js';
import { formatRemainder } from '../../utils/challengeText.js';
import { formatDecimal } from '../../utils/format.js';
import {
  AppText,
  Card,
  ErrorState,
  FigureRow,
  LoadingState,
  Section,
  TileGrid,
} from '../index.js';
import { LockedState } from '../plans/LockedState.js';
import { MilestoneCard } from './MilestoneCard.js';

const MilestoneSection = ({ metric, total }) => {
  const { t } = useTranslation('challenges');
  const milestones = listMilestones(metric, total);
  const nextMilestone = milestones.find(milestone => !milestone.isReached);
  return (
    <Section title={t(`metrics.${metric}`)}>
      <AppText variant="detail" tone="secondary">
        {nextMilestone
          ? t('achievements.toNext', {
              amount: formatRemainder(metric, total, nextMilestone.target),
            })
          : t('achievements.allReached')}
      </AppText>
      <TileGrid columnCount={3}>
        {milestones.map(milestone => (
          <MilestoneCard key={milestone.target} milestone={milestone} />
        ))}
      </TileGrid>
    </Section>
  );
};

export const AchievementsTab = () => {
  const { t } = useTranslation('challenges');
  const { isUnlocked } = useFeatureGate('achievements');
  const { data, error, refetch } = useServerView(ACHIEVEMENTS_PATH, {
    isEnabled: isUnlocked,
  });

  if (!isUnlocked) {
    return (
      <LockedState
        feature="achievements"
        title={t('achievements.lockedTitle')}
        message={t('achievements.lockedMessage')}
      />
    );
  }
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!data) {
    return <LoadingState />;
  }
  return (
    <>
      <Card isDark title={t('achievements.lifetime')}>
        <FigureRow
          testID="lifetime-totals"
          figures={METRICS.map(metric => ({
            label: t(`metrics.${metric}`),
            value: formatDecimal(getMetricValue(metric, data.totals)),
            unit: metric === 'distance' ? t('units.km') : undefined,
          }))}
        />
        <AppText variant="detail" tone="secondary">
          {t('achievements.rule')}
        </AppText>
      </Card>
      {METRICS.map(metric => (
        <MilestoneSection
          key={metric}
          metric={metric}
          total={getMetricValue(metric, data.totals)}
        />
      ))}
    </>
  );
};
