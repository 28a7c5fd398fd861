import { createFormatter } from '@stillwell/i18n';

import {
  getSeededContact,
  getSeededUser,
  seedUsers,
} from '../../bench/seedUsers.js';
import { GRACE_END_MS } from '../support/alertScenario.js';
import { findFreePorts } from '../support/ports.js';
import { setUpCluster } from '../support/setUpCluster.js';
import { createTestClient, USER_PHONE } from '../support/testClient.js';
import { waitUntil } from '../support/waitUntil.js';
import { startKannel } from './kannelServer.js';

const cluster = setUpCluster();
const TIME_ZONE = 'Asia/Kathmandu';
const UTC_OFFSET_MIN = 345;
let kannel;

const repeatToLength = (text, length) =>
  [...text.repeat(length)].slice(0, length).join('');

const startServer = async variables => {
  const [port] = await findFreePorts(1);
  return cluster.startInstance({
    ...kannel.environment,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    ...variables,
  });
};

const waitForMessage = phoneE164 =>
  waitUntil(() => kannel.listMessages().find(({ to }) => to === phoneE164));

beforeEach(async () => {
  kannel = await startKannel();
});

afterEach(() => kannel.close());

test.each([
  ['English', 'Call_me@home & say "hi" + 100% {to}?', 2],
  ['German', 'Tür_öffnen,Schlüssel_außen.', 2],
  ['Korean', '문을두드려주세요.', 4],
  ['emoji', '🏠👵🚪', 8],
])(
  'the longest alert in %s arrives intact and is marked delivered',
  async (_, sampleText, segmentCount) => {
    const senderName = repeatToLength(sampleText, 20);
    const messageBody = repeatToLength(sampleText, 200);
    const lastCheckInAt = Date.now() - GRACE_END_MS;
    await seedUsers(cluster.db, {
      userCount: 1,
      contactCount: 1,
      settings: { senderName, messageBody },
      timezone: TIME_ZONE,
      getLastCheckInAt: () => lastCheckInAt,
    });
    const client = createTestClient(
      await startServer(),
      getSeededUser(0).token,
    );

    expect(
      await waitForMessage(getSeededContact(0, 0).phoneE164),
    ).toMatchObject({
      text: `[${senderName}] ${messageBody} (Last check-in: ${createFormatter({ getUtcOffsetMin: () => UTC_OFFSET_MIN }).formatZonedTime(lastCheckInAt)})`,
      segmentCount,
    });
    await waitUntil(
      async () =>
        (await client.getBody('/contacts'))[0].lastSmsStatus === 'delivered',
    );
  },
);

test('a sign-in code arrives and signs the user in', async () => {
  const client = createTestClient(await startServer());
  await client.post('/auth/code', { phoneE164: USER_PHONE });
  const { text } = await waitForMessage(USER_PHONE);
  expect(
    (await client.post('/auth/verify', { phoneE164: USER_PHONE, code: text }))
      .status,
  ).toBe(200);
});

test('a wrong Kannel password is a failed send', async () => {
  const SMS_GATEWAY_URL = kannel.environment.SMS_GATEWAY_URL.replace(
    'password=',
    'password=wrong-',
  );
  const client = createTestClient(await startServer({ SMS_GATEWAY_URL }));
  expect(
    (await client.post('/auth/code', { phoneE164: USER_PHONE })).body.code,
  ).toBe('smsUnavailable');
});
