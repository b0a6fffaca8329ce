import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { LungeCountdown } from '../../components/lunge/LungeCountdown.js';
import { LungeSetup } from '../../components/lunge/LungeSetup.js';
import {
  useLungeState,
  useLungeTimer,
} from '../../hooks/training/useLungeTimer.js';

export const LungeTimerScreen = ({ navigation, route }) => {
  const { dismissSummary } = useLungeTimer();
  const { savedLogId, ...timerState } = useLungeState();

  useFocusEffect(
    useCallback(() => {
      if (savedLogId) {
        navigation.replace('LungeLog', { logId: savedLogId, isNew: true });
        dismissSummary();
      }
    }, [savedLogId, navigation, dismissSummary]),
  );

  if (savedLogId) {
    return null;
  }
  return timerState.session ? (
    <LungeCountdown {...timerState} />
  ) : (
    <LungeSetup horseId={route.params?.horseId} />
  );
};
