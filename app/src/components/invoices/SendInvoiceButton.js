import { liveryClientType } from '@hoofspoor/shared/livery.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useInvoiceActions } from '../../hooks/books/useInvoiceActions.js';
import { useRecord } from '../../hooks/data/useRecords.js';
import { confirmAction, PillButton, showToast } from '../index.js';

export const SendInvoiceButton = ({ draft, issuePreview }) => {
  const { t } = useTranslation('invoices');
  const { guardAction } = useFeatureGate('stable');
  const { sendInvoice } = useInvoiceActions(draft);
  const email = useRecord(liveryClientType, draft.clientId).record?.email;

  const confirmSend = async () => {
    if (issuePreview.dueDate < issuePreview.issueDate) {
      showToast(t('errors.due_date_passed'));
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('send.title', { amount: formatRand(draft.totalCents) }),
      message: t(email ? 'send.message' : 'send.noEmailMessage', { email }),
      confirmLabel: t('actions.send'),
    });
    if (isConfirmed) {
      await sendInvoice(issuePreview);
    }
  };

  return (
    <PillButton
      icon={Send}
      label={t('send.action')}
      onPress={guardAction(confirmSend)}
    />
  );
};
