// The recording in progress is an append-only log of `{kind, t}` events:
// start, fix, heartbeat, pause, resume and trail. Replaying it restores the ride.
import { MAX_SIGNAL_GAP_MS } from '@hoofspoor/shared/track/buildTrack.js';
import { Mutex } from 'async-mutex';

const EVENTS_PER_QUERY = 5000;

export const RECORDING_MIGRATIONS = [
  {
    name: 'recorder-1',
    statements: [
      'CREATE TABLE recording_events (sequence INTEGER PRIMARY KEY, data TEXT NOT NULL)',
    ],
  },
];

export const CLEAR_LOG_STATEMENT = ['DELETE FROM recording_events', []];

const buildInsertStatement = event => [
  'INSERT INTO recording_events (data) VALUES (?)',
  [JSON.stringify(event)],
];

const groupSegments = events => {
  const segments = [];
  let segment = null;
  for (const event of events) {
    const isSegmentStart = event.kind === 'start' || event.kind === 'resume';
    // Heartbeats leave no long gap, so one means that the date was changed.
    if (isSegmentStart || event.t - segment.endT > MAX_SIGNAL_GAP_MS) {
      segment = { startT: event.t, endT: event.t, fixes: [] };
      segments.push(segment);
    }
    if (event.kind === 'fix') {
      segment.fixes.push(event);
    }
    // A segment ends at its last event, which excludes the time after a kill.
    segment.endT = Math.max(segment.endT, event.t);
  }
  return segments;
};

/** A heartbeat that is ahead of a later event read a clock that had jumped. */
const removeMistimedHeartbeats = events => {
  const validEvents = [];
  for (const event of [...events].reverse()) {
    const nextEvent = validEvents[validEvents.length - 1] ?? event;
    if (event.kind !== 'heartbeat' || event.t <= nextEvent.t) {
      validEvents.push(event);
    }
  }
  return validEvents.reverse();
};

export const createRecordingLog = database => {
  const mutex = new Mutex();
  const pendingEvents = [];

  // Events stay pending after a failed write, so the next write retries them.
  const flushEvents = () =>
    mutex.runExclusive(async () => {
      const eventCount = pendingEvents.length;
      if (eventCount > 0) {
        await database.executeBatch(pendingEvents.map(buildInsertStatement));
        pendingEvents.splice(0, eventCount);
      }
    });

  const appendEvent = event => {
    pendingEvents.push(event);
    return flushEvents();
  };

  const readEvents = async () => {
    const events = [];
    let rows = [];
    do {
      rows = await database.query(
        `SELECT sequence, data FROM recording_events WHERE sequence > ?
         ORDER BY sequence LIMIT ${EVENTS_PER_QUERY}`,
        [rows[rows.length - 1]?.sequence ?? 0],
      );
      rows.forEach(row => events.push(JSON.parse(row.data)));
    } while (rows.length === EVENTS_PER_QUERY);
    return events;
  };

  /** Returns `{trailId, isPaused, segments}`, or null if the log is empty. */
  const readRecording = async () => {
    await flushEvents();
    const events = await readEvents();
    if (events.length === 0) {
      return null;
    }
    // The trail can change during a pause, which must not extend a segment.
    const rideEvents = events.filter(({ kind }) => kind !== 'trail');
    return {
      trailId: events.findLast(event => 'trailId' in event).trailId,
      isPaused: rideEvents[rideEvents.length - 1].kind === 'pause',
      segments: groupSegments(removeMistimedHeartbeats(rideEvents)),
    };
  };

  return { appendEvent, flushEvents, readRecording };
};
