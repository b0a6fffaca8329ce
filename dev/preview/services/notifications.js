import {
  deviceStore,
  getPermission,
  requestPermission,
} from '../phone/deviceStore.js';

const { getState, setState } = deviceStore;
const openListeners = new Set();

const excludeAlerts = (alerts, ids) =>
  alerts.filter(alert => !ids.includes(alert.id));

const upsertAlert = (alerts, alert) => [
  ...excludeAlerts(alerts, [alert.id]),
  alert,
];

const displayAlert = alert => {
  if (getPermission('notifications') === 'granted') {
    setState({
      displayedAlerts: upsertAlert(getState().displayedAlerts, alert),
    });
  }
};

const cancelAlerts = ids =>
  setState(({ scheduledAlerts, displayedAlerts }) => ({
    scheduledAlerts: excludeAlerts(scheduledAlerts, ids),
    displayedAlerts: excludeAlerts(displayedAlerts, ids),
  }));

export const notifications = {
  getPermission: async () => getPermission('notifications'),
  requestPermission: async () => requestPermission('notifications'),
  schedule: async alert => {
    // Notifee rejects a trigger in the past.
    if (!(alert.fireAt > Date.now())) {
      throw new Error(`fireAt must be in the future, got ${alert.fireAt}`);
    }
    setState({
      scheduledAlerts: upsertAlert(getState().scheduledAlerts, alert),
    });
  },
  display: async alert => displayAlert(alert),
  listScheduled: async () => [...getState().scheduledAlerts],
  cancel: async ids => cancelAlerts(ids),
  onOpen: listener => {
    openListeners.add(listener);
    return () => {
      openListeners.delete(listener);
    };
  },
  openSettings: async () => setState({ openedSettings: 'notifications' }),
};

export const deliverDueAlerts = () => {
  for (const alert of getState().scheduledAlerts) {
    if (alert.fireAt <= Date.now()) {
      cancelAlerts([alert.id]);
      displayAlert(alert);
    }
  }
};

/** Simulates a tap on a displayed or scheduled alert. */
export const openAlert = id => {
  const { displayedAlerts, scheduledAlerts } = getState();
  const alert = [...displayedAlerts, ...scheduledAlerts].find(
    candidate => candidate.id === id,
  );
  if (!alert) {
    throw new Error(`no displayed or scheduled alert has id "${id}"`);
  }
  setState({ displayedAlerts: excludeAlerts(displayedAlerts, [id]) });
  openListeners.forEach(listener => listener(alert.data));
};
