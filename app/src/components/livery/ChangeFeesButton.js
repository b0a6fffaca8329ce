import { liveryContractType } from '@hoofspoor/shared/livery.js';
import {
  applyRate,
  feeChangeSchema,
  getRateKey,
} from '@hoofspoor/shared/liveryRates.js';
import { group, min, sort } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import { formatRate } from '../../utils/liveryText.js';
import {
  EditorSheet,
  MoneyField,
  PillButton,
  SelectField,
  showToast,
  useSchemaForm,
} from '../index.js';
import { RateMonthField } from './RateMonthField.js';

const ChangeFeesSheet = ({ contracts, onClose }) => {
  const { t } = useTranslation('livery');
  const { updateRecord } = useRecordActions(liveryContractType);
  // Grouped once, because each saved contract moves to another group.
  const [contractsByRateKey] = useState(() => group(contracts, getRateKey));
  const rateOptions = sort(
    contractsByRateKey,
    ([, rateContracts]) => -rateContracts.length,
  ).map(([rateKey, rateContracts]) => ({
    value: rateKey,
    label: formatRate(rateContracts[0]),
    subtitle: t('stable:horseCount', { count: rateContracts.length }),
  }));

  const form = useSchemaForm({
    schema: feeChangeSchema,
    defaultValues: { rateKey: rateOptions[0].value },
    async onSubmit({ rateKey, monthlyFeeCents, firstMonth }) {
      const rateContracts = contractsByRateKey.get(rateKey);
      for (const contract of rateContracts) {
        const rate = { type: contract.type, monthlyFeeCents };
        await updateRecord(contract, applyRate(contract, rate, firstMonth));
      }
      showToast(t('rate.changed', { count: rateContracts.length }));
      onClose();
    },
  });
  const selectedContracts = contractsByRateKey.get(form.watch('rateKey'));

  return (
    <EditorSheet
      title={t('rate.changeFees')}
      form={form}
      submitLabel={t('rate.submit', { count: selectedContracts.length })}
      onClose={onClose}
    >
      <SelectField
        name="rateKey"
        label={t('rate.horses')}
        options={rateOptions}
      />
      <MoneyField name="monthlyFeeCents" label={t('rate.newFee')} />
      <RateMonthField
        startDate={min(contracts, ({ startDate }) => startDate)}
      />
    </EditorSheet>
  );
};

/** Changes the fee of all `contracts` on one rate at once, as for a yearly increase. */
export const ChangeFeesButton = ({ contracts }) => {
  const { t } = useTranslation('livery');
  const { guardAction } = useFeatureGate('stable');
  const [isOpen, setIsOpen] = useState(false);
  const activeContracts = contracts.filter(({ status }) => status === 'active');
  if (activeContracts.length === 0) {
    return null;
  }
  return (
    <>
      <PillButton
        variant="secondary"
        size="small"
        label={t('rate.changeFees')}
        onPress={guardAction(() => setIsOpen(true))}
      />
      {isOpen ? (
        <ChangeFeesSheet
          contracts={activeContracts}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
};
