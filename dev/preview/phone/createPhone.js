import { lightFormat } from 'date-fns/lightFormat';
import { createSocketRealtime } from '../../../app/src/services/socketRealtime.js';
import appPackage from '../../../app/package.json';
import { createLocalBilling } from '../../standIns/localBilling.js';
import { createLocalPush } from '../../standIns/localPush.js';
import { DateTimePickerModal } from '../services/DateTimePickerModal.js';
import {
  backgroundTasks,
  connectivity,
  crashReports,
  haptics,
  keychain,
  share,
  sound,
} from '../services/device.js';
import { files, listStoredFiles } from '../services/files.js';
import {
  deliverDueAlerts,
  notifications,
  openAlert,
} from '../services/notifications.js';
import { documentPicker, photoPicker } from '../services/pickers.js';
import { createLocation, createMotion } from '../services/sensors.js';
import { sqlite, waitForWrites } from '../services/sqlite.js';
import { installClock } from './clock.js';
import { deviceStore, setPermission } from './deviceStore.js';
import { initializeNetwork, setAirplaneMode } from './network.js';
import { createSensorFeed } from './sensorFeed.js';

const TICK_INTERVAL_MS = 250;

const createServices = sensorFeed => ({
  config: { apiUrl: window.location.origin, appVersion: appPackage.version },
  keychain,
  sqlite,
  connectivity,
  realtime: createSocketRealtime(),
  location: createLocation(sensorFeed),
  motion: createMotion(sensorFeed),
  backgroundTasks,
  notifications,
  sound,
  haptics,
  files,
  photoPicker,
  documentPicker,
  share,
  crashReports,
  views: { DateTimePicker: DateTimePickerModal, Map: null },
  billing: createLocalBilling({
    getOutcome: () => deviceStore.getState().purchaseOutcome,
    initialReceipts: deviceStore.getState().receipts,
    onReceiptsChange: receipts => deviceStore.setState({ receipts }),
  }),
  push: createLocalPush(),
});

/** Sets the values that phone.css reads. */
const updateSystemDisplay = () => {
  const { dataset, style } = document.documentElement;
  dataset.time = lightFormat(new Date(), 'HH:mm');
  style.setProperty('--text-scale', deviceStore.getState().textScale);
};

const runTick = async sensorFeed => {
  const state = deviceStore.getState();
  const hasRunningTask = Object.keys(state.backgroundTasks).length > 0;
  if (hasRunningTask && state.playbackRate > 1) {
    await sensorFeed.fastForward(TICK_INTERVAL_MS * (state.playbackRate - 1));
  }
  setTimeout(runTick, TICK_INTERVAL_MS, sensorFeed);
  updateSystemDisplay();
  sensorFeed.emitEvents();
  deliverDueAlerts();
};

/** On a phone the app returns to the foreground after a change in Settings. */
const changeSystemSetting = (permissionName, status) => {
  setPermission(permissionName, status);
  deviceStore.setState({ openedSettings: null });
  document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
};

/**
 * Starts the simulated phone. `services` is App's prop; `controls` is the
 * interface of the control panel and the browser flows.
 */
export const createPhone = () => {
  installClock();
  initializeNetwork();
  const sensorFeed = createSensorFeed({ waitForWrites });
  runTick(sensorFeed);

  return {
    services: createServices(sensorFeed),
    controls: {
      deviceStore,
      setAirplaneMode,
      setPermission: changeSystemSetting,
      openAlert,
      listStoredFiles,
      setRoute: sensorFeed.setRoute,
      fastForward: sensorFeed.fastForward,
      advanceClock: durationMs => {
        sensorFeed.skipTime(durationMs);
        deliverDueAlerts();
      },
    },
  };
};
