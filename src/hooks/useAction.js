import { useRef, useState } from 'react';

import { getErrorMessage } from '../i18n/errorMessages';
import { useToast } from './useToast';

/**
 * Returns `[runAction, isRunning]`. A call is ignored while `action` runs.
 * A rejection goes to `onError`, or to an error toast by default.
 */
export function useAction(action, onError) {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State updates after a render, which is too late for a double tap.
  const isRunningRef = useRef(false);
  const showErrorToast = error =>
    showToast(getErrorMessage(error), { isError: true });

  async function runAction(...parameters) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      // API and adapter failures have a `code`. Any other Error is a fault in the app.
      if (error instanceof Error && !error.code) {
        // eslint-disable-next-line no-console
        console.error(error);
      }
      (onError ?? showErrorToast)(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
