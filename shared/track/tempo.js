import { mean } from 'd3-array';
import FFT from 'fft.js';
import { KMH_PER_MS } from './geometry.js';
import { findStrideRate } from './strideRate.js';

const SAMPLE_RATE_HZ = 32;
const SAMPLE_INTERVAL_MS = 1000 / SAMPLE_RATE_HZ;
const WINDOW_SIZE = 256;
export const TEMPO_WINDOW_MS = WINDOW_SIZE * SAMPLE_INTERVAL_MS;
// Zero padding halves the bin width, so a peak never falls far between bins.
const FFT_SIZE = 2 * WINDOW_SIZE;
const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / FFT_SIZE;
const SPECTRUM_BIN_COUNT = 8 / BIN_WIDTH_HZ;
// A longer gap hides whole strides, so the window restarts after it.
const MAX_SAMPLE_GAP_MS = 1000;
const MAX_SAMPLE_AGE_MS = 3000;

const HANN_WINDOW = Float64Array.from(
  { length: WINDOW_SIZE },
  (_, index) => Math.sin((Math.PI * index) / (WINDOW_SIZE - 1)) ** 2,
);

/**
 * Estimates stride rate from the last 8 s of accelerometer samples. It reads
 * only their magnitude, which is the same in every orientation of the phone.
 */
export const createTempoEstimator = () => {
  const fft = new FFT(FFT_SIZE);
  const fftInput = new Float64Array(FFT_SIZE);
  const fftOutput = fft.createComplexArray();
  const amplitudes = new Float64Array(SPECTRUM_BIN_COUNT);
  const ringBuffer = new Float64Array(WINDOW_SIZE);
  let resampledCount = 0;
  let firstSampleT = 0;
  let lastSampleT = -Infinity;
  let lastMagnitude = 0;
  let speedReadings = [];

  const addSample = ({ t, x, y, z }) => {
    const magnitude = Math.sqrt(x * x + y * y + z * z);
    if (!Number.isFinite(magnitude) || !Number.isFinite(t)) {
      return;
    }
    const gapMs = t - lastSampleT;
    if (Math.abs(gapMs) > MAX_SAMPLE_GAP_MS) {
      resampledCount = 0;
      firstSampleT = t;
    } else if (gapMs <= 0) {
      return;
    } else {
      const slope = (magnitude - lastMagnitude) / gapMs;
      let gridT = firstSampleT + resampledCount * SAMPLE_INTERVAL_MS;
      for (; gridT <= t; gridT += SAMPLE_INTERVAL_MS) {
        ringBuffer[resampledCount % WINDOW_SIZE] =
          lastMagnitude + slope * (gridT - lastSampleT);
        resampledCount += 1;
      }
    }
    lastSampleT = t;
    lastMagnitude = magnitude;
  };

  /** Returns the window's amplitude spectrum in m/s². */
  const computeSpectrum = () => {
    let total = 0;
    for (let index = 0; index < WINDOW_SIZE; index += 1) {
      total += ringBuffer[index];
    }
    const baseline = total / WINDOW_SIZE;
    for (let index = 0; index < WINDOW_SIZE; index += 1) {
      const magnitude = ringBuffer[(resampledCount + index) % WINDOW_SIZE];
      fftInput[index] = (magnitude - baseline) * HANN_WINDOW[index];
    }
    fft.realTransform(fftOutput, fftInput);
    for (let bin = 0; bin < SPECTRUM_BIN_COUNT; bin += 1) {
      amplitudes[bin] =
        (4 * Math.hypot(fftOutput[2 * bin], fftOutput[2 * bin + 1])) /
        WINDOW_SIZE;
    }
    return { amplitudes, binWidthHz: BIN_WIDTH_HZ };
  };

  /** Averages speed over the same window as the rhythm that it qualifies. */
  const updateWindowSpeed = (t, speedMs) => {
    speedReadings = speedReadings.filter(
      reading => Math.abs(t - reading.t) < TEMPO_WINDOW_MS,
    );
    speedReadings.push({ t, speedMs });
    return mean(speedReadings, reading => reading.speedMs) ?? 0;
  };

  const readMotion = (t, speedMs) => {
    const windowSpeedMs = updateWindowSpeed(t, speedMs);
    if (Math.abs(t - lastSampleT) > MAX_SAMPLE_AGE_MS) {
      return { accelMag: null, stridesPerMin: null };
    }
    return {
      accelMag: lastMagnitude,
      stridesPerMin:
        resampledCount < WINDOW_SIZE
          ? null
          : findStrideRate(computeSpectrum(), windowSpeedMs * KMH_PER_MS),
    };
  };

  const reset = () => {
    lastSampleT = -Infinity;
    speedReadings = [];
  };

  return { addSample, readMotion, reset };
};
