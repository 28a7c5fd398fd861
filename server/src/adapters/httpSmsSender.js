import { SECOND_MS } from '@stillwell/domain';
import { request } from 'undici';

import { buildGatewayRequest } from './smsGatewayRequest.js';

const MAX_FIELD_LENGTH = 128;
const THROTTLING_STATUS = 429;
const INVALID_NUMBER_STATUSES = [400, 404, 412, 422];
// A proxy returns these without knowing what the gateway behind it did.
const UNKNOWN_OUTCOME_STATUSES = [502, 504];
const CONNECT_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'UND_ERR_CONNECT_TIMEOUT',
];
// A certificate is verified before the request is written.
const CERTIFICATE_ERROR_CODE = /CERT|^UNABLE_TO_VERIFY_/;
const TIMEOUT_ERROR = new DOMException(
  'The SMS gateway did not respond',
  'TimeoutError',
);

/** Returns the scalar at the dotted `path` of `object` as a string, or null. */
const readField = (object, path) => {
  const value = path?.split('.').reduce((parent, key) => parent?.[key], object);
  return value === undefined || typeof value === 'object'
    ? null
    : String(value).slice(0, MAX_FIELD_LENGTH);
};

const readMessageId = (text, messageIdField) => {
  try {
    return messageIdField ? readField(JSON.parse(text), messageIdField) : null;
  } catch {
    // The success pattern has matched, so the SMS is sent even without an id.
    return null;
  }
};

const isSuccessStatus = statusCode => statusCode >= 200 && statusCode < 300;

const createRejection = (rejectionCause, reason) => ({
  outcome: 'rejected',
  rejectionCause,
  reason,
});

const classifyResponse = (gateway, { statusCode, headers }, text) => {
  if (isSuccessStatus(statusCode) && gateway.successPattern.test(text)) {
    return {
      outcome: 'sent',
      messageId: readMessageId(text, gateway.messageIdField),
    };
  }
  const reason = isSuccessStatus(statusCode)
    ? `HTTP ${statusCode} without a match for SMS_GATEWAY_SUCCESS_PATTERN`
    : `HTTP ${statusCode}`;
  if (statusCode === THROTTLING_STATUS || gateway.throttlePattern?.test(text)) {
    return {
      ...createRejection('throttling', reason),
      retryAfterMs: Math.ceil(Number(headers['retry-after']) * SECOND_MS) || 0,
    };
  }
  if (UNKNOWN_OUTCOME_STATUSES.includes(statusCode)) {
    return { outcome: 'unknown', reason };
  }
  if (isSuccessStatus(statusCode)) {
    return createRejection('unclassified', reason);
  }
  const isNumberInvalid = INVALID_NUMBER_STATUSES.includes(statusCode);
  return createRejection(isNumberInvalid ? 'number' : 'gateway', reason);
};

const classifyError = ({ code, name }) => {
  const reason = `${name} ${code}`;
  return CONNECT_ERROR_CODES.includes(code) || CERTIFICATE_ERROR_CODE.test(code)
    ? createRejection('gateway', reason)
    : { outcome: 'unknown', reason };
};

const mapReceiptStatus = (gateway, gatewayStatus) => {
  if (gateway.deliveredStatuses.includes(gatewayStatus)) {
    return 'delivered';
  }
  return gateway.failedStatuses.includes(gatewayStatus) ? 'failed' : null;
};

/** The SmsSender for an HTTP gateway; `gateway` is config.smsGateway. */
export const createHttpSmsSender = gateway => ({
  /**
   * Resolves to a result whose `outcome` is one of:
   * - sent, with `messageId`;
   * - rejected, with `reason` and a `rejectionCause` of number, gateway,
   *   unclassified or throttling, the last with `retryAfterMs`;
   * - unknown, with `reason`.
   */
  send: async message => {
    // AbortSignal.timeout() would hold each finished send's timer until it fires.
    const controller = new AbortController();
    const timer = setTimeout(
      () => controller.abort(TIMEOUT_ERROR),
      gateway.timeoutMs,
    );
    try {
      const { url, ...options } = buildGatewayRequest(gateway, message);
      const response = await request(url, {
        // A GET sends an SMS here, so it must never be repeated silently.
        idempotent: false,
        signal: controller.signal,
        ...options,
      });
      return classifyResponse(gateway, response, await response.body.text());
    } catch (error) {
      return classifyError(error);
    } finally {
      clearTimeout(timer);
    }
  },

  /**
   * Returns {status, gatewayStatus, messageId}. `status` is delivered, failed or
   * null, and each of the others is null where `fields` lacks it.
   */
  parseReceipt: fields => {
    const gatewayStatus =
      readField(fields, gateway.receiptStatusField)?.toLowerCase() ?? null;
    return {
      status: mapReceiptStatus(gateway, gatewayStatus),
      gatewayStatus,
      messageId: readField(fields, gateway.receiptIdField),
    };
  },
});
