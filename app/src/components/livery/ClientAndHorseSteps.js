import { HORSE_SEXES } from '@hoofspoor/shared/horses.js';
import {
  clientStepSchema,
  horseStepSchema,
} from '@hoofspoor/shared/liveryOnboarding.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useHorses } from '../../hooks/horses/useHorses.js';
import {
  useCurrentContracts,
  useLiveryClients,
} from '../../hooks/stable/useLivery.js';
import { useStartOnboarding } from '../../hooks/stable/useStartOnboarding.js';
import { useHasUnsavedChanges } from '../forms/unsavedChanges.js';
import {
  SegmentedField,
  SelectField,
  TextField,
  useSchemaForm,
} from '../index.js';
import { ClientFields } from './ClientFields.js';
import { OnboardingStep } from './OnboardingStep.js';

/** Offers one of `records`, or shows `children`, the fields of a new one. */
const NewOrExistingFields = ({ step, records, children }) => {
  const { t } = useTranslation('livery');
  const source = useWatch({ name: 'source' });
  return (
    <>
      {records.length > 0 ? (
        <SegmentedField
          name="source"
          options={['new', 'existing'].map(value => ({
            value,
            label: t(`onboarding.${step}.${value}`),
          }))}
        />
      ) : null}
      {source === 'new' ? (
        children
      ) : (
        <SelectField
          name="existingId"
          label={t(`onboarding.${step}.label`)}
          options={records.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </>
  );
};

const NewHorseFields = () => {
  const { t } = useTranslation('horses');
  return (
    <>
      <TextField
        name="name"
        label={t('livery:contract.horseName')}
        kind="name"
      />
      <SegmentedField
        name="sex"
        label={t('fields.sex')}
        options={HORSE_SEXES.map(value => ({
          value,
          label: t(`sexes.${value}`),
        }))}
      />
      <TextField
        name="passportNumber"
        label={t('fields.passportNumber')}
        autoCapitalize="characters"
        isOptional
      />
    </>
  );
};

/** The first two steps. Nothing is saved until both are complete. */
export const ClientAndHorseSteps = ({ stableId, clientId, onStarted }) => {
  const [step, setStep] = useState(clientId ? 'horse' : 'client');
  const { clients } = useLiveryClients(stableId);
  const { contracts } = useCurrentContracts(stableId);
  const { horses } = useHorses('editAnyCare');
  const startOnboarding = useStartOnboarding(stableId);
  const liveryHorseIds = new Set(contracts.map(contract => contract.horseId));

  const clientForm = useSchemaForm({
    schema: clientStepSchema,
    defaultValues: {
      stableId,
      source: clientId ? 'existing' : 'new',
      existingId: clientId,
    },
  });
  const horseForm = useSchemaForm({
    schema: horseStepSchema,
    defaultValues: { source: 'new' },
    async onSubmit(horseValues) {
      const clientValues = clientStepSchema.parse(clientForm.getValues());
      onStarted(await startOnboarding(clientValues, horseValues));
    },
  });

  const hasClientChanges = useHasUnsavedChanges(clientForm);
  const hasHorseChanges = useHasUnsavedChanges(horseForm);

  const completeClientStep = async () => {
    if (await clientForm.validateFields()) {
      setStep('horse');
    }
  };

  return step === 'client' ? (
    <OnboardingStep
      step={step}
      form={clientForm}
      hasOtherChanges={hasHorseChanges}
      onSubmit={completeClientStep}
    >
      <NewOrExistingFields step={step} records={clients}>
        <ClientFields />
      </NewOrExistingFields>
    </OnboardingStep>
  ) : (
    <OnboardingStep
      step={step}
      form={horseForm}
      hasOtherChanges={hasClientChanges}
      onBack={() => setStep('client')}
    >
      <NewOrExistingFields
        step={step}
        records={horses.filter(horse => !liveryHorseIds.has(horse.id))}
      >
        <NewHorseFields />
      </NewOrExistingFields>
    </OnboardingStep>
  );
};
