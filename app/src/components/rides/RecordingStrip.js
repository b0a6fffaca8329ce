import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme.js';
import {
  useRecording,
  useRecordingDurationS,
} from '../../hooks/useRecorder.js';
import { openScreen } from '../../navigation/openScreen.js';
import { formatDistance, formatStopwatch } from '../../utils/format.js';
import { AppText, ColorDot, Touchable } from '../index.js';

const ActiveRecordingStrip = () => {
  const { t } = useTranslation('rides');
  const { status, distanceM } = useRecording();
  const durationS = useRecordingDurationS();

  return (
    <Touchable onPress={() => openScreen('Record')} style={styles.strip}>
      <ColorDot
        color={status === 'recording' ? colors.success : colors.warning}
      />
      <AppText variant="row" numberOfLines={1} style={styles.status}>
        {t(`statuses.${status}`)}
      </AppText>
      <AppText
        variant="row"
        style={styles.totals}
      >{`${formatDistance(distanceM, 2)} · ${formatStopwatch(durationS)}`}</AppText>
      <ChevronRight size={sizes.icon} color={colors.white} />
    </Touchable>
  );
};

/** Leads back to a ride in progress from any tab. */
export const RecordingStrip = () => {
  const isIdle = useRecording(({ status }) => status === 'idle');
  return isIdle ? null : <ActiveRecordingStrip />;
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    paddingHorizontal: spacing.page,
    backgroundColor: colors.accent,
  },
  status: { flex: 1 },
  totals: { fontVariant: ['tabular-nums'] },
});
