import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../contexts/ServicesContext.js';

const POLL_INTERVAL_MS = 60000;

/** Syncs at start, on regaining signal, on returning to the app, and while it is open. */
export const useSyncTriggers = store => {
  const { connectivity } = useServices();

  useEffect(() => {
    // When Android recreates the root view, the 'active' event precedes this effect.
    focusManager.setFocused(AppState.currentState !== 'background');
    store.requestSync();
    const unsubscribeConnectivity = connectivity.subscribe(isOnline => {
      onlineManager.setOnline(isOnline);
      if (isOnline) {
        store.requestSync();
      }
    });
    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => {
        focusManager.setFocused(appState === 'active');
        if (appState === 'active') {
          store.requestSync();
        }
      },
    );
    const pollTimer = setInterval(() => {
      if (focusManager.isFocused()) {
        store.requestSync();
      }
    }, POLL_INTERVAL_MS);

    return () => {
      unsubscribeConnectivity();
      appStateSubscription.remove();
      clearInterval(pollTimer);
    };
  }, [connectivity, store]);
};
