import { Mutex } from 'async-mutex';

export const OFF_ROUTE_SETTING = 'notifications.offRoute';

const NOTIFICATION_ID = 'off-route';

export const createOffRouteAlarm = ({ store, services, buildNotification }) => {
  const { crashReports, haptics, notifications, sound } = services;
  // Keeps a dismissal from overtaking the notification that it dismisses.
  const mutex = new Mutex();
  const enqueueTask = task =>
    mutex.runExclusive(task).catch(crashReports.recordError);

  return {
    raiseAlert: () =>
      enqueueTask(async () => {
        if ((await store.readSetting(OFF_ROUTE_SETTING)) === false) {
          return;
        }
        haptics.playWarning();
        // A locked iPhone plays no haptics, but vibrates for a notification.
        await Promise.all([
          sound.playTone(),
          notifications.display({
            id: NOTIFICATION_ID,
            ...buildNotification(),
          }),
        ]);
      }),
    dismissAlert: () =>
      enqueueTask(() => notifications.cancel([NOTIFICATION_ID])),
  };
};
