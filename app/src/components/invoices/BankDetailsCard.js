import { formatInvoiceNumber } from '@hoofspoor/shared/books/invoices.js';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow } from '../index.js';

const BANK_FIELDS = [
  'bankName',
  'bankAccountName',
  'bankAccountNumber',
  'bankBranchCode',
];

export const BankDetailsCard = ({ invoice }) => {
  const { t } = useTranslation('invoices');
  return (
    <Card title={t('invoice.howToPay')}>
      {BANK_FIELDS.map(field => (
        <DetailRow
          key={field}
          label={t(`stable:fields.${field}`)}
          value={invoice.seller[field]}
        />
      ))}
      <DetailRow
        label={t('payment.reference')}
        value={formatInvoiceNumber(invoice.number)}
      />
    </Card>
  );
};
