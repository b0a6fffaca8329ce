import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { Avatar, ListRow } from '../index.js';

/** `onManage` is passed for admins, and does not apply to the user's own row. */
export const MemberRow = ({ member, onManage }) => {
  const { t } = useTranslation('groups');
  const isCurrentUser = member.userId === useCurrentUser().id;
  return (
    <ListRow
      isCard
      leading={<Avatar name={member.displayName} size={40} />}
      title={member.displayName}
      subtitle={isCurrentUser ? t('members.you') : undefined}
      badge={
        member.isAdmin
          ? { label: t('members.admin'), tone: 'accent' }
          : undefined
      }
      onPress={isCurrentUser ? undefined : onManage}
    />
  );
};
