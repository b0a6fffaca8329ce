import { greatest, quantileSorted } from 'd3-array';
import { GAIT_SPEEDS_KMH } from './gaits.js';

const MIN_BOUNCE_HZ = 1.1;
const MAX_BOUNCE_HZ = 3.7;
const MAX_NOISE_BAND_HZ = 6;
const LOCAL_NOISE_HALF_BAND_HZ = 0.9;
const MIN_PEAK_AMPLITUDE = 0.1;
const MIN_PEAK_TO_NOISE_RATIO = 4;
const SECOND_HARMONIC_WEIGHT = 0.5;
const MIN_LIKELIHOOD = 0.05;

// Each range is [impossible below, usual from, usual to, impossible above].
const GAIT_MODELS = [
  {
    gait: 'walk',
    bouncesPerStride: 2,
    stridesPerMin: [30, 38, 58, 72],
    speedKmh: [0, 1, 7.5, 10],
  },
  {
    gait: 'trot',
    bouncesPerStride: 2,
    stridesPerMin: [58, 68, 92, 115],
    speedKmh: [5, 8.5, 20, 28],
  },
  {
    gait: 'canter',
    bouncesPerStride: 1,
    stridesPerMin: [78, 94, 120, 140],
    speedKmh: [7, 11, 30, 40],
  },
  {
    gait: 'gallop',
    bouncesPerStride: 1,
    stridesPerMin: [95, 110, 150, 175],
    speedKmh: [20, 27, 75, 90],
  },
];

const computeLikelihood = (value, [min, usualMin, usualMax, max]) =>
  Math.max(
    0,
    Math.min(
      1,
      (value - min) / (usualMin - min),
      (max - value) / (max - usualMax),
    ),
  );

const measureNoiseFloor = (amplitudes, startBin, endBin) =>
  quantileSorted(amplitudes.slice(startBin, endBin).sort(), 0.5);

/** Lists the local maxima in the bounce band that stand clear of the noise. */
const findPeaks = ({ amplitudes, binWidthHz }) => {
  const toBin = frequencyHz => Math.round(frequencyHz / binWidthHz);
  const firstBin = toBin(MIN_BOUNCE_HZ);
  const lastBin = toBin(MAX_BOUNCE_HZ);
  const noiseFloor = measureNoiseFloor(
    amplitudes,
    firstBin,
    toBin(MAX_NOISE_BAND_HZ),
  );
  const localBinCount = toBin(LOCAL_NOISE_HALF_BAND_HZ);
  const threshold = Math.max(
    MIN_PEAK_AMPLITUDE,
    MIN_PEAK_TO_NOISE_RATIO * noiseFloor,
  );
  // A car or a swinging bag raises one broad band, whose ripples are no rhythm.
  const isNarrowPeak = bin =>
    amplitudes[bin] >=
    MIN_PEAK_TO_NOISE_RATIO *
      measureNoiseFloor(
        amplitudes,
        bin - localBinCount,
        bin + localBinCount + 1,
      );
  const peaks = [];
  for (let bin = firstBin; bin <= lastBin; bin += 1) {
    const left = amplitudes[bin - 1];
    const amplitude = amplitudes[bin];
    const right = amplitudes[bin + 1];
    const isLocalMaximum = amplitude > left && amplitude >= right;
    if (isLocalMaximum && amplitude >= threshold && isNarrowPeak(bin)) {
      // The vertex of the parabola through the three bins.
      const offset = (left - right) / (2 * (left - 2 * amplitude + right));
      const frequencyHz = (bin + offset) * binWidthHz;
      const harmonic = Math.min(amplitude, amplitudes[toBin(2 * frequencyHz)]);
      peaks.push({
        frequencyHz,
        strength: amplitude + SECOND_HARMONIC_WEIGHT * harmonic,
      });
    }
  }
  return peaks;
};

/**
 * Returns strides per minute, or null when no clear peak fits a gait. The
 * tallest peak may be a harmonic or the rider rising to the trot, and trot and
 * canter overlap in speed, so every peak is scored against every gait.
 */
export const findStrideRate = (spectrum, speedKmh) => {
  if (speedKmh < GAIT_SPEEDS_KMH.halt.max) {
    return null;
  }
  const candidates = findPeaks(spectrum)
    .flatMap(({ frequencyHz, strength }) =>
      GAIT_MODELS.map(model => {
        const stridesPerMin = (frequencyHz * 60) / model.bouncesPerStride;
        const likelihood =
          computeLikelihood(stridesPerMin, model.stridesPerMin) *
          computeLikelihood(speedKmh, model.speedKmh);
        return { stridesPerMin, likelihood, score: strength * likelihood };
      }),
    )
    .filter(({ likelihood }) => likelihood >= MIN_LIKELIHOOD);
  return greatest(candidates, ({ score }) => score)?.stridesPerMin ?? null;
};
