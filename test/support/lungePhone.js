import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { lungeLogType } from '@hoofspoor/shared/lunge/logs.js';
import { openAccountStore } from '../../app/src/store/accountStore.js';
import { createLungeTimerModule } from '../../app/src/store/lunge/lungeTimer.js';
import { createMemoryFiles } from './memoryFiles.js';
import { createMemorySqlite } from './memorySqlite.js';

export const START_T = Date.parse('2026-03-14T08:00:00Z');

const createServices = device => ({
  sqlite: createMemorySqlite(),
  files: createMemoryFiles(),
  crashReports: { recordError: error => device.errors.push(error) },
  haptics: { playWarning: () => device.hapticCount++ },
  sound: {
    playTone: async () => device.toneTimesS.push((Date.now() - START_T) / 1000),
    startKeepAlive: async () => device.activeTasks.add('keepAlive'),
    stopKeepAlive: async () => device.activeTasks.delete('keepAlive'),
  },
  backgroundTasks: {
    start: async kind => device.activeTasks.add(kind),
    stop: async kind => device.activeTasks.delete(kind),
  },
  notifications: {
    schedule: async ({ id, fireAt }) => device.scheduledAlerts.set(id, fireAt),
    display: async ({ id }) => device.displayedAlertIds.push(id),
    cancel: async ids => ids.forEach(id => device.scheduledAlerts.delete(id)),
  },
});

/** An offline, locked phone with the real store and lunge timer on a mocked clock. */
export const openLungePhone = async ({ mock }) => {
  const device = {
    toneTimesS: [],
    hapticCount: 0,
    activeTasks: new Set(),
    scheduledAlerts: new Map(),
    displayedAlertIds: [],
    errors: [],
  };
  const services = createServices(device);
  const userId = randomUUID();
  const timerModule = createLungeTimerModule({
    isAppActive: () => false,
    buildNotifications: () => ({ service: {}, end: {} }),
  });

  const launchApp = async now => {
    mock.timers.enable({ apis: ['Date', 'setInterval', 'setTimeout'], now });
    phone.store = await openAccountStore({
      services,
      userId,
      recordTypes: [lungeLogType],
      storeModules: [timerModule],
      canSync: () => false,
    });
    phone.timer = phone.store.lungeTimer;
  };

  const phone = {
    device,
    services,
    startTimer: () =>
      phone.timer.startTimer({
        horseId: randomUUID(),
        intervalS: 30,
        totalS: 120,
        firstRein: 'left',
      }),
    async advanceClock(durationS) {
      for (let second = 0; second < durationS; second++) {
        mock.timers.tick(1000);
        await flushPromises();
      }
    },
    /** Discards all timers without closing the store, as a process kill does. */
    async killAndRelaunch({ downtimeS }) {
      const relaunchT = Date.now() + downtimeS * 1000;
      mock.timers.reset();
      await launchApp(relaunchT);
    },
    listLogDurations: async () =>
      (await phone.store.listRecords(lungeLogType)).map(log => log.durationS),
  };
  await launchApp(START_T);
  return phone;
};
