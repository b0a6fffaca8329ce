import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Linking, Platform } from 'react-native';
import { prepareAndroidChannel } from './notificationChannel.js';
import { observeNotificationPresses } from './notificationPresses.js';

// Notifee renders a title and body as HTML on Android, and as plain text on iOS.
const encodeText = text =>
  Platform.OS === 'android' ? escapeHtml(text).replaceAll('\n', '<br>') : text;

// Notifee does not return the channel name or the unencoded text, so the request
// is serialized under one data key for listScheduled().
const buildNotification = async ({
  id,
  channel,
  title,
  body,
  fireAt,
  data = {},
}) => ({
  id,
  title: encodeText(title),
  body: encodeText(body),
  data: { payload: JSON.stringify({ channel, title, body, fireAt, data }) },
  android: {
    ...(await prepareAndroidChannel({
      ...channel,
      importance: AndroidImportance.HIGH,
    })),
    // The default style truncates the body to one line.
    style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
  },
  ios: { sound: 'default' },
});

const parsePayload = notificationData => JSON.parse(notificationData.payload);

const scheduleNotification = async request => {
  const notification = await buildNotification(request);
  // Notifee throws on a trigger timestamp that is not in the future.
  if (request.fireAt <= Date.now()) {
    await notifee.displayNotification(notification);
    return;
  }
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: request.fireAt,
    // An inexact alarm fires in Doze mode and needs no exact-alarm permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
};

const displayNotification = async request => {
  await notifee.displayNotification(await buildNotification(request));
};

const listScheduled = async () => {
  const triggers = await notifee.getTriggerNotifications();
  return triggers.map(({ notification: { id, data } }) => ({
    id,
    ...parsePayload(data),
  }));
};

const cancelNotifications = async ids => {
  await Promise.all(ids.map(id => notifee.cancelNotification(id)));
};

// openNotificationSettings() is a no-op on iOS.
const openSettings = () =>
  Platform.OS === 'ios'
    ? Linking.openSettings()
    : notifee.openNotificationSettings();

export const createNotifications = () => {
  const subscribeToPresses = observeNotificationPresses();
  let hasRequested = false;

  const normalizePermission = ({ authorizationStatus }) => {
    switch (authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        // Android also reports DENIED before the first request.
        return Platform.OS === 'android' && !hasRequested
          ? 'undetermined'
          : 'denied';
      default:
        return 'granted';
    }
  };

  return {
    getPermission: async () =>
      normalizePermission(await notifee.getNotificationSettings()),

    async requestPermission() {
      const settings = await notifee.requestPermission();
      hasRequested = true;
      return normalizePermission(settings);
    },

    onOpen: listener =>
      subscribeToPresses(notificationData => {
        // The foreground service's notification has no payload.
        if (notificationData.payload) {
          listener(parsePayload(notificationData).data);
        }
      }),

    schedule: scheduleNotification,
    display: displayNotification,
    cancel: cancelNotifications,
    listScheduled,
    openSettings,
  };
};
