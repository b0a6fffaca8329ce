import { Platform } from 'react-native';
import {
  accelerometer,
  SensorTypes,
  setUpdateIntervalForType,
} from 'react-native-sensors';
import { CodedError } from '../../utils/errors.js';

const STANDARD_GRAVITY_MS2 = 9.80665;

// On Android the library drops a sample that arrives early, which can halve the
// rate. Requesting 50 Hz keeps the delivered rate at 25 Hz or more.
const SAMPLE_INTERVAL_MS = 20;

export const createMotion = () => ({
  watchSamples(onSample, onError) {
    // Core Motion reports acceleration in g; Android reports it in m/s².
    const scale = Platform.OS === 'ios' ? STANDARD_GRAVITY_MS2 : 1;

    setUpdateIntervalForType(SensorTypes.accelerometer, SAMPLE_INTERVAL_MS);
    const subscription = accelerometer.subscribe({
      next: ({ timestamp, x, y, z }) =>
        onSample({ t: timestamp, x: x * scale, y: y * scale, z: z * scale }),
      error: message => onError(new CodedError('motion_unavailable', message)),
    });
    return () => subscription.unsubscribe();
  },
});
