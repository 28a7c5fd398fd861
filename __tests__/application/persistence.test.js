import { HOUR_MS, isCheckUrgent } from '@stillwell/domain';

import { signOut } from '../../src/application/commands/account.js';
import { submitOperation } from '../../src/application/commands/operations.js';
import { selectPhase } from '../../src/application/store/selectors/account.js';
import {
  selectConfirmedCycle,
  selectCycleView,
  selectHasUnconfirmedChange,
} from '../../src/application/store/selectors/cycle.js';
import { selectSyncError } from '../../src/application/store/selectors/device.js';
import { selectProtectionChecks } from '../../src/application/store/selectors/protection.js';
import { setDraft } from '../../src/application/store/slices/drafts.js';
import { syncAccount } from '../../src/application/sync/syncAccount.js';
import { NETWORK_FAULTS } from '../../test/app/networkFaults.js';
import {
  createTestPhone,
  setUpMonitoredAccount,
} from '../../test/app/testPhone.js';
import storedStateV1 from '../../test/fixtures/storedStateV1.json';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const server = setUpTestServer();

const readDocument = phone =>
  JSON.parse(phone.device.getState().storedItems.state);

test('format version 1 is migrated whole, with no connection', async () => {
  const { user, cycle, settings, pendingOperations } = storedStateV1.state;
  const resources = { '/contacts': [{ id: 'contact-1', name: 'Son' }] };
  const state = {
    ...storedStateV1.state,
    resources,
    hasUnconfirmedChange: true,
  };
  const phone = createTestPhone(server, {
    isOnline: false,
    signInToken: 'token',
    storedItems: { state: JSON.stringify({ ...storedStateV1, state }) },
  });
  // The second launch reads the document that the first one wrote.
  await phone.launchApp();
  await phone.launchApp();

  expect(phone.select(selectPhase)).toBe('main');
  expect(phone.select(selectHasUnconfirmedChange)).toBe(true);
  expect(phone.select(selectCycleView).cycle.deadlineAt).toBe(
    Date.parse('2027-01-08T01:00:00Z'),
  );
  expect(phone.device.getState().scheduledReminders[0]).toMatchObject({
    kind: 'evening',
    at: Date.parse('2027-01-07T21:00:00Z') - 250,
  });
  expect(readDocument(phone)).toMatchObject({
    formatVersion: 2,
    state: {
      account: { user, cycle, settings },
      device: { clockOffsetMs: 250, widgetTheme: 'dark', language: null },
      operations: { pending: pendingOperations },
      queries: resources,
    },
  });
});

test('a sign-in token that persisted across a reinstall is cleared', async () => {
  const phone = createTestPhone(server, { signInToken: 'previous-install' });
  await phone.launchApp();
  expect(phone.select(selectPhase)).toBe('signIn');
  expect(phone.device.getState().signInToken).toBeNull();
});

describe('with a monitored account', () => {
  const { client, phone } = setUpMonitoredAccount(server);
  beforeEach(() => {
    server.clock.advanceBy(HOUR_MS);
  });

  const corruptState = transformJson =>
    phone.device.setState({
      storedItems: {
        state: transformJson(phone.device.getState().storedItems.state),
      },
    });

  test.each([
    ['truncated', json => json.slice(0, 200)],
    ['empty', () => ''],
    ['null', () => 'null'],
    ['without its slices', () => '{"formatVersion":2,"state":{}}'],
    ['of a newer format', json => json.replace('Version":2', 'Version":99')],
  ])(
    'the account is fetched again if the state is %s',
    async (_, transformJson) => {
      corruptState(transformJson);
      await phone.launchApp();
      expect(phone.select(selectPhase)).toBe('main');
      expect(readDocument(phone).state.account.user.id).toBe(client.user.id);
      expect(phone.device.getState().loggedErrors).toMatchObject([
        { context: 'loadState' },
      ]);
    },
  );

  test('with unreadable state and no connection, reminders and a check-in are kept', async () => {
    const { scheduledReminders } = phone.device.getState();
    corruptState(json => json.slice(0, 200));
    phone.fetch = NETWORK_FAULTS.connectionError;
    await phone.launchApp();
    await phone.dispatch(submitOperation('checkIn'));
    expect(phone.device.getState().scheduledReminders).toBe(scheduledReminders);

    phone.fetch = fetch;
    await phone.launchApp();
    expect(phone.select(selectConfirmedCycle).lastCheckInAt).toBe(
      server.clock.now(),
    );
  });

  test('a failed storage read overwrites nothing and is retried', async () => {
    const { storedItems, scheduledReminders } = phone.device.getState();
    phone.startProcess();
    const getItem = jest
      .spyOn(phone.adapters.storage, 'getItem')
      .mockRejectedValue(new Error('Locked'));
    await phone.dispatch(syncAccount());
    expect(phone.select(selectPhase)).toBe('unavailable');
    expect(phone.select(selectSyncError).code).toBe('storageUnavailable');
    expect(phone.device.getState().storedItems).toBe(storedItems);
    expect(phone.device.getState().scheduledReminders).toBe(scheduledReminders);

    getItem.mockRestore();
    await phone.dispatch(syncAccount());
    expect(phone.select(selectPhase)).toBe('main');
  });

  test('a failed storage write is a protection check until a write succeeds', async () => {
    const listUrgentChecks = () =>
      phone.select(selectProtectionChecks).filter(isCheckUrgent);
    const setItem = jest
      .spyOn(phone.adapters.storage, 'setItem')
      .mockRejectedValue(new Error('ENOSPC'));
    await phone.dispatch(submitOperation('checkIn'));
    expect(listUrgentChecks()).toMatchObject([{ code: 'saveFailed' }]);

    setItem.mockRestore();
    await phone.dispatch(syncAccount());
    expect(listUrgentChecks()).toEqual([]);
  });

  test.each([
    ['a sign-out', () => phone.dispatch(signOut())],
    ['a withdrawal on another device', () => client.post('/consent/withdraw')],
  ])('a draft persists across a restart, but not %s', async (_, endAccount) => {
    const selectDrafts = state => state.drafts;
    phone.dispatch(setDraft({ name: 'note', value: 'Key under the mat' }));
    await waitUntil(() => readDocument(phone).state.drafts.note);
    await phone.launchApp();
    expect(phone.select(selectDrafts)).toEqual({ note: 'Key under the mat' });

    await endAccount();
    await phone.launchApp();
    expect(JSON.stringify(phone.device.getState())).not.toMatch(
      /mat"|Contact 1/,
    );
  });
});
