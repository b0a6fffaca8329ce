import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useInvitations } from '../../hooks/horses/useInvitations.js';
import { useUnreadNoticeCount } from '../../hooks/useNotices.js';
import { IconButton } from '../index.js';

export const InboxButton = () => {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { unansweredCount } = useInvitations();
  const unreadCount = useUnreadNoticeCount();
  return (
    <IconButton
      icon={Bell}
      label={t('title')}
      badgeCount={unansweredCount + unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
};
