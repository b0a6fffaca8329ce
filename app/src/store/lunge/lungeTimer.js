import { getLocalToday } from '@hoofspoor/shared/dates.js';
import { lungeLogType } from '@hoofspoor/shared/lunge/logs.js';
import {
  getSessionProgress,
  pauseSession,
} from '@hoofspoor/shared/lunge/session.js';
import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { createRecordingClock } from '../rides/recordingClock.js';
import { buildSettingStatement } from '../settings.js';
import { createLungeBackground } from './lungeBackground.js';

const SESSION_SETTING = 'lunge.session';
const TICK_INTERVAL_MS = 200;

const IDLE_STATE = {
  /** As in shared/lunge/session.js, with the `logId`, `horseId` and `date` of its log. */
  session: null,
  progress: null,
  /** The log of the session that just ended, until its summary is dismissed. */
  savedLogId: null,
  hasBackgroundError: false,
  hasSaveError: false,
};

const createLungeTimer = async dependencies => {
  const { store, services } = dependencies;
  const { crashReports, haptics, sound } = services;
  const { startBackground, stopBackground } =
    createLungeBackground(dependencies);
  const state = createStore(() => IDLE_STATE);
  const mutex = new Mutex();
  const storedSession = await store.readSetting(SESSION_SETTING);
  const { getTime } = createRecordingClock(storedSession?.resumedT ?? 0);
  let tickTimerId = null;

  const getSession = () => state.getState().session;
  const isRunning = () => state.getState().progress?.isPaused === false;

  const publishSession = session =>
    state.setState({
      session,
      progress: getSessionProgress(session, getTime()),
      savedLogId: null,
    });

  const persistSession = async session => {
    await store.writeSetting(SESSION_SETTING, session);
    publishSession(session);
  };

  const playSignal = () => {
    haptics.playWarning();
    return sound.playTone().catch(crashReports.recordError);
  };

  // One transaction queues the log and clears the session, so a kill keeps exactly one of them.
  const saveLog = async () => {
    const { session, progress } = state.getState();
    const { logId, horseId, date, intervalS } = session;
    await store.createRecord(
      lungeLogType,
      {
        horseId,
        date,
        intervalS,
        durationS: Math.max(1, progress.elapsedS),
        notes: null,
      },
      {
        id: logId,
        localFields: { userId: store.userId },
        statements: [buildSettingStatement(SESSION_SETTING, null)],
      },
    );
    state.setState({ ...IDLE_STATE, savedLogId: logId });
  };

  /** If the log cannot be saved, the session stays paused for another attempt. */
  const finishSession = async ({ hasReachedEnd = false } = {}) => {
    clearInterval(tickTimerId);
    publishSession(pauseSession(getSession(), getTime()));
    try {
      await saveLog();
    } catch (error) {
      state.setState({ hasSaveError: true });
      crashReports.recordError(error);
    }
    await stopBackground({ hasReachedEnd });
  };

  // Boundaries that passed while the process was suspended give one signal in total.
  const handleTick = async () => {
    if (!isRunning()) {
      return;
    }
    const previous = state.getState().progress;
    const progress = getSessionProgress(getSession(), getTime());
    if (progress.isFinished) {
      await playSignal();
      await finishSession({ hasReachedEnd: true });
    } else if (progress.elapsedS !== previous.elapsedS) {
      state.setState({ progress });
      if (progress.intervalIndex > previous.intervalIndex) {
        await playSignal();
      }
    }
  };

  const startTicking = async () => {
    tickTimerId = setInterval(
      () => mutex.runExclusive(handleTick).catch(crashReports.recordError),
      TICK_INTERVAL_MS,
    );
    const hasStarted = await startBackground(
      state.getState().progress.remainingS,
    );
    state.setState({ hasBackgroundError: !hasStarted });
  };

  const stopTicking = async () => {
    clearInterval(tickTimerId);
    await stopBackground();
  };

  /** `settings` is the output of lungeSettingsSchema. */
  const startTimer = async settings => {
    if (!getSession()) {
      await persistSession({
        ...settings,
        logId: createUuid(),
        date: getLocalToday(),
        completedMs: 0,
        resumedT: getTime(),
      });
      await startTicking();
    }
  };

  const pauseTimer = async () => {
    if (isRunning()) {
      await persistSession(pauseSession(getSession(), getTime()));
      await stopTicking();
    }
  };

  const resumeTimer = async () => {
    if (getSession() && !isRunning()) {
      await persistSession({ ...getSession(), resumedT: getTime() });
      await startTicking();
    }
  };

  const stopTimer = async () => {
    if (getSession()) {
      await finishSession();
    }
  };

  const restoreSession = async () => {
    publishSession(storedSession);
    if (state.getState().progress.isFinished) {
      await finishSession();
    } else if (isRunning()) {
      await startTicking();
    }
  };

  // The tick first signals a boundary that passed since the previous tick.
  const serializeCommand = command => argument =>
    mutex.runExclusive(async () => {
      await handleTick();
      await command(argument);
    });

  if (storedSession) {
    await mutex.runExclusive(restoreSession);
  }

  return {
    state,
    startTimer: serializeCommand(startTimer),
    pauseTimer: serializeCommand(pauseTimer),
    resumeTimer: serializeCommand(resumeTimer),
    stopTimer: serializeCommand(stopTimer),
    dismissSummary: () => state.setState({ savedLogId: null }),
    countUnsyncedItems: () => (getSession() ? 1 : 0),
    close: () =>
      mutex.runExclusive(async () => {
        if (isRunning()) {
          await stopTicking();
        }
      }),
  };
};

/** `options` is `{buildNotifications() → {service, end}, isAppActive()}`. */
export const createLungeTimerModule = options => ({
  name: 'lungeTimer',
  createModule: dependencies =>
    createLungeTimer({ ...dependencies, ...options }),
});
