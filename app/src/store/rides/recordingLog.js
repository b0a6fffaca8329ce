// The recording in progress is an append-only log of `{kind, t}` events:
// start, fix, heartbeat, pause, resume and trail. Replaying it restores the ride.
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
  for (const event of events) {
    if (event.kind === 'start' || event.kind === 'resume') {
      segments.push({ startT: event.t, endT: event.t, fixes: [] });
    }
    // A segment ends at its last event, which excludes the time after a kill.
    const segment = segments[segments.length - 1];
    segment.endT = Math.max(segment.endT, event.t);
    if (event.kind === 'fix') {
      segment.fixes.push(event);
    }
  }
  return segments;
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
      segments: groupSegments(rideEvents),
    };
  };

  return { appendEvent, flushEvents, readRecording };
};
