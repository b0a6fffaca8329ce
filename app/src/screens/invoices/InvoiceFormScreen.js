import { getVatPercent, sumLines } from '@hoofspoor/shared/books/amounts.js';
import { invoiceType } from '@hoofspoor/shared/books/invoices.js';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  FormScreen,
  SelectField,
  TextField,
} from '../../components/index.js';
import {
  BLANK_LINE,
  InvoiceLinesField,
} from '../../components/invoices/InvoiceLinesField.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useLiveryClients } from '../../hooks/stable/useLivery.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';
import { useStable } from '../../hooks/stable/useStables.js';

const InvoiceForm = ({ draft, initialValues, navigation }) => {
  const { t } = useTranslation('invoices');
  const { stableId } = draft ?? initialValues;
  const stable = useStable(stableId);
  const { clients } = useLiveryClients(stableId);

  const getNewDraftFields = ({ clientId }) => ({
    status: 'draft',
    clientName: clients.find(client => client.id === clientId)?.name ?? '',
    paidCents: 0,
    payments: [],
  });

  const form = useRecordForm({
    recordType: invoiceType,
    record: draft,
    defaultValues: { lines: [BLANK_LINE], ...initialValues },
    getLocalFields: values => ({
      ...(!draft && getNewDraftFields(values)),
      totalCents: sumLines(values.lines),
    }),
    onSaved: invoice =>
      draft
        ? navigation.goBack()
        : navigation.replace('Invoice', { invoiceId: invoice.id }),
  });

  return (
    <FormScreen
      title={t(draft ? 'form.editTitle' : 'form.newTitle')}
      subtitle={draft?.clientName}
      form={form}
      submitLabel={t('form.submit')}
    >
      {draft ? null : (
        <SelectField
          name="clientId"
          label={t('form.client')}
          options={clients.map(({ id, name }) => ({ value: id, label: name }))}
          emptyMessage={t('form.noClients')}
        />
      )}
      <InvoiceLinesField vatPercent={stable ? getVatPercent(stable) : 0} />
      <DateField
        name="dueDate"
        label={t('invoice.dueDate')}
        hint={stable && t('form.dueHint', { count: stable.paymentTermDays })}
        isOptional
      />
      <TextField
        name="note"
        label={t('form.note')}
        hint={t('form.noteHint')}
        isMultiline
        isOptional
      />
    </FormScreen>
  );
};

/** Params: `invoiceId` to edit a draft, or the initial values of a new one. */
export const InvoiceFormScreen = ({ navigation, route }) => {
  const { invoiceId, ...initialValues } = route.params;
  return (
    <RecordLoader recordType={invoiceType} id={invoiceId}>
      {draft => (
        <InvoiceForm
          draft={draft}
          initialValues={initialValues}
          navigation={navigation}
        />
      )}
    </RecordLoader>
  );
};
