import { isRetryableError, logError, serializeError } from '../store/errors.js';
import {
  selectIsAppActive,
  selectServerTime,
} from '../store/selectors/device.js';
import { selectToast } from '../store/selectors/toast.js';
import { setToast } from '../store/slices/toast.js';

const getCurrentToast = (dispatch, getState, { clock }) =>
  selectToast(getState(), selectServerTime(getState(), clock.now()));

/**
 * Shows a confirmation, in the foreground only; `message` is a FormatJS
 * descriptor. The failure of an operation that the save flushed stays with it.
 */
export const showToast = (message, values) => (dispatch, getState) => {
  if (selectIsAppActive(getState())) {
    const { results, isError } = dispatch(getCurrentToast) ?? {};
    dispatch(setToast({ message, values, ...(isError && { results }) }));
  }
};

const setErrorToast = (error, fields) => dispatch => {
  dispatch(logError(error, 'command'));
  dispatch(setToast({ error: serializeError(error), ...fields }));
};

/** Shows `error`, with a Retry button for `onRetry` where that can help. */
export const showErrorToast = (error, onRetry) =>
  setErrorToast(error, isRetryableError(error) && { onRetry });

/** Reports the `error` of an action whose screen the user has already left. */
export const showLateErrorToast = error =>
  setErrorToast(error, { isFromPreviousScreen: true });

export const dismissToast = () => setToast(null);

/** Keeps a toast with a confirmation, since a save can close its screen. */
export const dismissErrorToast = () => dispatch => {
  const toast = dispatch(getCurrentToast);
  if (toast?.isError && !toast.message) {
    dispatch(dismissToast());
  }
};

/** Dismisses the toast only if its Retry button calls `onRetry`. */
export const dismissRetryToast = onRetry => (dispatch, getState) => {
  if (onRetry && getState().toast?.onRetry === onRetry) {
    dispatch(dismissToast());
  }
};
