const createEventSource = () => {
  const listeners = new Set();
  return {
    emitEvent: event => listeners.forEach(listener => listener(event)),
    addListener: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

/** The recorder's sensor `services` for Node, driven by the caller. */
export const createManualSensors = () => {
  const fixSource = createEventSource();
  const sampleSource = createEventSource();
  const runningTasks = new Set();
  return {
    runningTasks,
    /** Takes at most one second of a ride simulator's output. */
    emitEvents: ({ fixes, samples }) => {
      samples.forEach(sampleSource.emitEvent);
      fixes.forEach(fixSource.emitEvent);
    },
    services: {
      location: { watchFixes: fixSource.addListener },
      motion: { watchSamples: sampleSource.addListener },
      backgroundTasks: {
        start: async kind => runningTasks.add(kind),
        stop: async kind => runningTasks.delete(kind),
      },
    },
  };
};
