import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useOwnProfile } from '../../hooks/account/useOwnProfile.js';
import { ListGroup, ListRow } from '../index.js';
import { PhotoAvatar } from '../photos/PhotoAvatar.js';

export const AccountRows = () => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { email, isEmailVerified } = useCurrentUser();
  const { displayName, photoKeys } = useOwnProfile();

  return (
    <ListGroup>
      <ListRow
        leading={
          <PhotoAvatar name={displayName} photoKey={photoKeys[0]} size={40} />
        }
        title={t('profile.title')}
        subtitle={displayName}
        onPress={() => navigation.navigate('Profile')}
      />
      {isEmailVerified ? (
        <ListRow icon={Mail} title={t('email.row')} subtitle={email} />
      ) : (
        <ListRow
          icon={Mail}
          tone="warning"
          title={t('accounts:verify.title')}
          subtitle={email}
          onPress={() => navigation.navigate('VerifyEmail')}
        />
      )}
      <ListRow
        icon={KeyRound}
        title={t('password.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </ListGroup>
  );
};
