import { getAnalyticsPeriod } from '@hoofspoor/shared/shows/analytics.js';
import { DISCIPLINES } from '@hoofspoor/shared/shows/entries.js';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HorseFilter } from '../../components/horses/HorseFilter.js';
import {
  EmptyState,
  LoadingState,
  PeriodPager,
  Screen,
  TextTabs,
} from '../../components/index.js';
import { LockedState } from '../../components/plans/LockedState.js';
import { AnalyticsOverview } from '../../components/shows/AnalyticsOverview.js';
import { DisciplineAnalytics } from '../../components/shows/DisciplineAnalytics.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useShowAnalytics } from '../../hooks/training/useShows.js';
import { useToday } from '../../hooks/useToday.js';
import { formatMonthRange } from '../../utils/format.js';

const ShowAnalytics = ({ initialHorseId }) => {
  const { t } = useTranslation('shows');
  const [horseId, setHorseId] = useState(initialHorseId);
  const [periodIndex, setPeriodIndex] = useState(0);
  // Null selects the overview.
  const [discipline, setDiscipline] = useState(null);
  const period = getAnalyticsPeriod(useToday(), periodIndex);
  const { starts, allTimeBests, hasEarlierEntries, isLoading } =
    useShowAnalytics({ horseId, ...period });
  const disciplines = DISCIPLINES.filter(
    value =>
      value === discipline || starts.some(entry => entry.discipline === value),
  );
  const selectedStarts = starts.filter(
    entry => discipline === null || entry.discipline === discipline,
  );

  const renderContent = () => {
    if (isLoading) {
      return <LoadingState />;
    }
    if (selectedStarts.length === 0) {
      return (
        <EmptyState
          icon={ChartLine}
          title={t('analytics.emptyTitle')}
          message={t('analytics.emptyMessage')}
        />
      );
    }
    return discipline === null ? (
      <AnalyticsOverview
        starts={starts}
        disciplines={disciplines}
        firstDate={period.firstDate}
        onSelectDiscipline={setDiscipline}
      />
    ) : (
      <DisciplineAnalytics
        // A new key resets the charts' cursors.
        key={`${discipline} ${horseId} ${periodIndex}`}
        discipline={discipline}
        starts={selectedStarts}
        allTimeBest={allTimeBests.find(
          entry => entry.discipline === discipline,
        )}
        onSelectHorse={setHorseId}
      />
    );
  };

  return (
    <>
      <HorseFilter value={horseId} onChange={setHorseId} />
      <PeriodPager
        title={formatMonthRange(period.firstDate, period.lastDate)}
        previousLabel={t('analytics.earlier')}
        nextLabel={t('analytics.later')}
        onPrevious={
          hasEarlierEntries ? () => setPeriodIndex(periodIndex + 1) : undefined
        }
        onNext={
          periodIndex > 0 ? () => setPeriodIndex(periodIndex - 1) : undefined
        }
      />
      <TextTabs
        options={[
          { value: null, label: t('analytics.overview') },
          ...disciplines.map(value => ({
            value,
            label: t(`disciplines.${value}`),
          })),
        ]}
        value={discipline}
        onChange={setDiscipline}
      />
      {renderContent()}
    </>
  );
};

export const ShowAnalyticsScreen = ({ route }) => {
  const { t } = useTranslation('shows');
  const { isUnlocked } = useFeatureGate('shows');
  return (
    <Screen title={t('analytics.title')} hasCompactTitle>
      {isUnlocked ? (
        <ShowAnalytics initialHorseId={route.params?.horseId ?? null} />
      ) : (
        <LockedState
          feature="shows"
          title={t('lockedTitle')}
          message={t('empty.message')}
        />
      )}
    </Screen>
  );
};
