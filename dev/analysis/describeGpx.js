import { readFileSync } from 'node:fs';
import { GpxError } from '@hoofspoor/shared/gpx/gpxError.js';
import { importGpx } from '@hoofspoor/shared/gpx/importGpx.js';
import { countRoutePoints } from '@hoofspoor/shared/track/route.js';
import { measureRouteM } from '@hoofspoor/shared/track/trailRoute.js';
import { describeTrack } from './describeTrack.js';

const MESSAGES_URL = new URL('../../app/src/i18n/en/gpx.json', import.meta.url);

const getErrorMessage = errorCode => {
  const [code, value] = errorCode.split(':');
  const { errors } = JSON.parse(readFileSync(MESSAGES_URL, 'utf8'));
  return errors[code].replace('{{value}}', value);
};

const describeTrail = ({ route, rideErrorCode }) => ({
  points: countRoutePoints(route),
  distanceM: Number(measureRouteM(route).toFixed(1)),
  durationS: null,
  avgSpeedKmh: null,
  maxSpeedKmh: null,
  elevGainM: null,
  gaitSeconds: null,
  gaitChanges: null,
  tempo: [],
  trailOnlyReason: getErrorMessage(rideErrorCode),
});

/** Rejects with the app's English message if it would refuse `text`. */
export const describeGpx = async text => {
  try {
    const imported = await importGpx(text);
    return imported.track
      ? describeTrack(imported.track)
      : describeTrail(imported);
  } catch (error) {
    throw error instanceof GpxError
      ? new Error(getErrorMessage(error.code))
      : error;
  }
};
