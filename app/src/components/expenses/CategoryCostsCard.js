import { formatRand } from '@hoofspoor/shared/money.js';
import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme.js';
import { formatDecimal } from '../../utils/format.js';
import { Card, ProportionBars } from '../index.js';

export const CategoryCostsCard = ({ categoryTotals }) => {
  const { t } = useTranslation('expenses');
  const totalCents = sum(categoryTotals, entry => entry.costCents);
  if (totalCents === 0) {
    return null;
  }
  return (
    <Card title={t('analysis.byCategory')}>
      <ProportionBars
        items={categoryTotals.map(({ category, costCents }) => ({
          label: t(`categories.${category}`),
          amount: costCents,
          value: formatRand(costCents),
          detail: `${formatDecimal((100 * costCents) / totalCents, 0)}%`,
          color: colors.warning,
        }))}
      />
    </Card>
  );
};
