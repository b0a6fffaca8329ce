import { isPaymentReversed } from '@hoofspoor/shared/books/payments.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useInvoiceActions } from '../../hooks/books/useInvoiceActions.js';
import { formatDate, joinDetails } from '../../utils/format.js';
import { confirmAction, IconButton, ListGroup, ListRow } from '../index.js';

const ReverseButton = ({ invoice, payment }) => {
  const { t } = useTranslation('invoices');
  const { guardAction } = useFeatureGate('stable');
  const { reversePayment } = useInvoiceActions(invoice);
  const amount = formatRand(payment.amountCents);

  const confirmReversal = async () => {
    const isConfirmed = await confirmAction({
      title: t('reversal.title', { amount }),
      message: t('reversal.message'),
      confirmLabel: t('reversal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await reversePayment(payment);
    }
  };

  return (
    <IconButton
      icon={Undo2}
      size="small"
      label={t('reversal.action', { amount })}
      onPress={guardAction(confirmReversal)}
    />
  );
};

const PaymentRow = ({ invoice, payment, isManager }) => {
  const { t } = useTranslation('invoices');
  const isReversal = Boolean(payment.reversedPaymentId);
  const isReversed = isPaymentReversed(invoice, payment);
  return (
    <ListRow
      title={t(isReversal ? 'reversal.entry' : `methods.${payment.method}`)}
      subtitle={joinDetails([formatDate(payment.date), payment.reference])}
      value={formatRand(payment.amountCents)}
      badge={
        isReversed ? { label: t('reversal.badge'), tone: 'neutral' } : undefined
      }
      trailing={
        isManager && !isReversal && !isReversed ? (
          <ReverseButton invoice={invoice} payment={payment} />
        ) : undefined
      }
    />
  );
};

export const PaymentList = ({ invoice, isManager }) => {
  const { t } = useTranslation('invoices');
  return (
    <ListGroup title={t('payment.list')}>
      {invoice.payments.map(payment => (
        <PaymentRow
          key={payment.id}
          invoice={invoice}
          payment={payment}
          isManager={isManager}
        />
      ))}
    </ListGroup>
  );
};
