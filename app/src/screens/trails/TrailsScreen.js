import { trailType } from '@hoofspoor/shared/trails.js';
import FileUp from 'lucide-react-native/icons/file-up';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  ListRow,
  ListScreen,
  TextButton,
} from '../../components/index.js';
import { LockedState } from '../../components/plans/LockedState.js';
import { ReadOnlyBanner } from '../../components/plans/ReadOnlyBanner.js';
import { RouteThumbnail } from '../../components/rides/RouteThumbnail.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useRecording } from '../../hooks/rides/useRecorder.js';
import { usePagedRecords } from '../../hooks/data/useRecords.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { formatDistance } from '../../utils/format.js';

export const TrailsScreen = ({ navigation }) => {
  const { t } = useTranslation('trails');
  const { isUnlocked } = useFeatureGate('trails');
  const {
    records: trails,
    isLoading,
    loadMore,
  } = usePagedRecords(trailType, { index: 'byName' });
  const followedTrailId = useRecording(recording => recording.trailId);
  const refresh = useRefresh();
  const openImport = () => navigation.navigate('ImportGpx');

  const renderTrail = ({ item: trail }) => (
    <ListRow
      isCard
      leading={<RouteThumbnail polylines={trail.previewRoute} />}
      title={trail.name}
      subtitle={formatDistance(trail.distanceM)}
      badge={
        trail.id === followedTrailId
          ? { label: t('list.following'), tone: 'success' }
          : undefined
      }
      onPress={() => navigation.navigate('TrailDetail', { trailId: trail.id })}
    />
  );

  const emptyState = isUnlocked ? (
    <EmptyState
      icon={Signpost}
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('empty.chooseRide')}
      onAction={() => navigation.navigate('Rides')}
    >
      <TextButton label={t('empty.importFile')} onPress={openImport} />
    </EmptyState>
  ) : (
    <LockedState
      feature="trails"
      title={t('locked.title')}
      message={t('locked.message')}
    />
  );

  return (
    <ListScreen
      title={t('title')}
      actions={
        isUnlocked && (
          <IconButton
            icon={FileUp}
            label={t('gpx:import.title')}
            onPress={openImport}
          />
        )
      }
      header={
        !isUnlocked && trails.length > 0 && <ReadOnlyBanner feature="trails" />
      }
      data={trails}
      renderItem={renderTrail}
      emptyState={emptyState}
      isLoading={isLoading}
      onEndReached={loadMore}
      onRefresh={refresh}
    />
  );
};
