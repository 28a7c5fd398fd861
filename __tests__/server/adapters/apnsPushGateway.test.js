import { verify } from 'node:crypto';

import { DEV_ENVIRONMENT } from '../../../dev/environment.js';
import { createApnsPushGateway } from '../../../server/src/adapters/apnsPushGateway.js';
import { readConfig } from '../../../server/src/config/index.js';
import { startApnsServer } from '../../../test/support/apnsServer.js';
import { respondWith } from '../../../test/support/smsGatewayServer.js';

const PUSH_TOKEN = 'ab'.repeat(32);
const REMINDER = {
  id: 'deadline',
  kind: 'deadline',
  title: 'Your check-in is due',
  body: 'Tap "I\'m OK".',
  snoozeAllowed: true,
  expiresAt: 1_800_000_000_500,
};
let apns;
let pushGateway;

const sendReminder = providerOptions => {
  const config = readConfig({
    ...DEV_ENVIRONMENT,
    ...apns.environment,
    DATABASE_URL: 'mysql://127.0.0.1/unused',
  });
  pushGateway = createApnsPushGateway({
    ...config.apns,
    ca: apns.certificate,
    ...providerOptions,
  });
  return pushGateway.send(PUSH_TOKEN, REMINDER);
};

const parseJwtPart = part => JSON.parse(Buffer.from(part, 'base64url'));

beforeEach(async () => {
  apns = await startApnsServer();
});

afterEach(async () => {
  await pushGateway.close();
  await apns.close();
});

test("a push has the local reminder's id as its collapse id", async () => {
  await sendReminder();
  expect(apns.requests).toMatchObject([
    {
      headers: {
        ':method': 'POST',
        ':path': `/3/device/${PUSH_TOKEN}`,
        'apns-topic': 'app.stillwell',
        'apns-push-type': 'alert',
        'apns-collapse-id': 'deadline',
        'apns-expiration': '1800000000',
      },
      body: {
        kind: 'deadline',
        aps: {
          alert: { title: REMINDER.title, body: REMINDER.body },
          sound: 'default',
          category: 'checkInOrSnooze',
          'interruption-level': 'time-sensitive',
        },
      },
    },
  ]);
});

test('the provider token is signed with the configured key', async () => {
  await sendReminder();
  const [header, claims, signature] = apns.requests[0].headers.authorization
    .replace('bearer ', '')
    .split('.');
  expect(parseJwtPart(header)).toMatchObject({
    alg: 'ES256',
    kid: 'TESTKEYID1',
  });
  expect(parseJwtPart(claims).iss).toBe('TESTTEAMID');
  const key = { key: apns.publicKey, dsaEncoding: 'ieee-p1363' };
  expect(
    verify(
      'sha256',
      Buffer.from(`${header}.${claims}`),
      key,
      Buffer.from(signature, 'base64url'),
    ),
  ).toBe(true);
});

test.each([
  [400, 'BadDeviceToken'],
  [410, 'Unregistered'],
  [503, 'ServiceUnavailable'],
])('status %i rejects with %s and is not retried', async (status, reason) => {
  apns.respond = respondWith(status, JSON.stringify({ reason }));
  await expect(sendReminder()).rejects.toThrow(
    new Error(`APNs request failed: ${reason}`),
  );
  expect(apns.requests).toHaveLength(1);
});

test('a request that hangs times out', async () => {
  apns.respond = () => {};
  await expect(sendReminder({ requestTimeout: 100 })).rejects.toThrow(
    /timeout/i,
  );
});

test('a stalled connection is replaced', async () => {
  apns.respond = response => {
    if (response.stream.session !== apns.sessions[0]) {
      response.end();
    }
  };
  await expect(sendReminder({ requestTimeout: 1500 })).rejects.toThrow(
    /timeout/i,
  );
  await pushGateway.send(PUSH_TOKEN, REMINDER);
  expect(apns.sessions).toHaveLength(2);
});

test('a rejected token keeps the connection', async () => {
  apns.respond = respondWith(410, '{"reason":"Unregistered"}');
  await expect(sendReminder()).rejects.toThrow('Unregistered');
  await expect(pushGateway.send(PUSH_TOKEN, REMINDER)).rejects.toThrow(
    'Unregistered',
  );
  expect(apns.sessions).toHaveLength(1);
});

test('a server with an untrusted certificate gets no request', async () => {
  await expect(sendReminder({ ca: [] })).rejects.toThrow('APNs request failed');
  expect(apns.requests).toEqual([]);
});
