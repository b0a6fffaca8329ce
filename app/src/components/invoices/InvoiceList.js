import { invoiceType } from '@hoofspoor/shared/books/invoices.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/data/useRecords.js';
import { useSastToday } from '../../hooks/useToday.js';
import { ListGroup, PillButton } from '../index.js';
import { InvoiceRow } from './InvoiceRow.js';

const PAGE_SIZE = 30;

export const InvoiceList = ({
  query,
  initialCount = PAGE_SIZE,
  hasClientName,
  emptyState,
}) => {
  const { t } = useTranslation('invoices');
  const today = useSastToday();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const { records: invoices, isLoading } = useRecords(invoiceType, {
    ...query,
    limit: visibleCount + 1,
    shouldKeepPrevious: true,
  });

  if (invoices.length === 0) {
    return isLoading ? null : emptyState;
  }
  return (
    <>
      <ListGroup>
        {invoices.slice(0, visibleCount).map(invoice => (
          <InvoiceRow
            key={invoice.id}
            invoice={invoice}
            today={today}
            hasClientName={hasClientName}
          />
        ))}
      </ListGroup>
      {invoices.length > visibleCount ? (
        <PillButton
          variant="secondary"
          size="small"
          label={t('list.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : null}
    </>
  );
};
