import { HOUR_MS } from '@stillwell/domain';

import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createConsentedUser,
  createMonitoredUser,
  signIn,
} from '../../../test/support/testClient.js';
import { formatElapsedTime } from '../../../test/support/testServer.js';

const server = setUpTestServer();

test('a new user has the default settings', async () => {
  expect(await (await signIn(server)).getBody('/settings')).toEqual({
    cycleHours: 24,
    graceHours: 3,
    reminderLeadMin: 30,
    senderName: '',
    messageBody: expect.stringContaining('I missed my Stillwell check-in'),
    recoverySmsEnabled: true,
    eveningReminderEnabled: true,
    reminderSmsEnabled: true,
    sleepStartHour: 22,
    sleepEndHour: 8,
    sleepHoursConfirmed: false,
    timezone: 'UTC',
    utcOffsetMin: 0,
    locale: null,
    hourCycle: null,
    pausedUntil: null,
  });
});

test('a change keeps the other settings', async () => {
  const client = await createConsentedUser(server);
  const changes = {
    reminderLeadMin: 0,
    recoverySmsEnabled: false,
    timezone: 'Asia/Kolkata',
    utcOffsetMin: 330,
  };
  const expected = { ...(await client.getBody('/settings')), ...changes };
  expect((await client.patch('/settings', changes)).body).toEqual({
    ...expected,
    cycle: await client.getBody('/cycle'),
  });
  expect(await client.getBody('/settings')).toEqual(expected);
});

test('sleepHoursConfirmed is true from the first change that includes a sleep hour', async () => {
  const client = await createConsentedUser(server);
  const isConfirmedAfter = async changes =>
    (await client.patch('/settings', changes)).body.sleepHoursConfirmed;
  expect(await isConfirmedAfter({ graceHours: 6 })).toBe(false);
  expect(await isConfirmedAfter({ sleepEndHour: 8 })).toBe(true);
  expect(await isConfirmedAfter({ graceHours: 3 })).toBe(true);
});

test('text is trimmed and NFC-normalized before it is counted', async () => {
  const client = await createConsentedUser(server);
  await client.patch('/settings', {
    senderName: `  ${'e\u0301'.repeat(20)}\n`,
  });
  expect((await client.getBody('/settings')).senderName).toBe(
    '\u00e9'.repeat(20),
  );
});

test.each([
  ['cycleHours', 13, 'requestInvalid'],
  ['cycleHours', '12', 'requestInvalid'],
  ['graceHours', 0, 'requestInvalid'],
  ['reminderLeadMin', null, 'requestInvalid'],
  ['cycleHour', 12, 'requestInvalid'],
  ['sleepStartHour', 24, 'requestInvalid'],
  ['sleepEndHour', 7.5, 'requestInvalid'],
  ['sleepHoursConfirmed', true, 'requestInvalid'],
  ['utcOffsetMin', 32400, 'requestInvalid'],
  ['locale', '한국어', 'requestInvalid'],
  ['hourCycle', 'h24', 'requestInvalid'],
  ['senderName', '   ', 'textTooShort'],
  ['senderName', 'x'.repeat(21), 'textTooLong'],
  ['senderName', 'Mi\u0000na', 'textInvalidCharacter'],
  ['messageBody', 'x'.repeat(9), 'textTooShort'],
  ['messageBody', 'x'.repeat(201), 'textTooLong'],
  ['timezone', 'Mars/Olympus_Mons', 'timezoneUnknown'],
])('%s of %j gives %s and saves nothing', async (field, value, code) => {
  const client = await createConsentedUser(server);
  const settings = await client.getBody('/settings');
  expect(
    await client.patch('/settings', {
      recoverySmsEnabled: false,
      [field]: value,
    }),
  ).toMatchObject({ status: 400, body: { code, field } });
  expect(await client.getBody('/settings')).toEqual(settings);
});

test('a shorter cycle and grace time apply from the next check-in', async () => {
  const client = await createMonitoredUser(server, {
    cycleHours: 48,
    graceHours: 6,
  });
  await server.advanceTime(50 * HOUR_MS);
  await client.patch('/settings', { cycleHours: 12, graceHours: 1 });
  await server.runScheduler();
  expect(server.smsSender.listAttempts()).toEqual([]);
  expect((await client.getBody('/cycle')).graceEndsAt).toBe(
    formatElapsedTime(54 * HOUR_MS),
  );
  expect((await client.checkIn()).body.graceEndsAt).toBe(
    formatElapsedTime(63 * HOUR_MS),
  );
});

test('a change never starts monitoring', async () => {
  const client = await createConsentedUser(server);
  await client.addContact(CONTACT_PHONES[0]);
  await client.patch('/settings', { cycleHours: 48 });
  expect((await client.getBody('/cycle')).state).toBeNull();
});
