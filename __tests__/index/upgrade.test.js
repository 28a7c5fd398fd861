// The fixture is what version 1.0.0 passed to its native modules, up to an
// offline "I'm OK" on the lead reminder.
import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import recordedDevice from '../../test/fixtures/deviceV1.json';
import { createNativePhone } from '../../test/native/nativePhone.js';
import {
  expectServerReminders,
  listCheckIns,
} from '../../test/native/serverState.js';
import { setUpServerProcess } from '../../test/native/setUpServerProcess.js';

const { user, pendingOperations } = recordedDevice.storage.document.state;
const [{ at: CHECK_IN_AT }] = pendingOperations;

const server = setUpServerProcess();

const createUpgradedPhone = async () => {
  await server.runCommand('createMonitoredUser');
  jest.setSystemTime(CHECK_IN_AT + MINUTE_MS);
  const { accountId, signInToken, widgetToken } =
    await server.runCommand('createTokens');
  const { storage, keychainItem, ...device } = JSON.parse(
    JSON.stringify(recordedDevice).replaceAll(user.id, accountId),
  );

  const phone = createNativePhone(server, 'android');
  const { modules } = phone;
  await modules.RNAsyncStorage.setValues(storage.database, [
    { key: storage.key, value: JSON.stringify(storage.document) },
  ]);
  modules.RNKeychainManager.items.set(keychainItem.service, {
    username: keychainItem.username,
    password: signInToken,
  });
  modules.StillwellWidget.store.writeSnapshot(device.widgetSnapshot);
  modules.StillwellWidget.store.saveToken(widgetToken);
  for (const { notification, trigger } of device.triggers) {
    await modules.NotifeeApiModule.createTriggerNotification(
      notification,
      trigger,
    );
  }
  for (const notification of device.displayedNotifications) {
    await modules.NotifeeApiModule.displayNotification(notification);
  }
  return phone;
};

test('the app opens on Home, sends the unsent check-in and replaces the reminders', async () => {
  const phone = await createUpgradedPhone();
  expect(phone.widget.getContent().status).toBe('Unsent');

  const screen = await phone.openApp();
  expect(screen.getByText('Active')).toBeTruthy();
  expect(await listCheckIns(server)).toEqual([
    { at: CHECK_IN_AT, source: 'app' },
    expect.anything(),
  ]);
  await expectServerReminders(server, phone);
  expect(phone.listDisplayedTitles()).toEqual([]);
  expect(phone.widget.getContent().status).toBe('Active');
  expect(phone.network.requests).not.toContain('POST /auth/widget-token');

  await phone.advanceTime(2 * HOUR_MS);
  expect(phone.listDisplayedTitles()).toEqual([]);
  expect(await server.runCommand('listContactTexts')).toEqual([]);
});

test("the worker sends the app's and the widget's check-ins before the app is opened", async () => {
  const phone = await createUpgradedPhone();
  phone.modules.StillwellWidget.store.addOperation();
  await phone.runSyncWorker();
  expect(await listCheckIns(server)).toEqual([
    { at: Date.now(), source: 'widget' },
    { at: CHECK_IN_AT, source: 'app' },
    expect.anything(),
  ]);
  await expectServerReminders(server, phone);
  expect(phone.widget.getContent().status).toBe('Active');
});

test('offline, each notification is replaced once and the check-in stays queued', async () => {
  const phone = await createUpgradedPhone();
  phone.network.mode = 'offline';
  await phone.runBackgroundFetch();
  expect(phone.listDisplayedTitles()).toEqual([
    'Check in before bed',
    expect.stringContaining('has not reached us'),
  ]);
  await expectServerReminders(server, phone);
  const { triggers } = phone.modules.NotifeeApiModule;
  expect(triggers.get('deadline').notification.android.autoCancel).toBe(false);

  phone.network.mode = 'online';
  await phone.runBackgroundFetch();
  expect((await listCheckIns(server))[0].at).toBe(CHECK_IN_AT);
  expect(phone.listDisplayedTitles()).toEqual([]);
});
