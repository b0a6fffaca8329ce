import { getBalanceCents } from '@hoofspoor/shared/books/invoices.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { useTranslation } from 'react-i18next';
import { useSastToday } from '../../hooks/useToday.js';
import { getInvoiceBadge } from '../../utils/booksText.js';
import { formatDate } from '../../utils/format.js';
import { Badge, Card, DetailRow, Divider, Figure, Row } from '../index.js';

export const InvoiceSummaryCard = ({ invoice, isManager }) => {
  const { t } = useTranslation('invoices');
  const today = useSastToday();
  const { number, issueDate, dueDate, voidDate, mailStatus } = invoice;
  const balanceCents = getBalanceCents(invoice);
  const hasBalance = balanceCents > 0;

  return (
    <Card testID="invoice-summary">
      <Row align="flex-start" justify="space-between" isWrapping>
        <Figure
          label={t(hasBalance ? 'balance.due' : 'labels.total')}
          value={formatRand(hasBalance ? balanceCents : invoice.totalCents)}
          tone={voidDate ? 'secondary' : 'primary'}
        />
        <Badge {...getInvoiceBadge(invoice, today)} />
      </Row>
      <Divider />
      <DetailRow
        label={t('invoice.issueDate')}
        value={number && formatDate(issueDate)}
      />
      <DetailRow
        label={t('invoice.dueDate')}
        value={dueDate && formatDate(dueDate)}
      />
      <DetailRow
        label={t('invoice.voidDate')}
        value={voidDate && formatDate(voidDate)}
      />
      {isManager && number ? (
        <DetailRow
          label={t('mail.label')}
          value={t(`mail.${mailStatus ?? 'none'}`)}
          tone={mailStatus === 'rejected' ? 'danger' : 'primary'}
        />
      ) : null}
    </Card>
  );
};
