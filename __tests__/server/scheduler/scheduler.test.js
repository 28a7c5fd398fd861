import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';
import { eq } from 'drizzle-orm';

import {
  getSeededContact,
  getSeededUser,
  seedUsers,
} from '../../../bench/seedUsers.js';
import { lockCycles } from '../../../server/src/application/account/accounts.js';
import { leaseDueDeliveries } from '../../../server/src/application/sms/outbox.js';
import { runTransaction } from '../../../server/src/db/client.js';
import { deliveries, users } from '../../../server/src/db/schema.js';
import { createScheduler } from '../../../server/src/scheduler/scheduler.js';
import {
  GRACE_END_MS,
  RECOVERY,
  runCyclePass,
} from '../../../test/support/alertScenario.js';
import { withConstraint } from '../../../test/support/constraints.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  countStatuses,
  createTestClient,
} from '../../../test/support/testClient.js';
import { START_TIME } from '../../../test/support/testServer.js';
import { waitUntil } from '../../../test/support/waitUntil.js';

const server = setUpTestServer();
const SEEDED_CONTACT_PHONES = [0, 1, 2].map(
  index => getSeededContact(index, 0).phoneE164,
);
const [FIRST_PHONE] = SEEDED_CONTACT_PHONES;
const firstClient = createTestClient(server, getSeededUser(0).token);

const countTexts = () =>
  SEEDED_CONTACT_PHONES.map(
    phoneE164 => server.smsSender.listTexts(phoneE164).length,
  );

const waitForAttempts = attemptCount =>
  waitUntil(() => server.smsSender.listAttempts().length >= attemptCount);

beforeEach(() =>
  seedUsers(server.db, {
    userCount: 3,
    contactCount: 1,
    settings: { reminderSmsEnabled: false },
    getLastCheckInAt: () => START_TIME,
  }),
);

describe('a row that throws', () => {
  const withFailingRow = (phoneE164, condition, callback) =>
    withConstraint(
      server.db,
      'sms_deliveries',
      `NOT (phone_e164 = '${phoneE164}' AND ${condition})`,
      callback,
    );

  test.each([
    ['queued', 'attempts = 0'],
    ['leased', 'lease_count = 1'],
  ])(
    'when %s blocks no other alert, and is sent once it succeeds',
    async (_, condition) => {
      await withFailingRow(FIRST_PHONE, condition, () =>
        server.advanceTime(GRACE_END_MS),
      );
      expect(countTexts()).toEqual([0, 1, 1]);
      expect(server.logLines).toEqual([expect.stringContaining('Row failed')]);
      await server.advanceTime(MINUTE_MS);
      expect(countTexts()).toEqual([1, 1, 1]);
    },
  );

  test('when its result is recorded causes no duplicate for the others', async () => {
    await withFailingRow(FIRST_PHONE, 'attempts = 1', () =>
      server.advanceTime(GRACE_END_MS),
    );
    await server.advanceTime(5 * MINUTE_MS);
    expect(countTexts()).toEqual([2, 1, 1]);
  });

  test('at a consent change does not block the SMS to the other users', async () => {
    server.config.consentVersion = '2099-01-01';
    await withFailingRow(
      getSeededUser(0).phoneE164,
      'attempts = 0',
      server.runScheduler,
    );
    expect(server.smsSender.listAttempts()).toHaveLength(2);
  });

  test('in the SMS sender is retried', async () => {
    jest
      .spyOn(server.smsSender, 'send')
      .mockRejectedValueOnce(new Error('Sender failed'));
    await server.advanceTime(GRACE_END_MS);
    expect(countTexts().sort()).toEqual([0, 1, 1]);
    await server.advanceTime(5 * MINUTE_MS);
    expect(countTexts()).toEqual([1, 1, 1]);
  });
});

test('a stored time zone that this instance does not know gives an alert in UTC', async () => {
  await server.db.update(users).set({ timezone: 'Mars/Olympus_Mons' });
  await server.advanceTime(GRACE_END_MS);
  expect(server.smsSender.listTexts(FIRST_PHONE)).toEqual([
    expect.stringContaining('12:00 PM UTC)'),
  ]);
});

test('a worker that stalled past its leases does not send the waiting alerts twice', async () => {
  server.config.smsGateway = { ...server.config.smsGateway, concurrency: 1 };
  jest.spyOn(server.smsSender, 'send').mockImplementationOnce(async () => {
    server.clock.advanceBy(MINUTE_MS);
    await server.runScheduler();
    return { outcome: 'unknown' };
  });
  await server.advanceTime(GRACE_END_MS);
  expect(countTexts()).toEqual([1, 1, 1]);
});

describe('a crashed worker', () => {
  const abandonLeases = async () => {
    await runCyclePass(server);
    await leaseDueDeliveries(
      server.context,
      { kind: 'alert', maxCount: 3, leaseDurationMs: MINUTE_MS },
      () => {},
    );
  };

  beforeEach(() => server.clock.advanceBy(GRACE_END_MS));

  test('has its alerts sent when the lease expires', async () => {
    await abandonLeases();
    await server.advanceTime(MINUTE_MS - 1);
    expect(countTexts()).toEqual([0, 0, 0]);
    await server.advanceTime(1);
    expect(countTexts()).toEqual([1, 1, 1]);
  });

  test('consumes no attempt', async () => {
    for (let crashCount = 0; crashCount < 5; crashCount += 1) {
      await abandonLeases();
      server.clock.advanceBy(MINUTE_MS);
    }
    await server.runScheduler();
    expect((await firstClient.getBody('/events'))[0].deliveries).toMatchObject([
      { status: 'sent', attempts: 1 },
    ]);
  });

  test('has its alert sent before the recovery SMS', async () => {
    await abandonLeases();
    await firstClient.checkIn();
    await server.runScheduler();
    await server.advanceTime(MINUTE_MS);
    expect(server.smsSender.listTexts(FIRST_PHONE)).toEqual([
      expect.stringContaining('Last check-in'),
      RECOVERY,
    ]);
  });
});

describe('running scheduler', () => {
  let scheduler;
  let pendingResult;
  let resolvePendingCalls;

  /** Makes each SMS that matches `shouldHang` wait for resolvePendingCalls(). */
  const hangSends = shouldHang => {
    const { send } = server.smsSender;
    return jest
      .spyOn(server.smsSender, 'send')
      .mockImplementation(message =>
        shouldHang(message) ? pendingResult : send(message),
      );
  };

  beforeEach(() => {
    pendingResult = new Promise(resolve => {
      resolvePendingCalls = () => resolve({ outcome: 'sent' });
    });
    server.config.smsGateway = { ...server.config.smsGateway, concurrency: 2 };
    scheduler = createScheduler(server.context);
    scheduler.start();
  });

  afterEach(() => {
    resolvePendingCalls();
    return scheduler.stop();
  });

  test('sends the other alerts while a cycle is locked, and its alert afterwards', async () => {
    await runTransaction(server.db, async tx => {
      await lockCycles(tx, [getSeededUser(0).id]);
      server.clock.advanceBy(GRACE_END_MS);
      await waitForAttempts(2);
      expect(countTexts()).toEqual([0, 1, 1]);
    });
    await waitForAttempts(3);
    expect(countTexts()).toEqual([1, 1, 1]);
  });

  test('sends alerts while every push hangs', async () => {
    const sendPush = jest
      .spyOn(server.pushGateway, 'send')
      .mockReturnValue(pendingResult);
    server.clock.advanceBy(12 * HOUR_MS);
    await waitUntil(() => sendPush.mock.calls.length === 3);
    server.clock.advanceBy(HOUR_MS);
    await waitForAttempts(3);
    expect(countTexts()).toEqual([1, 1, 1]);
  });

  test('sends the other alerts while one send hangs', async () => {
    hangSends(({ to }) => to === FIRST_PHONE);
    server.clock.advanceBy(GRACE_END_MS);
    await waitForAttempts(2);
    expect(countTexts()).toEqual([0, 1, 1]);
  });

  test('sends alerts while sign-in codes and notices hang', async () => {
    const send = hangSends(({ text }) => !text.includes('Last check-in'));
    await countStatuses(4, index =>
      firstClient.addContact(`+1201555012${index}`),
    );
    const codeStatuses = countStatuses(40, index =>
      firstClient.post('/auth/code', { phoneE164: `+12025550${100 + index}` }),
    );
    await waitUntil(() => send.mock.calls.length > 40);
    server.clock.advanceBy(GRACE_END_MS);
    await waitForAttempts(3 + 4);
    expect(countTexts()).toEqual([1, 1, 1]);
    resolvePendingCalls();
    await codeStatuses;
  });

  test('stops only when the sends in flight are recorded', async () => {
    const send = hangSends(() => true);
    server.clock.advanceBy(GRACE_END_MS);
    await waitUntil(() => send.mock.calls.length > 0);
    const stopped = scheduler.stop();
    resolvePendingCalls();
    await stopped;
    expect(
      await server.db.$count(deliveries, eq(deliveries.status, 'sent')),
    ).toBe(3);
  });
});

test('an alert is claimed ahead of reminders that fell due earlier', async () => {
  await server.advanceTime(GRACE_END_MS - MINUTE_MS);
  await seedUsers(server.db, {
    firstIndex: 3,
    userCount: 150,
    getLastCheckInAt: () => START_TIME + HOUR_MS,
  });
  server.clock.advanceBy(MINUTE_MS);
  // The order matters only if the reminders exceed one batch.
  const hasMoreCycles = await runCyclePass(server);
  expect(hasMoreCycles).toBe(true);
  expect(await server.db.$count(deliveries, eq(deliveries.kind, 'alert'))).toBe(
    3,
  );
});
