import { useEffect, useId } from 'react';
import { Platform } from 'react-native';
import { useIsScreenFocused } from '../layout/useIsScreenFocused.js';
import { useOverlayStore } from './overlayStore.js';

/** iOS ignores a request to present a view controller while another is being dismissed. */
export const SHEET_DISMISSAL_MS = 120;

let lastDismissalTime = -Infinity;

const addSheet = sheetId =>
  useOverlayStore.setState(({ sheetIds }) => ({
    sheetIds: [...sheetIds, sheetId],
  }));

const removeSheet = sheetId => {
  lastDismissalTime = Date.now();
  useOverlayStore.setState(({ sheetIds }) => ({
    sheetIds: sheetIds.filter(id => id !== sheetId),
  }));
};

/** Registers the calling sheet, after any sheet that has just closed is dismissed. */
export const useSheetPresentation = () => {
  const sheetId = useId();
  const isPresented = useOverlayStore(state =>
    state.sheetIds.includes(sheetId),
  );
  const isScreenFocused = useIsScreenFocused();
  // Android dismisses the Modal of a covered screen without an event, which
  // would hide every later toast and confirmation.
  const canPresent = isScreenFocused || Platform.OS !== 'android';

  useEffect(() => {
    if (!canPresent) {
      return undefined;
    }
    let timeoutId;
    if (Date.now() - lastDismissalTime < SHEET_DISMISSAL_MS) {
      timeoutId = setTimeout(() => addSheet(sheetId), SHEET_DISMISSAL_MS);
    } else {
      addSheet(sheetId);
    }
    return () => {
      clearTimeout(timeoutId);
      removeSheet(sheetId);
    };
  }, [sheetId, canPresent]);

  return { sheetId, isPresented };
};
