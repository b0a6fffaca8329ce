import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useAccount.js';
import { Avatar, ListRow } from '../index.js';

export const TeamMemberRow = ({ userId, displayName, role, onPress }) => {
  const { t } = useTranslation('sharing');
  const user = useCurrentUser();
  return (
    <ListRow
      leading={<Avatar name={displayName} size={40} />}
      title={displayName}
      subtitle={t(
        role === 'stable' ? 'team.stableRole' : `horses:roles.${role}`,
      )}
      badge={userId === user.id ? t('team.you') : undefined}
      onPress={onPress}
    />
  );
};
