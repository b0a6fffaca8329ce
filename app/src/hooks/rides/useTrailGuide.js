import { useServices } from '../../contexts/ServicesContext.js';
import { useAccountStore } from '../account/useAccount.js';
import { useForegroundStore } from '../useForegroundUpdates.js';
import { useRecorder, useRecordingCommands } from './useRecorder.js';

const MIN_MAP_RADIUS_M = 200;

/** Selects from the state in store/rides/trailGuide.js. */
export const useTrailGuide = selector =>
  useForegroundStore(useAccountStore().trailGuide.state, selector);

/** Returns a radius that shows the nearest part of the followed trail, or null. */
export const useTrailMapRadiusM = () =>
  useTrailGuide(({ offsetM }) => {
    if (offsetM === null) {
      return null;
    }
    // Whole zoom levels keep the scale from changing on every fix.
    const zoomOutLevel = Math.max(
      0,
      Math.ceil(Math.log2(offsetM / MIN_MAP_RADIUS_M)),
    );
    return MIN_MAP_RADIUS_M * 2 ** zoomOutLevel;
  });

export const useTrailCommands = () => {
  const { notifications } = useServices();
  const { setTrail } = useRecorder();
  const { startRecording } = useRecordingCommands();

  /** Applies to the ride in progress, or starts one. */
  const followTrail = async trailId => {
    await notifications.requestPermission();
    await setTrail(trailId);
    await startRecording({ trailId });
  };

  return { followTrail, stopFollowing: () => setTrail(null) };
};
