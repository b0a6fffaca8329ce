import { signInSchema } from '@hoofspoor/shared/accounts.js';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/accounts/EmailField.js';
import {
  getNextFieldProps,
  getSubmitFieldProps,
} from '../../components/accounts/returnKeyProps.js';
import { WelcomeCard } from '../../components/accounts/WelcomeCard.js';
import {
  Banner,
  FormScreen,
  PasswordField,
  Row,
  Stack,
  TextButton,
  useSchemaForm,
} from '../../components/index.js';
import { useAuthenticationActions } from '../../hooks/account/useAccountActions.js';
import { useSession } from '../../hooks/account/useSession.js';

export const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation('accounts');
  const { status, user } = useSession();
  const { signIn } = useAuthenticationActions();
  const isExpired = status === 'expired';
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: user?.email ?? '', password: '' },
    onSubmit: signIn,
  });

  const openWithEmail = screen =>
    navigation.navigate(screen, { email: form.getValues('email') });

  return (
    <FormScreen
      form={form}
      title={isExpired ? t('signIn.expiredTitle') : undefined}
      submitLabel={t('signIn.submit')}
      shouldConfirmDiscard={false}
      footer={
        <TextButton
          label={t('signIn.createAccount')}
          onPress={() => openWithEmail('SignUp')}
        />
      }
    >
      {isExpired ? (
        <Banner message={t('signIn.expiredMessage')} />
      ) : (
        <WelcomeCard />
      )}
      <EmailField {...getNextFieldProps(form, 'password')} />
      <Stack gap="none">
        <PasswordField
          name="password"
          label={t('fields.password')}
          {...getSubmitFieldProps(form)}
        />
        <Row justify="flex-end">
          <TextButton
            label={t('signIn.forgotPassword')}
            onPress={() => openWithEmail('ForgotPassword')}
          />
        </Row>
      </Stack>
    </FormScreen>
  );
};
