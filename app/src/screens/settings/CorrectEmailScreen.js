import { correctEmailSchema } from '@hoofspoor/shared/accounts.js';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/accounts/EmailField.js';
import {
  getNextFieldProps,
  getSubmitFieldProps,
} from '../../components/accounts/returnKeyProps.js';
import {
  AppText,
  FormScreen,
  PasswordField,
  showToast,
  useSchemaForm,
} from '../../components/index.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useSettingsActions } from '../../hooks/account/useSettingsActions.js';

export const CorrectEmailScreen = ({ navigation }) => {
  const { t } = useTranslation('settings');
  const { email } = useCurrentUser();
  const { correctEmail } = useSettingsActions();
  const form = useSchemaForm({
    schema: correctEmailSchema,
    defaultValues: { email, password: '' },
    async onSubmit(credentials) {
      await correctEmail(credentials);
      showToast(t('accounts:resend.done'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('email.title')}
      form={form}
      submitLabel={t('email.submit')}
    >
      <AppText tone="secondary">{t('email.message')}</AppText>
      <EmailField {...getNextFieldProps(form, 'password')} />
      <PasswordField
        name="password"
        label={t('accounts:fields.password')}
        {...getSubmitFieldProps(form)}
      />
    </FormScreen>
  );
};
