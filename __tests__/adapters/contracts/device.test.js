import { MINUTE_MS } from '@stillwell/domain';

import {
  createFakeDevice,
  createNativeDevice,
  DEVICE_FACTORIES,
} from '../../../test/native/contractDevices.js';

const listMemberNames = ({ adapters }) =>
  Object.entries(adapters).flatMap(([name, adapter]) =>
    Object.keys(adapter).map(key => `${name}.${key}`),
  );

beforeEach(() => {
  jest.useFakeTimers();
});

test('each member of a real adapter has a stand-in', () => {
  expect(listMemberNames(createFakeDevice())).toEqual(
    expect.arrayContaining(listMemberNames(createNativeDevice('ios'))),
  );
});

test('the stand-in reports no change to a closed app until it reopens', () => {
  const { adapters, setAppActive, setOnline } = createFakeDevice();
  const listener = jest.fn();
  adapters.network.subscribe(listener);
  setAppActive(false);
  setOnline(false);
  expect(listener.mock.calls).toEqual([[true]]);
  setAppActive(true);
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

describe.each(DEVICE_FACTORIES)('%s', (_, createDevice) => {
  let device;
  let adapters;
  let listener;

  beforeEach(() => {
    device = createDevice();
    adapters = device.adapters;
    listener = jest.fn();
  });

  test('storage returns a stored value, and null for a missing key', async () => {
    await adapters.storage.setItem('state', '{}');
    expect(await adapters.storage.getItem('state')).toBe('{}');
    expect(await adapters.storage.getItem('missing')).toBeNull();
  });

  test('keychain saves, reads and clears the sign-in token', async () => {
    await adapters.keychain.saveToken('sign-in-token');
    expect(await adapters.keychain.readToken()).toBe('sign-in-token');
    await adapters.keychain.clearToken();
    expect(await adapters.keychain.readToken()).toBeNull();
  });

  test('keychain rejects a read while locked', async () => {
    device.lockKeychain();
    await expect(adapters.keychain.readToken()).rejects.toThrow();
  });

  test('network reports the initial state and each change', async () => {
    adapters.network.subscribe(listener);
    await jest.advanceTimersByTimeAsync(0);
    expect(listener).toHaveBeenLastCalledWith(true);
    device.setOnline(false);
    expect(listener).toHaveBeenLastCalledWith(false);
  });

  test('appState reports only changes', () => {
    adapters.appState.subscribe(listener);
    device.setAppActive(false);
    expect(listener.mock.calls).toEqual([[false]]);
    expect(adapters.appState.isActive()).toBe(false);
  });

  test.each([
    ['ko-KR', 'h12', 'GMT+09:00', 540],
    ['en-CA', 'h23', 'America/St_Johns', -210],
  ])(
    'locale reports a change to %s, %s and %s once',
    (locale, hourCycle, timeZone, utcOffsetMin) => {
      adapters.locale.subscribe(listener);
      device.setLocale({ locale, hourCycle, timeZone, utcOffsetMin });
      jest.advanceTimersByTime(2 * MINUTE_MS);
      expect(listener.mock.calls).toEqual([[]]);
      expect(adapters.locale.getLocales()).toEqual([locale]);
      expect(adapters.locale.getCountry()).toBe(locale.slice(-2));
      expect(adapters.locale.getHourCycle()).toBe(hourCycle);
      expect(adapters.locale.getTimeZone()).toBe(timeZone);
      expect(adapters.locale.getUtcOffsetMin(Date.parse('2027-01-07'))).toBe(
        utcOffsetMin,
      );
    },
  );

  test('addressBook lists contacts and reports a denied permission', async () => {
    const { listDeviceContacts, requestPermission } = adapters.addressBook;
    const text = expect.any(String);
    expect(await requestPermission()).toBe(true);
    expect(await listDeviceContacts()).toContainEqual({
      id: text,
      name: text,
      phoneNumbers: [{ label: text, number: text }],
    });
    device.denyContacts();
    expect(await requestPermission()).toBe(false);
  });

  test('linking, shareSheet, haptics and logger reach the OS', async () => {
    await adapters.linking.openUrl('https://stillwell.test/privacy');
    await adapters.linking.dialNumber('+12015550121');
    await adapters.shareSheet.shareText('Shared text');
    adapters.haptics.vibrate();
    adapters.logger.logError(new Error('SQLITE_FULL'), 'saveState');
    expect(device.getOutputs()).toEqual({
      urls: ['https://stillwell.test/privacy', 'tel:+12015550121'],
      sharedText: 'Shared text',
      vibrationCount: 1,
      errorCount: 1,
    });
  });
});
