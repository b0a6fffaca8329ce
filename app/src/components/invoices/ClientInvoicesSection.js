import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useUnpaidInvoices } from '../../hooks/books/useInvoices.js';
import { AppText, Section } from '../index.js';
import { BalanceCard } from './BalanceCard.js';
import { InvoiceList } from './InvoiceList.js';

const RECENT_INVOICE_COUNT = 4;

/** `stable` is given on the manager's client page, and absent in My yard. */
export const ClientInvoicesSection = ({ stable, client }) => {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { guardAction } = useFeatureGate('stable');
  const { id: clientId, stableId } = client;
  const unpaidInvoices = useUnpaidInvoices(stableId).filter(
    invoice => invoice.clientId === clientId,
  );
  const managerProps = stable && {
    actionLabel: t('form.newTitle'),
    onAction: guardAction(() =>
      navigation.navigate('InvoiceForm', { stableId, clientId }),
    ),
  };

  return (
    <Section title={t('tab')} {...managerProps}>
      {unpaidInvoices.length > 0 ? (
        <BalanceCard label={t('balance.due')} unpaidInvoices={unpaidInvoices} />
      ) : null}
      <InvoiceList
        query={{ index: 'byClient', prefix: [clientId], isDescending: true }}
        initialCount={RECENT_INVOICE_COUNT}
        hasClientName={false}
        emptyState={<AppText tone="secondary">{t('empty.client')}</AppText>}
      />
    </Section>
  );
};
