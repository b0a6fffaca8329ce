import notifee, {
  AndroidForegroundServiceType,
  EventType,
} from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';
import { createBackgroundTasks } from '../../app/src/services/native/backgroundTasks.js';
import { createNotifications } from '../../app/src/services/native/notifications.js';

// Only the native module is stubbed, so Notifee validates every argument.
jest.mock('@notifee/react-native', () => {
  const reactNative = require('react-native');
  // Notifee reads the platform once, on import.
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 36,
    addListener: () => {},
    removeListeners: () => {},
    createChannel: async () => {},
    createTriggerNotification: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(),
    getTriggerNotifications: jest.fn(),
    stopForegroundService: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;

const {
  FOREGROUND_SERVICE_TYPE_LOCATION: LOCATION_TYPE,
  FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK: MEDIA_PLAYBACK_TYPE,
} = AndroidForegroundServiceType;

const RIDE_TEXT = { title: 'Recording', body: 'Ride in progress' };
const LUNGE_TEXT = { title: 'Lunging', body: 'Timer running' };
const REMINDER = {
  id: 'care-1',
  channel: { id: 'care', name: 'Care reminders' },
  title: 'Farrier due',
  body: 'Tomorrow',
  fireAt: Date.now() + 86_400_000,
  data: { horseId: 'horse-1' },
};

const getLastDisplayed = () =>
  nativeModule.displayNotification.mock.lastCall[0];
const flushPromises = () => new Promise(resolve => setTimeout(resolve));

const createTasks = (permission = 'granted') =>
  createBackgroundTasks({
    location: { getPermission: async () => permission },
  });

/** Calls the registered runner as Android does. Returns a mock that observes its end. */
const startRunner = () => {
  const [runService] = notifee.registerForegroundService.mock.lastCall;
  const onFinish = jest.fn();
  runService().then(onFinish);
  return onFinish;
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(notifee, 'registerForegroundService');
  jest.replaceProperty(Platform, 'OS', 'android');
  nativeModule.getInitialNotification.mockResolvedValue(null);
});

describe('shared foreground service', () => {
  test('declares the types of two tasks that start concurrently', async () => {
    const tasks = createTasks();
    await Promise.all([
      tasks.start('ride', RIDE_TEXT),
      tasks.start('lunge', LUNGE_TEXT),
    ]);
    expect(getLastDisplayed().android.foregroundServiceTypes).toEqual([
      LOCATION_TYPE,
      MEDIA_PLAYBACK_TYPE,
    ]);
  });

  test('keeps running for a ride when the lunge timer stops', async () => {
    const tasks = createTasks();
    await tasks.start('ride', RIDE_TEXT);
    await tasks.start('lunge', LUNGE_TEXT);
    await tasks.stop('lunge');
    expect(nativeModule.stopForegroundService).not.toHaveBeenCalled();
    expect(getLastDisplayed()).toMatchObject({
      ...RIDE_TEXT,
      android: { foregroundServiceTypes: [LOCATION_TYPE] },
    });
  });

  test('stops after one stop call for a kind that started twice', async () => {
    const tasks = createTasks();
    await tasks.start('ride', RIDE_TEXT);
    await tasks.start('ride', RIDE_TEXT);
    await tasks.stop('ride');
    expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('applies a stop that is called before start resolves', async () => {
    const tasks = createTasks();
    await Promise.all([tasks.start('ride', RIDE_TEXT), tasks.stop('ride')]);
    expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('keeps its runner pending while a task is active', async () => {
    const tasks = createTasks();
    await tasks.start('ride', RIDE_TEXT);
    await tasks.start('lunge', LUNGE_TEXT);
    const onFinish = startRunner();

    await tasks.stop('lunge');
    await flushPromises();

    expect(onFinish).not.toHaveBeenCalled();
  });

  test('finishes its runner when the last task stops', async () => {
    const tasks = createTasks();
    await tasks.start('ride', RIDE_TEXT);
    const onFinish = startRunner();

    await tasks.stop('ride');
    await flushPromises();

    expect(onFinish).toHaveBeenCalled();
  });

  test('rejects a ride without the location permission', async () => {
    await expect(
      createTasks('denied').start('ride', RIDE_TEXT),
    ).rejects.toMatchObject({ code: 'location_denied' });
    expect(nativeModule.displayNotification).not.toHaveBeenCalled();
  });

  test('starts the lunge timer without the location permission', async () => {
    await createTasks('denied').start('lunge', LUNGE_TEXT);
    expect(getLastDisplayed().android.foregroundServiceTypes).toEqual([
      MEDIA_PLAYBACK_TYPE,
    ]);
  });

  test('displays no notification on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await createTasks().start('ride', RIDE_TEXT);
    expect(nativeModule.displayNotification).not.toHaveBeenCalled();
  });
});

describe('notifications', () => {
  test('lists a scheduled notification in the shape of its request', async () => {
    const notifications = createNotifications();
    await notifications.schedule(REMINDER);
    const [notification] = nativeModule.createTriggerNotification.mock.lastCall;
    nativeModule.getTriggerNotifications.mockResolvedValue([{ notification }]);
    expect(await notifications.listScheduled()).toEqual([REMINDER]);
  });

  test('escapes text, which Android renders as HTML', async () => {
    await createNotifications().display({ ...REMINDER, body: '<Storm>\nBles' });
    expect(getLastDisplayed().body).toBe('&lt;Storm&gt;<br>Bles');
  });

  test('displays immediately when fireAt is in the past', async () => {
    await createNotifications().schedule({ ...REMINDER, fireAt: 0 });
    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
    expect(getLastDisplayed().id).toBe(REMINDER.id);
  });

  test('reports the notification that launched the app', async () => {
    const notifications = createNotifications();
    await notifications.display(REMINDER);
    nativeModule.getInitialNotification.mockResolvedValue({
      notification: getLastDisplayed(),
    });
    const listener = jest.fn();
    notifications.onOpen(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[REMINDER.data]]);
  });

  test('reports a press that preceded the subscription', async () => {
    jest.spyOn(notifee, 'onBackgroundEvent');
    const notifications = createNotifications();
    await notifications.display(REMINDER);
    const [emitEvent] = notifee.onBackgroundEvent.mock.lastCall;
    await emitEvent({
      type: EventType.PRESS,
      detail: { notification: getLastDisplayed() },
    });
    const listener = jest.fn();
    notifications.onOpen(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[REMINDER.data]]);
  });
});
