import {
  getBalanceCents,
  invoiceType,
} from '@hoofspoor/shared/books/invoices.js';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  PillButton,
  Screen,
  TextCard,
} from '../../components/index.js';
import { BankDetailsCard } from '../../components/invoices/BankDetailsCard.js';
import { InvoiceLinesCard } from '../../components/invoices/InvoiceLinesCard.js';
import { InvoiceMenu } from '../../components/invoices/InvoiceMenu.js';
import { InvoiceSummaryCard } from '../../components/invoices/InvoiceSummaryCard.js';
import { PaymentList } from '../../components/invoices/PaymentList.js';
import { PaymentSheet } from '../../components/invoices/PaymentSheet.js';
import { SendInvoiceButton } from '../../components/invoices/SendInvoiceButton.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useInvoiceActions } from '../../hooks/books/useInvoiceActions.js';
import { useIssuePreview } from '../../hooks/books/useInvoices.js';
import { useStable } from '../../hooks/stable/useStables.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { getInvoiceTitle } from '../../utils/booksText.js';

const InvoiceDetail = ({ invoice, navigation }) => {
  const { t } = useTranslation('invoices');
  const refresh = useRefresh();
  const { guardAction } = useFeatureGate('stable');
  const { sharePdf } = useInvoiceActions(invoice);
  const issuePreview = useIssuePreview(invoice);
  const isManager = Boolean(useStable(invoice.stableId)?.isManager);
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);
  const hasBalance = getBalanceCents(invoice) > 0;
  const displayedInvoice = { ...invoice, ...issuePreview };

  const renderFooter = () => {
    if (issuePreview) {
      return <SendInvoiceButton draft={invoice} issuePreview={issuePreview} />;
    }
    return isManager && hasBalance ? (
      <PillButton
        label={t('payment.record')}
        onPress={guardAction(() => setIsPaymentOpen(true))}
      />
    ) : null;
  };

  return (
    <Screen
      title={getInvoiceTitle(invoice)}
      subtitle={isManager ? invoice.clientName : invoice.seller?.name}
      onRefresh={refresh}
      footer={renderFooter()}
      actions={
        <>
          <IconButton
            icon={Share}
            label={t('invoice.sharePdf')}
            onPress={sharePdf}
          />
          {invoice.status === 'draft' ? (
            <IconButton
              icon={Pencil}
              label={t('form.editTitle')}
              onPress={guardAction(() =>
                navigation.navigate('InvoiceForm', { invoiceId: invoice.id }),
              )}
            />
          ) : null}
        </>
      }
    >
      <InvoiceSummaryCard invoice={displayedInvoice} isManager={isManager} />
      <InvoiceLinesCard invoice={displayedInvoice} />
      <TextCard title={t('form.note')} text={invoice.note} />
      <PaymentList invoice={invoice} isManager={isManager} />
      {isManager ? <InvoiceMenu invoice={invoice} /> : null}
      {!isManager && hasBalance && invoice.number ? (
        <BankDetailsCard invoice={invoice} />
      ) : null}
      {isPaymentOpen ? (
        <PaymentSheet
          invoice={invoice}
          onClose={() => setIsPaymentOpen(false)}
        />
      ) : null}
    </Screen>
  );
};

export const InvoiceScreen = ({ navigation, route }) => (
  <RecordLoader recordType={invoiceType} id={route.params.invoiceId}>
    {invoice => <InvoiceDetail invoice={invoice} navigation={navigation} />}
  </RecordLoader>
);
