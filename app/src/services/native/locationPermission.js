import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const createAndroidPermission = () => {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
  // Android 12 and later ignore a request for fine location without coarse.
  const permissions = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];
  // A check cannot distinguish "never requested" from "denied" on Android.
  let hasRequested = false;

  const getPermission = async () => {
    const statuses = await checkMultiple(permissions);
    if (statuses[ACCESS_FINE_LOCATION] === RESULTS.GRANTED) {
      return 'granted';
    }
    if (statuses[ACCESS_COARSE_LOCATION] === RESULTS.GRANTED) {
      return 'approximate';
    }
    return hasRequested ? 'denied' : 'undetermined';
  };

  const requestPermission = async () => {
    await requestMultiple(permissions);
    hasRequested = true;
    return getPermission();
  };

  return { getPermission, requestPermission };
};

const createIosPermission = () => {
  const getPermission = async () => {
    const status = await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
    if (status === RESULTS.GRANTED) {
      const accuracy = await checkLocationAccuracy();
      return accuracy === 'full' ? 'granted' : 'approximate';
    }
    // In react-native-permissions, DENIED means "not requested yet" on iOS.
    if (status === RESULTS.DENIED) {
      return 'undetermined';
    }
    // Does not prompt, because the status is already determined. It is the only
    // call that reports whether Location Services are off for the whole device.
    const authorization = await Geolocation.requestAuthorization('whenInUse');
    return authorization === 'disabled' ? 'disabled' : 'denied';
  };

  const requestPermission = async () => {
    await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
    return getPermission();
  };

  return { getPermission, requestPermission };
};

export const createLocationPermission = () =>
  Platform.OS === 'ios' ? createIosPermission() : createAndroidPermission();
