import { resetPasswordSchema } from '@hoofspoor/shared/accounts.js';
import { useTranslation } from 'react-i18next';
import { AccountCodeField } from '../../components/accounts/AccountCodeField.js';
import { CodeSentCard } from '../../components/accounts/CodeSentCard.js';
import { NewPasswordField } from '../../components/accounts/NewPasswordField.js';
import { ResendCodeButton } from '../../components/accounts/ResendCodeButton.js';
import {
  getNextFieldProps,
  getSubmitFieldProps,
} from '../../components/accounts/returnKeyProps.js';
import {
  FormScreen,
  showToast,
  useSchemaForm,
} from '../../components/index.js';
import { useAuthenticationActions } from '../../hooks/account/useAccountActions.js';

export const ResetPasswordScreen = ({ route }) => {
  const { t } = useTranslation('accounts');
  const { email } = route.params;
  const { requestResetCode, resetPassword } = useAuthenticationActions();
  const form = useSchemaForm({
    schema: resetPasswordSchema,
    defaultValues: { email, code: '', newPassword: '' },
    onSubmit: async reset => {
      await resetPassword(reset);
      showToast(t('reset.done'));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('reset.title')}
      submitLabel={t('reset.submit')}
    >
      <CodeSentCard email={email} message={t('reset.sent')} />
      <AccountCodeField {...getNextFieldProps(form, 'newPassword')} />
      <ResendCodeButton onResend={() => requestResetCode(email)} />
      <NewPasswordField {...getSubmitFieldProps(form)} />
    </FormScreen>
  );
};
