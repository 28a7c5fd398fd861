import { DomainError } from '@stillwell/domain';

/** True if the API answered with a 4xx status, so the request had no effect. */
const isRejection = ({ status, code }) =>
  status >= 400 && status < 500 && code !== 'unreachable';

/** True if the API would reject the same request again, whenever it is sent. */
export const isFinalRejection = error =>
  isRejection(error) && [400, 409].includes(error.status);

/** True if repeating the same action at once can succeed. */
export const isRetryableError = error =>
  !isRejection(error) && !(error instanceof DomainError);

/** Returns an error of the app's own that, unlike a DomainError, is transient. */
export const createTransientError = (code, message, cause) =>
  Object.assign(new Error(message), { code, cause });

/** An error without a `code` is a programming error or a native fault. */
export const serializeError = ({
  code = 'unexpected',
  field,
  retryAfterMs,
}) => ({ code, field, retryAfterMs });

/** Logs `error`, unless it is a connection failure or an ordinary rejection. */
export const logError =
  (error, context) =>
  (dispatch, getState, { logger }) => {
    const isExpected =
      ['unreachable', 'unconfirmed'].includes(error.code) ||
      (!isRetryableError(error) && error.code !== 'requestInvalid');
    if (!isExpected) {
      logger.logError(error, context);
    }
  };

/** Runs `thunk`, whose failure is logged and must not stop the caller. */
export const runOptionalStep = (context, thunk) => async dispatch => {
  try {
    return await dispatch(thunk);
  } catch (error) {
    dispatch(logError(error, context));
  }
};
