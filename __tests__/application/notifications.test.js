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
  beforeEach(() => phone.advanceTime(12 * HOUR_MS));

  test('a sync that changes nothing leaves only the latest reminder', async () => {
    expect(phone.listDisplayedIds()).toEqual(['deadline', 'lead', 'evening']);
    await phone.dispatch(syncAccount());
    await phone.dispatch(saveSettings({ recoverySmsEnabled: false }));
    await phone.launchApp();
    await phone.openApp();
    expect(phone.listDisplayedIds()).toEqual(['deadline']);
  });

  test('a reminder stays while no later one is displayed', async () => {
    await phone.adapters.pushGateway.dismissNotifications(['deadline']);
    await phone.dispatch(syncAccount());
    expect(phone.listDisplayedIds()).toEqual(['lead']);
  });

  test.each([
    ['check-in', () => submitOperation('checkIn')],
    ['snooze', () => submitOperation('snooze')],
    ['pause', () => pauseMonitoring(2)],
  ])('a confirmed %s dismisses the reminders', async (_, createCommand) => {
    await phone.dispatch(createCommand());
    expect(phone.listDisplayedIds()).toEqual([]);
  });

  test('the last reminder after a snooze persists across a sync and a change of wording', async () => {
    await phone.dispatch(submitOperation('snooze'));
    await phone.advanceTime(1.5 * HOUR_MS);
    await phone.dispatch(syncAccount());
    expect(phone.listDisplayedIds()).toEqual(['final']);

    phone.device.setState({ hourCycle: 'h23' });
    await phone.dispatch(syncAccount());
    expect(phone.listDisplayedIds()).toEqual(['final']);
  });

  test('a snooze dismisses the last reminder, which it moves', async () => {
    await phone.advanceTime(0.5 * HOUR_MS);
    expect(phone.listDisplayedIds()).toContain('final');
    await phone.dispatch(submitOperation('snooze'));
    expect(phone.listDisplayedIds()).toEqual([]);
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
    expect(phone.listDisplayedIds()).toEqual(['error', 'deadline']);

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

describe.each([-HOUR_MS, 0, HOUR_MS])(
  "a push for another device's check-in, with a clock skew of %i ms",
  clockSkewMs => {
    beforeEach(async () => {
      phone.clockSkewMs = clockSkewMs;
      await phone.dispatch(syncAccount());
      await server.advanceTime(6 * HOUR_MS);
      await client.checkIn();
      await phone.advanceTime(12 * HOUR_MS);
      const { clock, pushGateway } = phone.adapters;
      await pushGateway.deliverReminders(
        clock.now(),
        server.pushGateway.drainQueue(),
      );
    });

    test('is the only reminder after a sync', async () => {
      await phone.launchApp();
      expect(phone.listDisplayedIds()).toEqual(['deadline']);
    });

    test('persists across a failed sync', async () => {
      phone.fetch = NETWORK_FAULTS.connectionError;
      await phone.launchApp();
      expect(phone.listDisplayedIds()).toContain('deadline');
    });

    test('is dismissed by a confirmed check-in', async () => {
      await phone.dispatch(submitOperation('checkIn'));
      expect(phone.listDisplayedIds()).toEqual([]);
    });
  },
);

test('a snooze dismisses an evening reminder that followed the deadline', async () => {
  await server.advanceTime(8 * HOUR_MS);
  await phone.dispatch(saveSettings({ cycleHours: 24, graceHours: 3 }));
  await phone.dispatch(submitOperation('checkIn'));
  await phone.advanceTime(DAY_MS);
  await phone.dispatch(submitOperation('snooze'));
  await phone.advanceTime(HOUR_MS);
  await phone.dispatch(syncAccount());
  expect(phone.listDisplayedIds()).toEqual(['evening']);

  await phone.dispatch(submitOperation('snooze'));
  expect(phone.listDisplayedIds()).toEqual([]);
});

test('a warning before midnight gives the date of the alert', async () => {
  await phone.advanceTime(9 * HOUR_MS);
  phone.fetch = NETWORK_FAULTS.connectionError;
  await phone.pressReminderAction('checkIn');
  expect(findErrorNotification().body).toBe(
    'Unless it arrives first, we will text your contacts at 1:00 AM on Fri, Jan 8.',
  );
});

test('an action that cannot be stored asks the user to open the app', async () => {
  phone.startProcess();
  phone.adapters.storage.getItem = () => Promise.reject(new Error('Locked'));
  await phone.pressReminderAction('checkIn');
  expect(findErrorNotification().title).toBe('Please open Stillwell');
});
