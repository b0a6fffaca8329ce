import { measureClimbM } from './climb.js';
import { GAITS } from './gaits.js';
import { KMH_PER_MS } from './geometry.js';
import { buildTrackProfile } from './profile.js';

const roundToTenth = value => Math.round(value * 10) / 10;

export const calculateAverageSpeedKmh = (distanceM, durationS) =>
  durationS > 0 ? roundToTenth((distanceM / durationS) * KMH_PER_MS) : 0;

const summarizeGaits = (profile, durationS) => {
  const gaitSeconds = Object.fromEntries(GAITS.map(gait => [gait, 0]));
  let gaitChanges = 0;
  profile.forEach((sample, index) => {
    gaitSeconds[sample.gait] += sample.stepS;
    if (index > 0 && sample.gait !== profile[index - 1].gait) {
      gaitChanges++;
    }
  });
  // Time without points counts as a halt, so the gaits sum to `durationS`.
  let movingS = 0;
  for (const gait of GAITS.filter(name => name !== 'halt')) {
    gaitSeconds[gait] = Math.round(gaitSeconds[gait]);
    movingS += gaitSeconds[gait];
  }
  gaitSeconds.halt = Math.max(0, durationS - movingS);
  return { gaitSeconds, gaitChanges };
};

/** Returns the totals of a `track` that has at least one segment. */
export const summarizeTrack = (track, profile = buildTrackProfile(track)) => {
  const { segments } = track;
  const durationMs = segments.reduce(
    (sum, { startT, endT }) => sum + endT - startT,
    0,
  );
  const durationS = Math.round(durationMs / 1000);
  const distanceM = roundToTenth(profile[profile.length - 1]?.distanceM ?? 0);
  const avgSpeedKmh = calculateAverageSpeedKmh(distanceM, durationS);
  const maxSpeedMs = profile.reduce(
    (max, { speedMs }) => Math.max(max, speedMs),
    0,
  );
  return {
    startedAt: new Date(segments[0].startT).toISOString(),
    endedAt: new Date(segments[segments.length - 1].endT).toISOString(),
    durationS,
    distanceM,
    avgSpeedKmh,
    maxSpeedKmh: Math.max(avgSpeedKmh, roundToTenth(maxSpeedMs * KMH_PER_MS)),
    elevGainM: roundToTenth(measureClimbM(profile)),
    ...summarizeGaits(profile, durationS),
  };
};
