import {
  formatInvoiceNumber,
  getBalanceCents,
} from '@hoofspoor/shared/books/invoices.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getInvoiceBadge, getInvoiceTitle } from '../../utils/booksText.js';
import {
  formatDate,
  formatDayMonth,
  formatMonth,
  joinDetails,
} from '../../utils/format.js';
import { ListRow } from '../index.js';

const describeInvoice = (t, invoice) => {
  if (getBalanceCents(invoice) > 0) {
    return t(invoice.paidCents > 0 ? 'row.partPaid' : 'row.due', {
      amount: formatRand(invoice.paidCents),
      date: formatDayMonth(invoice.dueDate),
    });
  }
  if (invoice.issueDate) {
    return formatDate(invoice.issueDate);
  }
  return invoice.billingMonth
    ? formatMonth(invoice.billingMonth)
    : t('row.lineCount', { count: invoice.lines.length });
};

/** Shows the balance while there is one, so that unpaid rows add up to what is owed. */
export const InvoiceRow = ({
  invoice,
  today,
  hasClientName = true,
  ...rowProps
}) => {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const balanceCents = getBalanceCents(invoice);
  return (
    <ListRow
      title={hasClientName ? invoice.clientName : getInvoiceTitle(invoice)}
      subtitle={joinDetails([
        hasClientName && invoice.number && formatInvoiceNumber(invoice.number),
        describeInvoice(t, invoice),
      ])}
      value={formatRand(balanceCents > 0 ? balanceCents : invoice.totalCents)}
      badge={getInvoiceBadge(invoice, today)}
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
      {...rowProps}
    />
  );
};
