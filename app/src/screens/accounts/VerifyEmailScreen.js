import { verifyEmailSchema } from '@hoofspoor/shared/accounts.js';
import { useTranslation } from 'react-i18next';
import { AccountCodeField } from '../../components/accounts/AccountCodeField.js';
import { CodeSentCard } from '../../components/accounts/CodeSentCard.js';
import { ResendCodeButton } from '../../components/accounts/ResendCodeButton.js';
import { getSubmitFieldProps } from '../../components/accounts/returnKeyProps.js';
import {
  FormScreen,
  showToast,
  TextButton,
  useSchemaForm,
} from '../../components/index.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useEmailVerificationActions } from '../../hooks/account/useAccountActions.js';

export const VerifyEmailScreen = ({ navigation }) => {
  const { t } = useTranslation('accounts');
  const { email } = useCurrentUser();
  const { requestVerificationCode, verifyEmail } =
    useEmailVerificationActions();
  const form = useSchemaForm({
    schema: verifyEmailSchema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => {
      await verifyEmail(code);
      showToast(t('verify.done'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('verify.title')}
      submitLabel={t('verify.submit')}
    >
      <CodeSentCard email={email} message={t('verify.sent')} />
      <AccountCodeField {...getSubmitFieldProps(form)} />
      <ResendCodeButton onResend={requestVerificationCode} />
      <TextButton
        label={t('settings:email.wrongAddress')}
        onPress={() => navigation.navigate('CorrectEmail')}
      />
    </FormScreen>
  );
};
