import { yardEventType } from '@hoofspoor/shared/yardEvents.js';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  FormScreen,
  SwitchField,
  TextField,
  TimeField,
} from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';

const YardEventForm = ({ event, defaultValues, navigation }) => {
  const { t } = useTranslation('stable');
  const form = useRecordForm({
    recordType: yardEventType,
    record: event,
    defaultValues: { isVisibleToYard: false, ...defaultValues },
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen title={t(event ? 'event.edit' : 'event.add')} form={form}>
      <TextField
        name="title"
        label={t('event.name')}
        suggestions={t('event.suggestions', { returnObjects: true })}
      />
      <DateField name="date" label={t('labels.date')} />
      <TimeField name="time" label={t('labels.time')} isOptional />
      <TextField
        name="notes"
        label={t('labels.notes')}
        isMultiline
        isOptional
      />
      <SwitchField
        name="isVisibleToYard"
        label={t('event.showToYard')}
        hint={t('event.showToYardHint')}
      />
    </FormScreen>
  );
};

/** Params: `eventId`, or the `stableId` and `date` of a new event. */
export const YardEventFormScreen = ({ navigation, route }) => {
  const { eventId, ...defaultValues } = route.params;
  return (
    <RecordLoader recordType={yardEventType} id={eventId}>
      {event => (
        <YardEventForm
          event={event}
          defaultValues={defaultValues}
          navigation={navigation}
        />
      )}
    </RecordLoader>
  );
};
