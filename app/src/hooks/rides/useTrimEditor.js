import { rideType } from '@hoofspoor/shared/rides.js';
import { buildTrackProfile } from '@hoofspoor/shared/track/profile.js';
import { computeRideFigures } from '@hoofspoor/shared/track/rideFigures.js';
import {
  MIN_TRIMMED_DURATION_S,
  convertToElapsedS,
  convertToTimestamp,
  trimTrack,
} from '@hoofspoor/shared/track/trim.js';
import { bisector } from 'd3-array';
import { useMemo, useState } from 'react';
import { useRecordActions } from '../data/useRecordActions.js';

const timeBisector = bisector(sample => sample.t);

const createHandle = ({ elapsedS, minS, maxS, setElapsedS }) => ({
  elapsedS,
  minS,
  maxS,
  moveTo: targetS =>
    setElapsedS(Math.max(minS, Math.min(maxS, Math.round(targetS)))),
});

/** Edits the trim of `ride` as two handles, in seconds of riding time. */
export const useTrimEditor = (ride, originalTrack) => {
  const { updateRecord } = useRecordActions(rideType);
  const profile = useMemo(
    () => buildTrackProfile(originalTrack),
    [originalTrack],
  );
  const getElapsedS = t => Math.round(convertToElapsedS(originalTrack, t));
  const totalS = getElapsedS(Infinity);
  const savedStartS = getElapsedS(ride.trim?.startT ?? 0);
  const savedEndS = getElapsedS(ride.trim?.endT ?? Infinity);
  const [startS, setStartS] = useState(savedStartS);
  const [endS, setEndS] = useState(savedEndS);

  const trim = {
    startT: convertToTimestamp(originalTrack, startS),
    endT: convertToTimestamp(originalTrack, endS),
  };
  const isWholeRide = startS === 0 && endS === totalS;

  const saveTrim = () => {
    const savedTrim = isWholeRide ? null : trim;
    const localFields = computeRideFigures(trimTrack(originalTrack, savedTrim));
    return updateRecord(ride, { trim: savedTrim }, { localFields });
  };

  return {
    profile,
    totalS,
    trim,
    isWholeRide,
    hasChanges: startS !== savedStartS || endS !== savedEndS,
    firstSample: profile[timeBisector.center(profile, trim.startT)],
    lastSample: profile[timeBisector.center(profile, trim.endT)],
    startHandle: createHandle({
      elapsedS: startS,
      minS: 0,
      maxS: endS - MIN_TRIMMED_DURATION_S,
      setElapsedS: setStartS,
    }),
    endHandle: createHandle({
      elapsedS: endS,
      minS: startS + MIN_TRIMMED_DURATION_S,
      maxS: totalS,
      setElapsedS: setEndS,
    }),
    selectWholeRide: () => {
      setStartS(0);
      setEndS(totalS);
    },
    saveTrim,
  };
};
