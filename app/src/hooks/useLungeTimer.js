import { useStore as useZustandStore } from 'zustand';
import { useAccountStore } from './useAccount.js';

export const useLungeTimer = () => useAccountStore().lungeTimer;

/** Selects from the state in store/lunge/lungeTimer.js, which changes once a second while running. */
export const useLungeState = selector =>
  useZustandStore(useLungeTimer().state, selector);
