import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useLiveryStables } from '../../hooks/horses/useHorseTeam.js';
import { Avatar, ListGroup, ListRow } from '../index.js';

const MemberRow = ({ userId, displayName, role, onPress }) => {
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

export const TeamList = ({ horse, shares, onSelectShare }) => {
  const { t } = useTranslation('sharing');
  const liveryStables = useLiveryStables(horse.id);
  return (
    <ListGroup>
      <MemberRow
        userId={horse.ownerId}
        displayName={horse.ownerName}
        role="owner"
      />
      {shares.map(share => (
        <MemberRow
          key={share.id}
          userId={share.userId}
          displayName={share.displayName}
          role={share.role}
          onPress={onSelectShare ? () => onSelectShare(share) : undefined}
        />
      ))}
      {liveryStables.map(stable => (
        <ListRow
          key={stable.id}
          icon={Warehouse}
          title={stable.name}
          subtitle={t('team.liveryRole')}
        />
      ))}
    </ListGroup>
  );
};
