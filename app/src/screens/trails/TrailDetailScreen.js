import {
  MAX_MAP_POINTS,
  simplifyRoute,
} from '@hoofspoor/shared/track/route.js';
import { OFF_ROUTE_M } from '@hoofspoor/shared/track/trailFollower.js';
import { decodeTrailRoute } from '@hoofspoor/shared/track/trailRoute.js';
import { trailType } from '@hoofspoor/shared/trails.js';
import Lock from 'lucide-react-native/icons/lock';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  AppText,
  IconButton,
  PillButton,
  Screen,
} from '../../components/index.js';
import { ReadOnlyBanner } from '../../components/plans/ReadOnlyBanner.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { RouteCard } from '../../components/rides/RouteCard.js';
import { TrailNameSheet } from '../../components/trails/TrailNameSheet.js';
import { TrailRidesSection } from '../../components/trails/TrailRidesSection.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useGpxExport } from '../../hooks/rides/useGpx.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import { useRecording } from '../../hooks/rides/useRecorder.js';
import { useTrailCommands } from '../../hooks/rides/useTrailGuide.js';
import { formatDate } from '../../utils/format.js';

const MAP_HEIGHT_RATIO = 0.27;

const FollowButton = ({ trailId }) => {
  const { t } = useTranslation('trails');
  const { isUnlocked, guardAction } = useFeatureGate('trails');
  const { followTrail, stopFollowing } = useTrailCommands();
  const isFollowing = useRecording(recording => recording.trailId === trailId);

  return isFollowing ? (
    <PillButton
      variant="secondary"
      label={t('detail.stopFollowing')}
      onPress={stopFollowing}
    />
  ) : (
    <PillButton
      icon={isUnlocked ? Navigation : Lock}
      label={t('detail.follow')}
      onPress={guardAction(() => followTrail(trailId))}
    />
  );
};

const TrailDetail = ({ trail, onDeleted }) => {
  const { t } = useTranslation('trails');
  const { isUnlocked } = useFeatureGate('trails');
  const { updateRecord } = useRecordActions(trailType);
  const confirmDelete = useConfirmedDelete(trailType);
  const exportGpx = useGpxExport();
  const [isRenaming, setIsRenaming] = useState(false);
  const route = useMemo(
    () => decodeTrailRoute(trail.polyline),
    [trail.polyline],
  );
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  const mapRoute = useMemo(() => simplifyRoute(route, MAX_MAP_POINTS), [route]);

  const renameTrail = async values => {
    await updateRecord(trail, values);
    setIsRenaming(false);
  };

  const deleteTrail = () =>
    confirmDelete(trail, {
      title: t('delete.title', { name: trail.name }),
      message: t('delete.message'),
      onDeleted,
    });

  return (
    <Screen
      isDark
      hasCompactTitle
      title={t('detail.title')}
      actions={
        isUnlocked && (
          <IconButton
            icon={Pencil}
            label={t('detail.rename')}
            onPress={() => setIsRenaming(true)}
          />
        )
      }
      footer={<FollowButton trailId={trail.id} />}
    >
      <ReadOnlyBanner feature="trails" />
      <RouteCard
        route={mapRoute}
        caption={t('detail.saved', { date: formatDate(trail.createdAt) })}
        title={trail.name}
        distanceM={trail.distanceM}
        mapStyle={{ height: mapHeight }}
      >
        <AppText variant="detail" tone="secondary">
          {t('detail.hint', { metres: OFF_ROUTE_M })}
        </AppText>
      </RouteCard>
      <TrailRidesSection trailId={trail.id} />
      <PillButton
        variant="secondary"
        icon={Share}
        label={t('gpx:export')}
        onPress={() => exportGpx({ name: trail.name, route })}
      />
      <PillButton
        variant="danger"
        icon={Trash}
        label={t('delete.action')}
        onPress={deleteTrail}
      />
      {isRenaming && (
        <TrailNameSheet
          title={t('detail.rename')}
          defaultName={trail.name}
          onSubmit={renameTrail}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
};

export const TrailDetailScreen = ({ navigation, route }) => (
  <RecordLoader recordType={trailType} id={route.params.trailId} isDark>
    {trail => (
      <TrailDetail trail={trail} onDeleted={() => navigation.goBack()} />
    )}
  </RecordLoader>
);
