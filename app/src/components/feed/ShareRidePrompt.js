import { rideType } from '@hoofspoor/shared/rides.js';
import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { useRecords } from '../../hooks/data/useRecords.js';
import { joinDetails } from '../../utils/format.js';
import { formatRideStart, formatRideTotals } from '../../utils/rideText.js';
import { ListRow, OptionSheet } from '../index.js';
import { RouteThumbnail } from '../rides/RouteThumbnail.js';

const RECENT_RIDE_COUNT = 5;

/** Offers the user's latest rides for sharing to the group `groupId`. */
export const ShareRidePrompt = ({ groupId }) => {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { horsesById } = useHorses();
  const { records: rides } = useRecords(rideType, {
    index: 'byRider',
    prefix: [useCurrentUser().id],
    isDescending: true,
    limit: RECENT_RIDE_COUNT,
  });

  const rideOptions = rides.map(ride => ({
    label: formatRideStart(ride),
    subtitle: joinDetails([
      horsesById.get(ride.horseId)?.name,
      formatRideTotals(ride),
    ]),
    leading: <RouteThumbnail polylines={ride.route} size={40} />,
    onPress: () =>
      navigation.navigate('ShareToGroups', { rideId: ride.id, groupId }),
  }));
  const historyOption = {
    label: t('picker.history'),
    icon: Route,
    onPress: () => navigation.navigate('Rides'),
  };

  return (
    <>
      <ListRow
        isCard
        icon={Share2}
        title={t('picker.open')}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('picker.title')}
        subtitle={rides.length === 0 ? t('picker.empty') : undefined}
        options={[...rideOptions, historyOption]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
