import { validateHeaderName, validateHeaderValue } from 'node:http';

import { CALLING_CODES_BY_COUNTRY } from '@stillwell/domain';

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
  SMS_GATEWAY_SUCCESS_PATTERN: TEXT,
  SMS_GATEWAY_THROTTLE_PATTERN: TEXT,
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
  SMS_GATEWAY_RECEIPT_RESPONSE: TEXT,
  SMS_GATEWAY_RECEIPT_SECRET: { ...TEXT, pattern: '^[A-Za-z0-9_-]{32,64}$' },
  SMS_GATEWAY_RECEIPT_ID_FIELD: TEXT,
};

export const REQUIRED_SMS_GATEWAY_VARIABLES = [
  'SMS_GATEWAY_URL',
  'SMS_GATEWAY_SUCCESS_PATTERN',
];

const ACCOUNT_RECEIPT_VARIABLES = [
  'SMS_GATEWAY_RECEIPT_SECRET',
  'SMS_GATEWAY_RECEIPT_ID_FIELD',
];

const RECIPIENT_PLACEHOLDER = /\{to(?:Digits|National:(?<country>\w+))?\}/;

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

const parsePattern = text => {
  try {
    return new RegExp(text);
  } catch {
    throw new Error('expected a regular expression');
  }
};

const assertPlaceholdersValid = read => {
  const subject = 'env/SMS_GATEWAY_URL or env/SMS_GATEWAY_BODY';
  const templates = `${read('SMS_GATEWAY_URL')} ${read('SMS_GATEWAY_BODY')}`;
  const recipient = templates.match(RECIPIENT_PLACEHOLDER);
  if (!recipient || !/\{text(Hex)?\}/.test(templates)) {
    throw new Error(
      `${subject} must contain {to}, {toDigits} or {toNational:COUNTRY}, and {text} or {textHex}`,
    );
  }
  const { country } = recipient.groups;
  if (country && !Object.hasOwn(CALLING_CODES_BY_COUNTRY, country)) {
    throw new Error(
      `${subject} names ${country}; expected an ISO 3166-1 code such as KR`,
    );
  }
};

const assertAccountReceiptsComplete = read => {
  const setName = ACCOUNT_RECEIPT_VARIABLES.find(name => read(name));
  const missingName = [
    ...ACCOUNT_RECEIPT_VARIABLES,
    'SMS_GATEWAY_MESSAGE_ID_FIELD',
  ].find(name => !read(name));
  if (setName && missingName) {
    throw new Error(
      `env/${missingName} is required when env/${setName} is set`,
    );
  }
};

export const readSmsGateway = read => {
  assertPlaceholdersValid(read);
  assertAccountReceiptsComplete(read);
  return {
    url: read('SMS_GATEWAY_URL', parseHttpUrl),
    headers: read('SMS_GATEWAY_HEADERS', parseHeaders),
    body: read('SMS_GATEWAY_BODY', parseJsonObject),
    bodyFormat: read('SMS_GATEWAY_BODY_FORMAT'),
    unicodeQuery: read('SMS_GATEWAY_UNICODE_QUERY'),
    successPattern: read('SMS_GATEWAY_SUCCESS_PATTERN', parsePattern),
    throttlePattern: read('SMS_GATEWAY_THROTTLE_PATTERN', parsePattern),
    messageIdField: read('SMS_GATEWAY_MESSAGE_ID_FIELD'),
    timeoutMs: read('SMS_GATEWAY_TIMEOUT_MS'),
    concurrency: read('SMS_GATEWAY_CONCURRENCY'),
    receiptQuery: read('SMS_GATEWAY_RECEIPT_QUERY'),
    receiptStatusField: read('SMS_GATEWAY_RECEIPT_STATUS_FIELD'),
    deliveredStatuses: read('SMS_GATEWAY_RECEIPT_DELIVERED', parseList),
    failedStatuses: read('SMS_GATEWAY_RECEIPT_FAILED', parseList),
    receiptResponse: read('SMS_GATEWAY_RECEIPT_RESPONSE'),
    receiptSecret: read('SMS_GATEWAY_RECEIPT_SECRET'),
    receiptIdField: read('SMS_GATEWAY_RECEIPT_ID_FIELD'),
  };
};
