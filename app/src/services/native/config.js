import { Platform } from 'react-native';
import Config from 'react-native-config';
import packageManifest from '../../../package.json';

/** Reads the values that react-native-config compiled in from app/.env. */
export const loadConfig = () => {
  if (!Config.API_URL) {
    throw new Error(
      'API_URL is not set. Copy app/.env.example to app/.env and rebuild the native app.',
    );
  }
  return {
    apiUrl: Config.API_URL.trim().replace(/\/+$/, ''),
    appVersion: packageManifest.version,
  };
};

export const hasMapsApiKey = () =>
  Boolean(
    Platform.OS === 'ios'
      ? Config.GOOGLE_MAPS_IOS_API_KEY
      : Config.GOOGLE_MAPS_ANDROID_API_KEY,
  );
