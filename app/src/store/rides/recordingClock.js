const MAX_CONSECUTIVE_STEP_MS = 5000;
const MAX_REORDER_MS = 60000;

/**
 * One timeline for taps and fixes, never earlier than `initialT` or the latest
 * tap. The receiver's clock and the phone's can differ by minutes, and either
 * can jump during a ride.
 */
export const createRecordingClock = (initialT = 0) => {
  let latestT = initialT;
  let latestTapT = initialT;
  let latestFixT = initialT;
  let phoneOffsetMs = 0;
  let receiverOffsetMs = 0;
  let previousReading = null;

  const setTime = t => {
    latestT = t;
    phoneOffsetMs = t - Date.now();
  };

  const getTime = () => {
    const phoneT = Date.now();
    latestT = Math.max(latestT, phoneT + phoneOffsetMs);
    phoneOffsetMs = latestT - phoneT;
    return latestT;
  };

  /** Returns the time of a start, pause or resume. */
  const recordTapTime = () => {
    latestTapT = getTime();
    return latestTapT;
  };

  const isReceiverOffsetStale = (fixT, nowT) => {
    const t = fixT + receiverOffsetMs;
    const stepMs = fixT - previousReading.fixT;
    if (stepMs < 0) {
      // iOS timestamps fixes by the phone's clock, so both go back together.
      return stepMs < -MAX_REORDER_MS || Date.now() < previousReading.phoneT;
    }
    const hasJumpedAhead = stepMs > MAX_CONSECUTIVE_STEP_MS && t > nowT;
    return hasJumpedAhead || t < latestTapT - MAX_CONSECUTIVE_STEP_MS;
  };

  /** Converts a fix's timestamp, preserving the intervals between fixes. */
  const convertFixTime = fixT => {
    const nowT = getTime();
    if (previousReading === null || isReceiverOffsetStale(fixT, nowT)) {
      receiverOffsetMs = nowT - fixT;
    }
    previousReading = { fixT, phoneT: Date.now() };
    const t = Math.round(fixT + receiverOffsetMs);
    const hasPhoneJumpedAhead =
      t > latestFixT && t < nowT - MAX_CONSECUTIVE_STEP_MS;
    if (t > nowT || hasPhoneJumpedAhead) {
      setTime(Math.max(t, latestTapT));
    }
    latestFixT = Math.max(latestFixT, t);
    return t;
  };

  return { getTime, recordTapTime, convertFixTime };
};
