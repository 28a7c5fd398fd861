import { DomainError, SECOND_MS } from '@stillwell/domain';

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
  senderNameRequired: 409,
  snoozeNotAllowed: 409,
  rateLimited: 429,
  smsUnavailable: 503,
  unhealthy: 503,
};

const getInvalidField = ({ instancePath, params }) =>
  params.missingProperty ??
  params.additionalProperty ??
  instancePath.split('/')[1];

export const handleError = (error, request, reply) => {
  const { message } = error;
  if (error instanceof DomainError) {
    const { code, field, retryAfterMs } = error;
    if (retryAfterMs) {
      reply.header('retry-after', Math.ceil(retryAfterMs / SECOND_MS));
    }
    return reply
      .code(STATUSES_BY_CODE[code] ?? 400)
      .send({ code, message, field });
  }
  if (error.statusCode < 500) {
    return reply.code(error.statusCode).send({
      code: error.statusCode === 413 ? 'bodyTooLarge' : 'requestInvalid',
      message,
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
