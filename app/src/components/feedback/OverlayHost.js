import { ConfirmDialog } from './ConfirmDialog.js';
import { useOverlayStore } from './overlayStore.js';
import { Toast } from './Toast.js';

/**
 * Draws the toast and the confirmation. The app mounts one host and each Sheet
 * mounts its own, because nothing outside a Modal can draw above it. Only the
 * topmost host renders.
 */
export const OverlayHost = ({ sheetId }) => {
  const { toast, confirmation, sheetIds } = useOverlayStore();
  if (sheetIds.at(-1) !== sheetId) {
    return null;
  }
  return (
    <>
      {confirmation && <ConfirmDialog {...confirmation} />}
      {toast && <Toast toast={toast} />}
    </>
  );
};
