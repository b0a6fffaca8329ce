import { liveryContractType } from '@hoofspoor/shared/livery.js';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../components/index.js';
import { ContractFields } from '../../components/livery/ContractFields.js';
import { VaccinationCheckField } from '../../components/livery/VaccinationCheckField.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';

const LiveryContractForm = ({ contract, navigation }) => {
  const { t } = useTranslation('livery');
  const form = useRecordForm({
    recordType: liveryContractType,
    record: contract,
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen title={t('contract.edit')} form={form}>
      <TextField name="horseName" label={t('contract.horseName')} kind="name" />
      <ContractFields hasEndDate />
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
