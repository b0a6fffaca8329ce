import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ListRow,
  PillButton,
  Screen,
  Section,
  showToast,
} from '../../components/index.js';
import { QueuedWriteList } from '../../components/sync/QueuedWriteList.js';
import { RefusedWriteCard } from '../../components/sync/RefusedWriteCard.js';
import { usePhotoActions } from '../../hooks/data/usePhotos.js';
import { useSetting } from '../../hooks/data/useSetting.js';
import {
  useRefresh,
  useRefusedWrites,
  useSyncStatus,
} from '../../hooks/sync/useSyncStatus.js';
import { translateError } from '../../i18n/i18n.js';
import { formatDateTime } from '../../utils/format.js';

export const SyncScreen = () => {
  const { t } = useTranslation('sync');
  const refresh = useRefresh();
  const {
    isOnline,
    errorCode,
    queuedWriteCount,
    queuedPhotoCount,
    pendingPhotoCount,
  } = useSyncStatus();
  const { writes, retryWrites, discardWrite } = useRefusedWrites();
  const { retryUploads } = usePhotoActions();
  const { value: lastSyncedAt } = useSetting('lastSyncedAt');
  const waitingCount = queuedWriteCount + queuedPhotoCount;

  const syncNow = async () => {
    const hasSynced = await refresh();
    showToast(t(hasSynced ? 'syncSucceeded' : 'syncFailed'));
  };

  return (
    <Screen
      title={t('title')}
      footer={<PillButton label={t('syncNow')} onPress={syncNow} />}
    >
      <ListRow
        isCard
        icon={waitingCount > 0 ? CloudUpload : CloudCheck}
        tone={waitingCount > 0 ? 'accent' : 'success'}
        title={
          waitingCount > 0
            ? t('waiting', { count: waitingCount })
            : t('nothingWaiting')
        }
        subtitle={
          lastSyncedAt
            ? t('lastSynced', { time: formatDateTime(lastSyncedAt) })
            : t('neverSynced')
        }
      />
      {isOnline ? null : (
        <Banner
          tone="neutral"
          icon={CloudOff}
          title={t('offline')}
          message={t('offlineMessage')}
        />
      )}
      {isOnline && errorCode ? (
        <Banner
          tone="warning"
          icon={CloudAlert}
          message={translateError(errorCode)}
        />
      ) : null}
      {pendingPhotoCount > 0 ? (
        <Banner
          tone="warning"
          icon={CloudAlert}
          message={t('photos.pendingMessage', { count: pendingPhotoCount })}
          actionLabel={t('photos.retry')}
          onAction={retryUploads}
        />
      ) : null}
      {writes.length > 0 ? (
        <Section
          title={t('refused')}
          actionLabel={writes.length > 1 ? t('retryAll') : undefined}
          onAction={() => retryWrites(writes)}
        >
          {writes.map(write => (
            <RefusedWriteCard
              key={write.sequence}
              write={write}
              onRetry={() => retryWrites([write])}
              onDiscard={() => discardWrite(write)}
            />
          ))}
        </Section>
      ) : null}
      <QueuedWriteList />
    </Screen>
  );
};
