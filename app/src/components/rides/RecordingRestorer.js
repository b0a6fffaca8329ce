import { useEffect } from 'react';
import { useRecorder } from '../../hooks/rides/useRecorder.js';
import { openScreen } from '../../navigation/openScreen.js';

/** Opens the Record screen when the app starts with a ride in progress. */
export const RecordingRestorer = () => {
  const recorder = useRecorder();
  useEffect(() => {
    if (recorder.state.getState().status !== 'idle') {
      openScreen('Record');
    }
  }, [recorder]);
  return null;
};
