import { sumLines } from '@hoofspoor/shared/books/amounts.js';
import { invoiceType } from '@hoofspoor/shared/books/invoices.js';
import { getMonth } from '@hoofspoor/shared/books/months.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useUnbilledExtras,
  useUnpaidInvoices,
} from '../../hooks/useInvoices.js';
import { useUnbilledMonth } from '../../hooks/useMonthEnd.js';
import { useRecordCount } from '../../hooks/useRecords.js';
import { useSastToday } from '../../hooks/useSastToday.js';
import { formatMonth } from '../../utils/format.js';
import { EmptyState, FilterChips, ListGroup, ListRow } from '../index.js';
import { BalanceCard } from './BalanceCard.js';
import { ClientBalanceList } from './ClientBalanceList.js';
import { CsvExportRow } from './CsvExportRow.js';
import { InvoiceList } from './InvoiceList.js';

const VIEWS = ['unpaid', 'balances', 'drafts', 'all'];

const QUERIES_BY_VIEW = {
  unpaid: { index: 'unpaid' },
  drafts: { index: 'drafts' },
  all: { index: 'byNumber', isDescending: true },
};

const BillingMenu = ({ stableId }) => {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const today = useSastToday();
  const unbilledMonth = useUnbilledMonth(stableId);
  const month = unbilledMonth ?? getMonth(today);
  const { extras } = useUnbilledExtras(stableId);

  return (
    <ListGroup>
      <ListRow
        icon={CalendarCheck}
        title={t('monthEnd.title')}
        subtitle={formatMonth(month)}
        badge={unbilledMonth ? t('monthEnd.dueBadge') : undefined}
        onPress={() => navigation.navigate('MonthEnd', { stableId, month })}
      />
      <ListRow
        icon={Tag}
        title={t('extras.title')}
        subtitle={t('extras.unbilledCount', { count: extras.length })}
        value={extras.length > 0 ? formatRand(sumLines(extras)) : undefined}
        onPress={() => navigation.navigate('Extras', { stableId })}
      />
      <CsvExportRow stableId={stableId} defaultKind="invoices" />
    </ListGroup>
  );
};

export const InvoicesTab = ({ stable }) => {
  const { t } = useTranslation('invoices');
  const [view, setView] = useState('unpaid');
  const prefix = [stable.id];
  const unpaidInvoices = useUnpaidInvoices(stable.id);
  const draftCount = useRecordCount(invoiceType, { index: 'drafts', prefix });
  const emptyState = (
    <EmptyState
      isCompact
      icon={ReceiptText}
      title={t(`empty.${view}.title`)}
      message={t(`empty.${view}.message`)}
    />
  );

  const getViewLabel = value =>
    value === 'drafts' && draftCount > 0
      ? t('list.draftCount', { value: draftCount })
      : t(`list.${value}`);

  return (
    <>
      <BalanceCard label={t('balance.owed')} unpaidInvoices={unpaidInvoices} />
      <BillingMenu stableId={stable.id} />
      <FilterChips
        label={t('tab')}
        options={VIEWS.map(value => ({ value, label: getViewLabel(value) }))}
        value={view}
        onChange={setView}
      />
      {view === 'balances' ? (
        <ClientBalanceList
          unpaidInvoices={unpaidInvoices}
          emptyState={emptyState}
        />
      ) : (
        <InvoiceList
          key={view}
          query={{ ...QUERIES_BY_VIEW[view], prefix }}
          emptyState={emptyState}
        />
      )}
    </>
  );
};
