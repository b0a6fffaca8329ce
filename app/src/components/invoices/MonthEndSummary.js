import { sumLines } from '@hoofspoor/shared/books/amounts.js';
import { summarizeLines } from '@hoofspoor/shared/books/lineSummary.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Divider, Figure } from '../index.js';

export const MonthEndSummary = ({ label, invoices }) => {
  const { t } = useTranslation('invoices');
  const lines = invoices.flatMap(invoice => invoice.lines);
  const { horseCount, extraCount, ...totals } = summarizeLines(lines);

  return (
    <Card isDark testID="month-end-summary">
      <Figure label={label} value={formatRand(sumLines(lines))} />
      <Divider />
      <DetailRow
        label={t('monthEnd.livery', { count: horseCount })}
        value={formatRand(totals.liveryCents)}
      />
      <DetailRow
        label={t('monthEnd.extraCount', { count: extraCount })}
        value={formatRand(totals.extraCents)}
      />
      {totals.otherCents === 0 ? null : (
        <DetailRow
          label={t('monthEnd.otherLines')}
          value={formatRand(totals.otherCents)}
        />
      )}
    </Card>
  );
};
