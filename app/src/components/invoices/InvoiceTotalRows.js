import { getVatCents } from '@hoofspoor/shared/books/amounts.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../index.js';

export const InvoiceTotalRows = ({ totalCents, vatPercent }) => {
  const { t } = useTranslation('invoices');
  return (
    <>
      <DetailRow
        isStrong
        label={t('labels.total')}
        value={formatRand(totalCents)}
      />
      {vatPercent > 0 ? (
        <DetailRow
          label={t('invoice.vat', { value: vatPercent })}
          value={formatRand(getVatCents(totalCents, vatPercent))}
          tone="secondary"
        />
      ) : null}
    </>
  );
};
