import { request } from 'undici';

const MAX_MESSAGE_ID_LENGTH = 128;
const PLACEHOLDER = /\{(to|toDigits|text|receiptUrl)\}/g;
// GSM-7 has every printable ASCII character but the backtick.
const GSM_7_TEXT = /^[\n\x20-\x5f\x61-\x7e]*$/;
// A proxy answers these without knowing what the gateway behind it did.
const UNKNOWN_OUTCOME_STATUSES = [502, 504];
const CONNECT_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'UND_ERR_CONNECT_TIMEOUT',
];
const TIMEOUT_ERROR = new DOMException(
  'The SMS gateway did not respond',
  'TimeoutError',
);

// One pass, so a placeholder inside a user's text stays text.
const fillTemplate = (template, values, escape = String) =>
  template.replace(PLACEHOLDER, (_, name) => escape(values[name]));

const BODY_FORMATS = {
  json: {
    contentType: 'application/json',
    encodeBody: (template, values) =>
      JSON.stringify(template, (_, value) =>
        typeof value === 'string' ? fillTemplate(value, values) : value,
      ),
  },
  form: {
    contentType: 'application/x-www-form-urlencoded',
    encodeBody: (template, values) =>
      new URLSearchParams(
        Object.entries(template).map(([name, value]) => [
          name,
          fillTemplate(String(value), values),
        ]),
      ).toString(),
  },
};

const appendQuery = (url, query) =>
  query ? `${url}${url.includes('?') ? '&' : '?'}${query}` : url;

const getFieldValue = (object, path) =>
  path.split('.').reduce((value, key) => value?.[key], object);

const buildRequest = (gateway, { to, text, receiptUrl }) => {
  const values = {
    to,
    toDigits: to.slice(1),
    text,
    receiptUrl: appendQuery(receiptUrl, gateway.receiptQuery),
  };
  const url = appendQuery(
    fillTemplate(gateway.url, values, encodeURIComponent),
    GSM_7_TEXT.test(text) ? '' : gateway.unicodeQuery,
  );
  if (!gateway.body) {
    return { url, method: 'GET', headers: gateway.headers };
  }
  const { contentType, encodeBody } = BODY_FORMATS[gateway.bodyFormat];
  return {
    url,
    method: 'POST',
    headers: { 'content-type': contentType, ...gateway.headers },
    body: encodeBody(gateway.body, values),
  };
};

const readMessageId = async (body, messageIdField) => {
  if (!messageIdField) {
    await body.dump();
    return null;
  }
  const messageId = getFieldValue(await body.json(), messageIdField);
  return messageId?.toString().slice(0, MAX_MESSAGE_ID_LENGTH) ?? null;
};

/** The SmsSender for an HTTP gateway; `gateway` is config.smsGateway. */
export const createHttpSmsSender = gateway => ({
  /** Resolves to {outcome, messageId, reason}; outcome is sent, rejected or unknown. */
  send: async message => {
    // AbortSignal.timeout() would hold each finished send's timer until it fires.
    const controller = new AbortController();
    const timer = setTimeout(
      () => controller.abort(TIMEOUT_ERROR),
      gateway.timeoutMs,
    );
    try {
      const { url, ...options } = buildRequest(gateway, message);
      const { statusCode, body } = await request(url, {
        // A GET sends an SMS here, so it must never be repeated silently.
        idempotent: false,
        signal: controller.signal,
        ...options,
      });
      // The status alone decides the outcome, whatever the body holds.
      const messageId = await readMessageId(body, gateway.messageIdField).catch(
        () => null,
      );
      if (statusCode >= 200 && statusCode < 300) {
        return { outcome: 'sent', messageId };
      }
      return {
        outcome: UNKNOWN_OUTCOME_STATUSES.includes(statusCode)
          ? 'unknown'
          : 'rejected',
        reason: `HTTP ${statusCode}`,
      };
    } catch ({ code, name }) {
      return {
        outcome: CONNECT_ERROR_CODES.includes(code) ? 'rejected' : 'unknown',
        reason: `${name} ${code}`,
      };
    } finally {
      clearTimeout(timer);
    }
  },

  /** Returns delivered, failed, or null for an intermediate status. */
  parseReceipt: fields => {
    const value = getFieldValue(fields, gateway.receiptStatusField);
    const status =
      typeof value === 'object' ? null : String(value).toLowerCase();
    if (gateway.deliveredStatuses.includes(status)) {
      return 'delivered';
    }
    return gateway.failedStatuses.includes(status) ? 'failed' : null;
  },
});
