import { useTranslation } from 'react-i18next';
import { TextField } from '../index.js';

export const EmailField = props => {
  const { t } = useTranslation('accounts');
  return (
    <TextField
      name="email"
      label={t('fields.email')}
      kind="email"
      // iOS pairs a saved password with the field marked as the user name.
      textContentType="username"
      {...props}
    />
  );
};
