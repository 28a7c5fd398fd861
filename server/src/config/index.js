import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { validateHeaderName, validateHeaderValue } from 'node:http';
import { isIP } from 'node:net';

import { CONSENT_VERSION } from '@stillwell/domain';
import envSchema from 'env-schema';
import ipaddr from 'ipaddr.js';

const TEXT = { type: 'string' };
const PORT = { type: 'integer', minimum: 0, maximum: 65535 };
const createCountSchema = defaultValue => ({
  type: 'integer',
  minimum: 1,
  default: defaultValue,
});

const VARIABLES = {
  DATABASE_URL: { type: 'string', pattern: '^mysql://.+/.+' },
  DATABASE_POOL_SIZE: createCountSchema(16),
  HOST: { ...TEXT, default: '127.0.0.1' },
  PORT: { ...PORT, default: 3000 },
  AUTH_SECRET: { type: 'string', minLength: 32 },
  PUBLIC_URL: TEXT,
  SUPPORT_CONTACT: { type: 'string', maxLength: 100 },
  TRUSTED_PROXIES: TEXT,
  LOG_LEVEL: { enum: ['info', 'warn', 'error', 'silent'], default: 'info' },
  METRICS_HOST: { ...TEXT, default: '127.0.0.1' },
  METRICS_PORT: PORT,
  SMS_LIMIT_PER_IP_PER_HOUR: createCountSchema(100),
  SMS_LIMIT_PER_DAY: createCountSchema(10_000),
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
  APNS_KEY_FILE: TEXT,
  APNS_KEY_ID: TEXT,
  APNS_TEAM_ID: TEXT,
  APNS_TOPIC: { ...TEXT, default: 'app.stillwell' },
  APNS_HOST: { ...TEXT, default: 'api.push.apple.com' },
  APNS_PORT: { ...PORT, default: 443 },
};

const APNS_CREDENTIALS = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID'];

const SERVER_SCHEMA = {
  properties: VARIABLES,
  required: [
    'DATABASE_URL',
    'AUTH_SECRET',
    'PUBLIC_URL',
    'SUPPORT_CONTACT',
    'SMS_GATEWAY_URL',
  ],
  dependencies: Object.fromEntries(
    APNS_CREDENTIALS.map(name => [name, APNS_CREDENTIALS]),
  ),
};

const DATABASE_SCHEMA = {
  properties: { DATABASE_URL: VARIABLES.DATABASE_URL },
  required: ['DATABASE_URL'],
};

/** Validates `environment` and returns `read(name, parse)` for its variables. */
const createReader = (environment, schema) => {
  const values = envSchema({
    schema: { type: 'object', ...schema },
    env: false,
    // An empty variable counts as unset.
    data: Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  });
  return (name, parse = value => value) => {
    try {
      return values[name] === undefined ? undefined : parse(values[name]);
    } catch (error) {
      // A JSON syntax error quotes the value, which can hold a credential.
      const cause =
        error.name === 'SyntaxError' ? 'expected JSON' : error.message;
      throw new Error(`env/${name} is invalid: ${cause}`);
    }
  };
};

const parseUrl = text => new URL(text).href;

const parseHttpUrl = text => {
  const { protocol, username } = new URL(text);
  if (!/^https?:$/.test(protocol) || username) {
    throw new Error('expected an http(s) URL without user:password@');
  }
  return text;
};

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

const parseList = text =>
  text
    .toLowerCase()
    .trim()
    .split(/\s*,\s*/);

const isNetwork = text =>
  isIP(text) || (isIP(text.split('/')[0]) && ipaddr.isValidCIDR(text));

const parseNetworkList = text => {
  const networks = parseList(text);
  if (!networks.every(isNetwork)) {
    throw new Error('expected comma-separated IP addresses or CIDR ranges');
  }
  return networks;
};

const readPrivateKey = path =>
  createPrivateKey(readFileSync(path)).export({ type: 'pkcs8', format: 'pem' });

const readSmsGateway = read => {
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

const readApns = read =>
  read('APNS_KEY_FILE') && {
    token: {
      key: read('APNS_KEY_FILE', readPrivateKey),
      keyId: read('APNS_KEY_ID'),
      teamId: read('APNS_TEAM_ID'),
    },
    topic: read('APNS_TOPIC'),
    address: read('APNS_HOST'),
    port: read('APNS_PORT'),
  };

export const readDatabaseUrl = environment =>
  createReader(environment, DATABASE_SCHEMA)('DATABASE_URL', parseUrl);

/** Returns the configuration, or throws an error that names the bad variable. */
export const readConfig = environment => {
  const read = createReader(environment, SERVER_SCHEMA);
  return {
    databaseUrl: read('DATABASE_URL', parseUrl),
    databasePoolSize: read('DATABASE_POOL_SIZE'),
    host: read('HOST'),
    port: read('PORT'),
    authSecret: read('AUTH_SECRET'),
    publicUrl: read('PUBLIC_URL', parseHttpUrl).replace(/\/$/, ''),
    supportContact: read('SUPPORT_CONTACT'),
    trustedProxies: read('TRUSTED_PROXIES', parseNetworkList),
    logLevel: read('LOG_LEVEL'),
    metricsHost: read('METRICS_HOST'),
    metricsPort: read('METRICS_PORT'),
    smsLimitPerIpPerHour: read('SMS_LIMIT_PER_IP_PER_HOUR'),
    smsLimitPerDay: read('SMS_LIMIT_PER_DAY'),
    smsGateway: readSmsGateway(read),
    apns: readApns(read),
    consentVersion: CONSENT_VERSION,
  };
};
