import pino from 'pino';

/**
 * Returns the parts of `error` that are safe to print. A query error's message
 * quotes its parameters, which include phone numbers and message text.
 */
export const describeError = error => {
  const cause = error.cause ?? error;
  const isQueryError = 'query' in error || 'sql' in error;
  return {
    type: error.name,
    message: isQueryError
      ? `Database error ${cause.code}`
      : error.message || error.code,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
  };
};

export const createLogger = ({ logLevel }, destination) =>
  pino({ level: logLevel, serializers: { err: describeError } }, destination);
