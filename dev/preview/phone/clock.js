import { deviceStore } from './deviceStore.js';

const SystemDate = Date;

const getTimeMs = () => SystemDate.now() + deviceStore.getState().clockOffsetMs;

/** Offsets `Date` by `clockOffsetMs`. Timers keep running in real time. */
export const installClock = () => {
  window.Date = new Proxy(SystemDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(
        target,
        args.length > 0 ? args : [getTimeMs()],
        newTarget,
      ),
    get: (target, key) => (key === 'now' ? getTimeMs : target[key]),
  });
};

export const advanceClock = durationMs =>
  deviceStore.setState(({ clockOffsetMs }) => ({
    clockOffsetMs: clockOffsetMs + durationMs,
  }));
