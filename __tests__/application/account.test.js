import { HOUR_MS } from '@stillwell/domain';

import {
  deleteAccount,
  signOut,
  withdrawConsent,
} from '../../src/application/commands/account.js';
import { recordTap } from '../../src/application/commands/operations.js';
import {
  selectDisplayedCycle,
  selectPendingOperations,
  selectPhase,
} from '../../src/application/store/selectors/cycle.js';
import { synchronize } from '../../src/application/sync/syncAccount.js';
import {
  createSignedInPhone,
  createTestPhone,
  NETWORK_FAULTS,
} from '../../test/app/testPhone.js';
import storedStateV1 from '../../test/fixtures/storedStateV1.json';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import {
  createConsentedUser,
  createMonitoredUser,
  createTestClient,
  MESSAGE_BODY,
  OTHER_USER_PHONE,
  signIn,
} from '../../test/support/testClient.js';

const server = setUpTestServer();

const CLEARED_DEVICE = {
  token: null,
  widgetToken: null,
  widgetSnapshot: null,
  scheduledReminders: [],
};

test.each([
  ['consent', signIn],
  ['setup', createConsentedUser],
  ['main', createMonitoredUser],
])(
  'sign-in leads to the first unfinished step: %s',
  async (expectedPhase, createUser) => {
    await createUser(server);
    const phone = await createSignedInPhone(server);
    expect(phone.select(selectPhase)).toBe(expectedPhase);
  },
);

test('a token that survived a reinstall is cleared', async () => {
  const phone = createTestPhone(server, { token: 'left-behind' });
  await phone.launchApp();
  expect(phone.select(selectPhase)).toBe('signIn');
  expect(phone.device.getState().token).toBeNull();
});

test('stored state of format version 1 opens whole, with no connection', async () => {
  const phone = createTestPhone(server, {
    isOnline: false,
    token: 'token',
    storedItems: { state: JSON.stringify(storedStateV1) },
  });
  await phone.launchApp();
  expect(phone.select(selectPhase)).toBe('main');
  expect(phone.select(selectDisplayedCycle).deadlineAt).toBe(
    Date.parse('2027-01-08T01:00:00Z'),
  );
  expect(JSON.parse(phone.device.getState().storedItems.state)).toEqual(
    storedStateV1,
  );
});

describe('with a monitored account', () => {
  let client;
  let phone;
  beforeEach(async () => {
    client = await createMonitoredUser(server);
    phone = await createSignedInPhone(server);
    server.clock.advanceBy(HOUR_MS);
  });

  test('a failed storage read overwrites nothing and is retried', async () => {
    const { storedItems } = phone.device.getState();
    const launch = phone.launchApp();
    const read = jest
      .spyOn(phone.adapters.storage, 'getItem')
      .mockRejectedValue(new Error('Locked'));
    await launch;
    expect(phone.select(selectPhase)).toBe('unavailable');
    expect(phone.device.getState().storedItems).toBe(storedItems);

    read.mockRestore();
    await phone.dispatch(synchronize());
    expect(phone.select(selectPhase)).toBe('main');
  });

  test('a keychain read error is not a sign-out', async () => {
    phone.device.setState({ isKeychainLocked: true });
    await phone.launchApp();
    await phone.dispatch(recordTap('checkIn'));
    expect(phone.select(selectPhase)).toBe('main');

    phone.device.setState({ isKeychainLocked: false });
    await phone.dispatch(synchronize());
    expect(await client.getBody('/events')).toHaveLength(2);
  });

  test('a 401 leads to sign-in and keeps the queue for that account only', async () => {
    await createTestClient(server, phone.device.getState().token).delete(
      '/auth/token',
    );
    await phone.dispatch(recordTap('checkIn'));
    expect(phone.select(selectPhase)).toBe('signIn');

    const otherClient = await createMonitoredUser(server, {
      phoneE164: OTHER_USER_PHONE,
    });
    server.clock.advanceBy(HOUR_MS);
    await phone.signIn(OTHER_USER_PHONE);
    expect(phone.select(selectPendingOperations)).toEqual([]);
    expect(await otherClient.getBody('/events')).toHaveLength(1);

    await phone.dispatch(signOut());
    await phone.signIn();
    expect(await client.getBody('/events')).toHaveLength(2);
  });

  test('sign-out revokes and clears this device, and monitoring continues', async () => {
    const { token, widgetToken } = phone.device.getState();
    await phone.dispatch(signOut());

    expect(phone.device.getState()).toMatchObject(CLEARED_DEVICE);
    for (const revokedToken of [token, widgetToken]) {
      expect(
        (await createTestClient(server, revokedToken).get('/cycle')).status,
      ).toBe(401);
    }
    expect(await client.getBody('/cycle')).toMatchObject({ state: 'Active' });
  });

  test('sign-out is refused while a check-in is unsent', async () => {
    phone.fetch = NETWORK_FAULTS.refused;
    await phone.dispatch(recordTap('checkIn'));
    await expect(phone.dispatch(signOut())).rejects.toMatchObject({
      code: 'unreachable',
    });
    expect(phone.select(selectPendingOperations)).toHaveLength(1);
  });

  test('withdrawal erases the message and the reminders on the device', async () => {
    await phone.dispatch(withdrawConsent());
    expect(phone.select(selectPhase)).toBe('consent');
    expect(
      JSON.stringify([phone.device.getState(), phone.store.getState()]),
    ).not.toContain(MESSAGE_BODY);
    expect(phone.device.getState()).toMatchObject({
      scheduledReminders: [],
      widgetSnapshot: { cycle: { state: null } },
    });
  });

  test('a withdrawal whose response is lost still leaves Home', async () => {
    phone.fetch = (url, options) =>
      (url.endsWith('/withdraw') ? NETWORK_FAULTS.lostResponse : fetch)(
        url,
        options,
      );
    await expect(phone.dispatch(withdrawConsent())).rejects.toMatchObject({
      code: 'unreachable',
    });
    expect(phone.select(selectPhase)).toBe('consent');
  });

  test('a deletion whose response is lost still succeeds', async () => {
    phone.fetch = (url, options) =>
      (url.endsWith('/deletion') ? NETWORK_FAULTS.lostResponse : fetch)(
        url,
        options,
      );
    await phone.dispatch(deleteAccount());
    expect(phone.select(selectPhase)).toBe('signIn');
  });

  test('deletion clears this device, and another at its next sync', async () => {
    const otherPhone = await createSignedInPhone(server);
    await phone.dispatch(deleteAccount());
    await otherPhone.dispatch(synchronize());
    for (const { device } of [phone, otherPhone]) {
      expect(device.getState()).toMatchObject(CLEARED_DEVICE);
      expect(JSON.stringify(device.getState())).not.toContain(MESSAGE_BODY);
    }
  });
});
