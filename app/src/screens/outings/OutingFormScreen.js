import {
  calculateReadinessScore,
  outingType,
} from '@hoofspoor/shared/outings.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, StepHeader } from '../../components/index.js';
import {
  DETAIL_FIELD_NAMES,
  OutingDetailFields,
} from '../../components/outings/OutingDetailFields.js';
import { ReadinessFields } from '../../components/outings/ReadinessFields.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';

const STEPS = ['details', 'readiness'];

const OutingForm = ({ outing, horses, initialStep, navigation }) => {
  const { t } = useTranslation('outings');
  const [step, setStep] = useState(initialStep);
  const isDetailsStep = step === 'details';
  const form = useRecordForm({
    recordType: outingType,
    record: outing,
    defaultValues: {
      horseId: horses.length === 1 ? horses[0].id : null,
      answers: {},
    },
    getLocalFields: ({ answers }) => ({
      score: calculateReadinessScore(answers),
    }),
    onSaved: ({ id }) =>
      outing
        ? navigation.goBack()
        : navigation.replace('Outing', { outingId: id }),
  });

  const showReadinessStep = async () => {
    if (await form.validateFields(DETAIL_FIELD_NAMES)) {
      setStep('readiness');
    }
  };

  return (
    <FormScreen
      title={t(outing ? 'edit' : 'plan')}
      hasCompactTitle
      form={form}
      submitLabel={t(isDetailsStep ? 'actions.next' : 'form.showResult')}
      onSubmit={isDetailsStep ? showReadinessStep : form.submit}
      onBack={step === initialStep ? undefined : () => setStep('details')}
    >
      <StepHeader
        stepIndex={STEPS.indexOf(step)}
        stepCount={STEPS.length}
        title={t(`form.${step}`)}
      />
      {isDetailsStep ? (
        <OutingDetailFields horses={horses} />
      ) : (
        <ReadinessFields />
      )}
    </FormScreen>
  );
};

export const OutingFormScreen = ({ navigation, route }) => {
  const { outingId, step = 'details' } = route.params ?? {};
  const { horses, isLoading } = useHorses();
  if (isLoading) {
    return null;
  }
  return (
    <RecordLoader recordType={outingType} id={outingId}>
      {outing => (
        <OutingForm
          outing={outing}
          horses={horses}
          // An outing whose horse no longer exists needs another one first.
          initialStep={outing?.horseId ? step : 'details'}
          navigation={navigation}
        />
      )}
    </RecordLoader>
  );
};
