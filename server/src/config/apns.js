import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { PORT, TEXT } from './variableTypes.js';

export const APNS_VARIABLES = {
  APNS_KEY_FILE: TEXT,
  APNS_KEY_ID: TEXT,
  APNS_TEAM_ID: TEXT,
  APNS_TOPIC: { ...TEXT, default: 'app.stillwell' },
  APNS_HOST: { ...TEXT, default: 'api.push.apple.com' },
  APNS_PORT: { ...PORT, default: 443 },
};

export const APNS_CREDENTIALS = [
  'APNS_KEY_FILE',
  'APNS_KEY_ID',
  'APNS_TEAM_ID',
];

const readPrivateKey = path =>
  createPrivateKey(readFileSync(path)).export({ type: 'pkcs8', format: 'pem' });

export const readApns = readVariable =>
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
