import { validateHeaderName, validateHeaderValue } from 'node:http';

import {
  createCountSchema,
  parseHttpUrl,
  parseList,
  TEXT,
} from './variableTypes.js';

export const SMS_GATEWAY_VARIABLES = {
  SMS_GATEWAY_URL: TEXT,
  SMS_GATEWAY_HEADERS: TEXT,
  SMS_GATEWAY_BODY: TEXT,
  SMS_GATEWAY_BODY_FORMAT: { enum: ['json', 'form'], default: 'json' },
  SMS_GATEWAY_UNICODE_QUERY: TEXT,
  SMS_GATEWAY_MESSAGE_ID_FIELD: TEXT,
  SMS_GATEWAY_TIMEOUT_MS: createCountSchema(10_000),
  SMS_GATEWAY_CONCURRENCY: createCountSchema(64),
  SMS_GATEWAY_RECEIPT_QUERY: TEXT,
  SMS_GATEWAY_RECEIPT_STATUS_FIELD: { ...TEXT, default: 'status' },
  SMS_GATEWAY_RECEIPT_DELIVERED: { ...TEXT, default: 'delivered' },
  SMS_GATEWAY_RECEIPT_FAILED: {
    ...TEXT,
    default: 'failed,undelivered,rejected,expired',
  },
};

export const REQUIRED_SMS_GATEWAY_VARIABLES = ['SMS_GATEWAY_URL'];

const parseJsonObject = text => {
  if (!text.trimStart().startsWith('{')) {
    throw new Error('expected a JSON object');
  }
  return JSON.parse(text);
};

// Unlike Headers, these checks leave the value out of their error message.
const parseHeaders = text =>
  Object.fromEntries(
    Object.entries(parseJsonObject(text)).map(([name, value]) => {
      validateHeaderName(name);
      validateHeaderValue(name, value);
      return [name.toLowerCase(), String(value)];
    }),
  );

export const readSmsGateway = read => {
  const templates = `${read('SMS_GATEWAY_URL')} ${read('SMS_GATEWAY_BODY')}`;
  if (!/\{to(Digits)?\}/.test(templates) || !templates.includes('{text}')) {
    throw new Error(
      'env/SMS_GATEWAY_URL or env/SMS_GATEWAY_BODY must contain {to} and {text}',
    );
  }
  return {
    url: read('SMS_GATEWAY_URL', parseHttpUrl),
    headers: read('SMS_GATEWAY_HEADERS', parseHeaders),
    body: read('SMS_GATEWAY_BODY', parseJsonObject),
    bodyFormat: read('SMS_GATEWAY_BODY_FORMAT'),
    unicodeQuery: read('SMS_GATEWAY_UNICODE_QUERY'),
    messageIdField: read('SMS_GATEWAY_MESSAGE_ID_FIELD'),
    timeoutMs: read('SMS_GATEWAY_TIMEOUT_MS'),
    concurrency: read('SMS_GATEWAY_CONCURRENCY'),
    receiptQuery: read('SMS_GATEWAY_RECEIPT_QUERY'),
    receiptStatusField: read('SMS_GATEWAY_RECEIPT_STATUS_FIELD'),
    deliveredStatuses: read('SMS_GATEWAY_RECEIPT_DELIVERED', parseList),
    failedStatuses: read('SMS_GATEWAY_RECEIPT_FAILED', parseList),
  };
};
