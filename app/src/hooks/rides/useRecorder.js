import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAccountStore } from '../account/useAccount.js';
import {
  useForegroundStore,
  useRenderInterval,
} from '../useForegroundUpdates.js';

const CLOCK_TICK_MS = 500;

export const useRecorder = () => useAccountStore().recorder;

/** Selects from the state in store/rides/recorder.js, which changes on every fix. */
export const useRecording = selector =>
  useForegroundStore(useRecorder().state, selector);

/** Returns the recorder's clock, rendering again as it advances. */
export const useRecordingTime = () => {
  useRenderInterval(CLOCK_TICK_MS);
  return useRecorder().getTime();
};

export const useRecordingDurationS = () => {
  const { completedMs, segmentStartT } = useRecording();
  const nowT = useRecordingTime();
  return (
    (completedMs + (segmentStartT === null ? 0 : nowT - segmentStartT)) / 1000
  );
};

/** Commands that need location permission. Without it they open LocationNeeded. */
export const useRecordingCommands = () => {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const { haptics, location } = useServices();
  const recorder = useRecorder();

  const runWithPermission = async (command, trailId) => {
    const permission = await location.requestPermission();
    if (permission !== 'granted') {
      navigation.navigate('LocationNeeded', { permission, trailId });
      return false;
    }
    await command({
      trailId,
      notification: {
        title: t('notification.title'),
        body: t('notification.body'),
      },
    });
    haptics.playSuccess();
    return true;
  };

  const openRecording = () =>
    navigation.navigate('Record', undefined, { pop: true });

  /** Starts a ride unless one is in progress, then calls `onStarted`. */
  const startRecording = async ({
    trailId,
    onStarted = openRecording,
  } = {}) => {
    const isInProgress = recorder.state.getState().status !== 'idle';
    if (
      isInProgress ||
      (await runWithPermission(recorder.startRide, trailId))
    ) {
      onStarted();
    }
  };

  return {
    startRecording,
    openRecording,
    resumeRecording: () => runWithPermission(recorder.resumeRide),
  };
};
