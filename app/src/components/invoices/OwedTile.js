import { sumBalances } from '@hoofspoor/shared/books/invoices.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useUnpaidInvoices } from '../../hooks/books/useInvoices.js';
import { useSastToday } from '../../hooks/useToday.js';
import { useOpenStableTab } from '../../hooks/stable/useStableTab.js';
import { StatusTile } from '../index.js';

export const OwedTile = ({ stable }) => {
  const { t } = useTranslation('invoices');
  const openTab = useOpenStableTab(stable.id, 'invoices');
  const invoices = useUnpaidInvoices(stable.id);
  const { owedCents, overdueCents } = sumBalances(invoices, useSastToday());
  const hasOverdue = overdueCents > 0;

  return (
    <StatusTile
      icon={ReceiptText}
      title={t('balance.owed')}
      value={formatRand(owedCents)}
      detail={
        hasOverdue
          ? t('balance.overdue', { amount: formatRand(overdueCents) })
          : t('balance.invoiceCount', { count: invoices.length })
      }
      tone={hasOverdue ? 'danger' : 'success'}
      onPress={openTab}
    />
  );
};
