import { isRetryableError, logError, serializeError } from '../store/errors.js';
import { setToast } from '../store/slices/toast.js';

/** Shows a confirmation; `message` is a FormatJS descriptor. */
export const showToast = (message, values) => setToast({ message, values });

/** Shows `error`, with a Retry button for `onRetry` where that can help. */
export const showErrorToast = (error, onRetry) => dispatch => {
  dispatch(logError(error, 'command'));
  dispatch(
    setToast({
      error: serializeError(error),
      onRetry: isRetryableError(error) ? onRetry : undefined,
    }),
  );
};

export const dismissToast = () => setToast(null);
