import { DomainError, SECOND_MS } from '@stillwell/domain';

import { isPoolQueueFullError } from '../db/errors.js';

// Every other DomainError is a 400.
const STATUSES_BY_CODE = {
  unauthorized: 401,
  forbidden: 403,
  notFound: 404,
  checkInRequired: 409,
  consentRequired: 409,
  consentVersionMismatch: 409,
  contactBlocked: 409,
  contactDuplicate: 409,
  contactLimitReached: 409,
  noContacts: 409,
  notMonitoring: 409,
  phoneInUse: 409,
  phoneIsContact: 409,
  senderNameRequired: 409,
  snoozeNotAllowed: 409,
  rateLimited: 429,
  overloaded: 503,
  smsUnavailable: 503,
  unhealthy: 503,
};

const OVERLOADED_ERROR = new DomainError(
  'overloaded',
  'Too many requests are waiting for a database connection',
  { retryAfterMs: 5 * SECOND_MS },
);

const prepareDomainErrorReply = (reply, error) => {
  const { code, message, field, retryAfterMs } = error;
  if (retryAfterMs) {
    reply.header('retry-after', Math.ceil(retryAfterMs / SECOND_MS));
  }
  reply.code(STATUSES_BY_CODE[code] ?? 400);
  return { code, message, field };
};

const getInvalidField = ({ instancePath, params }) =>
  params.missingProperty ??
  params.additionalProperty ??
  instancePath.split('/')[1];

/** Sets the status and headers of `reply` for `error`, and returns the JSON body. */
export const prepareErrorReply = (error, request, reply) => {
  if (error instanceof DomainError) {
    return prepareDomainErrorReply(reply, error);
  }
  if (isPoolQueueFullError(error)) {
    return prepareDomainErrorReply(reply, OVERLOADED_ERROR);
  }
  if (error.statusCode < 500) {
    reply.code(error.statusCode);
    return {
      code: error.statusCode === 413 ? 'bodyTooLarge' : 'requestInvalid',
      message: error.message,
      field: error.validation && getInvalidField(error.validation[0]),
    };
  }
  request.log.error(
    { err: error, route: request.routeOptions.url },
    'Request failed',
  );
  reply.code(500);
  return { code: 'internalError', message: 'Internal server error' };
};

export const handleError = (error, request, reply) =>
  reply.send(prepareErrorReply(error, request, reply));
