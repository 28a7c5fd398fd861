import { isIP } from 'node:net';

import { CONSENT_VERSION } from '@stillwell/domain';
import envSchema from 'env-schema';
import ipaddr from 'ipaddr.js';

import { ACCOUNT_VARIABLES, readAccountConfig } from './accounts.js';
import {
  APNS_CREDENTIAL_VARIABLES,
  APNS_VARIABLES,
  readApnsConfig,
} from './apns.js';
import { parseDatabaseUrl } from './databaseUrl.js';
import { OUTAGE_VARIABLES, readOutageConfig } from './outages.js';
import {
  readSmsGatewayConfig,
  REQUIRED_SMS_GATEWAY_VARIABLES,
  SMS_GATEWAY_VARIABLES,
} from './smsGateway.js';
import {
  createCountSchema,
  parseHttpUrl,
  parseLowerCaseList,
  PORT,
  STRING,
} from './variableTypes.js';

const VARIABLES = {
  DATABASE_URL: { ...STRING, pattern: '^mysql://.+/.+' },
  DATABASE_POOL_SIZE: createCountSchema(16),
  HOST: { ...STRING, default: '127.0.0.1' },
  PORT: { ...PORT, default: 3000 },
  AUTH_SECRET: { ...STRING, minLength: 32 },
  PUBLIC_URL: STRING,
  SUPPORT_CONTACT: { ...STRING, maxLength: 100 },
  TRUSTED_PROXIES: STRING,
  LOG_LEVEL: { enum: ['info', 'warn', 'error', 'silent'], default: 'info' },
  METRICS_HOST: { ...STRING, default: '127.0.0.1' },
  METRICS_PORT: PORT,
  ...ACCOUNT_VARIABLES,
  ...OUTAGE_VARIABLES,
  ...SMS_GATEWAY_VARIABLES,
  ...APNS_VARIABLES,
};

const SERVER_SCHEMA = {
  properties: VARIABLES,
  required: [
    'DATABASE_URL',
    'AUTH_SECRET',
    'PUBLIC_URL',
    'SUPPORT_CONTACT',
    ...REQUIRED_SMS_GATEWAY_VARIABLES,
  ],
  dependencies: Object.fromEntries(
    APNS_CREDENTIAL_VARIABLES.map(name => [name, APNS_CREDENTIAL_VARIABLES]),
  ),
};

const DATABASE_SCHEMA = {
  properties: { DATABASE_URL: VARIABLES.DATABASE_URL },
  required: ['DATABASE_URL'],
};

/** Validates `environment` and returns `readVariable(name, parseValue)` for its variables. */
const createVariableReader = (environment, schema) => {
  const values = envSchema({
    schema: { type: 'object', ...schema },
    env: false,
    // An empty variable counts as unset.
    data: Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  });
  return (name, parseValue = value => value) => {
    try {
      return values[name] === undefined ? undefined : parseValue(values[name]);
    } catch (error) {
      // A JSON syntax error quotes the value, which can hold a credential.
      const cause =
        error.name === 'SyntaxError' ? 'expected JSON' : error.message;
      throw new Error(`env/${name} is invalid: ${cause}`);
    }
  };
};

const isNetwork = text =>
  isIP(text) || (isIP(text.split('/')[0]) && ipaddr.isValidCIDR(text));

const parseNetworkList = text => {
  const networks = parseLowerCaseList(text);
  if (!networks.every(isNetwork)) {
    throw new Error('expected comma-separated IP addresses or CIDR ranges');
  }
  return networks;
};

export const readDatabaseUrl = environment =>
  createVariableReader(environment, DATABASE_SCHEMA)(
    'DATABASE_URL',
    parseDatabaseUrl,
  );

/** Returns the configuration, or throws an error that names the bad variable. */
export const readConfig = environment => {
  const readVariable = createVariableReader(environment, SERVER_SCHEMA);
  return {
    databaseUrl: readVariable('DATABASE_URL', parseDatabaseUrl),
    databasePoolSize: readVariable('DATABASE_POOL_SIZE'),
    host: readVariable('HOST'),
    port: readVariable('PORT'),
    authSecret: readVariable('AUTH_SECRET'),
    publicUrl: readVariable('PUBLIC_URL', parseHttpUrl).replace(/\/$/, ''),
    supportContact: readVariable('SUPPORT_CONTACT'),
    trustedProxies: readVariable('TRUSTED_PROXIES', parseNetworkList),
    logLevel: readVariable('LOG_LEVEL'),
    metricsHost: readVariable('METRICS_HOST'),
    metricsPort: readVariable('METRICS_PORT'),
    ...readAccountConfig(readVariable),
    ...readOutageConfig(readVariable),
    smsGateway: readSmsGatewayConfig(readVariable),
    apns: readApnsConfig(readVariable),
    consentVersion: CONSENT_VERSION,
  };
};
