import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExtensionSlot } from '../../components/extensions/ExtensionSlot.js';
import { GroupFormSheet } from '../../components/groups/GroupFormSheet.js';
import { GroupRow } from '../../components/groups/GroupRow.js';
import { JoinGroupSheet } from '../../components/groups/JoinGroupSheet.js';
import {
  Card,
  EmptyState,
  IconButton,
  LoadingState,
  PillButton,
  Screen,
  Stack,
  TextButton,
} from '../../components/index.js';
import { useDisconnectedPolling } from '../../hooks/groups/useDisconnectedPolling.js';
import { useGroups } from '../../hooks/groups/useGroups.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { useUnreadCounts } from '../../hooks/groups/useUnreadCounts.js';

const GroupList = ({ onJoin, onCreate }) => {
  const { t } = useTranslation('groups');
  const { groups, isLoading } = useGroups();
  const unreadCounts = useUnreadCounts(groups);

  if (isLoading) {
    return <LoadingState />;
  }
  if (groups.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon={Users}
          title={t('empty.title')}
          message={t('empty.message')}
          actionLabel={t('join.open')}
          onAction={onJoin}
        >
          <TextButton label={t('empty.create')} onPress={onCreate} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <Stack gap="sm">
      {groups.map((group, index) => (
        <GroupRow
          key={group.id}
          group={group}
          unreadCounts={unreadCounts[index]}
        />
      ))}
      <PillButton
        variant="secondary"
        size="small"
        icon={KeyRound}
        label={t('join.open')}
        onPress={onJoin}
      />
    </Stack>
  );
};

export const GroupsScreen = ({ navigation }) => {
  const { t } = useTranslation('groups');
  const [openSheet, setOpenSheet] = useState(null);
  const refresh = useRefresh();
  useDisconnectedPolling();

  const closeSheet = () => setOpenSheet(null);
  const openGroupScreen = (screenName, group) => {
    closeSheet();
    navigation.navigate(screenName, { groupId: group.id });
  };

  return (
    <Screen
      title={t('title')}
      onRefresh={refresh}
      actions={
        <IconButton
          icon={Plus}
          label={t('form.newTitle')}
          onPress={() => setOpenSheet('create')}
        />
      }
    >
      <GroupList
        onJoin={() => setOpenSheet('join')}
        onCreate={() => setOpenSheet('create')}
      />
      <ExtensionSlot slot="groups.sections" />
      {openSheet === 'create' && (
        <GroupFormSheet
          onSaved={group => openGroupScreen('GroupMembers', group)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'join' && (
        <JoinGroupSheet
          onJoined={group => openGroupScreen('Group', group)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};
