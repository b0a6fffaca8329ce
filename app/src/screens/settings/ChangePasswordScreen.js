import { changePasswordSchema } from '@hoofspoor/shared/accounts.js';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '../../components/accounts/NewPasswordField.js';
import {
  getNextFieldProps,
  getSubmitFieldProps,
} from '../../components/accounts/returnKeyProps.js';
import {
  FormScreen,
  PasswordField,
  showToast,
  useSchemaForm,
} from '../../components/index.js';
import { useSettingsActions } from '../../hooks/account/useSettingsActions.js';

export const ChangePasswordScreen = ({ navigation }) => {
  const { t } = useTranslation('settings');
  const { changePassword } = useSettingsActions();
  const form = useSchemaForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(passwords) {
      await changePassword(passwords);
      showToast(t('accounts:reset.done'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('password.title')} form={form}>
      <PasswordField
        name="currentPassword"
        label={t('password.current')}
        hint={t('password.hint')}
        {...getNextFieldProps(form, 'newPassword')}
      />
      <NewPasswordField {...getSubmitFieldProps(form)} />
    </FormScreen>
  );
};
