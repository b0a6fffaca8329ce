import Inbox from 'lucide-react-native/icons/inbox';
import List from 'lucide-react-native/icons/list';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { MenuSlot } from '../../components/extensions/MenuSlot.js';
import { ListGroup, ListRow, Screen } from '../../components/index.js';
import { RecentRidesSection } from '../../components/rides/RecentRidesSection.js';
import { RecordCard } from '../../components/rides/RecordCard.js';
import { useRideDrafts } from '../../hooks/rides/useRideDrafts.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';

export const RideHomeScreen = ({ navigation }) => {
  const { t } = useTranslation('rides');
  const { drafts } = useRideDrafts();
  const refresh = useRefresh();

  return (
    <Screen title={t('home.title')} onRefresh={refresh}>
      <RecordCard />
      <ListGroup>
        <ListRow
          icon={Inbox}
          title={t('drafts.title')}
          badge={
            drafts.length > 0
              ? { label: String(drafts.length), tone: 'warning' }
              : undefined
          }
          onPress={() => navigation.navigate('UnsavedRides')}
        />
        <ListRow
          icon={List}
          title={t('list.title')}
          onPress={() => navigation.navigate('Rides')}
        />
        <ListRow
          icon={PencilLine}
          title={t('manual.action')}
          onPress={() => navigation.navigate('ManualRide')}
        />
      </ListGroup>
      <MenuSlot slot="ride.menu" />
      <RecentRidesSection />
    </Screen>
  );
};
