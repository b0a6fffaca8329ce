import { useNavigation } from '@react-navigation/native';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { useReceivedInvitations } from '../../hooks/stable/useLivery.js';
import { Banner } from '../index.js';

export const InvitationAlert = () => {
  const { t } = useTranslation('livery');
  const navigation = useNavigation();
  const [invitation] = useReceivedInvitations();
  return invitation ? (
    <Banner
      icon={Warehouse}
      message={t('invitation.title', { name: invitation.stableName })}
      onPress={() => navigation.navigate('MyYard')}
    />
  ) : null;
};
