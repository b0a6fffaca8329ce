import { defineMoneyField } from '@hoofspoor/shared/fields.js';
import { liveryContractType } from '@hoofspoor/shared/livery.js';
import {
  createContractEditSchema,
  isSameRate,
} from '@hoofspoor/shared/liveryRates.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../components/index.js';
import { ContractFields } from '../../components/livery/ContractFields.js';
import { RateMonthField } from '../../components/livery/RateMonthField.js';
import { VaccinationCheckField } from '../../components/livery/VaccinationCheckField.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';

const LiveryContractForm = ({ contract, navigation }) => {
  const { t } = useTranslation('livery');
  const [openedContract] = useState(contract);
  const form = useRecordForm({
    recordType: liveryContractType,
    schema: createContractEditSchema(openedContract),
    record: openedContract,
    onSaved: () => navigation.goBack(),
  });
  const isRateChanged = !isSameRate(openedContract, {
    type: form.watch('type'),
    monthlyFeeCents: defineMoneyField().safeParse(form.watch('monthlyFeeCents'))
      .data,
  });

  return (
    <FormScreen title={t('contract.edit')} form={form}>
      <TextField name="horseName" label={t('contract.horseName')} kind="name" />
      <ContractFields
        hasEndDate
        rateMonthField={
          isRateChanged ? (
            <RateMonthField startDate={openedContract.startDate} />
          ) : null
        }
      />
      <VaccinationCheckField />
    </FormScreen>
  );
};

export const LiveryContractFormScreen = ({ navigation, route }) => (
  <RecordLoader recordType={liveryContractType} id={route.params.contractId}>
    {contract => (
      <LiveryContractForm contract={contract} navigation={navigation} />
    )}
  </RecordLoader>
);
