import { getMonth, listMonths } from '@hoofspoor/shared/books/months.js';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryCostsCard } from '../../components/expenses/CategoryCostsCard.js';
import { HorseCostsSection } from '../../components/expenses/HorseCostsSection.js';
import { IncomeCard } from '../../components/expenses/IncomeCard.js';
import {
  EmptyState,
  FilterChips,
  LoadingState,
  Screen,
} from '../../components/index.js';
import { MonthPager } from '../../components/invoices/MonthPager.js';
import { useCostAnalysis } from '../../hooks/books/useExpenses.js';
import { useSastToday } from '../../hooks/useToday.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { formatMonth } from '../../utils/format.js';

const MONTH_COUNTS = [1, 3, 6, 12];
const DEFAULT_MONTH_COUNT = 6;

const CostAnalysis = ({ stableId, months }) => {
  const { t } = useTranslation('expenses');
  const analysis = useCostAnalysis(stableId, months);
  if (!analysis) {
    return <LoadingState />;
  }
  const { monthTotals, categoryTotals, horseTotals } = analysis;
  if (monthTotals.every(entry => entry.incomeCents + entry.costCents === 0)) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={t('analysis.emptyTitle')}
        message={t('analysis.emptyMessage')}
      />
    );
  }
  return (
    <>
      <IncomeCard monthTotals={monthTotals} />
      <CategoryCostsCard categoryTotals={categoryTotals} />
      <HorseCostsSection horseTotals={horseTotals} />
    </>
  );
};

export const CostAnalysisScreen = ({ navigation, route }) => {
  const { t } = useTranslation('expenses');
  const { stableId, month } = route.params;
  const today = useSastToday();
  const refresh = useRefresh();
  const [monthCount, setMonthCount] = useState(DEFAULT_MONTH_COUNT);
  const months = listMonths(month, monthCount);
  const rangeTitles = monthCount > 1 && {
    title: t('analysis.lastMonth', { month: formatMonth(month) }),
    subtitle: t('analysis.firstMonth', { month: formatMonth(months[0]) }),
  };

  return (
    <Screen title={t('analysis.title')} hasCompactTitle onRefresh={refresh}>
      <FilterChips
        label={t('analysis.period')}
        options={MONTH_COUNTS.map(count => ({
          value: count,
          label: t('analysis.monthCount', { count }),
        }))}
        value={monthCount}
        onChange={setMonthCount}
      />
      <MonthPager
        month={month}
        lastMonth={getMonth(today)}
        onChange={nextMonth => navigation.setParams({ month: nextMonth })}
        {...rangeTitles}
      />
      <CostAnalysis stableId={stableId} months={months} />
    </Screen>
  );
};
