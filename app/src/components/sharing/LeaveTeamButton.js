import { horseShareType } from '@hoofspoor/shared/horseShares.js';
import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { PillButton, showToast } from '../index.js';

export const LeaveTeamButton = ({ share }) => {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const confirmDelete = useConfirmedDelete(horseShareType);
  const { horseName } = share;

  const leaveTeam = () =>
    confirmDelete(share, {
      title: t('leave.title'),
      message: t('leave.message', { horseName }),
      confirmLabel: t('leave.confirm'),
      onDeleted: () => {
        showToast(t('leave.done', { horseName }));
        navigation.popToTop();
      },
    });

  return (
    <PillButton
      variant="danger"
      icon={LogOut}
      label={t('leave.action')}
      onPress={leaveTeam}
    />
  );
};
