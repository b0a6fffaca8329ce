import {
  MAX_FOLLOWED_POINT_COUNT,
  followLinkType,
  hasRiderMoved,
} from '@hoofspoor/shared/following.js';
import { encodeRoute, simplifyRoute } from '@hoofspoor/shared/track/route.js';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { ApiRequestError } from '../../services/apiClient.js';
import { buildSettingStatement } from '../settings.js';

const LINK_SETTING = 'following.link';
const UPLOAD_INTERVAL_MS = 10_000;

const measureElapsedMs = (fromT, toT) => Math.max(0, Math.round(toT - fromT));

/** Only observes the recorder, so that no network failure can affect a recording. */
const createFollowing = async ({ store, services }) => {
  const { api, recorder } = store;
  const { recordError } = services.crashReports;
  const state = createStore(() => ({ link: null, isDelayed: false }));
  const uploadMutex = new Mutex();
  let lastMovement = null;
  let uploadTimer = null;

  const isRideFinished = () => recorder.state.getState().status === 'idle';

  const buildProgress = () => {
    const { status, distanceM, route, position } = recorder.state.getState();
    return {
      isPaused: status !== 'recording',
      distanceM,
      route: encodeRoute(simplifyRoute(route, MAX_FOLLOWED_POINT_COUNT)),
      position: position && {
        lat: position.lat,
        lng: position.lng,
        ageMs: measureElapsedMs(position.t, recorder.getTime()),
        stationaryMs: measureElapsedMs(lastMovement.t, position.t),
      },
    };
  };

  const sendProgress = async () => {
    const { link } = state.getState();
    if (!link) {
      return;
    }
    try {
      await api.put(`${followLinkType.path}/${link.id}`, buildProgress());
      state.setState({ isDelayed: false });
    } catch (error) {
      if (!(error instanceof ApiRequestError)) {
        throw error;
      }
      state.setState({ isDelayed: true });
      if (error.status === 404 && state.getState().link === link) {
        await stopFollowing();
      }
    }
  };

  /** Each upload is a whole snapshot, so a failed one needs no retry. Never rejects. */
  const uploadProgress = () =>
    uploadMutex.runExclusive(sendProgress).catch(recordError);

  const activateLink = async link => {
    state.setState({ link, isDelayed: false });
    if (isRideFinished()) {
      await stopFollowing();
      return;
    }
    clearInterval(uploadTimer);
    uploadTimer = setInterval(() => {
      if (!uploadMutex.isLocked()) {
        uploadProgress();
      }
    }, UPLOAD_INTERVAL_MS);
    uploadProgress();
  };

  /** Needs signal. Returns the `{id, url}` link, or null if the ride has finished. */
  const startFollowing = async () => {
    if (!state.getState().link) {
      const { link } = await api.post(followLinkType.path);
      await store.writeSetting(LINK_SETTING, link);
      await activateLink(link);
    }
    return state.getState().link;
  };

  /** Stops uploading at once, and queues the link's deletion in the outbox. */
  async function stopFollowing() {
    const { link } = state.getState();
    if (link) {
      clearInterval(uploadTimer);
      state.setState({ link: null });
      await store.deleteRecord(followLinkType, link, {
        statements: [buildSettingStatement(LINK_SETTING, null)],
      });
    }
  }

  const trackMovement = ({ position, distanceM }) => {
    const sample = position && { ...position, distanceM };
    if (!sample || !lastMovement || hasRiderMoved(lastMovement, sample)) {
      lastMovement = sample;
    }
  };

  const unsubscribe = recorder.state.subscribe((recording, previous) => {
    trackMovement(recording);
    if (isRideFinished()) {
      stopFollowing().catch(recordError);
    } else if (recording.status !== previous.status) {
      uploadProgress();
    }
  });

  const storedLink = await store.readSetting(LINK_SETTING);
  if (storedLink) {
    await activateLink(storedLink);
  }

  return {
    state,
    startFollowing,
    stopFollowing,
    uploadProgress,
    close: () => {
      unsubscribe();
      clearInterval(uploadTimer);
      state.setState({ link: null });
    },
  };
};

/** Must be listed after the recorder's module. */
export const followingModule = {
  name: 'following',
  createModule: createFollowing,
};
