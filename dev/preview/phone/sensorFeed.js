import { createRideSimulator } from '../../simulation/rideSimulator.js';
import { advanceClock } from './clock.js';
import { deviceStore } from './deviceStore.js';

const STEP_MS = 1000;
const STEPS_PER_YIELD = 30;

const createSimulator = () => {
  const { route, lastPosition } = deviceStore.getState();
  return createRideSimulator({
    route: route ?? undefined,
    origin: lastPosition ?? undefined,
  });
};

/**
 * Delivers simulated fixes and motion samples on the phone's clock. The horse
 * moves only while the app watches fixes. `waitForWrites` resolves when the
 * app has stored the fixes delivered so far.
 */
export const createSensorFeed = ({ waitForWrites }) => {
  const fixListeners = new Set();
  const sampleListeners = new Set();
  let simulator = createSimulator();
  let simulatorTimeMs = 0;
  let emittedUntilMs = Date.now();

  const emitEvents = () => {
    const elapsedMs = Date.now() - emittedUntilMs;
    emittedUntilMs += elapsedMs;
    if (fixListeners.size === 0) {
      return;
    }
    const { gait, routeOffsetM } = deviceStore.getState();
    simulator.setGait(gait);
    simulator.setOffsetM(routeOffsetM);
    simulatorTimeMs += elapsedMs;
    const { fixes, samples } = simulator.advanceTo(simulatorTimeMs);
    const shiftMs = emittedUntilMs - simulatorTimeMs;
    for (const event of [...fixes, ...samples].sort((a, b) => a.t - b.t)) {
      const listeners = 'lat' in event ? fixListeners : sampleListeners;
      listeners.forEach(listener =>
        listener({ ...event, t: event.t + shiftMs }),
      );
    }
    if (fixes.length > 0) {
      const { lat, lng } = fixes.at(-1);
      deviceStore.setState({ lastPosition: { lat, lng } });
    }
  };

  const addListener = (listeners, listener) => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  };

  return {
    emitEvents,
    subscribeToFixes: listener => addListener(fixListeners, listener),
    subscribeToSamples: listener => addListener(sampleListeners, listener),
    /** Moves the horse to the start of `route`, unless it already follows it. */
    setRoute: route => {
      if (
        JSON.stringify(route) !== JSON.stringify(deviceStore.getState().route)
      ) {
        deviceStore.setState({ route });
        simulator = createSimulator();
      }
    },
    /** Advances the clock and delivers no events for the skipped interval. */
    skipTime: durationMs => {
      advanceClock(durationMs);
      emittedUntilMs += durationMs;
    },
    /** Advances the clock and delivers every event of the interval. */
    fastForward: async durationMs => {
      const endMs = Date.now() + durationMs;
      for (let stepCount = 1; Date.now() < endMs; stepCount++) {
        advanceClock(Math.min(STEP_MS, endMs - Date.now()));
        emitEvents();
        if (stepCount % STEPS_PER_YIELD === 0) {
          await waitForWrites();
        }
      }
      await waitForWrites();
    },
  };
};
