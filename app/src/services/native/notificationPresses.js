import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

/**
 * Registers Notifee's event handlers and returns a subscribe function. A press
 * that arrives while nothing is subscribed is delivered to the next subscriber.
 */
export const observeNotificationPresses = () => {
  const listeners = new Set();
  let pendingData = null;

  const emitPress = data => {
    if (listeners.size === 0) {
      pendingData = data;
    }
    listeners.forEach(listener => listener(data));
  };

  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      emitPress(detail.notification.data ?? {});
    }
  };

  // Android can report the launching press both as an event and as the initial
  // notification. iOS always reports it as an event.
  const emitLaunchPress = async () => {
    const initial =
      Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
    const data = pendingData ?? initial?.notification.data;
    pendingData = null;
    if (data) {
      emitPress(data);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    emitLaunchPress();
    return () => {
      listeners.delete(listener);
    };
  };
};
