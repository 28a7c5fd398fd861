import { DAY_MS, MINUTE_MS, SECOND_MS } from '@stillwell/domain';

import { createApiFetch } from '../test/native/apiFetch.js';
import {
  APNS_TOKEN,
  installNativeModules,
  pressNotificationAction,
  runHeadlessTask,
} from '../test/native/nativeModules.js';

const NOW = Date.parse('2027-01-07T12:00:00Z');
const USER = { id: 'account-1', phoneE164: '+821023456789' };

// The first test transforms all of React Native when Jest's cache is empty.
jest.setTimeout(3 * MINUTE_MS);

let api;
let testingLibrary;

const installSignedInDevice = async platform => {
  const modules = installNativeModules(platform);
  const { createKeychain } = require('../src/adapters/keychain.js');
  const { createStorage } = require('../src/adapters/storage.js');
  const state = { user: USER, cycle: api.getCycle(), settings: api.settings };
  await createKeychain().saveToken('sign-in-token');
  await createStorage().setItem(
    'state',
    JSON.stringify({ formatVersion: 1, state }),
  );
  modules.StillwellWidget.store.writeSnapshot({
    accountId: USER.id,
    cycle: state.cycle,
  });
  return modules;
};

const flushUpdates = (durationMs = 100) =>
  testingLibrary.act(() => jest.advanceTimersByTimeAsync(durationMs));

const launchApp = async () => {
  require('react-native-gesture-handler/jestSetup');
  testingLibrary = require('@testing-library/react-native/pure');
  // Loading the testing library resets the fake clock.
  jest.setSystemTime(NOW);
  const { createElement } = require('react');
  require('react-native').AppState.currentState = 'active';
  const registerComponent = jest.spyOn(
    require('react-native').AppRegistry,
    'registerComponent',
  );
  require('../index.js');
  const [, getRootComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Stillwell',
  );
  const screen = testingLibrary.render(createElement(getRootComponent()));
  await flushUpdates();
  return screen;
};

const launchHeadlessTask = (name, data) => {
  require('../index.js');
  return runHeadlessTask(name, data);
};

/** Returns a device that displays the deadline reminder, with no app process. */
const installDeviceWithReminder = async platform => {
  jest.setSystemTime(NOW - 2 * MINUTE_MS);
  const modules = await installSignedInDevice(platform);
  await launchHeadlessTask('StillwellSync');
  jest.clearAllTimers();
  jest.setSystemTime(NOW);
  modules.NotifeeApiModule.fireTrigger('deadline');
  api.requests.length = 0;
  return installNativeModules(platform, modules);
};

const pressCheckInAction = async () => {
  require('../index.js');
  pressNotificationAction('deadline', 'checkIn');
  await jest.advanceTimersByTimeAsync(0);
};

const rejectRequest = () =>
  Promise.reject(new TypeError('Network request failed'));

const listDisplayedIds = modules => [
  ...modules.NotifeeApiModule.displayed.keys(),
];

const listRequests = route =>
  api.requests.filter(request => request.route === route);

const getReminderTime = (modules, id) =>
  modules.NotifeeApiModule.triggers.get(id).trigger.timestamp;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  api = createApiFetch(NOW - DAY_MS - MINUTE_MS);
  global.fetch = api.fetch;
});

afterEach(async () => {
  testingLibrary?.cleanup();
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();
});

describe.each(['android', 'ios'])('on %s', platform => {
  test('a check-in on Home reaches the API, the reminders and the widget', async () => {
    const modules = await installSignedInDevice(platform);
    const screen = await launchApp();
    expect(screen.getByText('Due')).toBeTruthy();

    await testingLibrary.userEvent.press(screen.getByText("I'm OK"));
    await flushUpdates();

    const { deadlineAt } = api.getCycle();
    const widgetStore = modules.StillwellWidget.store;
    expect(screen.getByText('Active')).toBeTruthy();
    expect(listRequests('POST /checkins')).toMatchObject([
      { authorization: 'Bearer sign-in-token' },
    ]);
    expect(getReminderTime(modules, 'deadline')).toBe(Date.parse(deadlineAt));
    expect(widgetStore.readToken()).toBe('widget-token');
    expect(widgetStore.readSnapshot()).toEqual({
      formatVersion: 1,
      accountId: USER.id,
      theme: 'system',
      clockOffsetMs: 0,
      hasUnsentCheckIn: false,
      hasUnconfirmedChange: false,
      cycle: expect.objectContaining({
        deadlineAt,
        reminders: expect.any(Array),
      }),
      texts: expect.objectContaining({ checkIn: "I'm OK" }),
      writtenAt: expect.any(Number),
    });
    expect(modules.RNBackgroundFetch.configure).toHaveBeenCalledTimes(1);
    expect(
      modules.StillwellBackgroundSync.requestExecution,
    ).toHaveBeenCalledTimes(1);
  });
});

test('an iOS reinstall discards the old sign-in token and starts at sign-in', async () => {
  installNativeModules('ios');
  const keychain = require('../src/adapters/keychain.js').createKeychain();
  await keychain.saveToken('old-token');
  const screen = await launchApp();
  expect(screen.getByRole('button', { name: /code/i })).toBeTruthy();
  expect(await keychain.readToken()).toBeNull();
});

test('iOS registers its push token at launch', async () => {
  await installSignedInDevice('ios');
  await launchApp();
  expect(listRequests('PUT /push-token')[0].body).toEqual({
    deviceToken: APNS_TOKEN,
  });
});

test("the reminders and the widget use the native zone and clock, not Date's", async () => {
  const modules = await installSignedInDevice('android');
  await launchApp();
  modules.RNLocalize.getTimeZone.mockReturnValue('GMT+05:45');
  modules.RNLocalize.uses24HourClock.mockReturnValue(true);
  modules.StillwellTimeZone.getUtcOffsetMin.mockReturnValue(345);
  await flushUpdates(MINUTE_MS);
  const { notification } = modules.NotifeeApiModule.triggers.get('final');
  const { texts } = modules.StillwellWidget.store.readSnapshot();
  expect(notification.body).toContain('20:44');
  expect(texts.timePattern).toBe('HH:mm');
});

test('an offline launch uses the cycle that the widget received', async () => {
  const modules = await installSignedInDevice('ios');
  modules.StillwellWidget.store.saveCycle(USER.id, api.recordCheckIn(NOW));
  global.fetch = rejectRequest;
  const screen = await launchApp();
  expect(screen.getByText('Active')).toBeTruthy();
  expect(getReminderTime(modules, 'deadline')).toBe(NOW + DAY_MS);
});

describe('with the app closed', () => {
  test.each(['android', 'ios'])(
    'on %s, an action checks in with the first request and moves the reminders',
    async platform => {
      const modules = await installDeviceWithReminder(platform);
      await pressCheckInAction();
      expect(listRequests('POST /checkins')).toEqual([api.requests[0]]);
      expect(getReminderTime(modules, 'deadline')).toBe(NOW + DAY_MS);
      expect(listDisplayedIds(modules)).toEqual([]);
    },
  );

  test.each(['android', 'ios'])(
    'on %s, an action with no response keeps the reminder and warns within 3 s',
    async platform => {
      const modules = await installDeviceWithReminder(platform);
      let releaseRequests;
      const release = new Promise(resolve => {
        releaseRequests = resolve;
      });
      global.fetch = (url, options) =>
        release.then(() => api.fetch(url, options));
      await pressCheckInAction();
      expect(listDisplayedIds(modules)).toEqual(['deadline']);

      await jest.advanceTimersByTimeAsync(3 * SECOND_MS);
      expect(listDisplayedIds(modules)).toEqual(['deadline', 'error']);
      expect(modules.NotifeeApiModule.displayed.get('error').title).toContain(
        'has not reached us',
      );

      releaseRequests();
      await jest.advanceTimersByTimeAsync(0);
      expect(listDisplayedIds(modules)).toEqual([]);
    },
  );

  test('an offline action shows an error notification, and a later background fetch sends it', async () => {
    const modules = await installDeviceWithReminder('android');
    global.fetch = rejectRequest;
    await pressCheckInAction();
    expect(listDisplayedIds(modules)).toEqual(['deadline', 'error']);
    expect(getReminderTime(modules, 'final')).toBe(
      Date.parse(api.getCycle().graceEndsAt) - 30 * MINUTE_MS,
    );

    installNativeModules('android', modules);
    global.fetch = api.fetch;
    await launchHeadlessTask('BackgroundFetch', { taskId: 'task' });
    expect(listRequests('POST /checkins')).toHaveLength(1);
    expect(listDisplayedIds(modules)).toEqual([]);
    expect(modules.RNBackgroundFetch.finish).toHaveBeenCalledWith('task');
    expect(modules.RNBackgroundFetch.configure).not.toHaveBeenCalled();
  });

  test('an offline action requests the worker, which retries until it is sent', async () => {
    const modules = await installDeviceWithReminder('android');
    const { reportQueueState, requestExecution } =
      modules.StillwellBackgroundSync;
    global.fetch = rejectRequest;
    await pressCheckInAction();

    installNativeModules('android', modules);
    await launchHeadlessTask('StillwellSync');
    expect(reportQueueState).toHaveBeenLastCalledWith(false);

    installNativeModules('android', modules);
    global.fetch = api.fetch;
    await launchHeadlessTask('StillwellSync');
    expect(reportQueueState).toHaveBeenLastCalledWith(true);
    expect(listRequests('POST /checkins')).toHaveLength(1);
    // A request made by the worker's own run would cancel that run.
    expect(requestExecution).toHaveBeenCalledTimes(1);
  });

  test("the worker's task sends the widget's queued check-in and moves the reminders", async () => {
    const modules = await installSignedInDevice('android');
    const { listOperations, store } = modules.StillwellWidget;
    store.addOperation();
    const [{ id }] = await listOperations();
    await launchHeadlessTask('StillwellSync');
    expect(listRequests('POST /checkins')).toMatchObject([
      { body: { id, source: 'widget' } },
    ]);
    expect(await listOperations()).toEqual([]);
    expect(getReminderTime(modules, 'deadline')).toBe(NOW + DAY_MS);
  });
});
