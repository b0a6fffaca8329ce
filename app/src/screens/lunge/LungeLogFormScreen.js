import {
  lungeLogFormSchema,
  lungeLogType,
} from '@hoofspoor/shared/lunge/logs.js';
import { useTranslation } from 'react-i18next';
import { HorseField } from '../../components/horses/HorseField.js';
import { RideableHorsesLoader } from '../../components/horses/RideableHorsesLoader.js';
import {
  DateField,
  FieldRow,
  FormScreen,
  NumberField,
  TextField,
} from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';
import { useToday } from '../../hooks/useToday.js';

const LungeLogForm = ({ title, log, horses, defaultHorseId, onSaved }) => {
  const { t } = useTranslation('lunge');
  const user = useCurrentUser();
  const today = useToday();
  const form = useRecordForm({
    recordType: lungeLogType,
    schema: lungeLogFormSchema,
    record: log,
    defaultValues: log
      ? { minutes: Math.floor(log.durationS / 60), seconds: log.durationS % 60 }
      : { horseId: defaultHorseId, date: today },
    getLocalFields: () => ({ userId: user.id }),
    onSaved,
  });

  return (
    <FormScreen title={title} form={form}>
      <HorseField horses={horses} />
      <DateField name="date" label={t('labels.date')} maximumDate={today} />
      <FieldRow>
        <NumberField name="minutes" label={t('log.minutes')} isInteger />
        <NumberField name="seconds" label={t('log.seconds')} isInteger />
      </FieldRow>
      <NumberField
        name="intervalS"
        label={t('interval')}
        unit={t('units.s')}
        isInteger
        isOptional
      />
      <TextField
        name="notes"
        label={t('labels.notes')}
        hint={t('log.notesHint')}
        isMultiline
        isOptional
      />
    </FormScreen>
  );
};

export const LungeLogFormScreen = ({ navigation, route }) => {
  const { logId, horseId } = route.params ?? {};
  const { t } = useTranslation('lunge');
  const title = t(logId ? 'log.edit' : 'logs.add');
  return (
    <RecordLoader recordType={lungeLogType} id={logId}>
      {log => (
        <RideableHorsesLoader
          title={title}
          emptyMessage={t('needsHorse')}
          preferredHorseId={horseId}
          isRequired={!log}
        >
          {horseProps => (
            <LungeLogForm
              title={title}
              log={log}
              onSaved={() => navigation.goBack()}
              {...horseProps}
            />
          )}
        </RideableHorsesLoader>
      )}
    </RecordLoader>
  );
};
