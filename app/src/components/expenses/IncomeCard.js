import { formatRand } from '@hoofspoor/shared/money.js';
import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme.js';
import { formatRandTick, listMonthGroups } from '../../utils/booksText.js';
import {
  AppText,
  BarChart,
  Card,
  DetailRow,
  Divider,
  Figure,
} from '../index.js';

export const IncomeCard = ({ monthTotals }) => {
  const { t } = useTranslation('expenses');
  const incomeCents = sum(monthTotals, entry => entry.incomeCents);
  const costCents = sum(monthTotals, entry => entry.costCents);
  const series = [
    { key: 'incomeCents', label: t('analysis.income'), color: colors.accent },
    { key: 'costCents', label: t('analysis.costs'), color: colors.warning },
  ];

  return (
    <Card testID="income-card">
      <Figure
        label={t('analysis.result')}
        value={formatRand(incomeCents - costCents)}
        tone={incomeCents < costCents ? 'danger' : 'primary'}
      />
      <DetailRow label={t('analysis.income')} value={formatRand(incomeCents)} />
      <DetailRow label={t('analysis.costs')} value={formatRand(costCents)} />
      <Divider />
      {monthTotals.length > 1 ? (
        <BarChart
          isGrouped
          title={t('analysis.incomeAgainstCosts')}
          series={series}
          groups={listMonthGroups(monthTotals)}
          formatValue={formatRand}
          formatYTick={formatRandTick}
        />
      ) : null}
      <AppText variant="caption" tone="secondary">
        {t('analysis.incomeHint')}
      </AppText>
    </Card>
  );
};
