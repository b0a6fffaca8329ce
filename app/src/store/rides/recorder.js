import { runInTimeSlices } from '@hoofspoor/shared/timeSlices.js';
import { buildTrackInSteps } from '@hoofspoor/shared/track/buildTrack.js';
import { isUsableFix } from '@hoofspoor/shared/track/fixFilter.js';
import { createLiveTrack } from '@hoofspoor/shared/track/liveTrack.js';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createMotionReader } from './motionReader.js';
import { createRecordingClock } from './recordingClock.js';
import {
  CLEAR_LOG_STATEMENT,
  RECORDING_MIGRATIONS,
  createRecordingLog,
} from './recordingLog.js';
import { createRideSensors } from './rideSensors.js';

const IDLE_STATE = {
  /** idle, recording, paused, or interrupted (the app was killed while recording). */
  status: 'idle',
  trailId: null,
  distanceM: 0,
  speedMs: 0,
  completedMs: 0,
  segmentStartT: null,
  route: [],
  /** The latest fix of any accuracy. */
  lastFix: null,
  /** The latest fix that is accurate enough to use. */
  position: null,
  /** The latest fix that the filter kept; null while paused. */
  lastPoint: null,
  locationErrorCode: null,
  hasStorageError: false,
};

const createRecorder = async ({ store, services }) => {
  const state = createStore(() => IDLE_STATE);
  const log = createRecordingLog(store.database);
  const motionReader = createMotionReader();
  const commandMutex = new Mutex();
  let liveTrack = createLiveTrack();
  let clock = createRecordingClock();

  const getStatus = () => state.getState().status;

  const publishState = changes =>
    state.setState({
      ...liveTrack.getTotals(),
      route: liveTrack.getRoute(),
      ...changes,
    });

  const appendEvent = async event => {
    try {
      await log.appendEvent(event);
      if (state.getState().hasStorageError) {
        state.setState({ hasStorageError: false });
      }
    } catch (error) {
      if (!state.getState().hasStorageError) {
        state.setState({ hasStorageError: true });
        services.crashReports.recordError(error);
      }
    }
  };

  const handleFix = receivedFix => {
    const fix = { ...receivedFix, t: clock.convertFixTime(receivedFix.t) };
    if (getStatus() === 'recording') {
      liveTrack.addFix(fix);
      const motion = motionReader.readMotion(liveTrack.getTotals().speedMs);
      appendEvent({ kind: 'fix', ...fix, ...motion });
    }
    const position = isUsableFix(fix) ? fix : state.getState().position;
    publishState({ lastFix: fix, position, locationErrorCode: null });
  };

  // Without fixes, as in an indoor arena, this preserves the duration on a kill.
  const handleHeartbeat = () => {
    if (getStatus() === 'recording') {
      appendEvent({ kind: 'heartbeat', t: clock.getTime() });
    }
  };

  const { startSensors, restartLocation, stopSensors } = createRideSensors({
    services,
    onFix: handleFix,
    onSample: motionReader.addSample,
    onHeartbeat: handleHeartbeat,
    onLocationError: error => state.setState({ locationErrorCode: error.code }),
  });

  const startSegment = async ({ kind, trailId, notification }) => {
    await startSensors(notification);
    const t = clock.recordTapTime();
    liveTrack.startSegment(t);
    publishState({ status: 'recording', trailId });
    await appendEvent({ kind, t, trailId });
  };

  /** `notification` is the `{title, body}` of Android's foreground service. */
  const startRide = async ({ notification, trailId = null }) => {
    if (getStatus() === 'idle') {
      await startSegment({ kind: 'start', trailId, notification });
    }
  };

  const resumeRide = async ({ notification }) => {
    const { status, trailId } = state.getState();
    if (status === 'paused' || status === 'interrupted') {
      await startSegment({ kind: 'resume', trailId, notification });
    }
  };

  const pauseRide = async () => {
    if (getStatus() === 'recording') {
      const t = clock.recordTapTime();
      liveTrack.endSegment(t);
      publishState({ status: 'paused' });
      await appendEvent({ kind: 'pause', t });
    }
  };

  /** Changes the trail of the ride in progress; a null `trailId` follows none. */
  const setTrail = async trailId => {
    if (getStatus() !== 'idle') {
      state.setState({ trailId });
      await appendEvent({ kind: 'trail', t: clock.getTime(), trailId });
    }
  };

  /** Returns the new draft. If that fails, the recording stays paused. */
  const finishRide = async () => {
    await pauseRide();
    const recording = await log.readRecording();
    if (recording === null) {
      return null;
    }
    const draft = await store.rideDrafts.createDraft({
      track: await runInTimeSlices(buildTrackInSteps(recording.segments)),
      source: 'recorded',
      trailId: recording.trailId,
      statements: [CLEAR_LOG_STATEMENT],
    });
    await stopSensors().catch(services.crashReports.recordError);
    liveTrack = createLiveTrack();
    clock = createRecordingClock();
    state.setState(IDLE_STATE);
    return draft;
  };

  const restoreRecording = ({ trailId, isPaused, segments }) => {
    for (const { startT, endT, fixes } of segments) {
      liveTrack.startSegment(startT);
      fixes.forEach(liveTrack.addFix);
      liveTrack.endSegment(endT);
    }
    clock = createRecordingClock(segments[segments.length - 1].endT);
    publishState({ status: isPaused ? 'paused' : 'interrupted', trailId });
  };

  const storedRecording = await log.readRecording();
  if (storedRecording) {
    restoreRecording(storedRecording);
  }

  // A double tap must not run a command twice concurrently.
  const serializeCommand = command => options =>
    commandMutex.runExclusive(() => command(options));

  return {
    state,
    getTime: () => clock.getTime(),
    startRide: serializeCommand(startRide),
    pauseRide: serializeCommand(pauseRide),
    resumeRide: serializeCommand(resumeRide),
    setTrail: serializeCommand(setTrail),
    finishRide: serializeCommand(finishRide),
    restartLocation,
    countUnsyncedItems: () => (getStatus() === 'idle' ? 0 : 1),
    close: async () => {
      await stopSensors();
      await log.flushEvents();
    },
  };
};

export const recorderModule = {
  name: 'recorder',
  migrations: RECORDING_MIGRATIONS,
  createModule: createRecorder,
};
