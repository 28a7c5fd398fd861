import { buildAlertText, HOUR_MS } from '@stillwell/domain';

import { signOut } from '../../src/application/commands/account.js';
import { submitOperation } from '../../src/application/commands/operations.js';
import { saveLanguage } from '../../src/application/commands/preferences.js';
import { selectSettings } from '../../src/application/store/selectors/account.js';
import {
  selectFormatter,
  selectSmsFormatter,
} from '../../src/application/store/selectors/locale.js';
import { selectNextEvent } from '../../src/application/store/selectors/nextEvent.js';
import { syncAccount } from '../../src/application/sync/syncAccount.js';
import { NETWORK_FAULTS } from '../../test/app/networkFaults.js';
import {
  createSignedInPhone,
  setUpMonitoredAccount,
} from '../../test/app/testPhone.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { CONTACT_PHONES } from '../../test/support/testClient.js';
import { START_TIME } from '../../test/support/testServer.js';

const server = setUpTestServer();
const { client, phone } = setUpMonitoredAccount(server);

const changeDevice = changes => {
  phone.device.setState(changes);
  return phone.dispatch(syncAccount());
};

const findReminder = reminderKind =>
  phone.device
    .getState()
    .scheduledReminders.find(({ kind }) => kind === reminderKind);

test('sign-in reports the language, the hour cycle and the zone', async () => {
  await createSignedInPhone(server, {
    locale: 'de-DE',
    timeZone: 'Europe/Berlin',
  });
  expect(await client.getBody('/settings')).toMatchObject({
    locale: 'de',
    hourCycle: 'h23',
    timezone: 'Europe/Berlin',
    utcOffsetMin: 60,
  });
});

const countForegroundReports = async () => {
  phone.requests.length = 0;
  await phone.openApp();
  await phone.dispatch(syncAccount());
  return phone.requests.filter(route => route === 'PATCH /settings').length;
};

describe('after a sign-in on a phone with another locale', () => {
  const OWN_LOCALE = {
    locale: 'en',
    hourCycle: 'h12',
    timezone: 'UTC',
    utcOffsetMin: 0,
  };

  beforeEach(async () => {
    await createSignedInPhone(server, {
      locale: 'de-DE',
      timeZone: 'Europe/Berlin',
    });
    server.clock.advanceBy(HOUR_MS);
  });

  test('a foreground sync reports once, and a background sync does not', async () => {
    await phone.launchApp();
    expect((await client.getBody('/settings')).locale).toBe('de');

    expect(await countForegroundReports()).toBe(1);
    expect(await client.getBody('/settings')).toMatchObject(OWN_LOCALE);
    expect(phone.select(selectSettings)).toMatchObject(OWN_LOCALE);
  });

  test.each([
    ['after', () => phone.launchApp()],
    ['without', () => phone.startProcess()],
  ])(
    'a check-in with the app closed reports, %s a background sync',
    async (_, startApp) => {
      await startApp();
      await phone.dispatch(submitOperation('checkIn'));
      expect(await client.getBody('/settings')).toMatchObject(OWN_LOCALE);
      expect(phone.select(selectSettings)).toMatchObject(OWN_LOCALE);
    },
  );
});

test.each(['UTC', 'Mars/Olympus', 'Not a zone name'])(
  'a foreground sync does not repeat the report of the zone %s',
  async timeZone => {
    const { locale } = phone.adapters;
    jest.spyOn(locale, 'getTimeZone').mockReturnValue(timeZone);
    await phone.dispatch(syncAccount());
    expect(await countForegroundReports()).toBe(0);
  },
);

test.each([
  ['this phone', () => changeDevice({ timeZone: 'GMT+09:00' })],
  ['another', () => createSignedInPhone(server, { timeZone: 'Asia/Seoul' })],
])(
  'the preview equals the SMS after a zone report by %s',
  async (_, reportZone) => {
    await reportZone();
    await phone.dispatch(syncAccount());
    const preview = buildAlertText(
      phone.select(selectSettings),
      START_TIME,
      phone.select(selectSmsFormatter),
    );
    await server.advanceTime(13 * HOUR_MS);
    expect(preview).toContain('9:00 PM UTC+9');
    expect(server.smsSender.listTexts(CONTACT_PHONES[0])).toEqual([preview]);
  },
);

test('reminders follow the zone and the hour cycle offline, and the report follows', async () => {
  await changeDevice({
    isOnline: false,
    timeZone: 'Europe/Berlin',
    hourCycle: 'h23',
  });
  expect(findReminder('evening')).toMatchObject({
    at: Date.parse('2027-01-07T21:00:00+01:00'),
    body: expect.stringContaining('02:00 on Fri, Jan 8'),
  });
  expect(phone.select(selectNextEvent).reminderAt).toBe(
    findReminder('evening').at,
  );

  await phone.launchApp();
  await changeDevice({ isOnline: true });
  expect(await client.getBody('/settings')).toMatchObject({
    timezone: 'Europe/Berlin',
    hourCycle: 'h23',
  });
});

test('a return to the reported zone is reported after a lost response', async () => {
  phone.fetch = NETWORK_FAULTS.lostResponse;
  await changeDevice({ timeZone: 'Asia/Seoul' });
  phone.fetch = fetch;
  await changeDevice({ timeZone: 'UTC' });
  expect((await client.getBody('/settings')).timezone).toBe('UTC');
});

test('a chosen language reaches the server, the reminders and the widget', async () => {
  await phone.dispatch(saveLanguage('ko'));
  const { reminders } = await client.getBody('/cycle');
  expect((await client.getBody('/settings')).locale).toBe('ko');
  expect(phone.device.getState()).toMatchObject({
    scheduledReminders: reminders.map(({ title, body }) => ({ title, body })),
    widgetSnapshot: { texts: { language: 'ko' } },
  });
  expect(findReminder('final').body).toContain('오전 1:00');
});

test('a chosen language persists across a sign-out, and null follows the phone', async () => {
  await phone.dispatch(saveLanguage('ko'));
  await phone.dispatch(signOut());
  await changeDevice({ locale: 'de-AT' });
  await phone.launchApp();
  expect(phone.select(selectFormatter).language).toBe('ko');

  await phone.dispatch(saveLanguage(null));
  expect(phone.select(selectFormatter).language).toBe('de');
  await changeDevice({ locale: 'fi-FI' });
  expect(phone.select(selectFormatter).language).toBe('en');
});
