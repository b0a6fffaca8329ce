import { createTrailFollower } from '@hoofspoor/shared/track/trailFollower.js';
import { decodeTrailRoute } from '@hoofspoor/shared/track/trailRoute.js';
import { trailType } from '@hoofspoor/shared/trails.js';
import { createStore } from 'zustand/vanilla';
import { createOffRouteAlarm } from './offRouteAlarm.js';

const INACTIVE_STATE = {
  /** Null without a trail, and otherwise as in trailFollower.js. */
  status: null,
  trailName: null,
  remainingM: null,
  /** Null until there is a position. */
  offsetM: null,
};

const createTrailGuide = async ({ store, services, buildNotification }) => {
  const state = createStore(() => INACTIVE_STATE);
  const recorderState = store.recorder.state;
  const alarm = createOffRouteAlarm({ store, services, buildNotification });
  let follower = null;
  let followedTrailId = null;

  const startFollowing = trail => {
    follower = createTrailFollower(decodeTrailRoute(trail.polyline));
    // Replaying the ride so far recovers the direction and lap after a restart.
    const results = recorderState
      .getState()
      .route.flat()
      .map(follower.addPosition);
    const {
      status = 'approaching',
      remainingM = trail.distanceM,
      offsetM = null,
    } = results.pop() ?? {};
    state.setState({ status, remainingM, offsetM, trailName: trail.name });
  };

  const loadTrail = async () => {
    const { trailId } = recorderState.getState();
    const trail = trailId ? await store.getRecord(trailType, trailId) : null;
    if (trailId !== recorderState.getState().trailId) {
      return;
    }
    if (!trail) {
      follower = null;
      state.setState(INACTIVE_STATE);
    } else if (trail.id === followedTrailId) {
      state.setState({ trailName: trail.name });
    } else {
      startFollowing(trail);
    }
    followedTrailId = trail?.id ?? null;
  };

  const reloadTrail = () =>
    loadTrail().catch(services.crashReports.recordError);

  const handlePoint = point => {
    const { isDeparture, ...progress } = follower.addPosition(point);
    state.setState(progress);
    if (isDeparture) {
      alarm.raiseAlert();
    }
  };

  recorderState.subscribe(({ trailId, lastPoint }, previous) => {
    if (trailId !== previous.trailId) {
      reloadTrail();
    } else if (follower && lastPoint && lastPoint !== previous.lastPoint) {
      handlePoint(lastPoint);
    }
  });
  store.subscribe(({ kind, topics }) => {
    if (kind === 'change' && topics.includes(trailType.name)) {
      reloadTrail();
    }
  });
  state.subscribe(({ status }, previous) => {
    if (previous.status === 'offRoute' && status !== 'offRoute') {
      alarm.dismissAlert();
    }
  });

  await reloadTrail();
  return { state };
};

/**
 * Follows the recorder's trail outside React, so that it alerts on any tab and
 * with the screen off. It must come after the recorder's module.
 */
export const createTrailGuideModule = ({ buildNotification }) => ({
  name: 'trailGuide',
  createModule: dependencies =>
    createTrailGuide({ ...dependencies, buildNotification }),
});
