import {
  ACCOUNT_CODE_LENGTH,
  ACCOUNT_CODE_LIFETIME_MINUTES,
} from '@hoofspoor/shared/accounts.js';
import { useTranslation } from 'react-i18next';
import { TextField } from '../index.js';

export const AccountCodeField = props => {
  const { t } = useTranslation('accounts');
  return (
    <TextField
      name="code"
      label={t('fields.code', { length: ACCOUNT_CODE_LENGTH })}
      hint={t('fields.codeHint', { minutes: ACCOUNT_CODE_LIFETIME_MINUTES })}
      kind="code"
      inputMode="numeric"
      {...props}
    />
  );
};
