import {
  challengeType,
  getPeriodBounds,
} from '@hoofspoor/shared/challenges.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChallengeScheduleFields } from '../../components/challenges/ChallengeScheduleFields.js';
import {
  AppText,
  FieldRow,
  FormScreen,
  NumberField,
  Section,
  TextField,
} from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useStandardChallenges } from '../../hooks/challenges/useChallenges.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';

const ThresholdField = ({ level }) => {
  const { t } = useTranslation('challenges');
  const metric = useWatch({ name: 'metric' });
  return (
    <NumberField
      name={`thresholds.${level}`}
      label={t(`levels.${level}`)}
      unit={t(`metricUnits.${metric}`)}
      isInteger={metric === 'rides'}
    />
  );
};

const ChallengeForm = ({ challenge, groupId, navigation }) => {
  const { t } = useTranslation('challenges');
  const confirmDelete = useConfirmedDelete(challengeType);
  const [{ period, metric, startDate, thresholds }] = useStandardChallenges();
  const form = useRecordForm({
    recordType: challengeType,
    record: challenge,
    defaultValues: { groupId, period, metric, startDate, thresholds },
    getLocalFields: values => ({
      ...getPeriodBounds(values.period, values.startDate),
      tierRequired: 'free',
    }),
    onSaved: () => navigation.goBack(),
  });

  const deleteChallenge = () =>
    confirmDelete(challenge, {
      title: t('form.deleteTitle', { title: challenge.title }),
      message: t('form.deleteMessage'),
      // Also closes the deleted challenge's own screen.
      onDeleted: () => navigation.pop(2),
    });

  return (
    <FormScreen
      form={form}
      title={t(challenge ? 'form.editTitle' : 'form.newTitle')}
      onDelete={challenge ? deleteChallenge : undefined}
      deleteLabel={t('form.delete')}
    >
      <TextField
        name="title"
        label={t('labels.name')}
        placeholder={t('form.namePlaceholder')}
      />
      {!challenge && <ChallengeScheduleFields form={form} />}
      <Section title={t('form.thresholds')}>
        <AppText variant="detail" tone="secondary">
          {t('form.thresholdsHint')}
        </AppText>
        <FieldRow>
          <ThresholdField level="bronze" />
          <ThresholdField level="silver" />
        </FieldRow>
        <FieldRow>
          <ThresholdField level="gold" />
          <ThresholdField level="platinum" />
        </FieldRow>
      </Section>
    </FormScreen>
  );
};

export const ChallengeFormScreen = ({ navigation, route: { params } }) => (
  <RecordLoader recordType={challengeType} id={params.challengeId}>
    {challenge => (
      <ChallengeForm
        challenge={challenge}
        groupId={params.groupId}
        navigation={navigation}
      />
    )}
  </RecordLoader>
);
