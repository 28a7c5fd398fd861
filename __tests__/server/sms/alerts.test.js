import { DAY_MS, formatIsoTime, HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { readAccount } from '../../../server/src/application/account/accounts.js';
import { settings } from '../../../server/src/db/schema.js';
import { getUserFormatter } from '../../../server/src/lib/formatter.js';
import {
  advanceMinutes,
  ALERT,
  GRACE_END_MS,
  listAlertDeliveries,
  listAttemptMinutes,
  RECOVERY,
  runCyclePass,
} from '../../../test/support/alertScenario.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createMonitoredUser,
} from '../../../test/support/testClient.js';
import { START_TIME } from '../../../test/support/testServer.js';

const server = setUpTestServer();
const [FIRST_PHONE, SECOND_PHONE] = CONTACT_PHONES;

const listTexts = phoneE164 => server.smsSender.listTexts(phoneE164);

const queueAlertsWithoutSending = () => {
  server.clock.advanceBy(GRACE_END_MS);
  return runCyclePass(server);
};

describe('alert', () => {
  test('is sent once to each contact at the grace end, not 1 ms earlier', async () => {
    const client = await createMonitoredUser(server);
    await server.advanceTime(GRACE_END_MS - 1);
    expect(server.smsSender.listAttempts()).toEqual([]);

    await server.advanceTime(1);
    expect(CONTACT_PHONES.map(listTexts)).toEqual([[ALERT], [ALERT]]);

    await server.advanceTime(10 * DAY_MS);
    expect(CONTACT_PHONES.map(listTexts)).toEqual([[ALERT], [ALERT]]);
    expect(await client.getBody('/cycle')).toMatchObject({ state: 'Alerted' });
  });

  test('is sent once after the server was down for days', async () => {
    await createMonitoredUser(server);
    await server.advanceTime(5 * DAY_MS);
    expect(listTexts(FIRST_PHONE)).toEqual([ALERT]);
  });

  test('gives the time in the zone of the device that last checked in', async () => {
    const client = await createMonitoredUser(server);
    server.clock.advanceBy(5 * MINUTE_MS);
    await client.checkIn({ timezone: 'Asia/Seoul' });
    await server.advanceTime(GRACE_END_MS);
    expect(listTexts(FIRST_PHONE)[0]).toMatch(
      /\(Last check-in: Jan 7, 9:05 PM UTC\+9\)$/,
    );
  });

  test.each([
    ['김미나', '전화해 주세요. 문을 두드려 주세요.'],
    ['👵🏽'.repeat(10), '🏠'.repeat(200)],
    ['O\'Neil "Gran"', 'A&B=100% {text} {to} $& ? \\ <b>\nsecond line'],
  ])(
    'carries the sender %s and the message intact',
    async (senderName, messageBody) => {
      await createMonitoredUser(server, { senderName, messageBody });
      await server.advanceTime(GRACE_END_MS);
      expect(listTexts(FIRST_PHONE)).toEqual([
        `[${senderName}] ${messageBody} (Last check-in: Jan 7, 12:00 PM UTC)`,
      ]);
    },
  );

  test('isolates right-to-left text and drops a stored direction override', async () => {
    await createMonitoredUser(server, { senderName: 'مريم' });
    await server.db
      .update(settings)
      .set({ messageBody: 'Please \u202ecall me.' });
    await server.advanceTime(GRACE_END_MS);
    expect(listTexts(FIRST_PHONE)).toEqual([
      '[\u2068مريم\u2069] Please call me. (Last check-in: Jan 7, 12:00 PM UTC)',
    ]);
  });

  test('is attempted at 0, 5, 10 and 15 minutes, then marked failed', async () => {
    const client = await createMonitoredUser(server);
    server.smsSender.setFailure(FIRST_PHONE, 'rejected');
    await server.advanceTime(GRACE_END_MS);
    await advanceMinutes(server, 35, 1);

    expect(listAttemptMinutes(server, FIRST_PHONE)).toEqual([0, 5, 10, 15]);
    expect(await listAlertDeliveries(client)).toMatchObject([
      { contactName: 'Contact 1', status: 'failed', attempts: 4 },
      { contactName: 'Contact 2', status: 'sent', attempts: 1 },
    ]);
  });

  test('to the only contact gets no fifth attempt when the number is rejected', async () => {
    await createMonitoredUser(server, { contactPhones: [FIRST_PHONE] });
    server.smsSender.setFailure(FIRST_PHONE, 'rejected');
    await server.advanceTime(GRACE_END_MS);
    await advanceMinutes(server, 15);
    await server.advanceTime(3 * HOUR_MS);
    expect(listAttemptMinutes(server, FIRST_PHONE)).toEqual([0, 5, 10, 15]);
  });

  describe("when the user's formatter", () => {
    const mockTimeFormat = async formatZonedTime => {
      const client = await createMonitoredUser(server, {
        timezone: 'Asia/Seoul',
      });
      const { user } = await readAccount(server.context, client.user.id);
      jest
        .spyOn(getUserFormatter(user), 'formatZonedTime')
        .mockImplementation(formatZonedTime);
    };

    test('throws is sent in English and UTC, and the error is logged', async () => {
      await mockTimeFormat(() => {
        throw new RangeError('Invalid time value');
      });
      await server.advanceTime(GRACE_END_MS);
      expect(listTexts(FIRST_PHONE)).toEqual([ALERT]);
      expect(server.logLines).toContainEqual(
        expect.stringContaining('Formatting an alert failed'),
      );
    });

    test('overflows the text column is truncated', async () => {
      await mockTimeFormat(() => '🏠'.repeat(2000));
      await server.advanceTime(GRACE_END_MS);
      expect(listTexts(FIRST_PHONE)).toEqual([
        `[Mina] Please knock on my door. (Last check-in: ${'🏠'.repeat(952)}`,
      ]);
    });
  });

  test('is not sent to a contact deleted while it was queued', async () => {
    const client = await createMonitoredUser(server);
    await queueAlertsWithoutSending();
    await client.delete(`/contacts/${client.contacts[0].id}`);
    await server.runScheduler();
    expect(CONTACT_PHONES.map(listTexts)).toEqual([[], [ALERT]]);
  });

  test('ignores every rate limit', async () => {
    const client = await createMonitoredUser(server);
    Object.assign(server.config, {
      smsLimitPerDay: 0,
      smsLimitPerIpPerHour: 0,
    });
    await server.advanceTime(GRACE_END_MS);
    await client.checkIn();
    await server.runScheduler();
    expect(listTexts(FIRST_PHONE)).toEqual([ALERT, RECOVERY]);
  });

  test('cannot be forced more than twice per cycle by backdated check-ins', async () => {
    const client = await createMonitoredUser(server);
    await server.advanceTime(GRACE_END_MS);
    for (let index = 0; index < 10; index += 1) {
      await client.checkIn({
        at: formatIsoTime(server.clock.now() - 12 * HOUR_MS + 1),
      });
      await server.advanceTime(HOUR_MS + 1);
    }
    expect(
      listTexts(FIRST_PHONE).filter(text => text.includes('Last check-in')),
    ).toHaveLength(2);
  });
});

describe('"all is well"', () => {
  test('is sent once to each contact, with the time of the check-in', async () => {
    const client = await createMonitoredUser(server);
    await server.advanceTime(GRACE_END_MS + MINUTE_MS);
    expect((await client.checkIn()).body.state).toBe('Active');
    await server.advanceTime(MINUTE_MS);
    await client.checkIn();
    await server.runScheduler();

    const expected = [
      ALERT,
      '[Mina] All is well. I checked in on Jan 8, 1:01 AM UTC.',
    ];
    expect(CONTACT_PHONES.map(listTexts)).toEqual([expected, expected]);
    expect(await listAlertDeliveries(client)).toMatchObject([
      { recoveryStatus: 'sent' },
      { recoveryStatus: 'sent' },
    ]);
  });

  test('is not sent when recoverySmsEnabled is false', async () => {
    const client = await createMonitoredUser(server, {
      recoverySmsEnabled: false,
    });
    await server.advanceTime(GRACE_END_MS);
    await client.checkIn();
    await server.runScheduler();
    expect(listTexts(FIRST_PHONE)).toEqual([ALERT]);
  });

  test('follows alerts that were still queued at the check-in', async () => {
    const client = await createMonitoredUser(server);
    await queueAlertsWithoutSending();
    await client.checkIn();
    await server.runScheduler();
    expect(listTexts(FIRST_PHONE)).toEqual([ALERT, RECOVERY]);
  });

  test.each([
    ['rejected', [], null],
    ['unknown', [RECOVERY], 'sent'],
  ])(
    'after an alert with outcome %s, which is not retried',
    async (outcome, expectedTexts, recoveryStatus) => {
      const client = await createMonitoredUser(server);
      server.smsSender.setFailure(FIRST_PHONE, outcome);
      await server.advanceTime(GRACE_END_MS);
      server.smsSender.setFailure(FIRST_PHONE, null);
      await client.checkIn();
      await advanceMinutes(server, 6, 1);

      expect(listTexts(FIRST_PHONE)).toEqual(expectedTexts);
      expect(listTexts(SECOND_PHONE)).toEqual([ALERT, RECOVERY]);
      expect((await listAlertDeliveries(client))[0]).toMatchObject({
        status: 'failed',
        recoveryStatus,
      });
    },
  );

  test('follows an offline check-in that arrives after the alert', async () => {
    const client = await createMonitoredUser(server);
    await server.advanceTime(14 * HOUR_MS);
    const { body } = await client.checkIn({
      at: formatIsoTime(START_TIME + 11 * HOUR_MS),
    });
    await server.runScheduler();
    expect(body).toMatchObject({
      state: 'Active',
      deadlineAt: formatIsoTime(START_TIME + 23 * HOUR_MS),
    });
    expect(listTexts(FIRST_PHONE)).toEqual([ALERT, RECOVERY]);
  });

  test('is not sent for a check-in whose own deadline has passed', async () => {
    const client = await createMonitoredUser(server);
    await server.advanceTime(30 * HOUR_MS);
    const at = formatIsoTime(START_TIME + 11 * HOUR_MS);
    expect((await client.checkIn({ at })).body.state).toBe('Alerted');
    await server.advanceTime(DAY_MS);
    expect(listTexts(FIRST_PHONE)).toEqual([ALERT]);
    expect(await client.getBody('/events')).toContainEqual(
      expect.objectContaining({ type: 'checkIn', at }),
    );
  });

  test('is not sent for an old check-in from a phone whose clock is ahead', async () => {
    const client = await createMonitoredUser(server);
    await server.advanceTime(30 * HOUR_MS);
    const now = server.clock.now();
    await client.checkIn({
      at: formatIsoTime(now + 4 * HOUR_MS),
      deviceTime: formatIsoTime(now + DAY_MS),
    });
    await server.runScheduler();
    expect(listTexts(FIRST_PHONE)).toEqual([ALERT]);
  });

  test('expires unsent if the server is down until the next deadline', async () => {
    const client = await createMonitoredUser(server);
    await server.advanceTime(GRACE_END_MS);
    await client.checkIn();
    await server.advanceTime(12 * HOUR_MS);
    expect(listTexts(FIRST_PHONE)).toEqual([ALERT]);
  });
});
