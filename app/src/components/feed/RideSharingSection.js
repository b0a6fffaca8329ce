import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useShareTargets } from '../../hooks/groups/useShareTargets.js';
import { ListGroup, ListRow } from '../index.js';

/** Names who the user's own ride is shared with, and opens the sharing form. */
export const RideSharingSection = ({ ride }) => {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { groups, people, selection } = useShareTargets({ rideId: ride.id });
  const names = [
    ...groups
      .filter(group => selection.groupIds.includes(group.id))
      .map(group => group.name),
    ...people
      .filter(person => selection.recipientIds.includes(person.id))
      .map(person => person.displayName),
  ].join(', ');

  if (ride.userId !== user.id) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={Users}
        title={t('share.open')}
        subtitle={names ? t('share.sharedWith', { names }) : t('share.private')}
        onPress={() =>
          navigation.navigate('ShareToGroups', { rideId: ride.id })
        }
      />
    </ListGroup>
  );
};
