import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { Banner } from '../index.js';

export const VerifyEmailBanner = () => {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { isEmailVerified } = useCurrentUser();

  return isEmailVerified ? null : (
    <Banner
      icon={Mail}
      title={t('verify.title')}
      message={t('verify.reason')}
      onPress={() => navigation.navigate('VerifyEmail')}
    />
  );
};
