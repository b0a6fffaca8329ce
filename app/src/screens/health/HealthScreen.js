import {
  canAddHealthRecord,
  HEALTH_KINDS,
  isHealthUnlocked,
} from '@hoofspoor/shared/health/records.js';
import { horseType } from '@hoofspoor/shared/horses.js';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HealthTimelineRow } from '../../components/health/HealthTimelineRow.js';
import { ReadOnlyHorseBanner } from '../../components/horses/ReadOnlyHorseBanner.js';
import {
  EmptyState,
  FilterChips,
  ListRow,
  ListScreen,
  PillButton,
} from '../../components/index.js';
import { LockedState } from '../../components/plans/LockedState.js';
import { ReadOnlyBanner } from '../../components/plans/ReadOnlyBanner.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useHealthTimeline } from '../../hooks/health/useHealthRecords.js';
import { useShareDownload } from '../../hooks/data/useShareDownload.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { formatYear } from '../../utils/format.js';
import { getGroupHeading } from '../../utils/groupHeading.js';

const RESERVED_FILENAME_CHARACTERS = /[\\/:*?"<>|#%\s]+/g;

const formatRecordYear = record => formatYear(record.date);

const HealthTimeline = ({ horse, initialKind = null, navigation }) => {
  const { t } = useTranslation('health');
  const user = useCurrentUser();
  const [kind, setKind] = useState(initialKind);
  const { records, isLoading, loadMore } = useHealthTimeline(horse.id, kind);
  const shareDownload = useShareDownload();
  const refresh = useRefresh();
  const isUnlocked = isHealthUnlocked(user, horse);

  const shareMedicalHistory = () =>
    shareDownload({
      path: `${horseType.path}/${horse.id}/medical-history`,
      filename: t('timeline.filename', { name: horse.name }).replace(
        RESERVED_FILENAME_CHARACTERS,
        '-',
      ),
    });

  const header = (
    <>
      {isUnlocked ? (
        <ReadOnlyHorseBanner horse={horse} />
      ) : (
        <ReadOnlyBanner feature="health" />
      )}
      <ListRow
        isCard
        icon={FileText}
        title={t('timeline.sharePdf')}
        subtitle={t('timeline.sharePdfHint')}
        onPress={shareMedicalHistory}
      />
      <FilterChips
        label={t('fields.kind')}
        value={kind}
        onChange={setKind}
        options={[
          { value: null, label: t('labels.all') },
          ...HEALTH_KINDS.map(value => ({ value, label: t(`kinds.${value}`) })),
        ]}
      />
    </>
  );

  return (
    <ListScreen
      title={t('timeline.title')}
      subtitle={horse.name}
      header={records.length > 0 || kind ? header : null}
      data={records}
      renderItem={({ item, index }) => (
        <HealthTimelineRow
          record={item}
          heading={getGroupHeading(records, index, formatRecordYear)}
        />
      )}
      isLoading={isLoading}
      onEndReached={loadMore}
      onRefresh={refresh}
      emptyState={
        isUnlocked ? (
          <EmptyState
            icon={HeartPulse}
            title={t(kind ? 'timeline.noMatchTitle' : 'timeline.emptyTitle')}
            message={t('timeline.emptyMessage')}
          />
        ) : (
          <LockedState
            feature="health"
            title={t('locked.title')}
            message={t('locked.message')}
          />
        )
      }
      footer={
        canAddHealthRecord(user, horse) ? (
          <PillButton
            icon={Plus}
            label={t('add')}
            onPress={() =>
              navigation.navigate('HealthForm', { horseIds: [horse.id], kind })
            }
          />
        ) : null
      }
    />
  );
};

export const HealthScreen = ({ navigation, route }) => (
  <RecordLoader recordType={horseType} id={route.params.horseId}>
    {horse => (
      <HealthTimeline
        horse={horse}
        initialKind={route.params.kind}
        navigation={navigation}
      />
    )}
  </RecordLoader>
);
