import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme.js';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus.js';
import { joinDetails } from '../../utils/format.js';
import { AppText } from '../index.js';

/** Appears only when offline or when sync fails, so that an ordinary save does not shift the layout. */
export const SyncStrip = () => {
  const { t } = useTranslation('sync');
  const { isOnline, errorCode, queuedWriteCount, queuedPhotoCount } =
    useSyncStatus();
  const waitingCount = queuedWriteCount + queuedPhotoCount;
  if (isOnline && !(errorCode && waitingCount > 0)) {
    return null;
  }
  const Icon = isOnline ? CloudUpload : CloudOff;
  const parts = [
    !isOnline && t('offline'),
    waitingCount > 0 && t('waiting', { count: waitingCount }),
  ];
  return (
    <View role="status" style={styles.strip}>
      <Icon size={14} color={colors.onDarkSecondary} />
      <AppText variant="caption" tone="secondary" numberOfLines={1}>
        {joinDetails(parts)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    backgroundColor: colors.darkRaised,
  },
});
