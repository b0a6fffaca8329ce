import { rideType } from '@hoofspoor/shared/rides.js';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ExtensionSlot } from '../../components/extensions/ExtensionSlot.js';
import { MenuSlot } from '../../components/extensions/MenuSlot.js';
import {
  Banner,
  IconButton,
  PillButton,
  Screen,
  TextCard,
} from '../../components/index.js';
import { PhotoCarousel } from '../../components/photos/PhotoCarousel.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { RideCard } from '../../components/rides/RideCard.js';
import { RideFactsCard } from '../../components/rides/RideFactsCard.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useRideHorseName } from '../../hooks/rides/useRides.js';
import { useRideRoute } from '../../hooks/rides/useRideTrack.js';

const RideDetail = ({ ride, navigation }) => {
  const { t } = useTranslation('rides');
  const confirmDelete = useConfirmedDelete(rideType);
  const horseName = useRideHorseName(ride);
  const rideRoute = useRideRoute(ride);
  const isOwnRide = ride.userId === useCurrentUser().id;
  const params = { rideId: ride.id };

  const deleteRide = () =>
    confirmDelete(ride, {
      title: t('delete.title'),
      message: t('delete.message'),
      onDeleted: () => navigation.goBack(),
    });

  return (
    <Screen
      isDark
      hasCompactTitle
      title={horseName}
      actions={
        <>
          <ExtensionSlot slot="rideDetail.actions" ride={ride} />
          {isOwnRide && (
            <IconButton
              icon={Pencil}
              label={t('detail.edit')}
              onPress={() => navigation.navigate('EditRide', params)}
            />
          )}
        </>
      }
    >
      <RideCard ride={ride} route={rideRoute}>
        {rideRoute.length > 0 && (
          <PillButton
            label={t('detail.analyse')}
            onPress={() => navigation.navigate('RideAnalysis', params)}
          />
        )}
      </RideCard>
      {ride.isPending && (
        <Banner
          tone="neutral"
          icon={CloudUpload}
          message={t('detail.pending')}
        />
      )}
      <RideFactsCard ride={ride} horseName={horseName} isOwnRide={isOwnRide} />
      <TextCard title={t('labels.notes')} text={ride.notes} />
      {ride.photoKeys.length > 0 && (
        <PhotoCarousel photoKeys={ride.photoKeys} />
      )}
      <ExtensionSlot slot="rideDetail.sections" ride={ride} />
      <MenuSlot slot="rideDetail.menu" params={params} ride={ride} />
      {isOwnRide && (
        <PillButton
          variant="danger"
          icon={Trash}
          label={t('delete.action')}
          onPress={deleteRide}
        />
      )}
    </Screen>
  );
};

export const RideDetailScreen = ({ navigation, route }) => (
  <RecordLoader recordType={rideType} id={route.params.rideId} isDark>
    {ride => <RideDetail ride={ride} navigation={navigation} />}
  </RecordLoader>
);
