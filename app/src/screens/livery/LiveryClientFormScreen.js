import { liveryClientType } from '@hoofspoor/shared/livery.js';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/index.js';
import { ClientFields } from '../../components/livery/ClientFields.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';

const LiveryClientForm = ({ stableId, client, navigation }) => {
  const { t } = useTranslation('livery');
  const form = useRecordForm({
    recordType: liveryClientType,
    record: client,
    defaultValues: { stableId },
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen title={t(client ? 'client.edit' : 'client.add')} form={form}>
      <ClientFields />
    </FormScreen>
  );
};

export const LiveryClientFormScreen = ({ navigation, route }) => (
  <RecordLoader recordType={liveryClientType} id={route.params.clientId}>
    {client => (
      <LiveryClientForm
        stableId={route.params.stableId}
        client={client}
        navigation={navigation}
      />
    )}
  </RecordLoader>
);
