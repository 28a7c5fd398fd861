import { DAY_MS, formatIsoTime, HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { reconcileAccounts } from '../../../server/src/scheduler/reconciliation.js';
import { advanceUptime } from '../../../test/support/advanceUptime.js';
import {
  advanceMinutes,
  ALERT,
  GRACE_END_MS,
  RECOVERY,
} from '../../../test/support/alertScenario.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import { sendReceipt } from '../../../test/support/smsGatewayServer.js';
import {
  CONTACT_PHONES,
  createMonitoredUser,
} from '../../../test/support/testClient.js';
import {
  formatElapsedTime,
  START_TIME,
} from '../../../test/support/testServer.js';

const server = setUpTestServer({ OUTAGE_HOLD_MIN: 30 });
const YEAR_MS = 365 * DAY_MS;
const FAULT_DURATION_MS = 10 * MINUTE_MS;
let client;

const listContactTexts = () => server.smsSender.listTexts(CONTACT_PHONES[0]);

/** Runs the server with a clock error of `errorMs`, and calls `callback` at its start. */
const runWithClockError = async (
  errorMs,
  callback,
  durationMs = FAULT_DURATION_MS,
) => {
  await server.advanceTime(errorMs);
  await server.runScheduler();
  await callback?.();
  await advanceUptime(server, durationMs);
  server.clock.advanceBy(-errorMs);
};

const expectAlertAt = async elapsedMs => {
  // The first run makes the affected cycles due, and the second stores them.
  await server.runScheduler();
  await server.runScheduler();
  await advanceUptime(server, START_TIME + elapsedMs - server.clock.now() - 1);
  expect(listContactTexts()).toEqual([]);
  await server.advanceTime(1);
  expect(listContactTexts()).toHaveLength(1);
};

beforeEach(async () => {
  client = await createMonitoredUser(server);
  await advanceUptime(server, HOUR_MS);
});

describe.each([
  ['a year ahead', YEAR_MS],
  ['9 hours ahead', 9 * HOUR_MS],
  ['9 hours behind', -9 * HOUR_MS],
  ['a year behind', -YEAR_MS],
])('after the clock was %s for 10 minutes', (_, errorMs) => {
  test('a user without a check-in is alerted at the original grace end', async () => {
    await runWithClockError(errorMs);
    await expectAlertAt(GRACE_END_MS);
    expect(listContactTexts()[0]).toContain('Jan 7, 12:00 PM');
  });

  test('a check-in made meanwhile counts from its true time, also in History', async () => {
    const at = formatElapsedTime(HOUR_MS);
    await runWithClockError(errorMs, () =>
      client.checkIn({ at, deviceTime: at }),
    );
    await expectAlertAt(14 * HOUR_MS);
    expect((await client.getBody('/events')).map(event => event.at)).toEqual(
      [14 * HOUR_MS, HOUR_MS, 0].map(formatElapsedTime),
    );
  });

  test('the next check-in counts, also before any scheduler pass', async () => {
    await runWithClockError(errorMs, () => client.checkIn());
    expect((await client.checkIn()).body.outcome).toBe('counted');
    await expectAlertAt(14 * HOUR_MS + FAULT_DURATION_MS);
  });

  test('a pause has its scheduled end', async () => {
    await client.post('/pause', { durationDays: 2 });
    await runWithClockError(errorMs);
    await server.runScheduler();
    expect((await client.getBody('/cycle')).state).toBe('Paused');
    expect((await client.getBody('/events')).map(({ type }) => type)).toEqual([
      'pause',
      'checkIn',
    ]);
    await expectAlertAt(2 * DAY_MS + 14 * HOUR_MS);
  });
});

test('a check-in ends an alert sent under a fast clock, and another ends the next alert', async () => {
  await runWithClockError(YEAR_MS, null, HOUR_MS);
  for (const textCount of [2, 4]) {
    expect((await client.checkIn()).body).toMatchObject({
      outcome: 'counted',
      alertEndedAt: formatIsoTime(server.clock.now()),
    });
    await server.runScheduler();
    expect(listContactTexts()).toHaveLength(textCount);
    expect(listContactTexts().at(-1)).toContain('All is well');
    await advanceUptime(server, GRACE_END_MS);
  }
});

test('an alert that failed under a fast clock is retried after the correction', async () => {
  jest
    .spyOn(server.smsSender, 'send')
    .mockResolvedValue({ outcome: 'unknown' });
  await runWithClockError(YEAR_MS, null, HOUR_MS);
  jest.restoreAllMocks();
  await server.runScheduler();
  await server.advanceTime(5 * MINUTE_MS);
  expect(listContactTexts()).toHaveLength(1);
});

test('a cycle that only the reconciliation reached under a fast clock is alerted on time', async () => {
  server.clock.advanceBy(YEAR_MS);
  await client.get('/cycle');
  await reconcileAccounts(server.context);
  server.clock.advanceBy(-YEAR_MS);
  await expectAlertAt(GRACE_END_MS);
});

describe('after the correction of a fast clock, the outbox retries', () => {
  const listTextsAfterCorrection = async () => {
    server.smsSender.setGatewayFailure(null);
    await advanceMinutes(server, 20);
    return listContactTexts();
  };

  test('an alert whose 72 hours that clock had ended', async () => {
    server.smsSender.setGatewayFailure('rejected');
    await advanceUptime(server, 12 * HOUR_MS);
    await advanceMinutes(server, 15);
    await runWithClockError(YEAR_MS);
    expect(await listTextsAfterCorrection()).toEqual([ALERT]);
  });

  test('an "all is well" that had expired on that clock', async () => {
    await advanceUptime(server, 12 * HOUR_MS);
    await client.checkIn();
    await runWithClockError(YEAR_MS);
    expect(await listTextsAfterCorrection()).toEqual([ALERT, RECOVERY]);
  });

  test('an alert sent under that clock whose failure receipt arrives later', async () => {
    await runWithClockError(YEAR_MS, null, HOUR_MS);
    await server.runScheduler();
    const [attempt] = server.smsSender.listAttempts(CONTACT_PHONES[0]);
    await sendReceipt('failed', attempt);
    expect(await listTextsAfterCorrection()).toEqual([ALERT, ALERT]);
  });
});

test('a clock that steps back in error resends no expired "all is well"', async () => {
  await advanceUptime(server, 12 * HOUR_MS);
  await client.checkIn();
  await advanceUptime(server, 12 * HOUR_MS);
  await runWithClockError(-9 * HOUR_MS);
  expect(listContactTexts()).toEqual([ALERT]);
});
