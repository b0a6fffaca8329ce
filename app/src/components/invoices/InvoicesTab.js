import { extraType } from '@hoofspoor/shared/books/extras.js';
import { invoiceType } from '@hoofspoor/shared/books/invoices.js';
import { getMonth } from '@hoofspoor/shared/books/months.js';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnpaidInvoices } from '../../hooks/books/useInvoices.js';
import { useUnbilledMonth } from '../../hooks/books/useMonthEnd.js';
import { useRecordCount } from '../../hooks/data/useRecords.js';
import { useSastToday } from '../../hooks/useToday.js';
import { EmptyState, FilterChips, TextButton } from '../index.js';
import { BalanceCard } from './BalanceCard.js';
import { ClientBalanceList } from './ClientBalanceList.js';
import { CsvExportButton } from './CsvExportButton.js';
import { InvoiceList } from './InvoiceList.js';
import { ShortcutBar } from './ShortcutBar.js';

const VIEWS = ['unpaid', 'balances', 'drafts', 'all'];

const QUERIES_BY_VIEW = {
  unpaid: { index: 'unpaid' },
  drafts: { index: 'drafts' },
  all: { index: 'byNumber', isDescending: true },
};

const BillingShortcuts = ({ stableId }) => {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const today = useSastToday();
  const month = useUnbilledMonth(stableId) ?? getMonth(today);
  const extraCount = useRecordCount(extraType, {
    index: 'unbilled',
    prefix: [stableId],
  });

  return (
    <ShortcutBar>
      <TextButton
        icon={CalendarCheck}
        label={t('monthEnd.title')}
        onPress={() => navigation.navigate('MonthEnd', { stableId, month })}
      />
      <TextButton
        icon={Tag}
        label={t('extras.shortcut', { count: extraCount })}
        onPress={() => navigation.navigate('Extras', { stableId })}
      />
      <CsvExportButton stableId={stableId} defaultKind="invoices" />
    </ShortcutBar>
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
      <BillingShortcuts stableId={stable.id} />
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
