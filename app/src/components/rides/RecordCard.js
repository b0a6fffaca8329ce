import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import {
  useRecording,
  useRecordingCommands,
} from '../../hooks/rides/useRecorder.js';
import { AppText, Card, PillButton, Stack } from '../index.js';
import { LiveFigures } from './LiveFigures.js';

export const RecordCard = () => {
  const { t } = useTranslation('rides');
  const status = useRecording(recording => recording.status);
  const { startRecording, openRecording } = useRecordingCommands();

  if (status !== 'idle') {
    return (
      <Card isDark isHero gap="lg">
        <AppText variant="heading" isHeading>
          {t(`statuses.${status}`)}
        </AppText>
        <LiveFigures />
        <PillButton
          size="large"
          label={t('home.openRecording')}
          onPress={openRecording}
        />
      </Card>
    );
  }
  return (
    <Card isDark isHero gap="lg">
      <Stack gap="xs">
        <AppText variant="heading" isHeading>
          {t('statuses.idle')}
        </AppText>
        <AppText tone="secondary">{t('home.recordHint')}</AppText>
      </Stack>
      <PillButton
        size="large"
        icon={Play}
        label={t('record.start')}
        onPress={startRecording}
      />
    </Card>
  );
};
