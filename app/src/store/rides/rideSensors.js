const HEARTBEAT_INTERVAL_MS = 15000;

// A phone without an accelerometer records its rides without tempo.
const ignoreMotionError = () => {};

/** Owns the subscriptions and the background task that keeps them running. */
export const createRideSensors = ({
  services,
  onFix,
  onSample,
  onHeartbeat,
  onLocationError,
}) => {
  const { backgroundTasks, location, motion } = services;
  let unsubscribers = [];

  const startSensors = async notification => {
    if (unsubscribers.length === 0) {
      await backgroundTasks.start('ride', notification);
      const timerId = setInterval(onHeartbeat, HEARTBEAT_INTERVAL_MS);
      unsubscribers = [
        () => clearInterval(timerId),
        location.watchFixes(onFix, onLocationError),
        motion.watchSamples(onSample, ignoreMotionError),
      ];
    }
  };

  const stopSensors = async () => {
    if (unsubscribers.length > 0) {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      unsubscribers = [];
      await backgroundTasks.stop('ride');
    }
  };

  return { startSensors, stopSensors };
};
