import { sumLines } from '@hoofspoor/shared/books/amounts.js';
import { summarizeLines } from '@hoofspoor/shared/books/lineSummary.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/format.js';
import { ListRow } from '../index.js';
import { InvoiceRow } from './InvoiceRow.js';

/** `entry` is an invoice, or a planned draft, which has no `id` yet. */
export const MonthEndRow = ({ entry, client, today }) => {
  const { t } = useTranslation('invoices');
  const { horseCount, extraCount, isProrated } = summarizeLines(entry.lines);
  const total = formatRand(sumLines(entry.lines));
  const subtitle = joinDetails([
    horseCount > 0 && t('stable:horseCount', { count: horseCount }),
    isProrated && t('monthEnd.prorated'),
    extraCount > 0 && t('monthEnd.extraCount', { count: extraCount }),
    client && !client.email && t('monthEnd.noEmail'),
  ]);

  return entry.id ? (
    <InvoiceRow
      isCard
      invoice={entry}
      today={today}
      subtitle={subtitle}
      value={total}
    />
  ) : (
    <ListRow
      isCard
      title={client?.name}
      subtitle={subtitle}
      value={total}
      badge={{ label: t('monthEnd.notDrafted'), tone: 'warning' }}
    />
  );
};
