import { HOUR_MS } from '@stillwell/domain';

import {
  deleteAccount,
  signOut,
} from '../../src/application/commands/account.js';
import { withdrawConsent } from '../../src/application/commands/consent.js';
import {
  addContact,
  deleteContact,
  updateContact,
} from '../../src/application/commands/contacts.js';
import { submitOperation } from '../../src/application/commands/operations.js';
import { pauseMonitoring } from '../../src/application/commands/pause.js';
import { saveSettings } from '../../src/application/commands/settings.js';
import { selectSettings } from '../../src/application/store/selectors/account.js';
import {
  selectConfirmedCycle,
  selectCycleView,
  selectHasUnconfirmedChange,
} from '../../src/application/store/selectors/cycle.js';
import { selectSyncError } from '../../src/application/store/selectors/device.js';
import { selectToast } from '../../src/application/store/selectors/toast.js';
import { syncAccount } from '../../src/application/sync/syncAccount.js';
import {
  createResponseGate,
  interceptRoute,
  NETWORK_FAULTS,
} from '../../test/app/networkFaults.js';
import { setUpMonitoredAccount } from '../../test/app/testPhone.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const server = setUpTestServer();
const { client, phone } = setUpMonitoredAccount(server);

const NEW_CONTACT = { name: ' Son ', phoneE164: '+12015550151' };

const MUTATIONS = [
  ['POST /pause', () => pauseMonitoring(2)],
  [
    'PATCH /settings',
    () => saveSettings({ cycleHours: 48, senderName: ' Jo ' }),
  ],
  ['POST /contacts', () => addContact('contact-1', NEW_CONTACT)],
  ['PATCH /contacts', () => updateContact(client.contacts[0].id, NEW_CONTACT)],
  ['DELETE /contacts', () => deleteContact(client.contacts[0].id)],
  ['POST /consent/withdraw', withdrawConsent],
  ['POST /account/deletion', deleteAccount],
  ['DELETE /auth/token', signOut],
];

describe.each(MUTATIONS)('%s', (route, createMutation) => {
  test('succeeds if only its response is lost', async () => {
    phone.fetch = interceptRoute(route, NETWORK_FAULTS.lostResponse);
    await phone.dispatch(createMutation());
    expect(phone.select(selectHasUnconfirmedChange)).toBe(false);
    expect(phone.select(selectToast)).toBeNull();
  });

  test('fails if its request is lost', async () => {
    phone.fetch = interceptRoute(route, NETWORK_FAULTS.connectionError);
    await expect(phone.dispatch(createMutation())).rejects.toMatchObject({
      code: 'unreachable',
    });
    expect(phone.select(selectHasUnconfirmedChange)).toBe(false);
  });
});

test('a mutation whose result cannot be fetched is unconfirmed until a sync', async () => {
  phone.fetch = NETWORK_FAULTS.lostResponse;
  await expect(phone.dispatch(pauseMonitoring(2))).rejects.toMatchObject({
    code: 'unconfirmed',
  });
  await phone.launchApp();
  expect(phone.select(selectHasUnconfirmedChange)).toBe(true);
  expect(phone.device.getState().widgetSnapshot.hasUnconfirmedChange).toBe(
    true,
  );

  phone.fetch = fetch;
  await phone.dispatch(syncAccount());
  expect(phone.select(selectHasUnconfirmedChange)).toBe(false);
  expect(phone.select(selectCycleView).state).toBe('Paused');
});

test('a restart during a mutation leaves it unconfirmed, despite an overlapping sync', async () => {
  const gate = createResponseGate();
  phone.fetch = interceptRoute('POST /pause', gate.fetch);
  const mutation = phone.dispatch(pauseMonitoring(2));
  await waitUntil(() => gate.responseCount);
  await phone.dispatch(syncAccount());
  expect(phone.select(selectHasUnconfirmedChange)).toBe(false);

  phone.fetch = NETWORK_FAULTS.connectionError;
  await phone.launchApp();
  expect(phone.select(selectHasUnconfirmedChange)).toBe(true);
  gate.release();
  await mutation;
});

test('a mutation made offline is not unconfirmed', async () => {
  await phone.openApp();
  phone.device.setState({ isOnline: false });
  await expect(phone.dispatch(pauseMonitoring(2))).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(phone.select(selectHasUnconfirmedChange)).toBe(false);
});

test('a Settings switch costs 1 request, and reschedules the reminders', async () => {
  const listKinds = () =>
    phone.device.getState().scheduledReminders.map(({ kind }) => kind);
  expect(listKinds()).toContain('evening');
  phone.requests.length = 0;
  await phone.dispatch(saveSettings({ eveningReminderEnabled: false }));
  expect(phone.requests).toEqual(['PATCH /settings']);
  expect(listKinds()).not.toContain('evening');
});

test('saved settings clear the error of an earlier sync', async () => {
  phone.fetch = NETWORK_FAULTS.connectionError;
  await phone.dispatch(syncAccount());
  expect(phone.select(selectSyncError).code).toBe('unreachable');
  phone.fetch = fetch;
  await phone.dispatch(saveSettings({ cycleHours: 48 }));
  expect(phone.select(selectSyncError)).toBeNull();
});

test('a late GET /settings response does not revert a saved setting', async () => {
  const gate = createResponseGate();
  phone.fetch = interceptRoute('GET /settings', gate.fetch);
  const sync = phone.dispatch(syncAccount());
  await waitUntil(() => gate.responseCount);
  await phone.dispatch(saveSettings({ cycleHours: 48 }));
  gate.release();
  await sync;
  expect(phone.select(selectSettings).cycleHours).toBe(48);
});

test('a queued check-in is sent before a change of settings', async () => {
  server.clock.advanceBy(HOUR_MS);
  phone.fetch = NETWORK_FAULTS.connectionError;
  await phone.dispatch(submitOperation('checkIn'));
  phone.fetch = fetch;
  await phone.dispatch(saveSettings({ cycleHours: 48 }));
  expect(phone.select(selectConfirmedCycle).deadlineAt).toBe(
    server.clock.now() + 12 * HOUR_MS,
  );
});
