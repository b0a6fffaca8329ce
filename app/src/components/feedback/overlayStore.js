import { AccessibilityInfo, Keyboard } from 'react-native';
import { create } from 'zustand';

const MIN_TOAST_DURATION_MS = 3500;
const TOAST_MS_PER_CHARACTER = 70;

export const useOverlayStore = create(() => ({
  toast: null,
  confirmation: null,
  /** Presented sheets, bottom to top. */
  sheetIds: [],
}));

export const showToast = message => {
  const durationMs = Math.max(
    MIN_TOAST_DURATION_MS,
    message.length * TOAST_MS_PER_CHARACTER,
  );
  useOverlayStore.setState({ toast: { message, durationMs } });
  AccessibilityInfo.announceForAccessibility(message);
};

export const hideToast = () => useOverlayStore.setState({ toast: null });

export const resolveConfirmation = isConfirmed => {
  const { confirmation } = useOverlayStore.getState();
  useOverlayStore.setState({ confirmation: null });
  confirmation?.resolve(isConfirmed);
};

/** Resolves to true if the user confirms. A confirmation that is still open resolves to false. */
export const confirmAction = options => {
  resolveConfirmation(false);
  Keyboard.dismiss();
  return new Promise(resolve =>
    useOverlayStore.setState({ confirmation: { ...options, resolve } }),
  );
};
