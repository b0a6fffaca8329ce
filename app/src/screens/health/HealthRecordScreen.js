import {
  canDeleteHealthRecord,
  canEditHealthRecord,
  healthRecordType,
  isHealthUnlocked,
} from '@hoofspoor/shared/health/records.js';
import { horseType } from '@hoofspoor/shared/horses.js';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ReminderSection } from '../../components/health/ReminderSection.js';
import {
  Banner,
  Card,
  DetailRow,
  IconButton,
  PillButton,
  Screen,
  TextCard,
} from '../../components/index.js';
import { PhotoGrid } from '../../components/photos/PhotoGrid.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useReminders } from '../../hooks/health/useReminders.js';
import { formatCareName } from '../../utils/careText.js';
import { formatDate } from '../../utils/format.js';

const HealthRecordDetail = ({ record, horse, navigation }) => {
  const { t } = useTranslation('health');
  const user = useCurrentUser();
  const confirmDelete = useConfirmedDelete(healthRecordType);
  const { reminders, isLoading } = useReminders();
  const reminder = reminders.find(({ id }) => id === record.id);
  const isSuperseded =
    record.nextDue && !reminder && !isLoading && isHealthUnlocked(user, horse);

  const deleteRecord = () =>
    confirmDelete(record, {
      title: t('delete.title'),
      message: t('delete.message', { name: horse.name }),
      onDeleted: () => navigation.goBack(),
    });

  return (
    <Screen
      title={formatCareName(record)}
      subtitle={horse.name}
      actions={
        canEditHealthRecord(user, horse, record) ? (
          <IconButton
            icon={Pencil}
            label={t('edit')}
            onPress={() =>
              navigation.navigate('EditHealthRecord', { recordId: record.id })
            }
          />
        ) : null
      }
    >
      <Card>
        <DetailRow label={t('labels.date')} value={formatDate(record.date)} />
        <DetailRow
          label={t('fields.dose')}
          value={record.dose && t(`doses.${record.dose}`)}
        />
        <DetailRow
          label={t('fields.product', { context: record.kind })}
          value={record.product}
        />
        <DetailRow
          label={t('fields.practitioner')}
          value={record.practitioner}
        />
        <DetailRow
          label={t('fields.nextDue')}
          value={record.nextDue && formatDate(record.nextDue)}
        />
        <DetailRow label={t('fields.author')} value={record.authorName} />
      </Card>
      <TextCard title={t('labels.notes')} text={record.notes} />
      <PhotoGrid photoKeys={record.photoKeys} />
      {reminder ? <ReminderSection reminder={reminder} /> : null}
      {isSuperseded ? (
        <Banner tone="success" message={t('record.superseded')} />
      ) : null}
      {canDeleteHealthRecord(user, horse, record) ? (
        <PillButton
          variant="danger"
          icon={Trash}
          label={t('delete.action')}
          onPress={deleteRecord}
        />
      ) : null}
    </Screen>
  );
};

export const HealthRecordScreen = ({ navigation, route }) => (
  <RecordLoader recordType={healthRecordType} id={route.params.recordId}>
    {record => (
      <RecordLoader recordType={horseType} id={record.horseId}>
        {horse => (
          <HealthRecordDetail
            record={record}
            horse={horse}
            navigation={navigation}
          />
        )}
      </RecordLoader>
    )}
  </RecordLoader>
);
