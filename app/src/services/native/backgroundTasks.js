import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { CodedError } from '../../utils/errors.js';
import { prepareAndroidChannel } from './notificationChannel.js';

// Notifee has one foreground service and ignores a second notification id.
const NOTIFICATION_ID = 'foreground-service';

const SERVICE_TYPE_BY_KIND = {
  ride: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
  lunge: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
};

/** Runs the service with the types of all `tasks` and the last task's text. */
const updateForegroundService = async tasks => {
  if (tasks.length === 0) {
    await notifee.stopForegroundService();
    return;
  }
  const { kind, title, body } = tasks[tasks.length - 1];
  const channelOptions = await prepareAndroidChannel({
    id: `${NOTIFICATION_ID}-${kind}`,
    name: title,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body,
    android: {
      ...channelOptions,
      asForegroundService: true,
      foregroundServiceTypes: tasks.map(
        task => SERVICE_TYPE_BY_KIND[task.kind],
      ),
      autoCancel: false,
      ongoing: true,
    },
  });
};

const createAndroidTasks = location => {
  const mutex = new Mutex();
  let activeTasks = [];
  let runnerPromise = Promise.resolve();
  let resolveRunner = null;

  // Background timers and HeadlessTaskWakeLock.kt last until runnerPromise resolves.
  notifee.registerForegroundService(() => runnerPromise);

  const setActiveTasks = async tasks => {
    if (activeTasks.length === 0) {
      runnerPromise = new Promise(resolve => {
        resolveRunner = resolve;
      });
    }
    await updateForegroundService(tasks);
    activeTasks = tasks;
    if (tasks.length === 0) {
      resolveRunner();
    }
  };

  const listOtherTasks = kind => activeTasks.filter(task => task.kind !== kind);

  const startTask = async (kind, { title, body }) => {
    // Android 14 crashes an app that starts a location service without the permission.
    if (kind === 'ride' && (await location.getPermission()) !== 'granted') {
      throw new CodedError(
        'location_denied',
        'Background task "ride" requires the location permission',
      );
    }
    await setActiveTasks([...listOtherTasks(kind), { kind, title, body }]);
  };

  const stopTask = async kind => {
    if (activeTasks.some(task => task.kind === kind)) {
      await setActiveTasks(listOtherTasks(kind));
    }
  };

  return {
    start: (kind, text) => mutex.runExclusive(() => startTask(kind, text)),
    stop: kind => mutex.runExclusive(() => stopTask(kind)),
  };
};

// iOS has no service: active location updates or audio keep the process running.
const createIosTasks = () => ({ start: async () => {}, stop: async () => {} });

export const createBackgroundTasks = ({ location }) =>
  Platform.OS === 'ios' ? createIosTasks() : createAndroidTasks(location);
