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

export const getErrorStatus = ({ code }) => STATUSES_BY_CODE[code] ?? 400;

const sendDomainError = (reply, error) => {
  const { code, message, field, retryAfterMs } = error;
  if (retryAfterMs) {
    reply.header('retry-after', Math.ceil(retryAfterMs / SECOND_MS));
  }
  return reply.code(getErrorStatus(error)).send({ code, message, field });
};

const getInvalidField = ({ instancePath, params }) =>
  params.missingProperty ??
  params.additionalProperty ??
  instancePath.split('/')[1];

export const handleError = (error, request, reply) => {
  if (error instanceof DomainError) {
    return sendDomainError(reply, error);
  }
  if (isPoolQueueFullError(error)) {
    return sendDomainError(reply, OVERLOADED_ERROR);
  }
  if (error.statusCode < 500) {
    return reply.code(error.statusCode).send({
      code: error.statusCode === 413 ? 'bodyTooLarge' : 'requestInvalid',
      message: error.message,
      field: error.validation && getInvalidField(error.validation[0]),
    });
  }
  request.log.error(
    { err: error, route: request.routeOptions.url },
    'Request failed',
  );
  return reply
    .code(500)
    .send({ code: 'internalError', message: 'Internal server error' });
};
