import {
  formatInviteCode,
  groupMemberType,
  groupType,
} from '@hoofspoor/shared/groups.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirmAction, showToast } from '../../components/index.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAccountStore } from '../account/useAccount.js';
import { useConfirmedDelete } from '../data/useConfirmedDelete.js';

/** Returns a function that joins by invite code, which needs signal, and resolves with the group. */
export const useJoinGroup = () => {
  const { api, requestSync } = useAccountStore();
  return async values => {
    const { record } = await api.post(`${groupType.path}/join`, values);
    await requestSync();
    return record;
  };
};

export const useInviteActions = group => {
  const { t } = useTranslation('groups');
  const { share } = useServices();
  const { api, requestSync } = useAccountStore();

  const shareCode = () =>
    share.shareText({
      title: group.name,
      message: t('invite.shareMessage', {
        name: group.name,
        code: formatInviteCode(group.inviteCode),
      }),
    });

  const renewCode = async () => {
    const isConfirmed = await confirmAction({
      title: t('invite.renewTitle'),
      message: t('invite.renewMessage'),
      confirmLabel: t('invite.renew'),
    });
    if (isConfirmed) {
      await api.post(`${groupType.path}/${group.id}/renew-code`);
      await requestSync();
    }
  };

  return { shareCode, renewCode };
};

/** Each action that cannot be undone asks first. */
export const useGroupActions = (group, members) => {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const store = useAccountStore();
  const confirmDelete = useConfirmedDelete(groupType);
  const otherMembers = members.filter(({ userId }) => userId !== store.userId);

  const confirmRemoval = (textKey, name) =>
    confirmAction({
      title: t(`${textKey}.title`, { name }),
      message: t(`${textKey}.message`),
      confirmLabel: t(`${textKey}.action`),
      isDestructive: true,
    });

  const deleteGroup = () =>
    confirmDelete(group, {
      title: t('delete.title', { name: group.name }),
      message: t('delete.message'),
      onDeleted: () => navigation.popToTop(),
    });

  const leaveGroup = async () => {
    if (!otherMembers.some(member => member.isAdmin)) {
      showToast(t('errors.last_admin'));
    } else if (await confirmRemoval('leave', group.name)) {
      await store.runAction(groupType, group, 'leave', { isRemoval: true });
      navigation.popToTop();
    }
  };

  const removeMember = async member => {
    if (await confirmRemoval('removeMember', member.displayName)) {
      await store.deleteRecord(groupMemberType, member);
    }
  };

  const toggleAdmin = member =>
    store.updateRecord(groupMemberType, member, { isAdmin: !member.isAdmin });

  return {
    canLeave: otherMembers.length > 0,
    deleteGroup,
    leaveGroup,
    removeMember,
    toggleAdmin,
  };
};
