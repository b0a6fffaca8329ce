export const LUNGE_ALERTS_SETTING = 'notifications.lunge';

const END_ALERT_ID = 'lunge-end';
// Gives a running app the time to cancel the backup alert before it fires.
const BACKUP_DELAY_MS = 3000;

/** Keeps the process running while the phone is locked, with a scheduled alert in case it is killed. */
export const createLungeBackground = ({
  store,
  services,
  buildNotifications,
  isAppActive,
}) => {
  const { backgroundTasks, crashReports, notifications, sound } = services;

  /** Reports each failure, and resolves with whether there was none. */
  const settleOperations = async operations => {
    const failures = (await Promise.allSettled(operations)).filter(
      ({ status }) => status === 'rejected',
    );
    failures.forEach(({ reason }) => crashReports.recordError(reason));
    return failures.length === 0;
  };

  const isAlertEnabled = async () =>
    (await store.readSetting(LUNGE_ALERTS_SETTING)) !== false;

  const buildEndAlert = () => ({
    id: END_ALERT_ID,
    ...buildNotifications().end,
  });

  const scheduleBackupAlert = async remainingS => {
    if (await isAlertEnabled()) {
      await notifications.schedule({
        ...buildEndAlert(),
        fireAt: Date.now() + remainingS * 1000 + BACKUP_DELAY_MS,
      });
    }
  };

  const clearBackupAlert = async hasReachedEnd => {
    await notifications.cancel([END_ALERT_ID]);
    if (hasReachedEnd && !isAppActive() && (await isAlertEnabled())) {
      await notifications.display(buildEndAlert());
    }
  };

  return {
    startBackground: remainingS =>
      settleOperations([
        backgroundTasks.start('lunge', buildNotifications().service),
        sound.startKeepAlive(),
        scheduleBackupAlert(remainingS),
      ]),

    async stopBackground({ hasReachedEnd = false } = {}) {
      // First, because the process can be suspended as soon as the rest stops.
      await settleOperations([clearBackupAlert(hasReachedEnd)]);
      await settleOperations([
        backgroundTasks.stop('lunge'),
        sound.stopKeepAlive(),
      ]);
    },
  };
};
