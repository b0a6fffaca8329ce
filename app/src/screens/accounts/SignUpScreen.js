import { signUpSchema } from '@hoofspoor/shared/accounts.js';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/accounts/EmailField.js';
import { NewPasswordField } from '../../components/accounts/NewPasswordField.js';
import { getNextFieldProps } from '../../components/accounts/returnKeyProps.js';
import {
  CheckboxField,
  FormScreen,
  TextButton,
  TextField,
  useSchemaForm,
} from '../../components/index.js';
import { useAuthenticationActions } from '../../hooks/account/useAccountActions.js';

export const SignUpScreen = ({ navigation, route }) => {
  const { t } = useTranslation('accounts');
  const { signUp } = useAuthenticationActions();
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: {
      displayName: '',
      email: route.params.email,
      password: '',
      hasConsent: false,
    },
    onSubmit: signUp,
  });

  return (
    <FormScreen
      form={form}
      title={t('signUp.title')}
      submitLabel={t('signUp.submit')}
    >
      <TextField
        name="displayName"
        label={t('fields.displayName')}
        kind="name"
        autoComplete="name"
        {...getNextFieldProps(form, 'email')}
      />
      <EmailField {...getNextFieldProps(form, 'password')} />
      <NewPasswordField name="password" label={t('fields.password')} />
      <CheckboxField name="hasConsent" label={t('signUp.consent')} />
      <TextButton
        label={t('settings:privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </FormScreen>
  );
};
