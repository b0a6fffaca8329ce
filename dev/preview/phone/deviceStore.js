import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { DEVICE_STORAGE_KEY, INITIAL_DEVICE_STATE } from './deviceState.js';

/** The simulated phone's state outside the app. It survives a page reload. */
export const deviceStore = createStore(
  persist(() => INITIAL_DEVICE_STATE, {
    name: DEVICE_STORAGE_KEY,
    // Object URLs and background tasks end with the page.
    partialize: ({ shares, backgroundTasks, ...persistedState }) =>
      persistedState,
  }),
);

export const getPermission = name => deviceStore.getState().permissions[name];

export const setPermission = (name, status) =>
  deviceStore.setState(({ permissions }) => ({
    permissions: { ...permissions, [name]: status },
  }));

/** The simulated user accepts every permission prompt. */
export const requestPermission = name => {
  if (getPermission(name) === 'undetermined') {
    setPermission(name, 'granted');
  }
  return getPermission(name);
};
