import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';

const createCrashlyticsReports = () => {
  // Also installs the handlers for fatal errors and unhandled rejections.
  const crashlytics = getCrashlytics();
  return {
    // An empty string clears the user id.
    setUserId: id => setUserId(crashlytics, id ?? ''),
    recordError: async error => recordError(crashlytics, error),
  };
};

const createConsoleReports = () => ({
  setUserId: async () => {},
  recordError: async error => console.error(error),
});

// A build without Firebase configuration files has no default Firebase app.
export const createCrashReports = () =>
  getApps().length > 0 ? createCrashlyticsReports() : createConsoleReports();
