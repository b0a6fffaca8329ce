import { Linking, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import { CodedError } from '../../utils/errors.js';
import { createLocationPermission } from './locationPermission.js';

// The library applies only the first watcher's options, so all watchers share these.
const WATCH_OPTIONS = {
  accuracy: { android: 'high', ios: 'best' },
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  forceRequestLocation: true,
  showsBackgroundLocationIndicator: true,
};

// Android reports a missing measurement as 0. A true speed of 0 therefore also
// becomes null, and the recorder derives it from the positions.
const readAndroidMeasurements = ({ altitude, speed, accuracy }) => ({
  altM: altitude === 0 ? null : altitude,
  speedMs: speed === 0 ? null : speed,
  accuracyM: accuracy === 0 ? null : accuracy,
});

// Core Location reports an invalid speed or accuracy as a negative number.
const readIosMeasurements = ({
  altitude,
  altitudeAccuracy,
  speed,
  accuracy,
}) => ({
  altM: altitudeAccuracy > 0 ? altitude : null,
  speedMs: speed < 0 ? null : speed,
  accuracyM: accuracy < 0 ? null : accuracy,
});

const normalizeFix = ({ timestamp, coords }) => ({
  t: Math.round(timestamp),
  lat: coords.latitude,
  lng: coords.longitude,
  ...(Platform.OS === 'ios'
    ? readIosMeasurements(coords)
    : readAndroidMeasurements(coords)),
});

const normalizeError = ({ code, message }) =>
  new CodedError(
    code === PositionError.PERMISSION_DENIED
      ? 'location_denied'
      : 'location_unavailable',
    message,
  );

export const createLocation = () => ({
  ...createLocationPermission(),

  watchFixes(onFix, onError) {
    const watchId = Geolocation.watchPosition(
      position => onFix(normalizeFix(position)),
      error => onError(normalizeError(error)),
      WATCH_OPTIONS,
    );
    return () => Geolocation.clearWatch(watchId);
  },

  openSettings: () => Linking.openSettings(),
});
