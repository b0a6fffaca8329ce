import { groupType } from '@hoofspoor/shared/groups.js';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupFormSheet } from '../../components/groups/GroupFormSheet.js';
import { InviteCard } from '../../components/groups/InviteCard.js';
import { MemberRow } from '../../components/groups/MemberRow.js';
import {
  IconButton,
  ListScreen,
  OptionSheet,
  PillButton,
  Stack,
} from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { spacing } from '../../constants/theme.js';
import { useGroupActions } from '../../hooks/groups/useGroupActions.js';
import { useGroupMembers } from '../../hooks/groups/useGroups.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';

const GroupMembers = ({ group }) => {
  const { t } = useTranslation('groups');
  const { members, isLoading } = useGroupMembers(group.id);
  const actions = useGroupActions(group, members);
  const refresh = useRefresh();
  const [selectedMember, setSelectedMember] = useState(null);
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = () => setIsEditing(false);

  const listMemberOptions = member => [
    {
      label: t(member.isAdmin ? 'members.demote' : 'members.promote'),
      subtitle: t('members.adminHint'),
      icon: ShieldCheck,
      onPress: () => actions.toggleAdmin(member),
    },
    {
      label: t('removeMember.action'),
      icon: UserRoundX,
      isDestructive: true,
      onPress: () => actions.removeMember(member),
    },
  ];

  return (
    <>
      <ListScreen
        title={t('members.title')}
        subtitle={group.name}
        onRefresh={refresh}
        actions={
          group.isAdmin ? (
            <IconButton
              icon={Pencil}
              label={t('form.editTitle')}
              onPress={() => setIsEditing(true)}
            />
          ) : null
        }
        header={<InviteCard group={group} />}
        data={members}
        isLoading={isLoading}
        renderItem={({ item }) => (
          <MemberRow
            member={item}
            onManage={group.isAdmin ? () => setSelectedMember(item) : undefined}
          />
        )}
        listFooter={
          <Stack gap="sm" style={styles.actions}>
            {actions.canLeave && (
              <PillButton
                variant="danger"
                icon={LogOut}
                label={t('leave.action')}
                onPress={actions.leaveGroup}
              />
            )}
            {group.isAdmin && (
              <PillButton
                variant="danger"
                icon={Trash}
                label={t('delete.action')}
                onPress={actions.deleteGroup}
              />
            )}
          </Stack>
        }
      />
      {selectedMember && (
        <OptionSheet
          title={selectedMember.displayName}
          options={listMemberOptions(selectedMember)}
          onClose={() => setSelectedMember(null)}
        />
      )}
      {isEditing && (
        <GroupFormSheet
          group={group}
          onSaved={closeEditor}
          onClose={closeEditor}
        />
      )}
    </>
  );
};

export const GroupMembersScreen = ({ route }) => (
  <RecordLoader recordType={groupType} id={route.params.groupId}>
    {group => <GroupMembers group={group} />}
  </RecordLoader>
);

const styles = StyleSheet.create({ actions: { marginTop: spacing.sm } });
