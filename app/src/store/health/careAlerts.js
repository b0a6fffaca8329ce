import { Mutex } from 'async-mutex';
import { dequal } from 'dequal';

const ALERT_ID_PREFIX = 'care-';

export const getCareAlertId = date => ALERT_ID_PREFIX + date;

const createCareAlerts = ({ services: { notifications, crashReports } }) => {
  const mutex = new Mutex();
  let isClosed = false;

  const reconcileAlerts = async alerts => {
    const scheduledAlerts = (await notifications.listScheduled()).filter(
      ({ id }) => id.startsWith(ALERT_ID_PREFIX),
    );
    const obsoleteIds = scheduledAlerts
      .map(({ id }) => id)
      .filter(id => !alerts.some(alert => alert.id === id));
    const changedAlerts = alerts.filter(
      alert => !scheduledAlerts.some(scheduled => dequal(scheduled, alert)),
    );
    // Cancelling first keeps the total within the platform's limit.
    await notifications.cancel(obsoleteIds);
    for (const alert of changedAlerts) {
      await notifications.schedule(alert);
    }
  };

  /** Makes `alerts` the phone's only scheduled care notifications. */
  const replaceAlerts = alerts =>
    mutex
      .runExclusive(() => reconcileAlerts(isClosed ? [] : alerts))
      .catch(crashReports.recordError);

  return {
    replaceAlerts,
    // The store closes on sign-out, on account deletion and on a change of account.
    close() {
      isClosed = true;
      return replaceAlerts([]);
    },
  };
};

export const careAlertsModule = {
  name: 'careAlerts',
  createModule: createCareAlerts,
};
