import { buildTrack } from '@hoofspoor/shared/track/buildTrack.js';
import { createLiveTrack } from '@hoofspoor/shared/track/liveTrack.js';
import { createTempoEstimator } from '@hoofspoor/shared/track/tempo.js';

const parseEvent = (line, index) => {
  const event = JSON.parse(line);
  if (!Number.isFinite(event?.t)) {
    throw new Error(`Event ${index + 1} has no numeric "t".`);
  }
  return event;
};

/** Builds a track from JSON Lines of fixes, motion samples and actions. */
export const readReplay = text => {
  const events = text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .map(parseEvent);
  if (events.length === 0) {
    throw new Error('The replay has no events.');
  }
  const liveTrack = createLiveTrack();
  const tempo = createTempoEstimator();
  const segments = [];
  let segment = null;

  const startSegment = t => {
    segment = { startT: Math.floor(t), endT: null, fixes: [] };
    segments.push(segment);
    liveTrack.startSegment(segment.startT);
    tempo.reset();
  };
  const endSegment = t => {
    segment.endT = Math.max(segment.startT, Math.round(t));
    liveTrack.endSegment(segment.endT);
    segment = null;
  };

  startSegment(events[0].t);
  for (const event of events) {
    if (segment === null) {
      if (event.action === 'resume') {
        startSegment(event.t);
      }
    } else if (event.action === 'pause') {
      endSegment(event.t);
    } else if ('x' in event) {
      tempo.addSample(event);
    } else if ('lat' in event) {
      liveTrack.addFix(event);
      const motion = tempo.readMotion(event.t, liveTrack.getTotals().speedMs);
      segment.fixes.push({ ...event, ...motion });
    }
  }
  if (segment !== null) {
    endSegment(events.at(-1).t);
  }
  return buildTrack(segments);
};
