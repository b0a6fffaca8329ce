import { listTempoReadings } from '@hoofspoor/shared/analysis/tempoReadings.js';
import { countTrackPoints } from '@hoofspoor/shared/track/buildTrack.js';
import { decodeTrack, encodeTrack } from '@hoofspoor/shared/track/codec.js';
import { buildTrackProfile } from '@hoofspoor/shared/track/profile.js';
import { summarizeTrack } from '@hoofspoor/shared/track/summary.js';

export const describeTrack = rawTrack => {
  // The app computes a ride's figures from the stored, quantized track.
  const track = decodeTrack(encodeTrack(rawTrack));
  const profile = buildTrackProfile(track);
  return {
    points: countTrackPoints(track),
    ...summarizeTrack(track, profile),
    tempo: listTempoReadings(profile).map(({ t, stridesPerMin, strideM }) => ({
      t,
      stridesPerMin,
      strideM: Number(strideM.toFixed(2)),
    })),
  };
};
