import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useInvitations } from '../../hooks/horses/useInvitations.js';
import { Banner } from '../index.js';

export const InvitationsBanner = () => {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const { unansweredCount } = useInvitations();
  if (unansweredCount === 0) {
    return null;
  }
  return (
    <Banner
      icon={UserPlus}
      title={t('invitation.waiting', { count: unansweredCount })}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
};
