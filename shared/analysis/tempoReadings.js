import { median } from 'd3-array';
import { TEMPO_WINDOW_MS } from '../track/tempo.js';

/**
 * Returns `{t, elapsedS, gait, stridesPerMin, strideM}` for each sample of
 * `profile` that has a tempo. A tempo describes the window that ends at its
 * sample, so a reading's time, speed and gait are those of the window's middle.
 */
export const listTempoReadings = profile => {
  const readings = [];
  let middleIndex = 0;
  for (const { t: windowEndT, stridesPerMin } of profile) {
    const t = windowEndT - TEMPO_WINDOW_MS / 2;
    while (profile[middleIndex].t < t) {
      middleIndex++;
    }
    const { elapsedS, gait, speedMs } = profile[middleIndex];
    if (stridesPerMin && gait !== 'halt') {
      const strideM = (speedMs * 60) / stridesPerMin;
      readings.push({ t, elapsedS, gait, stridesPerMin, strideM });
    }
  }
  return readings;
};

/** Medians ignore the mixed windows at transitions. Null without `readings`. */
export const summarizeTempo = readings => ({
  stridesPerMin: median(readings, reading => reading.stridesPerMin) ?? null,
  strideM: median(readings, reading => reading.strideM) ?? null,
});
