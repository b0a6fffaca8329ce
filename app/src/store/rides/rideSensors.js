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
  let subscriptions = null;

  const startSensors = async notification => {
    if (subscriptions === null) {
      await backgroundTasks.start('ride', notification);
      subscriptions = {
        heartbeatTimerId: setInterval(onHeartbeat, HEARTBEAT_INTERVAL_MS),
        unsubscribeFixes: location.watchFixes(onFix, onLocationError),
        unsubscribeSamples: motion.watchSamples(onSample, ignoreMotionError),
      };
    }
  };

  // On Android, a watch that began with location switched off never recovers.
  const restartLocation = () => {
    if (subscriptions !== null) {
      subscriptions.unsubscribeFixes();
      subscriptions.unsubscribeFixes = location.watchFixes(
        onFix,
        onLocationError,
      );
    }
  };

  const stopSensors = async () => {
    if (subscriptions !== null) {
      clearInterval(subscriptions.heartbeatTimerId);
      subscriptions.unsubscribeFixes();
      subscriptions.unsubscribeSamples();
      subscriptions = null;
      await backgroundTasks.stop('ride');
    }
  };

  return { startSensors, restartLocation, stopSensors };
};
