import { DAY_MS, MINUTE_MS } from '@stillwell/domain';

import { createApiFetch } from '../test/native/apiFetch.js';
import {
  APNS_TOKEN,
  installNativeModules,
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
  return modules;
};

const flushUpdates = () =>
  testingLibrary.act(() => jest.advanceTimersByTimeAsync(100));

const launchApp = async () => {
  require('react-native-gesture-handler/jestSetup');
  testingLibrary = require('@testing-library/react-native/pure');
  // Loading the testing library resets the fake clock.
  jest.setSystemTime(NOW);
  const { createElement } = require('react');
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

const pressCheckInAction = () =>
  launchHeadlessTask('app.notifee.notification-event', {
    type: require('@notifee/react-native').EventType.ACTION_PRESS,
    detail: {
      notification: { data: { kind: 'deadline' } },
      pressAction: { id: 'checkIn' },
    },
  });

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
    const { saveToken, writeSnapshot } = modules.StillwellWidget;
    expect(screen.getByText('Active')).toBeTruthy();
    expect(listRequests('POST /checkins')).toMatchObject([
      { authorization: 'Bearer sign-in-token' },
    ]);
    expect(getReminderTime(modules, 'deadline')).toBe(Date.parse(deadlineAt));
    expect(saveToken).toHaveBeenCalledWith('widget-token');
    expect(JSON.parse(writeSnapshot.mock.lastCall[0])).toEqual({
      formatVersion: 1,
      accountId: USER.id,
      theme: 'system',
      clockOffsetMs: 0,
      hasUnsentCheckIn: false,
      cycle: expect.objectContaining({ deadlineAt }),
      writtenAt: expect.any(Number),
    });
    expect(modules.RNBackgroundFetch.configure).toHaveBeenCalledTimes(1);
    expect(
      modules.StillwellBackgroundSync.requestExecution,
    ).toHaveBeenCalledTimes(1);
  });
});

test('an iOS reinstall discards the old token and starts at sign-in', async () => {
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

test('an offline launch uses the cycle that the widget received', async () => {
  const modules = await installSignedInDevice('ios');
  modules.StillwellWidget.readResponse.mockResolvedValue(
    JSON.stringify({ accountId: USER.id, cycle: api.recordCheckIn(NOW) }),
  );
  api.fetch.mockRejectedValue(new TypeError('Network request failed'));
  const screen = await launchApp();
  expect(screen.getByText('Active')).toBeTruthy();
  expect(getReminderTime(modules, 'deadline')).toBe(NOW + DAY_MS);
});

describe('with the app closed', () => {
  test('a notification action checks in and moves the reminders', async () => {
    const modules = await installSignedInDevice('android');
    await pressCheckInAction();
    expect(listRequests('POST /checkins')).toHaveLength(1);
    expect(getReminderTime(modules, 'deadline')).toBe(NOW + DAY_MS);
  });

  test('an offline action shows a notice, and a later background fetch sends it', async () => {
    const modules = await installSignedInDevice('android');
    global.fetch = () =>
      Promise.reject(new TypeError('Network request failed'));
    await pressCheckInAction();
    expect(modules.NotifeeApiModule.displayed.has('notice')).toBe(true);
    expect(getReminderTime(modules, 'final')).toBe(
      Date.parse(api.getCycle().graceEndsAt) - 30 * MINUTE_MS,
    );

    installNativeModules('android', modules);
    global.fetch = api.fetch;
    await launchHeadlessTask('BackgroundFetch', { taskId: 'task' });
    expect(listRequests('POST /checkins')).toHaveLength(1);
    expect(modules.NotifeeApiModule.displayed.size).toBe(0);
    expect(modules.RNBackgroundFetch.finish).toHaveBeenCalledWith('task');
    expect(modules.RNBackgroundFetch.configure).not.toHaveBeenCalled();
  });

  test('an offline action requests the worker, which retries until it is sent', async () => {
    const modules = await installSignedInDevice('android');
    const { reportQueueState, requestExecution } =
      modules.StillwellBackgroundSync;
    global.fetch = () =>
      Promise.reject(new TypeError('Network request failed'));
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
    const { listOperations, removeOperation } = modules.StillwellWidget;
    listOperations.mockResolvedValueOnce([
      { id: 'tap-1', at: NOW, accountId: USER.id },
    ]);
    await launchHeadlessTask('StillwellSync');
    expect(listRequests('POST /checkins')).toMatchObject([
      { body: { id: 'tap-1', source: 'widget' } },
    ]);
    expect(removeOperation).toHaveBeenCalledWith('tap-1');
    expect(getReminderTime(modules, 'deadline')).toBe(NOW + DAY_MS);
  });
});
