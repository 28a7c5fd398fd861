import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { advanceUptime } from '../../../test/support/advanceUptime.js';
import { dumpDatabase } from '../../../test/support/databaseDump.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  createConsentedUser,
  createMonitoredUser,
  OTHER_USER_PHONE,
  requestCode,
  signIn,
  USER_PHONE,
} from '../../../test/support/testClient.js';

const server = setUpTestServer({ OUTAGE_HOLD_MIN: 30 });
const STEP_MS = 3650 * DAY_MS;
const CLOCK_ERRORS = [
  ['ahead', STEP_MS],
  ['behind', -STEP_MS],
];
let client;

const isAccountKeptAtSignIn = async () =>
  (await signIn(server)).user.id === client.user.id;

beforeEach(async () => {
  client = await createMonitoredUser(server);
});

describe('after an outage or a clock step of 10 years', () => {
  test('a sign-in before any scheduler pass keeps the account', async () => {
    server.clock.advanceBy(STEP_MS);
    expect(await isAccountKeptAtSignIn()).toBe(true);
  });

  test('a sign-in keeps the account for 45 days of uptime, also after a second outage', async () => {
    await server.advanceTime(STEP_MS);
    await advanceUptime(server, DAY_MS);
    await server.advanceTime(HOUR_MS);
    await advanceUptime(server, 44 * DAY_MS);
    expect(await isAccountKeptAtSignIn()).toBe(true);
  });

  test('the account is dormant 46 days later, also with a short outage in between', async () => {
    await server.advanceTime(STEP_MS);
    await server.advanceTime(HOUR_MS);
    await advanceUptime(server, 46 * DAY_MS - HOUR_MS);
    expect(await isAccountKeptAtSignIn()).toBe(false);
  });

  test('the account is erased as abandoned only after 400 days of uptime', async () => {
    await server.advanceTime(STEP_MS);
    await advanceUptime(server, 399 * DAY_MS);
    await advanceUptime(server, DAY_MS);
    expect((await dumpDatabase(server.db)).users).toHaveLength(1);
    await advanceUptime(server, DAY_MS);
    expect((await dumpDatabase(server.db)).users).toEqual([]);
  });

  test('an unused second device stays signed in', async () => {
    const secondDevice = await signIn(server);
    await server.advanceTime(STEP_MS);
    await client.get('/cycle');
    await advanceUptime(server, 399 * DAY_MS);
    expect((await secondDevice.get('/cycle')).status).toBe(200);
  });

  test('SMS rows are purged only after 90 days of uptime', async () => {
    const listNotices = async () =>
      (await dumpDatabase(server.db)).sms_deliveries.filter(
        ({ kind }) => kind === 'notice',
      );
    await server.advanceTime(STEP_MS);
    await advanceUptime(server, 89 * DAY_MS);
    expect(await listNotices()).toHaveLength(2);
    await advanceUptime(server, 7 * DAY_MS);
    expect(await listNotices()).toEqual([]);
  });

  test('another user cannot change to the number', async () => {
    server.clock.advanceBy(STEP_MS);
    const otherClient = await signIn(server, OTHER_USER_PHONE);
    const { body } = await otherClient.put('/account/phone', {
      phoneE164: USER_PHONE,
      code: await requestCode(server),
    });
    expect(body.code).toBe('phoneInUse');
  });

  test('recent SMS rows and a new account without consent are kept', async () => {
    const otherClient = await signIn(server, OTHER_USER_PHONE);
    await server.advanceTime(STEP_MS);
    expect((await dumpDatabase(server.db)).sms_deliveries).toHaveLength(2);
    expect((await otherClient.get('/account')).status).toBe(200);
  });

  test('a deleted account is erased at once', async () => {
    await server.advanceTime(STEP_MS);
    await client.post('/account/deletion');
    await server.runScheduler();
    expect((await dumpDatabase(server.db)).users).toEqual([]);
  });
});

test.each([
  [45, true],
  [46, false],
])(
  'after %i unused days of uptime around a 20-day outage, a sign-in keeps the account: %s',
  async (uptimeDays, expected) => {
    await advanceUptime(server, 30 * DAY_MS);
    await server.advanceTime(20 * DAY_MS);
    await advanceUptime(server, (uptimeDays - 30) * DAY_MS);
    expect(await isAccountKeptAtSignIn()).toBe(expected);
  },
);

test('an account that is marked as abandoned on the 7th day after an outage is erased a whole day later', async () => {
  await advanceUptime(server, 393 * DAY_MS + HOUR_MS);
  await server.advanceTime(20 * DAY_MS);
  await advanceUptime(server, 7 * DAY_MS - HOUR_MS);
  await advanceUptime(server, DAY_MS - 1);
  expect((await dumpDatabase(server.db)).users).toHaveLength(1);
  await advanceUptime(server, 1);
  expect((await dumpDatabase(server.db)).users).toEqual([]);
});

test.each(CLOCK_ERRORS)(
  'a sign-in keeps the account 20 days after the clock was 10 years %s for 20 days',
  async (_, errorMs) => {
    for (const stepMs of [errorMs, -errorMs]) {
      await server.advanceTime(stepMs);
      await advanceUptime(server, 20 * DAY_MS);
    }
    expect(await isAccountKeptAtSignIn()).toBe(true);
  },
);

describe.each(CLOCK_ERRORS)(
  'after a request while the clock was 10 years %s',
  (_, errorMs) => {
    let secondDevice;

    beforeEach(async () => {
      secondDevice = await signIn(server);
      await server.advanceTime(errorMs);
      await client.get('/cycle');
      await server.advanceTime(MINUTE_MS - errorMs);
    });

    test('a second device is still signed in, and a sign-in keeps the account', async () => {
      await advanceUptime(server, 44 * DAY_MS);
      expect(await isAccountKeptAtSignIn()).toBe(true);
      expect((await secondDevice.get('/cycle')).status).toBe(200);
    });

    test('the account is dormant after 45 unused days', async () => {
      await advanceUptime(server, 46 * DAY_MS);
      expect(await isAccountKeptAtSignIn()).toBe(false);
    });

    test('later use is recorded', async () => {
      await advanceUptime(server, 40 * DAY_MS);
      await client.get('/cycle');
      await advanceUptime(server, 40 * DAY_MS);
      expect(await isAccountKeptAtSignIn()).toBe(true);
    });
  },
);

test.each([
  ['without', 0, () => signIn(server, OTHER_USER_PHONE)],
  [
    'with',
    45,
    () => createConsentedUser(server, { phoneE164: OTHER_USER_PHONE }),
  ],
])(
  'an account %s consent, created while the clock was behind, is kept %i days after the correction',
  async (_, uptimeDays, createAccount) => {
    await server.advanceTime(-STEP_MS);
    const { user } = await createAccount();
    await server.advanceTime(STEP_MS);
    await advanceUptime(server, uptimeDays * DAY_MS);
    expect((await signIn(server, OTHER_USER_PHONE)).user.id).toBe(user.id);
  },
);

test('an account without consent, created while the clock was ahead, is erased 7 days after the correction', async () => {
  await server.advanceTime(STEP_MS);
  await signIn(server, OTHER_USER_PHONE);
  await server.advanceTime(-STEP_MS);
  await advanceUptime(server, 7 * DAY_MS - 1);
  expect((await dumpDatabase(server.db)).users).toHaveLength(2);
  await advanceUptime(server, 1);
  expect((await dumpDatabase(server.db)).users).toMatchObject([
    { id: client.user.id },
  ]);
});
