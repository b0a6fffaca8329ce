import {
  useCallback,
  useEffect,
  useReducer,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';

// A ride keeps JavaScript running for hours with the screen off. Android queues
// every view update of that time in memory, and applies them all on unlock.

/** Skips notifications in the background, and sends one on return to the foreground. */
const subscribeInForeground = (subscribe, listener) => {
  const notifyListener = () => {
    if (AppState.currentState !== 'background') {
      listener();
    }
  };
  const unsubscribe = subscribe(notifyListener);
  const appStateSubscription = AppState.addEventListener(
    'change',
    notifyListener,
  );
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
};

/** Like zustand's useStore, but does not render while the app is in the background. */
export const useForegroundStore = (store, selector = state => state) => {
  const subscribeToStore = useCallback(
    listener => subscribeInForeground(store.subscribe, listener),
    [store],
  );
  return useSyncExternalStore(subscribeToStore, () =>
    selector(store.getState()),
  );
};

/** Renders every `intervalMs` while the app is in the foreground. */
export const useRenderInterval = intervalMs => {
  const [, requestRender] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const subscribeToTimer = listener => {
      const timerId = setInterval(listener, intervalMs);
      return () => clearInterval(timerId);
    };
    return subscribeInForeground(subscribeToTimer, requestRender);
  }, [intervalMs]);
};
