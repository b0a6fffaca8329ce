import { getBalanceCents } from '@hoofspoor/shared/books/invoices.js';
import {
  findPaymentError,
  PAYMENT_METHODS,
  paymentSchema,
} from '@hoofspoor/shared/books/payments.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useInvoiceActions } from '../../hooks/books/useInvoiceActions.js';
import { useSastToday } from '../../hooks/useToday.js';
import { getInvoiceTitle } from '../../utils/booksText.js';
import { FieldError } from '../../utils/errors.js';
import { joinDetails } from '../../utils/format.js';
import {
  DateField,
  EditorSheet,
  MoneyField,
  SegmentedField,
  TextField,
  useSchemaForm,
} from '../index.js';

export const PaymentSheet = ({ invoice, onClose }) => {
  const { t } = useTranslation('invoices');
  const today = useSastToday();
  const { recordPayment } = useInvoiceActions(invoice);
  const balanceCents = getBalanceCents(invoice);
  const form = useSchemaForm({
    schema: paymentSchema,
    defaultValues: {
      id: createUuid(),
      amountCents: balanceCents,
      date: today,
      method: 'eft',
    },
    async onSubmit(payment) {
      const error = findPaymentError(invoice, payment, today);
      if (error) {
        throw new FieldError(error.field, error.code);
      }
      await recordPayment(payment);
      onClose();
    },
  });

  return (
    <EditorSheet
      title={t('payment.record')}
      subtitle={joinDetails([invoice.clientName, getInvoiceTitle(invoice)])}
      form={form}
      onClose={onClose}
    >
      <MoneyField
        name="amountCents"
        label={t('payment.amount')}
        hint={t('payment.amountHint', { amount: formatRand(balanceCents) })}
      />
      <SegmentedField
        name="method"
        label={t('payment.method')}
        options={PAYMENT_METHODS.map(value => ({
          value,
          label: t(`methods.${value}`),
        }))}
      />
      <DateField name="date" label={t('payment.date')} maximumDate={today} />
      <TextField name="reference" label={t('payment.reference')} isOptional />
    </EditorSheet>
  );
};
