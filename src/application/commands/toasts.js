import { isRetryableError, logError, serializeError } from '../store/errors.js';
import { selectServerTime } from '../store/selectors/device.js';
import { selectToast } from '../store/selectors/toast.js';
import { setToast } from '../store/slices/toast.js';

/** Shows a confirmation; `message` is a FormatJS descriptor. */
export const showToast = (message, values) => setToast({ message, values });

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

export const dismissErrorToast =
  () =>
  (dispatch, getState, { clock }) => {
    const state = getState();
    if (selectToast(state, selectServerTime(state, clock.now()))?.isError) {
      dispatch(dismissToast());
    }
  };

/** Dismisses the toast only if its Retry button calls `onRetry`. */
export const dismissRetryToast = onRetry => (dispatch, getState) => {
  if (onRetry && getState().toast?.onRetry === onRetry) {
    dispatch(dismissToast());
  }
};
