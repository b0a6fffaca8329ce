import { hasHorsePermission, horseType } from '@hoofspoor/shared/horses.js';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ExtensionSlot } from '../../components/extensions/ExtensionSlot.js';
import { MenuSlot } from '../../components/extensions/MenuSlot.js';
import { HorseDetailCards } from '../../components/horses/HorseDetailCards.js';
import { HorseSummaryCard } from '../../components/horses/HorseSummaryCard.js';
import { ReadOnlyHorseBanner } from '../../components/horses/ReadOnlyHorseBanner.js';
import { IconButton, PillButton, Screen } from '../../components/index.js';
import { PhotoCarousel } from '../../components/photos/PhotoCarousel.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { joinDetails } from '../../utils/format.js';

const HorseProfile = ({ horse, navigation }) => {
  const { t } = useTranslation('horses');
  const confirmDelete = useConfirmedDelete(horseType);
  const refresh = useRefresh();
  const params = { horseId: horse.id };

  const deleteHorse = () =>
    confirmDelete(horse, {
      title: t('delete.title', { name: horse.name }),
      message: t('delete.message'),
      onDeleted: () => navigation.goBack(),
    });

  return (
    <Screen
      title={horse.name}
      subtitle={joinDetails([horse.colour, horse.breed]) || undefined}
      onRefresh={refresh}
      actions={
        hasHorsePermission(horse, 'editProfile') ? (
          <IconButton
            icon={Pencil}
            label={t('edit')}
            onPress={() => navigation.navigate('HorseForm', params)}
          />
        ) : null
      }
    >
      <ReadOnlyHorseBanner horse={horse} />
      {horse.photoKeys.length > 0 ? (
        <PhotoCarousel photoKeys={horse.photoKeys} />
      ) : null}
      <HorseSummaryCard horse={horse} />
      <ExtensionSlot slot="horse.sections" horse={horse} />
      <MenuSlot slot="horse.menu" params={params} horse={horse} />
      <HorseDetailCards horse={horse} />
      {hasHorsePermission(horse, 'delete') ? (
        <PillButton
          variant="danger"
          icon={Trash}
          label={t('delete.action')}
          onPress={deleteHorse}
        />
      ) : null}
    </Screen>
  );
};

export const HorseProfileScreen = ({ navigation, route }) => (
  <RecordLoader recordType={horseType} id={route.params.horseId}>
    {horse => <HorseProfile horse={horse} navigation={navigation} />}
  </RecordLoader>
);
