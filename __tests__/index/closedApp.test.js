import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@stillwell/domain';

import { createMonitoredPhone } from '../../test/native/nativePhone.js';
import {
  expectServerReminders,
  listCheckIns,
} from '../../test/native/serverState.js';
import { setUpServerProcess } from '../../test/native/setUpServerProcess.js';

const CYCLE_MS = 12 * HOUR_MS;
const NEW_CONSENT_VERSION = '2099-01-01';
const REMINDER_TITLE = 'Your check-in is due';
const DUE_TITLES = ['Check in before bed', 'Time to check in', REMINDER_TITLE];
const WARNING_TITLE = expect.stringContaining('has not reached us');

const server = setUpServerProcess();

const createDuePhone = async platform => {
  const phone = await createMonitoredPhone(server, platform);
  await phone.advanceTime(CYCLE_MS);
  expect(phone.listDisplayedTitles()).toEqual(DUE_TITLES);
  return phone;
};

const expectConfirmedCheckIn = async (phone, checkIn) => {
  expect(await listCheckIns(server)).toEqual([checkIn, expect.anything()]);
  await expectServerReminders(server, phone);
  expect(phone.listDisplayedTitles()).toEqual([]);
  expect(phone.widget.getContent()).toMatchObject({
    status: 'Active',
    countdownEndsAt: checkIn.at + CYCLE_MS,
  });
};

const expectNoMonitoring = (phone, status) => {
  expect(phone.getReminderTimes()).toEqual({});
  expect(phone.listDisplayedTitles()).not.toContain(REMINDER_TITLE);
  expect(phone.widget.getContent()).toMatchObject({
    status,
    canCheckIn: false,
  });
};

describe.each(['android', 'ios'])('on %s', platform => {
  test('a reminder action checks in with the first request', async () => {
    const phone = await createDuePhone(platform);
    await phone.pressCheckInAction('deadline');
    expect(phone.network.requests[0]).toBe('POST /checkins');
    await expectConfirmedCheckIn(phone, { at: Date.now(), source: 'app' });
  });

  test('a reminder action with no response keeps the reminder, warns within 3 s and is sent later', async () => {
    const phone = await createDuePhone(platform);
    phone.network.mode = 'unresponsive';
    const pressedAt = Date.now();
    await phone.pressCheckInAction('deadline');
    const queuedAt = Date.now();
    expect(phone.network.requests).toEqual(['POST /checkins']);
    expect(phone.listDisplayedTitles()).toEqual(DUE_TITLES);

    await phone.advanceTimers(pressedAt + 3 * SECOND_MS - Date.now());
    expect(phone.listDisplayedTitles()).toEqual([
      REMINDER_TITLE,
      WARNING_TITLE,
    ]);
    expect(phone.widget.getContent().status).toBe('Unsent');
    await expectServerReminders(server, phone);

    phone.network.mode = 'online';
    await phone.runBackgroundFetch();
    await expectConfirmedCheckIn(phone, { at: queuedAt, source: 'app' });
  });

  test('a widget check-in moves the reminders, and the next sync does not repeat it', async () => {
    const phone = await createDuePhone(platform);
    const checkIn = { at: Date.now(), source: 'widget' };
    await phone.pressWidgetButton();
    await expectConfirmedCheckIn(phone, checkIn);
    await phone.runBackgroundFetch();
    await expectConfirmedCheckIn(phone, checkIn);
  });

  test('a widget check-in that arrives a cycle late keeps the reminder', async () => {
    const phone = await createMonitoredPhone(server, platform);
    phone.network.mode = 'offline';
    await phone.advanceTime(MINUTE_MS);
    await phone.pressWidgetButton();
    await phone.advanceTime(CYCLE_MS);

    phone.network.mode = 'online';
    await (platform === 'ios'
      ? phone.widget.retryIfDue()
      : phone.runSyncWorker());
    expect(await listCheckIns(server)).toHaveLength(2);
    expect(phone.widget.getContent().status).toBe('Due');
    expect(phone.listDisplayedTitles()).toContain(REMINDER_TITLE);
  });

  test('a widget check-in rejected for a new consent version removes the reminders', async () => {
    const phone = await createDuePhone(platform);
    await server.runCommand('setConsentVersion', NEW_CONSENT_VERSION);
    await phone.pressWidgetButton();
    expectNoMonitoring(phone, 'NotMonitoring');
  });
});

describe("Android's worker", () => {
  test('retries an offline reminder action until it is sent', async () => {
    const phone = await createDuePhone('android');
    const { reportQueueState, requestExecution } =
      phone.modules.StillwellBackgroundSync;
    phone.network.mode = 'offline';
    await phone.pressCheckInAction('deadline');
    expect(phone.listDisplayedTitles()).toEqual([
      REMINDER_TITLE,
      WARNING_TITLE,
    ]);
    await phone.runSyncWorker();
    expect(reportQueueState).toHaveBeenLastCalledWith(false);

    phone.network.mode = 'online';
    await phone.runSyncWorker();
    expect(reportQueueState).toHaveBeenLastCalledWith(true);
    await expectConfirmedCheckIn(phone, { at: Date.now(), source: 'app' });
    // Either call from a headless task would cancel that task.
    expect(requestExecution).toHaveBeenCalledTimes(1);
    expect(phone.modules.RNBackgroundFetch.configure).not.toHaveBeenCalled();
  });

  test('asks for a retry while the stored queue cannot be read', async () => {
    const phone = await createDuePhone('android');
    const { RNAsyncStorage, StillwellBackgroundSync } = phone.modules;
    phone.network.mode = 'offline';
    await phone.pressCheckInAction('deadline');

    phone.network.mode = 'online';
    RNAsyncStorage.getValues = () => Promise.reject(new Error('SQLITE_BUSY'));
    const logError = jest.spyOn(console, 'error').mockReturnValue();
    await phone.runSyncWorker();
    expect(logError).toHaveBeenLastCalledWith(
      'syncAccount failed:',
      expect.objectContaining({ code: 'storageUnavailable' }),
    );
    logError.mockRestore();
    expect(StillwellBackgroundSync.reportQueueState).toHaveBeenLastCalledWith(
      false,
    );
  });

  test("sends the widget's queued check-in", async () => {
    const phone = await createDuePhone('android');
    phone.network.mode = 'offline';
    await phone.pressWidgetButton();
    expect(phone.widget.getContent().status).toBe('Unsent');
    expect(phone.listDisplayedTitles()).toContain(REMINDER_TITLE);

    phone.network.mode = 'online';
    await phone.runSyncWorker();
    await expectConfirmedCheckIn(phone, { at: Date.now(), source: 'widget' });
  });
});

const LOCAL_CHANGES = {
  pause: phone => phone.runCommand('pause.js', 'pauseMonitoring', 2),
  withdrawConsent: phone => phone.runCommand('consent.js', 'withdrawConsent'),
  deleteAccount: phone => phone.runCommand('account.js', 'deleteAccount'),
};

const createRemoteChange =
  (...request) =>
  async phone => {
    await server.sendRequest('POST', ...request);
    await phone.runBackgroundFetch();
  };

const REMOTE_CHANGES = {
  pause: createRemoteChange('/pause', { durationDays: 2 }),
  withdrawConsent: createRemoteChange('/consent/withdraw'),
  deleteAccount: createRemoteChange('/account/deletion'),
};

describe.each([
  ['this device', LOCAL_CHANGES],
  ['another device', REMOTE_CHANGES],
])('a change made on %s', (_, changes) => {
  test('a pause shows no reminder, and monitoring resumes with no sync', async () => {
    const phone = await createDuePhone('android');
    await changes.pause(phone);
    await expectServerReminders(server, phone);

    await phone.advanceTime(CYCLE_MS);
    expect(phone.listDisplayedTitles()).toEqual([]);
    expect(phone.widget.getContent()).toMatchObject({
      status: 'Paused',
      buttonLabel: 'End pause and check in',
    });

    await phone.advanceTime(2 * DAY_MS);
    expect(phone.listDisplayedTitles().at(-1)).toBe(REMINDER_TITLE);
    expect(phone.widget.getContent().status).toBe('Due');
    expect((await server.sendRequest('GET', '/cycle')).state).toBe('Due');
    expect(await server.runCommand('listContactTexts')).toEqual([]);
  });

  test('a withdrawal removes the reminders and stops the widget', async () => {
    const phone = await createDuePhone('android');
    await changes.withdrawConsent(phone);
    expectNoMonitoring(phone, 'NotMonitoring');
  });

  test("a deletion removes the reminders and the widget's files", async () => {
    const phone = await createDuePhone('android');
    await changes.deleteAccount(phone);
    expectNoMonitoring(phone, 'SignedOut');
    expect(phone.widget.readSnapshot()).toBeNull();
  });
});

test("a sign-out removes the reminders and the widget's files, and monitoring continues", async () => {
  const phone = await createDuePhone('ios');
  await phone.runCommand('account.js', 'signOut');
  expectNoMonitoring(phone, 'SignedOut');
  expect(phone.widget.readSnapshot()).toBeNull();

  await server.runCommand('drainPushes');
  await phone.advanceTime(HOUR_MS / 2);
  await phone.advanceTime(HOUR_MS / 2);
  expect(await server.runCommand('drainPushes')).toEqual([]);
  expect(await server.runCommand('listContactTexts')).toHaveLength(1);
});

test('a background fetch after a new consent version removes the reminders', async () => {
  const phone = await createDuePhone('android');
  await server.runCommand('setConsentVersion', NEW_CONSENT_VERSION);
  await phone.runBackgroundFetch();
  expectNoMonitoring(phone, 'NotMonitoring');
  expect(phone.modules.RNBackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});
