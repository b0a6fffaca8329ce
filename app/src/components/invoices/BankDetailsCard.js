import { formatInvoiceNumber } from '@hoofspoor/shared/books/invoices.js';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow } from '../index.js';
import { BankDetailRows } from '../stable/BankDetailRows.js';

export const BankDetailsCard = ({ invoice }) => {
  const { t } = useTranslation('invoices');
  return (
    <Card title={t('invoice.howToPay')}>
      <BankDetailRows party={invoice.seller} />
      <DetailRow
        label={t('payment.reference')}
        value={formatInvoiceNumber(invoice.number)}
      />
    </Card>
  );
};
