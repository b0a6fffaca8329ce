const MAX_CONSECUTIVE_STEP_MS = 5000;
const MAX_REORDER_MS = 60000;

/**
 * One monotonic timeline for taps and fixes, never earlier than `minT`. The
 * receiver's clock and the phone's can differ by minutes, and the phone's can
 * be set back during a ride.
 */
export const createRecordingClock = (minT = 0) => {
  let latestT = minT;
  let phoneOffsetMs = 0;
  let receiverOffsetMs = 0;
  let previousFixT = null;

  const advanceTo = t => {
    const phoneT = Date.now();
    latestT = Math.max(t, latestT, phoneT + phoneOffsetMs);
    phoneOffsetMs = latestT - phoneT;
    return latestT;
  };

  const getTime = () => advanceTo(latestT);

  /** Converts a fix's timestamp, preserving the intervals between fixes. */
  const convertFixTime = fixT => {
    const nowT = getTime();
    const stepMs = fixT - previousFixT;
    const hasJumpedAhead =
      stepMs > MAX_CONSECUTIVE_STEP_MS && fixT + receiverOffsetMs > nowT;
    if (previousFixT === null || hasJumpedAhead || stepMs < -MAX_REORDER_MS) {
      receiverOffsetMs = nowT - fixT;
    }
    previousFixT = fixT;
    const t = Math.round(fixT + receiverOffsetMs);
    advanceTo(t);
    return t;
  };

  return { getTime, convertFixTime };
};
