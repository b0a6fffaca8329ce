import { invoiceType } from '@hoofspoor/shared/books/invoices.js';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useInvoiceActions } from '../../hooks/books/useInvoiceActions.js';
import { getInvoiceTitle } from '../../utils/booksText.js';
import { confirmAction, ListGroup, ListRow, showToast } from '../index.js';

export const InvoiceMenu = ({ invoice }) => {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { guardAction } = useFeatureGate('stable');
  const confirmDelete = useConfirmedDelete(invoiceType);
  const { resendInvoice, voidInvoice } = useInvoiceActions(invoice);
  const { stableId, clientId, billingMonth, status } = invoice;

  const deleteDraft = () =>
    confirmDelete(invoice, {
      title: t('menu.deleteTitle'),
      message: t(billingMonth ? 'menu.deleteRunMessage' : 'menu.deleteMessage'),
      onDeleted: () => navigation.goBack(),
    });

  const mailInvoice = async () => {
    await resendInvoice();
    showToast(t('menu.resendDone'));
  };

  const confirmVoid = async () => {
    if (invoice.paidCents > 0) {
      showToast(t('errors.invoice_has_payments'));
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('menu.voidTitle', { name: getInvoiceTitle(invoice) }),
      message: t('menu.voidMessage'),
      confirmLabel: t('menu.void'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await voidInvoice();
    }
  };

  // A copy of month-end lines would not count as billed, so the run redrafts those.
  const draftReplacement = () =>
    billingMonth
      ? navigation.replace('MonthEnd', { stableId, month: billingMonth })
      : navigation.replace('InvoiceForm', {
          stableId,
          clientId,
          lines: invoice.lines,
          note: invoice.note,
        });

  return (
    <ListGroup>
      <ListRow
        icon={User}
        title={t('menu.client')}
        onPress={() =>
          navigation.navigate('LiveryClient', { clientId }, { pop: true })
        }
      />
      {status === 'draft' && (
        <ListRow
          icon={Trash}
          title={t('menu.delete')}
          isDestructive
          onPress={deleteDraft}
        />
      )}
      {status === 'sent' && (
        <ListRow
          icon={Mail}
          title={t('menu.resend')}
          onPress={guardAction(mailInvoice)}
        />
      )}
      {status === 'sent' && (
        <ListRow
          icon={Ban}
          title={t('menu.void')}
          isDestructive
          onPress={guardAction(confirmVoid)}
        />
      )}
      {status === 'void' && (
        <ListRow
          icon={Copy}
          title={t('menu.replace')}
          onPress={guardAction(draftReplacement)}
        />
      )}
    </ListGroup>
  );
};
