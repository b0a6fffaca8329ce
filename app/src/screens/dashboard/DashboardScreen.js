import { addDaysToDate, getWeekStart } from '@hoofspoor/shared/dates.js';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekAgenda } from '../../components/dashboard/WeekAgenda.js';
import { WeekGrid } from '../../components/dashboard/WeekGrid.js';
import { WeekPager } from '../../components/dashboard/WeekPager.js';
import { WeekTotalsCard } from '../../components/dashboard/WeekTotalsCard.js';
import { ExtensionSlot } from '../../components/extensions/ExtensionSlot.js';
import {
  Banner,
  EmptyState,
  HorseIcon,
  Screen,
} from '../../components/index.js';
import { useAgenda } from '../../hooks/useAgenda.js';
import { useAddHorse, useHorses } from '../../hooks/horses/useHorses.js';
import {
  useIsFirstSyncRunning,
  useRefresh,
} from '../../hooks/sync/useSyncStatus.js';
import { useToday } from '../../hooks/useToday.js';

const NO_FILTER = { date: null, horseId: null };
const WEEK_NAME_KEYS = { [-1]: 'lastWeek', 0: 'thisWeek', 1: 'nextWeek' };

const matchesFilter = (item, { date, horseId }) =>
  (!date || item.date === date) && (!horseId || item.horseId === horseId);

export const DashboardScreen = () => {
  const { t } = useTranslation('dashboard');
  const [weekOffset, setWeekOffset] = useState(0);
  const [filter, setFilter] = useState(NO_FILTER);
  const weekStart = addDaysToDate(getWeekStart(useToday()), weekOffset * 7);
  const weekEnd = addDaysToDate(weekStart, 6);
  const { horses, isLoading: areHorsesLoading } = useHorses();
  const { items, isLoading } = useAgenda(
    'dashboard.agenda',
    weekStart,
    weekEnd,
  );
  const addHorse = useAddHorse();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const refresh = useRefresh();
  const visibleItems = items.filter(item => matchesFilter(item, filter));
  const isFiltered = Boolean(filter.date || filter.horseId);

  const showWeek = offset => {
    setWeekOffset(offset);
    setFilter({ ...filter, date: null });
  };

  return (
    <Screen
      title={t('title')}
      actions={<ExtensionSlot slot="dashboard.actions" />}
      onRefresh={refresh}
    >
      <ExtensionSlot slot="dashboard.alerts" />
      <WeekPager
        weekStart={weekStart}
        subtitle={
          weekOffset in WEEK_NAME_KEYS
            ? t(WEEK_NAME_KEYS[weekOffset])
            : undefined
        }

        onPrevious={() => showWeek(weekOffset - 1)}
        onNext={() => showWeek(weekOffset + 1)}
        onToday={weekOffset === 0 ? undefined : () => showWeek(0)}
      />
      <WeekGrid
        weekStart={weekStart}
        horses={horses}
        items={items}
        filter={filter}
        onFilterChange={setFilter}
      />
      {isFirstSyncRunning ? (
        <Banner icon={CloudDownload} message={t('sync:firstSync')} />
      ) : null}
      {horses.length === 0 && !areHorsesLoading && !isFirstSyncRunning ? (
        <EmptyState
          isCompact
          icon={HorseIcon}
          title={t('noHorses.title')}
          message={t('noHorses.message')}
          actionLabel={t('horses:addFirst')}
          onAction={addHorse}
        />
      ) : null}
      {horses.length > 0 ? (
        <WeekTotalsCard
          items={items.filter(item =>
            matchesFilter(item, { horseId: filter.horseId }),
          )}
        />
      ) : null}
      {isFiltered ? null : <ExtensionSlot slot="dashboard.shortcuts" />}
      {(horses.length > 0 || items.length > 0) && !isLoading ? (
        <WeekAgenda
          items={visibleItems}
          onClearFilter={isFiltered ? () => setFilter(NO_FILTER) : undefined}
        />
      ) : null}
    </Screen>
  );
};
