import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast, TextButton } from '../index.js';

export const ResendCodeButton = ({ onResend }) => {
  const { t } = useTranslation('accounts');
  const { resetField } = useFormContext();

  const resendCode = async () => {
    await onResend();
    resetField('code');
    showToast(t('resend.done'));
  };

  return (
    <TextButton
      icon={RefreshCw}
      label={t('resend.action')}
      onPress={resendCode}
    />
  );
};
