import { validateHeaderName, validateHeaderValue } from 'node:http';

import { isSupportedCountry } from '@stillwell/domain';

import {
  createCountSchema,
  parseHttpUrl,
  parseLowerCaseList,
  STRING,
} from './variableTypes.js';

export const SMS_GATEWAY_VARIABLES = {
  SMS_GATEWAY_URL: STRING,
  SMS_GATEWAY_HEADERS: STRING,
  SMS_GATEWAY_BODY: STRING,
  SMS_GATEWAY_BODY_FORMAT: { enum: ['json', 'form'], default: 'json' },
  SMS_GATEWAY_UNICODE_QUERY: STRING,
  SMS_GATEWAY_SUCCESS_PATTERN: STRING,
  SMS_GATEWAY_THROTTLE_PATTERN: STRING,
  SMS_GATEWAY_MESSAGE_ID_FIELD: STRING,
  SMS_GATEWAY_TIMEOUT_MS: createCountSchema(10_000),
  SMS_GATEWAY_CONCURRENCY: createCountSchema(64),
  SMS_GATEWAY_RECEIPT_QUERY: STRING,
  SMS_GATEWAY_RECEIPT_STATUS_FIELD: { ...STRING, default: 'status' },
  SMS_GATEWAY_RECEIPT_DELIVERED: { ...STRING, default: 'delivered' },
  SMS_GATEWAY_RECEIPT_FAILED: {
    ...STRING,
    default: 'failed,undelivered,rejected,expired',
  },
  SMS_GATEWAY_RECEIPT_RESPONSE: STRING,
  SMS_GATEWAY_RECEIPT_SECRET: { ...STRING, pattern: '^[A-Za-z0-9_-]{32,64}$' },
  SMS_GATEWAY_RECEIPT_ID_FIELD: STRING,
};

export const REQUIRED_SMS_GATEWAY_VARIABLES = [
  'SMS_GATEWAY_URL',
  'SMS_GATEWAY_SUCCESS_PATTERN',
];

const GATEWAY_ACCOUNT_RECEIPT_VARIABLES = [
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

const assertPlaceholdersValid = readVariable => {
  const subject = 'env/SMS_GATEWAY_URL or env/SMS_GATEWAY_BODY';
  const templates = `${readVariable('SMS_GATEWAY_URL')} ${readVariable('SMS_GATEWAY_BODY')}`;
  const recipient = templates.match(RECIPIENT_PLACEHOLDER);
  if (!recipient || !/\{text(Hex)?\}/.test(templates)) {
    throw new Error(
      `${subject} must contain {to}, {toDigits} or {toNational:COUNTRY}, and {text} or {textHex}`,
    );
  }
  const { country } = recipient.groups;
  if (country && !isSupportedCountry(country)) {
    throw new Error(
      `${subject} names ${country}; expected an ISO 3166-1 code such as KR`,
    );
  }
};

const assertReceiptVariablesComplete = readVariable => {
  const setName = GATEWAY_ACCOUNT_RECEIPT_VARIABLES.find(name =>
    readVariable(name),
  );
  const missingName = [
    ...GATEWAY_ACCOUNT_RECEIPT_VARIABLES,
    'SMS_GATEWAY_MESSAGE_ID_FIELD',
  ].find(name => !readVariable(name));
  if (setName && missingName) {
    throw new Error(
      `env/${missingName} is required when env/${setName} is set`,
    );
  }
};

export const readSmsGatewayConfig = readVariable => {
  assertPlaceholdersValid(readVariable);
  assertReceiptVariablesComplete(readVariable);
  return {
    url: readVariable('SMS_GATEWAY_URL', parseHttpUrl),
    headers: readVariable('SMS_GATEWAY_HEADERS', parseHeaders),
    body: readVariable('SMS_GATEWAY_BODY', parseJsonObject),
    bodyFormat: readVariable('SMS_GATEWAY_BODY_FORMAT'),
    unicodeQuery: readVariable('SMS_GATEWAY_UNICODE_QUERY'),
    successPattern: readVariable('SMS_GATEWAY_SUCCESS_PATTERN', parsePattern),
    throttlePattern: readVariable('SMS_GATEWAY_THROTTLE_PATTERN', parsePattern),
    messageIdField: readVariable('SMS_GATEWAY_MESSAGE_ID_FIELD'),
    timeoutMs: readVariable('SMS_GATEWAY_TIMEOUT_MS'),
    concurrency: readVariable('SMS_GATEWAY_CONCURRENCY'),
    receiptQuery: readVariable('SMS_GATEWAY_RECEIPT_QUERY'),
    receiptStatusField: readVariable('SMS_GATEWAY_RECEIPT_STATUS_FIELD'),
    deliveredStatuses: readVariable(
      'SMS_GATEWAY_RECEIPT_DELIVERED',
      parseLowerCaseList,
    ),
    failedStatuses: readVariable(
      'SMS_GATEWAY_RECEIPT_FAILED',
      parseLowerCaseList,
    ),
    receiptResponse: readVariable('SMS_GATEWAY_RECEIPT_RESPONSE'),
    receiptSecret: readVariable('SMS_GATEWAY_RECEIPT_SECRET'),
    receiptIdField: readVariable('SMS_GATEWAY_RECEIPT_ID_FIELD'),
  };
};
