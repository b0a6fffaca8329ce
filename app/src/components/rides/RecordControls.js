import {
  DRAFT_LIMIT_ERROR_CODE,
  MAX_DRAFT_COUNT,
} from '@hoofspoor/shared/rides.js';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext.js';
import {
  useRecorder,
  useRecordingCommands,
} from '../../hooks/rides/useRecorder.js';
import { PillButton, Row, confirmAction } from '../index.js';

export const RecordControls = ({ status }) => {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const { haptics } = useServices();
  const recorder = useRecorder();
  const { startRecording, resumeRecording } = useRecordingCommands();

  const pauseRecording = async () => {
    await recorder.pauseRide();
    haptics.playWarning();
  };

  const showDraftLimitPrompt = async () => {
    const shouldOpenDrafts = await confirmAction({
      title: t('draftLimit.title', { count: MAX_DRAFT_COUNT }),
      message: t('draftLimit.message'),
      confirmLabel: t('draftLimit.action'),
    });
    if (shouldOpenDrafts) {
      navigation.popTo('UnsavedRides');
    }
  };

  const confirmFinish = async () => {
    const isConfirmed = await confirmAction({
      title: t('finish.title'),
      message: t('finish.message'),
      confirmLabel: t('finish.confirm'),
      cancelLabel: t('finish.cancel'),
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await recorder.finishRide();
      haptics.playSuccess();
      navigation.popTo('UnsavedRides');
    } catch (error) {
      if (error.code !== DRAFT_LIMIT_ERROR_CODE) {
        throw error;
      }
      await showDraftLimitPrompt();
    }
  };

  if (status === 'idle') {
    return (
      <PillButton
        size="large"
        icon={Play}
        label={t('record.start')}
        onPress={startRecording}
      />
    );
  }
  return (
    <Row gap="md">
      <PillButton
        isFlexible
        size="large"
        variant="secondary"
        icon={Flag}
        label={t('record.finish')}
        onPress={confirmFinish}
      />
      {status === 'recording' ? (
        <PillButton
          isFlexible
          size="large"
          icon={Pause}
          label={t('record.pause')}
          onPress={pauseRecording}
        />
      ) : (
        <PillButton
          isFlexible
          size="large"
          icon={Play}
          label={t('record.resume')}
          onPress={resumeRecording}
        />
      )}
    </Row>
  );
};
