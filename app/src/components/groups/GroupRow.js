import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { useGroupSubtitle } from '../../hooks/groups/useGroups.js';
import { ListRow } from '../index.js';

const GROUP_ICONS = {
  friends: Users,
  yard: Warehouse,
  coaching: GraduationCap,
};

// Only a feed's first page is counted, so a high count would be inexact.
const MAX_SHOWN_COUNT = 9;

const formatUnreadCount = count =>
  count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);

export const GroupRow = ({ group, unreadCounts }) => {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const subtitle = useGroupSubtitle(group);
  const unreadCount = unreadCounts.feed + unreadCounts.announcements;

  return (
    <ListRow
      isCard
      icon={GROUP_ICONS[group.kind]}
      title={group.name}
      subtitle={subtitle}
      badge={
        unreadCount > 0
          ? {
              label: t('unread', { value: formatUnreadCount(unreadCount) }),
              tone: 'accent',
            }
          : undefined
      }
      onPress={() =>
        navigation.navigate('Group', {
          groupId: group.id,
          tab: unreadCounts.announcements > 0 ? 'announcements' : 'feed',
        })
      }
    />
  );
};
