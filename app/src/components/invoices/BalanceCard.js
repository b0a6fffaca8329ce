import { sumBalances } from '@hoofspoor/shared/books/invoices.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { useTranslation } from 'react-i18next';
import { useSastToday } from '../../hooks/useToday.js';
import { Card, FigureRow } from '../index.js';

export const BalanceCard = ({ label, unpaidInvoices }) => {
  const { t } = useTranslation('invoices');
  const { owedCents, overdueCents } = sumBalances(
    unpaidInvoices,
    useSastToday(),
  );
  return (
    <Card testID="balance-card">
      <FigureRow
        figures={[
          { label, value: formatRand(owedCents) },
          {
            label: t('statuses.overdue'),
            value: formatRand(overdueCents),
            tone: overdueCents > 0 ? 'danger' : 'secondary',
          },
        ]}
      />
    </Card>
  );
};
