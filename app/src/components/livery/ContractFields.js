import { LIVERY_TYPES } from '@hoofspoor/shared/livery.js';
import { useTranslation } from 'react-i18next';
import {
  ChipsField,
  DateField,
  MoneyField,
  NumberField,
  TextField,
} from '../index.js';

/** `rateMonthField` is rendered below the fee. */
export const ContractFields = ({ hasEndDate = false, rateMonthField }) => {
  const { t } = useTranslation('livery');
  return (
    <>
      <ChipsField
        name="type"
        label={t('contract.type')}
        options={LIVERY_TYPES.map(type => ({
          value: type,
          label: t(`types.${type}`),
        }))}
      />
      <MoneyField
        name="monthlyFeeCents"
        label={t('contract.fee')}
        hint={t('contract.feeHint')}
      />
      {rateMonthField}
      <DateField name="startDate" label={t('contract.startDate')} />
      {hasEndDate ? (
        <DateField name="endDate" label={t('contract.endDate')} isOptional />
      ) : null}
      <MoneyField
        name="depositCents"
        label={t('contract.deposit')}
        isOptional
      />
      <NumberField
        name="noticeDays"
        label={t('contract.notice')}
        unit={t('stable:dayUnit')}
        isInteger
      />
      <TextField
        name="terms"
        label={t('contract.terms')}
        hint={t('contract.termsHint')}
        isMultiline
        isOptional
      />
    </>
  );
};
