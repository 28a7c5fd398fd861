import { DEV_ENVIRONMENT } from '../../../dev/environment.js';
import {
  readConfig,
  readDatabaseUrl,
} from '../../../server/src/config/index.js';

const DATABASE_URL = 'mysql://stillwell@127.0.0.1/stillwell';
const REQUIRED_VARIABLES = { ...DEV_ENVIRONMENT, DATABASE_URL };

const readConfigWith = variables =>
  readConfig({ ...REQUIRED_VARIABLES, ...variables });

test('by default the server is on loopback, with no proxy trust, metrics or push', () => {
  expect(readConfigWith({ PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: undefined,
    metricsPort: undefined,
    apns: undefined,
  });
});

test('migrating needs only DATABASE_URL', () => {
  expect(readDatabaseUrl({ DATABASE_URL })).toBe(DATABASE_URL);
});

test.each(Object.keys(REQUIRED_VARIABLES))(
  'the error for a missing %s names it',
  name => {
    expect(() => readConfigWith({ [name]: '' })).toThrow(name);
  },
);

test.each([
  ['DATABASE_URL', 'postgres://127.0.0.1/stillwell'],
  ['DATABASE_URL', 'mysql://127.0.0.1'],
  ['DATABASE_URL', 'mysql://user:pass#word@127.0.0.1/stillwell'],
  ['DATABASE_URL', `${DATABASE_URL}?ssl-mode=PREFERRED`],
  ['DATABASE_URL', `${DATABASE_URL}?ssl-mode=VERIFY_IDENTITY`],
  ['DATABASE_URL', 'mysql://[::1]/stillwell?ssl-mode=VERIFY_IDENTITY'],
  ['DATABASE_URL', `${DATABASE_URL}?ssl-mode=DISABLED&ssl={}`],
  ['DATABASE_URL', `${DATABASE_URL}?ssl=true`],
  ['DATABASE_URL', `${DATABASE_URL}?sslmode=require`],
  ['DATABASE_URL', `${DATABASE_URL}?useSSL=true`],
  ['DATABASE_URL', `${DATABASE_URL}?tls=true`],
  ['PORT', '70000'],
  ['AUTH_SECRET', 'x'.repeat(31)],
  ['PUBLIC_URL', 'stillwell.example.com'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '1'],
  ['TRUSTED_PROXIES', '127.0.0.0/33'],
  ['SMS_LIMIT_PER_DAY', '0'],
  ['SMS_GATEWAY_URL', 'http://127.0.0.1/?to={to}'],
  ['SMS_GATEWAY_URL', 'ftp://127.0.0.1/{to}/{text}'],
  ['SMS_GATEWAY_URL', 'http://user:password@127.0.0.1/{to}/{text}'],
  ['SMS_GATEWAY_BODY', 'to={to}&text={text}'],
  ['SMS_GATEWAY_BODY_FORMAT', 'xml'],
  ['APNS_KEY_ID', 'without-key-file'],
])('the error for %s=%s names the variable', (name, value) => {
  expect(() => readConfigWith({ [name]: value })).toThrow(name);
});

test.each(['missing.p8', __filename])(
  'the error for an APNS_KEY_FILE without a key names the variable (%#)',
  path => {
    expect(() =>
      readConfigWith({
        APNS_KEY_FILE: path,
        APNS_KEY_ID: 'key',
        APNS_TEAM_ID: 'team',
      }),
    ).toThrow('APNS_KEY_FILE');
  },
);

test.each(['{"authorization": secret}', '{"authorization": "a\\nsecret"}'])(
  'the error for the headers %s quotes no credential',
  headers => {
    expect(() => readConfigWith({ SMS_GATEWAY_HEADERS: headers })).toThrow(
      /^env\/SMS_GATEWAY_HEADERS(?!.*secret)/s,
    );
  },
);
