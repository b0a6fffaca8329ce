import { rideShareType } from '@hoofspoor/shared/feed.js';
import { groupType } from '@hoofspoor/shared/groups.js';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { SharedRideDetail } from '../../components/feed/SharedRideDetail.js';
import { IconButton } from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useFeedPages } from '../../hooks/groups/useFeedPages.js';
import { useRecords } from '../../hooks/data/useRecords.js';

const GroupRide = ({ rideId, groupId }) => {
  const { posts, isLoading } = useFeedPages(groupId);
  return (
    <SharedRideDetail
      share={posts.find(post => post.ride?.id === rideId)}
      isLoading={isLoading}
    />
  );
};

const ReceivedRide = ({ rideId, navigation }) => {
  const { t } = useTranslation('feed');
  const confirmDelete = useConfirmedDelete(rideShareType);
  const { records, isLoading } = useRecords(rideShareType, {
    index: 'byRide',
    prefix: [rideId],
  });
  const share = records.find(record => record.ride);

  const removeShare = () =>
    confirmDelete(share, {
      title: t('sharedRide.removeTitle'),
      message: t('sharedRide.removeMessage'),
      onDeleted: () => navigation.goBack(),
    });

  return (
    <SharedRideDetail
      share={share}
      isLoading={isLoading}
      actions={
        <IconButton
          icon={Trash}
          label={t('sharedRide.remove')}
          onPress={removeShare}
        />
      }
    />
  );
};

/** Reads the ride from the feed of `groupId`, or else from the user's received shares. */
export const SharedRideScreen = ({ navigation, route }) => {
  const { rideId, groupId } = route.params;
  if (!groupId) {
    return <ReceivedRide rideId={rideId} navigation={navigation} />;
  }
  return (
    <RecordLoader recordType={groupType} id={groupId} isDark>
      {() => <GroupRide rideId={rideId} groupId={groupId} />}
    </RecordLoader>
  );
};
