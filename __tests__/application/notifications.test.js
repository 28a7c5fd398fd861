import { DAY_MS, HOUR_MS } from '@stillwell/domain';

import { submitOperation } from '../../src/application/commands/operations.js';
import { pauseMonitoring } from '../../src/application/commands/pause.js';
import { saveSettings } from '../../src/application/commands/settings.js';
import { syncAccount } from '../../src/application/sync/syncAccount.js';
import {
  createResponseGate,
  NETWORK_FAULTS,
} from '../../test/app/networkFaults.js';
import { setUpMonitoredAccount } from '../../test/app/testPhone.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const server = setUpTestServer();
const { client, phone } = setUpMonitoredAccount(server);

const findErrorNotification = () =>
  phone.device.getState().displayedNotifications.find(({ kind }) => !kind);

describe('while Due', () => {
  const DUE_IDS = ['deadline', 'lead', 'evening'];

  beforeEach(() => phone.advanceTime(12 * HOUR_MS));

  test('a sync that changes nothing leaves the displayed reminders', async () => {
    await phone.dispatch(syncAccount());
    await phone.dispatch(saveSettings({ recoverySmsEnabled: false }));
    await phone.launchApp();
    await phone.openApp();
    expect(phone.listDisplayedIds()).toEqual(DUE_IDS);
  });

  test.each([
    ['check-in', () => submitOperation('checkIn')],
    ['snooze', () => submitOperation('snooze')],
    ['pause', () => pauseMonitoring(2)],
  ])('a confirmed %s dismisses the reminders', async (_, createCommand) => {
    await phone.dispatch(createCommand());
    expect(phone.listDisplayedIds()).toEqual([]);
  });

  test('the last reminder after a snooze persists across a sync', async () => {
    await phone.dispatch(submitOperation('snooze'));
    await phone.advanceTime(1.5 * HOUR_MS);
    await phone.dispatch(syncAccount());
    expect(phone.listDisplayedIds()).toEqual(['final']);
  });

  test('after the alert only the latest notification stays, also offline', async () => {
    phone.device.setState({ isOnline: false });
    for (const [durationMs, expectedId] of [
      [HOUR_MS, 'alerted'],
      [2 * DAY_MS, 'morning-2'],
    ]) {
      await phone.advanceTime(durationMs);
      await phone.dispatch(syncAccount());
      expect(phone.listDisplayedIds()).toEqual([expectedId]);
    }
  });

  test('from a cold start, a reminder action makes the first request', async () => {
    phone.requests.length = 0;
    await phone.startProcess();
    await phone.pressReminderAction('checkIn');
    expect(phone.requests).toEqual(['POST /checkins', 'GET /events']);
    expect(await client.getBody('/cycle')).toMatchObject({ state: 'Active' });
  });

  test('an action without a response warns before the request ends, until confirmed', async () => {
    const gate = createResponseGate();
    phone.fetch = gate.fetch;
    await phone.startProcess();
    const submission = phone.pressReminderAction('checkIn');
    expect(await waitUntil(findErrorNotification)).toMatchObject({
      title: 'Your check-in has not reached us yet',
      body: 'Unless it arrives first, we will text your contacts at 1:00 AM.',
    });
    expect(phone.listDisplayedIds()).toEqual(['error', ...DUE_IDS]);

    gate.release();
    expect(await submission).toMatchObject({ outcome: 'confirmed' });
    expect(phone.listDisplayedIds()).toEqual([]);
  });

  test('leaving the app before the response shows the warning', async () => {
    await phone.openApp();
    const gate = createResponseGate();
    phone.fetch = gate.fetch;
    const submission = phone.dispatch(submitOperation('checkIn'));
    await waitUntil(() => gate.responseCount);
    phone.device.setState({ isAppActive: false });
    expect(phone.listDisplayedIds()).toContain('error');

    gate.release();
    await submission;
    expect(phone.listDisplayedIds()).toEqual([]);
  });

  test('the warning follows the state, and a later process dismisses it', async () => {
    phone.fetch = NETWORK_FAULTS.connectionError;
    await phone.pressReminderAction('checkIn');
    expect(phone.device.getState().widgetSnapshot.hasUnsentCheckIn).toBe(true);
    await phone.advanceTime(HOUR_MS);
    await phone.launchApp();
    expect(findErrorNotification().body).toContain('were due to be texted');

    phone.fetch = fetch;
    await phone.launchApp();
    expect(phone.listDisplayedIds()).toEqual([]);
  });
});

test('an action that cannot be stored asks the user to open the app', async () => {
  phone.startProcess();
  phone.adapters.storage.getItem = () => Promise.reject(new Error('Locked'));
  await phone.pressReminderAction('checkIn');
  expect(findErrorNotification().title).toBe('Please open Stillwell');
});
