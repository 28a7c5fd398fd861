import pino from 'pino';

// A query error's message quotes its parameters, which include phone numbers
// and message text. The message of a fatal (connection) error holds none.
const formatQueryError = ({ code, fatal, message }) =>
  `Database error ${code}${fatal ? `: ${message}` : ''}`;

export const isQueryError = error => 'query' in error || 'sql' in error;

/** Returns the parts of `error` that are safe to log. */
export const serializeError = error => ({
  type: error.name,
  message: isQueryError(error)
    ? formatQueryError(error.cause ?? error)
    : error.message || error.code,
  frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
});

export const createLogger = ({ logLevel }, destination) =>
  pino({ level: logLevel, serializers: { err: serializeError } }, destination);
