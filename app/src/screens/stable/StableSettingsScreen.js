import { stableType } from '@hoofspoor/shared/stables.js';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DetailRow,
  IconButton,
  PillButton,
  Screen,
} from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { BankDetailRows } from '../../components/stable/BankDetailRows.js';
import { ContactCard } from '../../components/stable/ContactCard.js';
import { ManagersSection } from '../../components/stable/ManagersSection.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useStables } from '../../hooks/stable/useStables.js';

const StableSettings = ({ stable, navigation }) => {
  const { t } = useTranslation('stable');
  const user = useCurrentUser();
  const { guardAction } = useFeatureGate('stable');
  const { managedStables } = useStables();
  const confirmDelete = useConfirmedDelete(stableType);
  const isOwner = stable.ownerId === user.id;
  const hasOwnStable =
    isOwner || managedStables.some(({ ownerId }) => ownerId === user.id);

  const deleteStable = () =>
    confirmDelete(stable, {
      title: t('settings.deleteTitle', { name: stable.name }),
      message: t('settings.deleteMessage'),
      onDeleted: () => navigation.popToTop(),
    });

  return (
    <Screen
      title={t('settings.title')}
      actions={
        <IconButton
          icon={Pencil}
          label={t('form.edit')}
          onPress={guardAction(() =>
            navigation.navigate('StableForm', { stableId: stable.id }),
          )}
        />
      }
    >
      <ContactCard title={stable.name} party={stable} />
      <Card title={t('form.billing')}>
        <DetailRow
          label={t('settings.vatRegistered')}
          value={t(stable.vatNumber ? 'labels.yes' : 'labels.no')}
        />
        <DetailRow
          label={t('fields.paymentTermDays')}
          value={t('dayCount', { count: stable.paymentTermDays })}
        />
        <BankDetailRows party={stable} />
      </Card>
      <ManagersSection stable={stable} />
      {hasOwnStable ? null : (
        <PillButton
          variant="secondary"
          label={t('settings.setUpOwn')}
          onPress={guardAction(() => navigation.navigate('StableForm'))}
        />
      )}
      {isOwner ? (
        <PillButton
          variant="danger"
          icon={Trash}
          label={t('settings.delete')}
          onPress={deleteStable}
        />
      ) : null}
    </Screen>
  );
};

export const StableSettingsScreen = ({ navigation, route }) => (
  <RecordLoader recordType={stableType} id={route.params.stableId}>
    {stable => <StableSettings stable={stable} navigation={navigation} />}
  </RecordLoader>
);
