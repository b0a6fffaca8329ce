import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
} from 'react-native-permissions';
import { accelerometer } from 'react-native-sensors';
import { createLocation } from '../../app/src/services/native/location.js';
import { createMotion } from '../../app/src/services/native/motion.js';

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: {
    watchPosition: jest.fn(),
    clearWatch: jest.fn(),
    requestAuthorization: jest.fn(),
  },
  PositionError: { PERMISSION_DENIED: 1 },
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-sensors', () => ({
  accelerometer: { subscribe: jest.fn() },
  SensorTypes: { accelerometer: 'accelerometer' },
  setUpdateIntervalForType: jest.fn(),
}));

const VALID_COORDS = {
  latitude: -26,
  longitude: 28,
  altitude: 1500,
  altitudeAccuracy: 6,
  speed: 3.5,
  accuracy: 5,
};

const setPlatform = platform => jest.replaceProperty(Platform, 'OS', platform);

const captureFix = ({ timestamp = 1000, ...coords }) => {
  const onFix = jest.fn();
  createLocation().watchFixes(onFix, jest.fn());
  const [emitPosition] = Geolocation.watchPosition.mock.lastCall;
  emitPosition({ timestamp, coords: { ...VALID_COORDS, ...coords } });
  return onFix.mock.lastCall[0];
};

const setAndroidStatuses = ({ fine, coarse }) =>
  checkMultiple.mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  });

beforeEach(() => jest.clearAllMocks());

describe('fix normalisation', () => {
  test.each(['android', 'ios'])('maps a complete position on %s', platform => {
    setPlatform(platform);
    expect(captureFix({})).toEqual({
      t: 1000,
      lat: -26,
      lng: 28,
      altM: 1500,
      speedMs: 3.5,
      accuracyM: 5,
    });
  });

  test.each([
    ['android', { altitude: 0 }, { altM: null }],
    ['android', { speed: 0 }, { speedMs: null }],
    ['android', { accuracy: 0 }, { accuracyM: null }],
    ['ios', { altitudeAccuracy: -1 }, { altM: null }],
    ['ios', { speed: -1 }, { speedMs: null }],
    ['ios', { accuracy: -1 }, { accuracyM: null }],
    ['ios', { speed: 0 }, { speedMs: 0 }],
    ['ios', { altitude: -2 }, { altM: -2 }],
    ['ios', { timestamp: 1000.62 }, { t: 1001 }],
  ])('on %s, maps %j to %j', (platform, position, expected) => {
    setPlatform(platform);
    expect(captureFix(position)).toMatchObject(expected);
  });

  test.each([
    [1, 'location_denied'],
    [2, 'location_unavailable'],
  ])('maps position error %i to %s', (code, expectedCode) => {
    const onError = jest.fn();
    createLocation().watchFixes(jest.fn(), onError);
    const [, emitError] = Geolocation.watchPosition.mock.lastCall;
    emitError({ code, message: 'native message' });
    expect(onError.mock.lastCall[0].code).toBe(expectedCode);
  });
});

describe('location permission on Android', () => {
  beforeEach(() => {
    setPlatform('android');
  });

  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['denied', 'denied', 'undetermined'],
  ])('fine %s and coarse %s is %s', async (fine, coarse, expected) => {
    setAndroidStatuses({ fine, coarse });
    expect(await createLocation().getPermission()).toBe(expected);
  });

  test('remains denied after a denied request', async () => {
    setAndroidStatuses({ fine: 'denied', coarse: 'denied' });
    const location = createLocation();
    await location.requestPermission();
    expect(await location.getPermission()).toBe('denied');
  });
});

describe('location permission on iOS', () => {
  beforeEach(() => {
    setPlatform('ios');
  });

  test.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ])('%s accuracy is %s', async (accuracy, expected) => {
    check.mockResolvedValue('granted');
    checkLocationAccuracy.mockResolvedValue(accuracy);
    expect(await createLocation().getPermission()).toBe(expected);
  });

  test.each([
    ['disabled', 'disabled'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('authorization %s is %s', async (authorization, expected) => {
    check.mockResolvedValue('blocked');
    Geolocation.requestAuthorization.mockResolvedValue(authorization);
    expect(await createLocation().getPermission()).toBe(expected);
  });

  test('reading an undetermined permission does not prompt', async () => {
    check.mockResolvedValue('denied');
    expect(await createLocation().getPermission()).toBe('undetermined');
    expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
  });
});

describe('motion', () => {
  test.each([
    ['ios', 1],
    ['android', 9.80665],
  ])('reports gravity in m/s² on %s', (platform, gravity) => {
    setPlatform(platform);
    const onSample = jest.fn();
    createMotion().watchSamples(onSample, jest.fn());
    const [observer] = accelerometer.subscribe.mock.lastCall;
    observer.next({ timestamp: 20, x: 0, y: 0, z: gravity });
    expect(onSample).toHaveBeenCalledWith({ t: 20, x: 0, y: 0, z: 9.80665 });
  });

  test('converts the missing-sensor string to an error with a code', () => {
    const onError = jest.fn();
    createMotion().watchSamples(jest.fn(), onError);
    const [observer] = accelerometer.subscribe.mock.lastCall;
    observer.error('Sensor accelerometer is not available');
    expect(onError.mock.lastCall[0].code).toBe('motion_unavailable');
  });
});
