import { MIN_PASSWORD_LENGTH } from '@hoofspoor/shared/accounts.js';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../index.js';

export const NewPasswordField = props => {
  const { t } = useTranslation('accounts');
  return (
    <PasswordField
      name="newPassword"
      label={t('fields.newPassword')}
      hint={t('fields.passwordHint', { length: MIN_PASSWORD_LENGTH })}
      isNew
      {...props}
    />
  );
};
