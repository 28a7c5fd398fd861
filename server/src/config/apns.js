import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { PORT, STRING } from './variableTypes.js';

export const APNS_VARIABLES = {
  APNS_KEY_FILE: STRING,
  APNS_KEY_ID: STRING,
  APNS_TEAM_ID: STRING,
  APNS_TOPIC: { ...STRING, default: 'app.stillwell' },
  APNS_HOST: { ...STRING, default: 'api.push.apple.com' },
  APNS_PORT: { ...PORT, default: 443 },
};

export const APNS_CREDENTIAL_VARIABLES = [
  'APNS_KEY_FILE',
  'APNS_KEY_ID',
  'APNS_TEAM_ID',
];

const readPrivateKey = path =>
  createPrivateKey(readFileSync(path)).export({ type: 'pkcs8', format: 'pem' });

export const readApnsConfig = readVariable =>
  readVariable('APNS_KEY_FILE') && {
    token: {
      key: readVariable('APNS_KEY_FILE', readPrivateKey),
      keyId: readVariable('APNS_KEY_ID'),
      teamId: readVariable('APNS_TEAM_ID'),
    },
    topic: readVariable('APNS_TOPIC'),
    address: readVariable('APNS_HOST'),
    port: readVariable('APNS_PORT'),
  };
