import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { APNS_TOKEN } from '../../test/native/nativeModules.js';
import {
  createMonitoredPhone,
  createNativePhone,
} from '../../test/native/nativePhone.js';
import {
  expectServerReminders,
  listCheckIns,
} from '../../test/native/serverState.js';
import { setUpServerProcess } from '../../test/native/setUpServerProcess.js';

const server = setUpServerProcess();

test.each(['android', 'ios'])(
  'on %s, a check-in on Home reaches the server, the reminders and the widget',
  async platform => {
    const phone = await createMonitoredPhone(server, platform);
    await phone.advanceTime(12 * HOUR_MS);
    const screen = await phone.openApp();
    expect(screen.getByText('Due')).toBeTruthy();

    await phone.pressButton("I'm OK");

    const { StillwellWidget, RNBackgroundFetch, StillwellBackgroundSync } =
      phone.modules;
    expect(screen.getByText('Active')).toBeTruthy();
    expect(await listCheckIns(server)).toHaveLength(2);
    await expectServerReminders(server, phone);
    expect(phone.listDisplayedTitles()).toEqual([]);
    expect(StillwellWidget.store.readSnapshot()).toEqual({
      formatVersion: 1,
      accountId: (await server.sendRequest('GET', '/account')).id,
      theme: 'system',
      clockOffsetMs: 0,
      hasUnsentCheckIn: false,
      hasUnconfirmedChange: false,
      cycle: expect.objectContaining(await server.sendRequest('GET', '/cycle')),
      texts: expect.objectContaining({ checkIn: "I'm OK" }),
      writtenAt: expect.any(Number),
    });
    expect(RNBackgroundFetch.configure).toHaveBeenCalledTimes(1);
    expect(StillwellBackgroundSync.requestExecution).toHaveBeenCalledTimes(1);
  },
);

test('the server pushes reminders to the token that iOS registered', async () => {
  const phone = await createMonitoredPhone(server, 'ios');
  await phone.advanceTime(12 * HOUR_MS);
  expect(await server.runCommand('drainPushes')).toMatchObject([
    { deviceToken: APNS_TOKEN, kind: 'deadline' },
  ]);
});

test("the reminders and the widget use the native zone and clock, not Date's", async () => {
  const phone = await createMonitoredPhone(server, 'android');
  const { modules } = phone;
  await phone.openApp();
  modules.RNLocalize.getTimeZone.mockReturnValue('GMT+05:45');
  modules.RNLocalize.uses24HourClock.mockReturnValue(true);
  modules.StillwellTimeZone.getUtcOffsetMin.mockReturnValue(345);
  await phone.advanceTimers(MINUTE_MS);
  const { notification } = modules.NotifeeApiModule.triggers.get('final');
  const { texts } = modules.StillwellWidget.store.readSnapshot();
  expect(notification.body).toContain('06:45');
  expect(texts.timePattern).toBe('HH:mm');
});

test('an offline launch uses the cycle that the widget received', async () => {
  const phone = await createMonitoredPhone(server, 'ios');
  await phone.advanceTime(12 * HOUR_MS);
  await phone.pressWidgetButton();
  phone.network.mode = 'offline';
  const screen = await phone.openApp();
  expect(screen.getByText('Active')).toBeTruthy();
  await expectServerReminders(server, phone);
});

test('an iOS reinstall discards the sign-in token, and signing in restores the reminders and the widget', async () => {
  const { RNKeychainManager } = (await createMonitoredPhone(server, 'ios'))
    .modules;
  const phone = createNativePhone(server, 'ios');
  phone.modules.RNKeychainManager = RNKeychainManager;
  expect(RNKeychainManager.items.size).toBe(1);

  const screen = await phone.openApp();
  expect(screen.getByText(/not a medical/i)).toBeTruthy();
  expect(RNKeychainManager.items.size).toBe(0);
  expect(phone.network.requests).toEqual([]);
  expect(phone.widget.getContent().status).toBe('SignedOut');

  await phone.advanceTime(HOUR_MS);
  await phone.signIn();
  await expectServerReminders(server, phone);
  expect(phone.widget.getContent().status).toBe('Active');
  expect(await listCheckIns(server)).toHaveLength(1);
});

test.each(['android', 'ios'])(
  'on %s, with notifications denied, Home warns and the contacts are still alerted',
  async platform => {
    await server.runCommand('createMonitoredUser');
    const phone = createNativePhone(server, platform);
    phone.modules.NotifeeApiModule.settings.authorizationStatus = 0;
    await phone.signIn();
    const screen = await phone.openApp();
    expect(screen.getByText(/you will receive no reminders/)).toBeTruthy();

    await phone.pressButton('Turn on notifications');
    expect(
      platform === 'ios'
        ? require('react-native').Linking.openSettings
        : phone.modules.NotifeeApiModule.openNotificationSettings,
    ).toHaveBeenCalledTimes(1);

    await phone.advanceTime(12 * HOUR_MS);
    await phone.advanceTime(HOUR_MS);
    expect(await server.runCommand('drainPushes')).toEqual([]);
    expect(await server.runCommand('listContactTexts')).toHaveLength(1);
  },
);

test("Android's Back button returns one Setup step, and exits from the first", async () => {
  await server.runCommand('createConsentedUser');
  const phone = createNativePhone(server, 'android');
  const { invokeDefaultBackPressHandler } = phone.modules.DeviceEventManager;
  await phone.signIn();
  const screen = await phone.openApp();
  await phone.pressButton('Next');
  await phone.pressButton('Next');
  expect(screen.getByText(/Step 3 of 3/i)).toBeTruthy();

  await phone.pressBackButton();
  expect(screen.getByText(/Step 2 of 3/i)).toBeTruthy();
  await phone.pressBackButton();
  expect(screen.getByText(/Step 1 of 3/i)).toBeTruthy();
  expect(invokeDefaultBackPressHandler).not.toHaveBeenCalled();

  await phone.pressBackButton();
  expect(invokeDefaultBackPressHandler).toHaveBeenCalledTimes(1);
});
