import { HOUR_MS } from '@stillwell/domain';

import {
  deleteAccount,
  signOut,
} from '../../src/application/commands/account.js';
import { withdrawConsent } from '../../src/application/commands/consent.js';
import { submitOperation } from '../../src/application/commands/operations.js';
import {
  selectPhase,
  selectUser,
} from '../../src/application/store/selectors/account.js';
import { selectPendingOperations } from '../../src/application/store/selectors/operations.js';
import { signOutLocally } from '../../src/application/sync/localAccount.js';
import { syncAccount } from '../../src/application/sync/syncAccount.js';
import {
  createResponseGate,
  interceptRoute,
  NETWORK_FAULTS,
} from '../../test/app/networkFaults.js';
import {
  createSignedInPhone,
  setUpMonitoredAccount,
} from '../../test/app/testPhone.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createConsentedUser,
  createMonitoredUser,
  createTestClient,
  MESSAGE_BODY,
  OTHER_USER_PHONE,
  signIn,
} from '../../test/support/testClient.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const server = setUpTestServer();

const CLEARED_DEVICE = {
  signInToken: null,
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

describe('with a monitored account', () => {
  const { client, phone } = setUpMonitoredAccount(server);
  beforeEach(() => {
    server.clock.advanceBy(HOUR_MS);
  });

  test('a keychain read error is not a sign-out', async () => {
    phone.device.setState({ isKeychainLocked: true });
    await phone.launchApp();
    await phone.dispatch(submitOperation('checkIn'));
    expect(phone.select(selectPhase)).toBe('main');

    phone.device.setState({ isKeychainLocked: false });
    await phone.dispatch(syncAccount());
    expect(await client.getBody('/events')).toHaveLength(2);
  });

  test('a 401 leads to sign-in and keeps the queue for that account only', async () => {
    await createTestClient(server, phone.device.getState().signInToken).delete(
      '/auth/token',
    );
    await phone.dispatch(submitOperation('checkIn'));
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

  describe('after a switch to another account', () => {
    const switchAccount = async () => {
      const otherClient = await createConsentedUser(server, {
        phoneE164: OTHER_USER_PHONE,
        messageBody: 'The message of the other account.',
      });
      await phone.dispatch(signOutLocally());
      const signingIn = phone.signIn(OTHER_USER_PHONE);
      await waitUntil(() => phone.select(selectUser));
      return { otherClient, signingIn };
    };

    test.each(['POST /checkins', 'GET /settings', 'GET /contacts'])(
      'a late response to %s is discarded',
      async route => {
        const gate = createResponseGate();
        phone.fetch = interceptRoute(route, gate.fetch);
        const requests = phone
          .dispatch(submitOperation('checkIn'))
          .then(() => phone.dispatch(syncAccount()));
        await waitUntil(() => gate.responseCount);
        const { signingIn } = await switchAccount();
        const states = [];
        phone.store.subscribe(() => states.push(phone.store.getState()));
        gate.release();
        await Promise.all([requests, signingIn]);

        expect(phone.select(selectPhase)).toBe('setup');
        for (const text of ['"Active"', MESSAGE_BODY, CONTACT_PHONES[0]]) {
          expect(JSON.stringify(states)).not.toContain(text);
        }
      },
    );

    test("the previous account's widget files are ignored", async () => {
      const accountId = client.user.id;
      const cycle = { ...(await client.getBody('/cycle')), revision: 1000 };
      const { otherClient, signingIn } = await switchAccount();
      await signingIn;
      await otherClient.addContact(CONTACT_PHONES[0]);
      Object.assign(phone.adapters.widget, {
        readResponse: async () => ({ accountId, cycle }),
        listOperations: async () => [
          { id: 'operation-1', at: server.clock.now(), accountId },
        ],
      });
      await phone.dispatch(syncAccount());
      expect(phone.select(selectPhase)).toBe('setup');
      expect(await otherClient.getBody('/events')).toEqual([]);
    });
  });

  test('sign-out revokes and clears this device, and monitoring continues', async () => {
    const { signInToken, widgetToken } = phone.device.getState();
    await phone.dispatch(signOut());

    expect(phone.device.getState()).toMatchObject(CLEARED_DEVICE);
    for (const revokedToken of [signInToken, widgetToken]) {
      expect(
        (await createTestClient(server, revokedToken).get('/cycle')).status,
      ).toBe(401);
    }
    expect(await client.getBody('/cycle')).toMatchObject({ state: 'Active' });
  });

  test('sign-out fails while a check-in is unsent', async () => {
    phone.fetch = NETWORK_FAULTS.connectionError;
    await phone.dispatch(submitOperation('checkIn'));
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

  test('deletion clears this device, and another at its next sync', async () => {
    const otherPhone = await createSignedInPhone(server);
    await phone.dispatch(deleteAccount());
    await otherPhone.dispatch(syncAccount());
    for (const { device } of [phone, otherPhone]) {
      expect(device.getState()).toMatchObject(CLEARED_DEVICE);
      expect(JSON.stringify(device.getState())).not.toContain(MESSAGE_BODY);
    }
  });
});
