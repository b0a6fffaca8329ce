import { useRef, useState } from 'react';
import { translateError } from '../../i18n/i18n.js';
import { showToast } from '../feedback/overlayStore.js';
import { useErrorReporter } from '../feedback/useErrorReporter.js';

/**
 * Wraps `action`. While a promise that it returned is pending, further calls
 * are ignored; a rejection is shown as a toast.
 */
export const useAsyncAction = action => {
  const reportUnexpectedError = useErrorReporter();
  const [isPending, setIsPending] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  const updatePending = value => {
    if (isPendingRef.current !== value) {
      isPendingRef.current = value;
      setIsPending(value);
    }
  };

  const runAction = async (...actionArguments) => {
    if (isPendingRef.current) {
      return;
    }
    try {
      const result = action?.(...actionArguments);
      if (typeof result?.then === 'function') {
        updatePending(true);
        await result;
      }
    } catch (error) {
      reportUnexpectedError(error);
      showToast(translateError(error));
    } finally {
      updatePending(false);
    }
  };

  return { isPending, runAction };
};
