import { healthRecordType } from '@hoofspoor/shared/health/records.js';
import { useTranslation } from 'react-i18next';
import { HealthFields } from '../../components/health/HealthFields.js';
import { FormScreen } from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useHealthForm } from '../../hooks/health/useHealthForm.js';
import { useHorses } from '../../hooks/horses/useHorses.js';

const EditHealthForm = ({ record, navigation }) => {
  const { t } = useTranslation('health');
  const horse = useHorses().horsesById.get(record.horseId);
  const form = useHealthForm({
    record,
    defaultValues: { ...record, horseIds: [record.horseId] },
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen title={t('edit')} subtitle={horse?.name} form={form}>
      <HealthFields form={form} />
    </FormScreen>
  );
};

export const EditHealthRecordScreen = ({ navigation, route }) => (
  <RecordLoader recordType={healthRecordType} id={route.params.recordId}>
    {record => <EditHealthForm record={record} navigation={navigation} />}
  </RecordLoader>
);
