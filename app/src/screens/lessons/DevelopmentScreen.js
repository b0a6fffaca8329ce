import { getMonthStart, getTrailingPeriod } from '@hoofspoor/shared/dates.js';
import { groups, reverse } from 'd3-array';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AgendaList } from '../../components/dashboard/AgendaList.js';
import { HorseFilter } from '../../components/horses/HorseFilter.js';
import {
  EmptyState,
  ListScreen,
  PeriodPager,
  Section,
} from '../../components/index.js';
import { useAgenda } from '../../hooks/useAgenda.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { useToday } from '../../hooks/useToday.js';
import { formatMonth, formatMonthRange } from '../../utils/format.js';

const MONTHS_PER_PAGE = 6;

/** Params: optionally the `horseId` to filter by at first. */
export const DevelopmentScreen = ({ route }) => {
  const { t } = useTranslation('lessons');
  const [horseId, setHorseId] = useState(route.params?.horseId ?? null);
  const [pageIndex, setPageIndex] = useState(0);
  const today = useToday();
  const { firstDate, lastDate: periodEnd } = getTrailingPeriod(
    today,
    MONTHS_PER_PAGE,
    pageIndex,
  );
  const lastDate = pageIndex === 0 ? today : periodEnd;
  const { items, isLoading } = useAgenda(
    'development.timeline',
    firstDate,
    lastDate,
  );
  const refresh = useRefresh();
  const visibleItems = reverse(items).filter(
    item => !horseId || item.horseId === horseId,
  );

  return (
    <ListScreen
      title={t('development.title')}
      onRefresh={refresh}
      toolbar={
        <>
          <HorseFilter value={horseId} onChange={setHorseId} />
          <PeriodPager
            title={formatMonthRange(firstDate, lastDate)}
            previousLabel={t('development.showEarlier')}
            nextLabel={t('development.showLater')}
            onPrevious={() => setPageIndex(pageIndex + 1)}
            onNext={
              pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined
            }
          />
        </>
      }
      data={groups(visibleItems, item => getMonthStart(item.date))}
      keyExtractor={([monthStart]) => monthStart}
      // An item is a whole month of rows.
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      renderItem={({ item: [monthStart, monthItems] }) => (
        <Section title={formatMonth(monthStart)}>
          <AgendaList items={monthItems} />
        </Section>
      )}
      isLoading={isLoading}
      emptyState={
        <EmptyState
          icon={TrendingUp}
          title={t('development.empty.title')}
          message={t('development.empty.message')}
        />
      }
    />
  );
};
