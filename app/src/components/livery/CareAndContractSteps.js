import { toContractRecipient } from '@hoofspoor/shared/feedStock.js';
import { liveryContractType } from '@hoofspoor/shared/livery.js';
import {
  findUsualFeeCents,
  vaccinationStepSchema,
} from '@hoofspoor/shared/liveryOnboarding.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { useCurrentContracts } from '../../hooks/stable/useLivery.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import { useSuggestedValue } from '../../hooks/useSuggestedValue.js';
import { FeedPlanEditor } from '../feedStock/FeedPlanEditor.js';
import { useHasUnsavedChanges } from '../forms/unsavedChanges.js';
import { useSchemaForm } from '../index.js';
import { ContractFields } from './ContractFields.js';
import { LatestVaccinations } from './LatestVaccinations.js';
import { OnboardingStep } from './OnboardingStep.js';
import { VaccinationCheckField } from './VaccinationCheckField.js';

/** The last three steps, which complete a saved `contract` and activate it. */
export const CareAndContractSteps = ({ contract, onActivated }) => {
  const { t } = useTranslation('livery');
  const [step, setStep] = useState(
    contract.vaccinationCheck ? 'feed' : 'vaccination',
  );
  const { contracts } = useCurrentContracts(contract.stableId);
  const { updateRecord } = useRecordActions(liveryContractType);
  const isHorseVisible = useHorses().horsesById.has(contract.horseId);

  const vaccinationForm = useSchemaForm({
    schema: vaccinationStepSchema,
    defaultValues: { vaccinationCheck: contract.vaccinationCheck },
    async onSubmit(values) {
      await updateRecord(contract, values);
      setStep('feed');
    },
  });
  const contractForm = useSchemaForm({
    schema: liveryContractType.schema,
    defaultValues: { ...contract, monthlyFeeCents: null, terms: null },
    async onSubmit(values) {
      const { vaccinationCheck } = contract;
      await updateRecord(contract, {
        ...values,
        vaccinationCheck,
        status: 'active',
      });
      onActivated();
    },
  });
  const hasContractChanges = useHasUnsavedChanges(contractForm);
  const type = contractForm.watch('type');
  useSuggestedValue(
    contractForm,
    'monthlyFeeCents',
    findUsualFeeCents(contracts, type),
  );
  useSuggestedValue(
    contractForm,
    'terms',
    `${t(`templates.${type}`)}\n\n${t('templates.general')}`,
  );

  const stepProps = { step, horseName: contract.horseName };
  if (step === 'vaccination') {
    return (
      <OnboardingStep
        {...stepProps}
        form={vaccinationForm}
        hasOtherChanges={hasContractChanges}
      >
        {isHorseVisible ? (
          <LatestVaccinations horseId={contract.horseId} />
        ) : null}
        <VaccinationCheckField />
      </OnboardingStep>
    );
  }
  if (step === 'feed') {
    return (
      <OnboardingStep
        {...stepProps}
        form={contractForm}
        onSubmit={() => setStep('contract')}
        onBack={() => setStep('vaccination')}
      >
        <FeedPlanEditor recipient={toContractRecipient(contract)} />
      </OnboardingStep>
    );
  }
  return (
    <OnboardingStep
      {...stepProps}
      form={contractForm}
      submitLabel={t('onboarding.activate')}
      onBack={() => setStep('feed')}
    >
      <ContractFields />
    </OnboardingStep>
  );
};
