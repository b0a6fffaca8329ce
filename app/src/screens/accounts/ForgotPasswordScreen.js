import { requestPasswordResetSchema } from '@hoofspoor/shared/accounts.js';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/accounts/EmailField.js';
import { getSubmitFieldProps } from '../../components/accounts/returnKeyProps.js';
import { AppText, FormScreen, useSchemaForm } from '../../components/index.js';
import { useAuthenticationActions } from '../../hooks/account/useAccountActions.js';

export const ForgotPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation('accounts');
  const { requestResetCode } = useAuthenticationActions();
  const form = useSchemaForm({
    schema: requestPasswordResetSchema,
    defaultValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      await requestResetCode(email);
      navigation.navigate('ResetPassword', { email });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('forgot.title')}
      submitLabel={t('forgot.submit')}
    >
      <AppText tone="secondary">{t('forgot.message')}</AppText>
      <EmailField {...getSubmitFieldProps(form)} />
    </FormScreen>
  );
};
