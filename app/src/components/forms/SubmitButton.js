import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../controls/PillButton.js';
import { FormErrorBanner } from './FormErrorBanner.js';

export const SubmitButton = ({
  form,
  label,
  onPress = form.submit,
  ...buttonProps
}) => {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      <FormErrorBanner form={form} />
      <PillButton
        label={label ?? t('actions.save')}
        isBusy={isSubmitting}
        onPress={onPress}
        {...buttonProps}
      />
    </>
  );
};
