import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExtensionSlot } from '../../components/extensions/ExtensionSlot.js';
import { Card, Screen, Stack } from '../../components/index.js';
import { GpsBadge } from '../../components/rides/GpsBadge.js';
import { LiveFigures } from '../../components/rides/LiveFigures.js';
import { LiveRouteView } from '../../components/rides/LiveRouteView.js';
import { RecordControls } from '../../components/rides/RecordControls.js';
import { RecordingNotice } from '../../components/rides/RecordingNotice.js';
import { spacing } from '../../constants/theme.js';
import { useRecording } from '../../hooks/rides/useRecorder.js';

export const RecordScreen = () => {
  const { t } = useTranslation('rides');
  const status = useRecording(recording => recording.status);

  return (
    <Screen
      isDark
      hasCompactTitle
      title={t(`statuses.${status}`)}
      actions={
        status === 'recording' ? (
          <View>
            <GpsBadge />
          </View>
        ) : null
      }
      footer={<RecordControls status={status} />}
      style={styles.content}
    >
      <RecordingNotice />
      <Card isHero isPadded={false} gap="none" style={styles.card}>
        <LiveRouteView style={styles.map} />
        <Stack style={styles.panel}>
          <ExtensionSlot slot="record.panels" />
          <LiveFigures />
        </Stack>
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xs },
  card: { flexGrow: 1 },
  map: { flexGrow: 1, height: 140 },
  panel: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
});
