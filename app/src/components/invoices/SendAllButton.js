import { sumTotals } from '@hoofspoor/shared/books/invoices.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useMonthEndActions } from '../../hooks/books/useMonthEnd.js';
import { confirmAction, PillButton, showToast } from '../index.js';

export const SendAllButton = ({ stableId, drafts, clientsById }) => {
  const { t } = useTranslation('invoices');
  const { guardAction } = useFeatureGate('stable');
  const { sendDrafts } = useMonthEndActions(stableId);

  const confirmSend = async () => {
    const noEmailCount = drafts.filter(
      draft => !clientsById.get(draft.clientId)?.email,
    ).length;
    const sentences = [
      t('sendAll.message'),
      noEmailCount > 0 && t('sendAll.noEmail', { count: noEmailCount }),
    ];
    const isConfirmed = await confirmAction({
      title: t('sendAll.title', {
        count: drafts.length,
        amount: formatRand(sumTotals(drafts)),
      }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('actions.send'),
    });
    if (isConfirmed) {
      const { sentCount } = await sendDrafts(drafts);
      showToast(t('sendAll.done', { count: sentCount }));
    }
  };

  return (
    <PillButton
      icon={Send}
      label={t('sendAll.action')}
      onPress={guardAction(confirmSend)}
    />
  );
};
