import { EXTRA_KINDS } from '@hoofspoor/shared/books/extras.js';
import { useTranslation } from 'react-i18next';
import {
  ChipsField,
  DateField,
  FieldRow,
  MoneyField,
  NumberField,
  TextField,
} from '../index.js';

export const ExtraFields = () => {
  const { t } = useTranslation('invoices');
  return (
    <>
      <ChipsField
        name="kind"
        label={t('extras.kind')}
        options={EXTRA_KINDS.map(value => ({
          value,
          label: t(`extraKinds.${value}`),
        }))}
      />
      <FieldRow>
        <NumberField name="quantity" label={t('form.quantity')} />
        <MoneyField name="unitCents" label={t('form.unitPrice')} />
      </FieldRow>
      <DateField name="date" label={t('labels.date')} />
      <TextField
        name="description"
        label={t('extras.description')}
        hint={t('extras.descriptionHint')}
        isOptional
      />
    </>
  );
};
