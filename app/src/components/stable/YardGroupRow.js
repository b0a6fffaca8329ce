import { stableType } from '@hoofspoor/shared/stables.js';
import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../hooks/account/useAccount.js';
import { useGroups } from '../../hooks/groups/useGroups.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { ListRow } from '../index.js';

/** Opens the yard's announcements. A manager who lost the group can restore it here. */
export const YardGroupRow = ({ stable }) => {
  const { t } = useTranslation('stable');
  const navigation = useNavigation();
  const api = useApi();
  const refresh = useRefresh();
  const { groupsById, isLoading } = useGroups();
  const group = groupsById.get(stable.groupId);
  const rowProps = { isCard: true, icon: Megaphone, title: t('group.title') };

  const restoreGroup = async () => {
    await api.post(`${stableType.path}/${stable.id}/restore-group`);
    await refresh();
  };

  if (stable.isManager && !group?.isAdmin && !isLoading) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('group.restore')}
        onPress={restoreGroup}
      />
    );
  }
  return group ? (
    <ListRow
      {...rowProps}
      subtitle={t(stable.isManager ? 'group.manager' : 'group.member')}
      onPress={() =>
        navigation.navigate('Group', {
          groupId: group.id,
          tab: 'announcements',
        })
      }
    />
  ) : null;
};
