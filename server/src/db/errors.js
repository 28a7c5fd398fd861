const READ_ONLY_CODES = [
  'ER_OPTION_PREVENTS_STATEMENT',
  'ER_CANT_EXECUTE_IN_READ_ONLY_TRANSACTION',
  'ER_READ_ONLY_MODE',
];

// Drizzle wraps the driver's error for a query, but not for BEGIN or COMMIT.
const getDriverError = error => error.cause ?? error;

export const hasErrorCode = (error, ...codes) =>
  codes.includes(getDriverError(error).code);

export const isReadOnlyError = error => hasErrorCode(error, ...READ_ONLY_CODES);

export const isPoolQueueFullError = error =>
  hasErrorCode(error, 'POOL_ENQUEUELIMIT');

/** Returns true if `error` would occur for any row: no connection, no write access or no space. */
export const isDatabaseUnavailableError = error =>
  Boolean(getDriverError(error).fatal) ||
  isReadOnlyError(error) ||
  hasErrorCode(error, 'ER_RECORD_FILE_FULL');
