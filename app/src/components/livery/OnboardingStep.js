import { useTranslation } from 'react-i18next';
import { FormScreen, StepHeader } from '../index.js';

const STEPS = ['client', 'horse', 'vaccination', 'feed', 'contract'];

export const OnboardingStep = ({
  step,
  horseName,
  children,
  ...formScreenProps
}) => {
  const { t } = useTranslation('livery');
  return (
    <FormScreen
      key={step}
      title={t('onboarding.title')}
      subtitle={horseName}
      hasCompactTitle
      submitLabel={t('actions.next')}
      {...formScreenProps}
    >
      <StepHeader
        stepIndex={STEPS.indexOf(step)}
        stepCount={STEPS.length}
        title={t(`onboarding.${step}.title`)}
        message={t(`onboarding.${step}.message`)}
      />
      {children}
    </FormScreen>
  );
};
