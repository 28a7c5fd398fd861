import { useEffect, useRef, useState } from 'react';

import { isRetryableError } from '../application/store/errors.js';
import { useCommands } from './useCommands.js';

/**
 * Returns {run, isRunning} for `action`. A call during a run is ignored, so a
 * double tap submits once. An error shows a toast, with Retry where it can help.
 */
export const useAsyncAction = action => {
  const { dismissToast, showErrorToast } = useCommands();
  const [isRunning, setIsRunning] = useState(false);
  const actionState = useRef({
    action,
    isRunning: false,
    canRetry: false,
  }).current;

  useEffect(() => {
    actionState.action = action;
  });
  // Retry must not remain after the unmounting of the screen that it acts on.
  useEffect(
    () => () => actionState.canRetry && dismissToast(),
    [actionState, dismissToast],
  );

  const runAction = async (...parameters) => {
    if (actionState.isRunning) {
      return;
    }
    if (actionState.canRetry) {
      dismissToast();
    }
    Object.assign(actionState, { isRunning: true, canRetry: false });
    setIsRunning(true);
    try {
      await actionState.action(...parameters);
    } catch (error) {
      actionState.canRetry = isRetryableError(error);
      showErrorToast(error, () => runAction(...parameters));
    }
    actionState.isRunning = false;
    setIsRunning(false);
  };
  return { run: runAction, isRunning };
};
