import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createMonitoredUser,
  signIn,
  USER_PHONE,
} from '../../../test/support/testClient.js';
import { formatElapsedTime } from '../../../test/support/testServer.js';

const server = setUpTestServer();

const getDeadlineReminderBody = ({ reminders }) =>
  reminders.find(({ kind }) => kind === 'deadline').body;

describe.each([
  ['PATCH /settings', (client, report) => client.patch('/settings', report)],
  ['POST /checkins', (client, report) => client.checkIn(report)],
])('%s', (_, sendReport) => {
  test.each([
    { timezone: 'Asia/Seoul' },
    { timezone: 'GMT+09:00', utcOffsetMin: 540 },
    { timezone: 'GMT+09:00' },
    { timezone: 'Asia/New_Zone', utcOffsetMin: 540 },
    { timezone: '한국 표준시', utcOffsetMin: 540 },
    { timezone: 'Asia/Almaty', utcOffsetMin: 540 },
  ])('with %j gives reminders and alerts in UTC+9', async report => {
    const client = await createMonitoredUser(server);
    await sendReport(client, report);
    expect(getDeadlineReminderBody(await client.getBody('/cycle'))).toContain(
      '10:00 AM',
    );
    expect((await client.getBody('/settings')).utcOffsetMin).toBe(540);
    await server.advanceTime(13 * HOUR_MS);
    expect(server.smsSender.listTexts(CONTACT_PHONES[0])).toEqual([
      expect.stringContaining('Jan 7, 9:00 PM UTC+9'),
    ]);
  });
});

test.each([
  [{ timezone: 'America/New_York', utcOffsetMin: -300 }, -240],
  [{ timezone: 'America/New_York', utcOffsetMin: -360 }, -360],
  [{ timezone: 'GMT-03:30' }, -210],
])(
  'after the report %j in January, the offset in July is %i',
  async (report, expected) => {
    const client = await createMonitoredUser(server, { utcOffsetMin: 60 });
    await client.patch('/settings', report);
    await client.checkIn({ timezone: report.timezone });
    server.clock.setTime(Date.parse('2027-07-01T00:00Z'));
    expect((await client.getBody('/settings')).utcOffsetMin).toBe(expected);
  },
);

test('a check-in with an unknown zone and no offset counts and keeps the stored zone', async () => {
  const client = await createMonitoredUser(server, { timezone: 'Asia/Seoul' });
  server.clock.advanceBy(12 * HOUR_MS);
  expect(
    (await client.checkIn({ timezone: 'Mars/Olympus_Mons' })).body.state,
  ).toBe('Active');
  expect((await client.getBody('/settings')).timezone).toBe('Asia/Seoul');
});

test('the reminder SMS follows the zone of the phone with the latest check-in', async () => {
  const firstClient = await createMonitoredUser(server, {
    timezone: 'America/New_York',
    reminderSmsEnabled: true,
  });
  const secondClient = await signIn(server);
  server.smsSender.reset();
  server.clock.advanceBy(HOUR_MS);
  await secondClient.checkIn({ timezone: 'Europe/London', utcOffsetMin: 0 });
  await firstClient.checkIn({
    at: formatElapsedTime(MINUTE_MS),
    timezone: 'America/New_York',
    utcOffsetMin: -300,
  });
  await server.advanceTime(8.5 * HOUR_MS);
  expect(server.smsSender.listTexts(USER_PHONE)).toEqual([
    expect.stringContaining('2:00 AM on Fri, Jan 8'),
  ]);
});

test('a new zone or hourCycle gives a new revision with new reminders', async () => {
  const client = await createMonitoredUser(server);
  const { revision } = await client.getBody('/cycle');
  const { body } = await client.patch('/settings', {
    timezone: 'America/New_York',
    hourCycle: 'h23',
  });
  expect(body.cycle.revision).toBe(revision + 1);
  expect(getDeadlineReminderBody(body.cycle)).toContain('20:00');
});

test('only the zone, locale and hourCycle can change without consent', async () => {
  const client = await signIn(server);
  const report = {
    timezone: 'Asia/Seoul',
    utcOffsetMin: 540,
    locale: 'ko-KR',
    hourCycle: 'h23',
  };
  expect(
    (await client.patch('/settings', { ...report, cycleHours: 12 })).body.code,
  ).toBe('consentRequired');
  await client.patch('/settings', report);
  expect(await client.getBody('/settings')).toMatchObject(report);
});

test('a zone report after a consent change does not suppress the "stopped" SMS', async () => {
  const client = await createMonitoredUser(server);
  server.config.consentVersion = '2099-01-01';
  await client.patch('/settings', { timezone: 'Asia/Seoul' });
  await server.runScheduler();
  expect(server.smsSender.listTexts(USER_PHONE)).toEqual([
    expect.stringContaining('stopped monitoring'),
  ]);
});
