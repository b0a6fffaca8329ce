import { flatRollup, group } from 'd3-array';
import { GAITS } from '../track/gaits.js';
import { buildTrackProfile } from '../track/profile.js';
import { summarizeTrack } from '../track/summary.js';
import { buildChartSeries } from './chartSeries.js';
import { buildGaitLines } from './gaitLines.js';
import { listSplits } from './splits.js';
import { listTempoReadings, summarizeTempo } from './tempoReadings.js';

const listGaitTotals = (profile, { gaitSeconds, tempoReadings }) => {
  const gaitMetres = Object.fromEntries(GAITS.map(gait => [gait, 0]));
  for (const { gait, stepM } of profile) {
    gaitMetres[gait] += stepM;
  }
  const readingsByGait = group(tempoReadings, ({ gait }) => gait);
  return GAITS.map(gait => ({
    gait,
    durationS: gaitSeconds[gait],
    distanceM: gaitMetres[gait],
    ...summarizeTempo(readingsByGait.get(gait) ?? []),
  }));
};

/** Returns `{from, to, count, isUpward}`, the most frequent first. */
const countTransitions = profile => {
  const changes = [];
  for (let index = 1; index < profile.length; index++) {
    if (profile[index].gait !== profile[index - 1].gait) {
      changes.push({ from: profile[index - 1].gait, to: profile[index].gait });
    }
  }
  return flatRollup(
    changes,
    ({ length }) => length,
    ({ from }) => from,
    ({ to }) => to,
  )
    .map(([from, to, count]) => ({
      from,
      to,
      count,
      isUpward: GAITS.indexOf(to) > GAITS.indexOf(from),
    }))
    .sort((first, second) => second.count - first.count);
};

/** Returns all that the Analysis screen draws, or null if `track` never moves. */
export const analyzeTrack = track => {
  const profile = buildTrackProfile(track);
  if (!profile.some(({ stepM, stepS }) => stepM > 0 && stepS > 0)) {
    return null;
  }
  const summary = summarizeTrack(track, profile);
  const tempoReadings = listTempoReadings(profile);
  return {
    summary,
    series: buildChartSeries(profile, tempoReadings),
    gaitTotals: listGaitTotals(profile, {
      gaitSeconds: summary.gaitSeconds,
      tempoReadings,
    }),
    gaitLines: buildGaitLines(profile),
    transitions: countTransitions(profile),
    splits: listSplits(profile),
  };
};
