import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { submitOperation } from '../../src/application/commands/operations.js';
import { pauseMonitoring } from '../../src/application/commands/pause.js';
import { saveSettings } from '../../src/application/commands/settings.js';
import {
  dismissErrorToast,
  showErrorToast,
  showToast,
} from '../../src/application/commands/toasts.js';
import { selectToast } from '../../src/application/store/selectors/toast.js';
import { cancelSyncRetry } from '../../src/application/sync/syncAccount.js';
import {
  createResponseGate,
  NETWORK_FAULTS,
} from '../../test/app/networkFaults.js';
import { setUpMonitoredAccount } from '../../test/app/testPhone.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const SAVED_MESSAGE = { id: 'schedule.saved' };

const server = setUpTestServer();
const { phone } = setUpMonitoredAccount(server);

beforeEach(async () => {
  await phone.openApp();
  server.clock.advanceBy(MINUTE_MS);
});

test.each([
  ['a check-in', submitOperation('checkIn')],
  ['a save', showToast(SAVED_MESSAGE)],
])(
  'the confirmation of %s is shown only in the foreground',
  async (_, command) => {
    await phone.dispatch(command);
    expect(phone.select(selectToast).isError).toBe(false);
    phone.device.setState({ isAppActive: false });
    expect(phone.select(selectToast)).toBeNull();
    await phone.dispatch(command);
    expect(phone.select(selectToast)).toBeNull();
  },
);

test.each([
  ['a confirmed check-in', true, submitOperation('checkIn'), fetch],
  ['a confirmation', true, showToast(SAVED_MESSAGE), fetch],
  [
    'an unsent check-in',
    false,
    submitOperation('checkIn'),
    NETWORK_FAULTS.connectionError,
  ],
  ['an error', false, showErrorToast({ code: 'unreachable' }), fetch],
])(
  'the toast of %s persists across a screen exit: %s',
  async (_, expected, command, phoneFetch) => {
    phone.fetch = phoneFetch;
    await phone.dispatch(command);
    expect(phone.select(selectToast)).not.toBeNull();
    phone.dispatch(dismissErrorToast());
    expect(phone.select(selectToast) !== null).toBe(expected);
  },
);

test("a check-in that fails during a save persists across the save's confirmation and screen exit", async () => {
  const gate = createResponseGate();
  phone.fetch = gate.fetch;
  const saving = phone.dispatch(saveSettings({ graceHours: 3 }));
  await waitUntil(() => gate.responseCount);
  phone.fetch = NETWORK_FAULTS.connectionError;
  await phone.dispatch(submitOperation('checkIn'));
  gate.release();
  await saving;

  phone.dispatch(showToast(SAVED_MESSAGE));
  phone.dispatch(dismissErrorToast());
  expect(phone.select(selectToast)).toMatchObject({
    isError: true,
    canResend: true,
    confirmation: { message: SAVED_MESSAGE },
    results: [{ kind: 'checkIn', outcome: 'unsent' }],
  });
});

test('a confirmed check-in is not shown after its deadline', async () => {
  await phone.dispatch(submitOperation('checkIn'));
  server.clock.advanceBy(12 * HOUR_MS);
  expect(phone.select(selectToast)).toBeNull();
});

describe('a snooze that is still queued after the alert', () => {
  beforeEach(async () => {
    await server.advanceTime(12 * HOUR_MS);
    phone.fetch = NETWORK_FAULTS.connectionError;
    await phone.dispatch(submitOperation('snooze'));
    phone.dispatch(cancelSyncRetry());
    await server.advanceTime(2 * HOUR_MS);
    phone.fetch = fetch;
  });

  test('stays rejected on screen after the save that flushed it', async () => {
    await phone.dispatch(saveSettings({ graceHours: 3 }));
    phone.dispatch(showToast(SAVED_MESSAGE));
    phone.dispatch(dismissErrorToast());
    const results = [{ kind: 'snooze', outcome: 'rejected' }];
    expect(phone.select(selectToast)).toMatchObject({
      isError: true,
      confirmation: { message: SAVED_MESSAGE },
      results,
    });

    phone.device.setState({ isAppActive: false });
    expect(phone.select(selectToast)).toMatchObject({ results });
    expect(phone.select(selectToast).confirmation).toBeNull();
  });

  test('stays rejected on screen with the error of the mutation that flushed it', async () => {
    await phone
      .dispatch(pauseMonitoring(1))
      .catch(error => phone.dispatch(showErrorToast(error)));
    expect(phone.select(selectToast)).toMatchObject({
      error: { code: 'checkInRequired' },
      results: [{ kind: 'snooze', outcome: 'rejected' }],
    });
  });

  test.each([
    ['still queued', () => {}],
    ['flushed by a save', saveSettings({ graceHours: 3 })],
  ])(
    'is not mentioned after a confirmed check-in, if %s',
    async (_, command) => {
      await phone.dispatch(command);
      await phone.dispatch(submitOperation('checkIn'));
      expect(phone.select(selectToast)).toMatchObject({
        isError: false,
        results: [{ kind: 'checkIn', outcome: 'confirmed' }],
      });
    },
  );
});
