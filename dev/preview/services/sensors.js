import { CodedError } from '../../../app/src/utils/errors.js';
import {
  deviceStore,
  getPermission,
  requestPermission,
} from '../phone/deviceStore.js';

const APPROXIMATE_ACCURACY_M = 2000;

export const createLocation = sensorFeed => ({
  getPermission: async () => getPermission('location'),
  requestPermission: async () => requestPermission('location'),
  watchFixes: (onFix, onError) =>
    sensorFeed.subscribeToFixes(fix => {
      const status = getPermission('location');
      if (status === 'granted') {
        onFix(fix);
      } else if (status === 'approximate') {
        onFix({ ...fix, accuracyM: APPROXIMATE_ACCURACY_M });
      } else {
        const code =
          status === 'disabled' ? 'location_unavailable' : 'location_denied';
        onError(new CodedError(code, `location permission is "${status}"`));
      }
    }),
  openSettings: async () =>
    deviceStore.setState({ openedSettings: 'location' }),
});

export const createMotion = sensorFeed => ({
  watchSamples: (onSample, onError) => {
    if (getPermission('motion') === 'unavailable') {
      onError(new CodedError('motion_unavailable', 'no accelerometer'));
      return () => {};
    }
    return sensorFeed.subscribeToSamples(onSample);
  },
});
