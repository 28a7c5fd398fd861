import { useEffect, useRef, useState } from 'react';

import { describeError, isRetryable } from '../i18n/messages/errors/index.js';
import { useCommands } from './useCommands.js';

/**
 * Returns {run, isRunning} for `action`. A call during a run is ignored, so a
 * double tap submits once. An error shows a toast, with Retry where it can help.
 */
export const useAsyncAction = action => {
  const { setToast } = useCommands();
  const [isRunning, setIsRunning] = useState(false);
  const latest = useRef({ action, isRunning: false, hasFailed: false }).current;

  useEffect(() => {
    latest.action = action;
  });
  // Retry must not outlive the screen that it would act on.
  useEffect(() => () => latest.hasFailed && setToast(null), [latest, setToast]);

  const run = async (...parameters) => {
    if (latest.isRunning) {
      return;
    }
    if (latest.hasFailed) {
      setToast(null);
    }
    Object.assign(latest, { isRunning: true, hasFailed: false });
    setIsRunning(true);
    try {
      await latest.action(...parameters);
    } catch (error) {
      latest.hasFailed = isRetryable(error);
      setToast({
        message: describeError(error),
        isError: true,
        onRetry: latest.hasFailed ? () => run(...parameters) : undefined,
      });
    }
    latest.isRunning = false;
    setIsRunning(false);
  };
  return { run, isRunning };
};
