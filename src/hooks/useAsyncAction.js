import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';

import { useCommands } from './useCommands.js';

/**
 * Returns {run, isRunning} for `action`. A call during a run is ignored, so a
 * double tap submits once. An error shows a toast, with Retry where it can help.
 */
export const useAsyncAction = action => {
  const { dismissRetryToast, showErrorToast, showLateErrorToast } =
    useCommands();
  const navigation = useContext(NavigationContext);
  const [isRunning, setIsRunning] = useState(false);
  const actionState = useRef({
    action,
    isRunning: false,
    onRetry: null,
  }).current;

  useEffect(() => {
    actionState.action = action;
  });
  // Retry must not remain after the unmounting of the control that it acts on.
  useEffect(
    () => () => dismissRetryToast(actionState.onRetry),
    [actionState, dismissRetryToast],
  );

  const runAction = async (...parameters) => {
    if (actionState.isRunning) {
      return;
    }
    dismissRetryToast(actionState.onRetry);
    const onRetry = () => runAction(...parameters);
    Object.assign(actionState, { isRunning: true, onRetry });
    setIsRunning(true);
    try {
      await actionState.action(...parameters);
    } catch (error) {
      if (navigation && !navigation.isFocused()) {
        showLateErrorToast(error);
      } else {
        showErrorToast(error, onRetry);
      }
    }
    actionState.isRunning = false;
    setIsRunning(false);
  };
  return { run: runAction, isRunning };
};
