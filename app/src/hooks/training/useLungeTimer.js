import { useAccountStore } from '../account/useAccount.js';
import { useForegroundStore } from '../useForegroundUpdates.js';

export const useLungeTimer = () => useAccountStore().lungeTimer;

/** Selects from the state in store/lunge/lungeTimer.js, which changes once a second while running. */
export const useLungeState = selector =>
  useForegroundStore(useLungeTimer().state, selector);
