import { createTempoEstimator } from '@hoofspoor/shared/track/tempo.js';

const MAX_READS_WITHOUT_SAMPLE = 3;
const NO_MOTION = { accelMag: null, stridesPerMin: null };

/** Reads tempo by the accelerometer's own clock, which differs from the GPS receiver's. */
export const createMotionReader = () => {
  const tempo = createTempoEstimator();
  let lastSampleT = null;
  let readsWithoutSample = Infinity;

  return {
    addSample: sample => {
      lastSampleT = sample.t;
      readsWithoutSample = 0;
      tempo.addSample(sample);
    },
    readMotion: speedMs => {
      readsWithoutSample++;
      return readsWithoutSample > MAX_READS_WITHOUT_SAMPLE
        ? NO_MOTION
        : tempo.readMotion(lastSampleT, speedMs);
    },
  };
};
