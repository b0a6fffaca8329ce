import { simplifyRoute } from '../track/route.js';

export const MAX_GAIT_LINE_POINTS = 1200;
// A line shorter than this share of the ride is too small to see on the map.
const MIN_LINE_RATIO = 1 / 300;

/** Splits `profile` at gait changes and pauses. Adjacent runs share a sample. */
const groupGaitRuns = profile => {
  const minRunM = profile[profile.length - 1].distanceM * MIN_LINE_RATIO;
  const runs = [];
  let run = null;
  profile.forEach((sample, index) => {
    const { gait, stepM } = sample;
    const previous = profile[index - 1];
    const isConnected = sample.segmentIndex === previous?.segmentIndex;
    if (!isConnected || (gait !== run.gait && run.lengthM >= minRunM)) {
      run = {
        gait,
        lengthM: 0,
        gaitMetres: {},
        samples: isConnected ? [previous] : [],
      };
      runs.push(run);
    }
    run.samples.push(sample);
    run.lengthM += stepM;
    run.gaitMetres[gait] = (run.gaitMetres[gait] ?? 0) + stepM;
    if (run.gaitMetres[gait] > run.gaitMetres[run.gait]) {
      run.gait = gait;
    }
  });
  return runs;
};

/** Returns `[{gait, points}]` with at most MAX_GAIT_LINE_POINTS in total. */
export const buildGaitLines = profile => {
  const runs = groupGaitRuns(profile);
  const gaitsByLastSample = new Map(
    runs.map(({ gait, samples }) => [samples[samples.length - 1], gait]),
  );
  const route = runs.map(({ samples }) => samples);
  return simplifyRoute(route, MAX_GAIT_LINE_POINTS).map(samples => ({
    gait: gaitsByLastSample.get(samples[samples.length - 1]),
    points: samples.map(({ lat, lng }) => ({ lat, lng })),
  }));
};
