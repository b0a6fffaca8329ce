import { estimateMonthlyCostCents } from '@hoofspoor/shared/feedUsage.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { useTranslation } from 'react-i18next';
import { formatKilograms, formatPacks } from '../../utils/feedStockText.js';
import { formatDecimal } from '../../utils/format.js';
import { Banner, Card, DetailRow, FigureRow } from '../index.js';

export const FeedItemSummary = ({ stock }) => {
  const { t } = useTranslation('feedStock');
  const { item, stockKg, packCount, dailyKg, daysLeft, isLow } = stock;
  const monthlyCostCents = estimateMonthlyCostCents(item, dailyKg);

  return (
    <>
      {isLow ? <Banner tone="warning" message={t('item.belowLevel')} /> : null}
      <Card isDark>
        <FigureRow
          figures={[
            {
              label: t('item.inStock'),
              unit: t(`packUnits.${item.packKind}`),
              value: formatDecimal(packCount),
            },
            {
              label: t('item.daysLeft'),
              value: daysLeft === null ? '–' : formatDecimal(daysLeft),
            },
            {
              label: t('item.dailyUse'),
              value: formatDecimal(dailyKg),
              unit: t('units.kg'),
            },
          ]}
        />
      </Card>
      <Card>
        <DetailRow
          label={t('item.stockWeight')}
          value={formatKilograms(stockKg, 1)}
        />
        <DetailRow
          label={t('item.packKg')}
          value={formatKilograms(item.packKg)}
        />
        <DetailRow
          label={t('item.packPrice')}
          value={item.packPriceCents ? formatRand(item.packPriceCents) : null}
        />
        <DetailRow
          label={t('item.reorderLevel')}
          value={formatPacks(item, item.reorderPackCount * item.packKg)}
        />
        <DetailRow
          label={t('item.monthlyCost')}
          value={monthlyCostCents ? formatRand(monthlyCostCents) : null}
        />
      </Card>
    </>
  );
};
