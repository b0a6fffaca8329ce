import { Platform } from 'react-native';
import { createSocketRealtime } from '../socketRealtime.js';
import { AndroidDateTimeDialog } from './AndroidDateTimeDialog.js';
import { createBackgroundTasks } from './backgroundTasks.js';
import { hasMapsApiKey, loadConfig } from './config.js';
import { createConnectivity } from './connectivity.js';
import { createCrashReports } from './crashReports.js';
import { createDocumentPicker } from './documentPicker.js';
import { createFiles } from './files.js';
import { GoogleMapView } from './GoogleMapView.js';
import { createHaptics } from './haptics.js';
import { IosDateTimeDialog } from './IosDateTimeDialog.js';
import { createKeychain } from './keychain.js';
import { createLocation } from './location.js';
import { createMotion } from './motion.js';
import { createNotifications } from './notifications.js';
import { createPhotoPicker } from './photoPicker.js';
import { createShare } from './share.js';
import { createSound } from './sound.js';
import { createSqlite } from './sqlite.js';

/**
 * Call once, at module scope of the entry: Notifee's background handlers must
 * be registered even when Android starts the bundle without mounting the app.
 */
export const createNativeServices = () => {
  // Created first, so that a failure in any other adapter is reported.
  const crashReports = createCrashReports();
  const config = loadConfig();
  const location = createLocation();

  return {
    config,
    crashReports,
    location,
    backgroundTasks: createBackgroundTasks({ location }),
    connectivity: createConnectivity(config),
    documentPicker: createDocumentPicker(),
    files: createFiles(),
    haptics: createHaptics(),
    keychain: createKeychain(),
    motion: createMotion(),
    notifications: createNotifications(),
    photoPicker: createPhotoPicker(),
    realtime: createSocketRealtime(),
    share: createShare(),
    sound: createSound(),
    sqlite: createSqlite(),
    views: {
      DateTimePicker:
        Platform.OS === 'ios' ? IosDateTimeDialog : AndroidDateTimeDialog,
      Map: hasMapsApiKey() ? GoogleMapView : null,
    },
  };
};
