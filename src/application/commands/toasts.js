import { isRetryableError, logError, serializeError } from '../store/errors.js';
import { selectIsAppActive } from '../store/selectors/device.js';
import {
  dismissErrorToast,
  dismissToast,
  pinFailedResults,
  setToast,
} from '../store/slices/toast.js';

export { dismissErrorToast, dismissToast };

/** Shows a confirmation, in the foreground only; `message` is a FormatJS descriptor. */
export const showToast = (message, values) => (dispatch, getState) => {
  if (selectIsAppActive(getState())) {
    dispatch(pinFailedResults());
    dispatch(setToast({ confirmation: { message, values } }));
  }
};

const setErrorToast = (error, fields) => dispatch => {
  dispatch(logError(error, 'command'));
  dispatch(setToast({ error: { ...serializeError(error), ...fields } }));
};

/** Shows `error`, with a Retry button for `onRetry` where that can help. */
export const showErrorToast = (error, onRetry) =>
  setErrorToast(error, isRetryableError(error) && { onRetry });

/** Reports the `error` of an action whose screen the user has already left. */
export const showLateErrorToast = error =>
  setErrorToast(error, { isFromPreviousScreen: true });

/** Dismisses the error only if its Retry button calls `onRetry`. */
export const dismissRetryToast = onRetry => (dispatch, getState) => {
  if (onRetry && getState().toast.error?.onRetry === onRetry) {
    dispatch(dismissErrorToast());
  }
};
