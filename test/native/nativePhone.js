import { createFakeLocale } from '../../dev/fakes/locale.js';
import { createFakeWidget } from '../../dev/fakes/widget/index.js';
import { createApiClient } from '../../src/adapters/apiClient.js';
import { createClock } from '../../src/adapters/clock.js';
import { USER_PHONE } from '../support/testClient.js';
import { installHermesIntl } from './hermesIntl.js';
import {
  API_URL,
  emitNativeEvent,
  installNativeModules,
  pressNotificationAction,
  runHeadlessTask,
} from './nativeModules.js';
import { createServerNetwork } from './serverNetwork.js';

// Notifee's native code delays an event by this much before JavaScript gets it.
const EVENT_DELAYS_MS = { android: 500, ios: 1000 };
const RENDER_DURATION_MS = 100;

let testingLibrary;

const killProcess = () => {
  testingLibrary?.cleanup();
  testingLibrary = undefined;
  jest.clearAllTimers();
};

afterEach(killProcess);

// Both jest.clearAllTimers and loading the testing library reset the fake clock.
const preserveTime = callback => {
  const now = Date.now();
  callback();
  jest.setSystemTime(now);
};

/** Must precede index.js, because it discards the pending fake timers. */
const loadTestingLibrary = () =>
  preserveTime(() => {
    require('react-native-gesture-handler/jestSetup');
    testingLibrary = require('@testing-library/react-native/pure');
  });

/** Evaluates index.js, and returns its `store` and its `Root` component. */
const loadEntryPoint = () => {
  const { AppRegistry } = require('react-native');
  const storeModule = require('../../src/application/store/store.js');
  const createAppStore = jest.spyOn(storeModule, 'createAppStore');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index.js');
  const [, getRoot] = registerComponent.mock.calls.find(
    ([name]) => name === 'Stillwell',
  );
  return { store: createAppStore.mock.results[0].value, Root: getRoot() };
};

/** Copies the reminder changes of the stand-in widget, which mirrors the iOS one. */
const forwardWidgetReminders = (device, { triggers, displayed }) =>
  device.subscribe(({ scheduledReminders, displayedNotifications }) => {
    if (displayedNotifications) {
      displayed.clear();
    }
    if (scheduledReminders) {
      triggers.clear();
      // Notifee lists a request that it did not create with no notification.
      scheduledReminders.forEach(({ id, at }) =>
        triggers.set(id, { trigger: { timestamp: at } }),
      );
    }
  });

/** Runs index.js on mocked native modules, against the real `server`. */
export const createNativePhone = (server, platform) => {
  const modules = installNativeModules(platform);
  const { triggers, displayed, fireTrigger } = modules.NotifeeApiModule;
  const { device } = modules.StillwellWidget;
  const network = createServerNetwork(server);
  const widget = createFakeWidget(device, {
    apiClient: createApiClient({ apiUrl: API_URL, fetch: network.fetch }),
    clock: createClock(),
    locale: createFakeLocale(device),
  });
  if (platform === 'ios') {
    forwardWidgetReminders(device, modules.NotifeeApiModule);
  }
  let entryPoint;

  const closeApp = () => preserveTime(killProcess);

  const startProcess = (appState, preloadModules) => {
    closeApp();
    installNativeModules(platform, modules);
    installHermesIntl();
    require('react-native').AppState.currentState = appState;
    network.requests = [];
    global.fetch = network.fetch;
    preloadModules?.();
    entryPoint = loadEntryPoint();
  };

  /** Runs `callback`, then waits for every request and render that follows. */
  const runUntilIdle = callback => {
    const runCallback = async () => {
      await Promise.all([callback(), network.waitUntilIdle()]);
      await network.waitUntilIdle();
    };
    return testingLibrary ? testingLibrary.act(runCallback) : runCallback();
  };

  const advanceTimers = durationMs =>
    runUntilIdle(() => jest.advanceTimersByTimeAsync(durationMs));

  /** Resolves to the testing library's screen. */
  const launchWithScreens = async appState => {
    startProcess(appState, loadTestingLibrary);
    const { createElement } = require('react');
    const screen = testingLibrary.render(createElement(entryPoint.Root));
    await advanceTimers(0);
    await advanceTimers(RENDER_DURATION_MS);
    return screen;
  };

  // AppDelegate mounts the root component at every launch.
  const launchInBackground = async () =>
    platform === 'ios'
      ? launchWithScreens('background')
      : startProcess('background');

  const runSyncWorker = async () => {
    await launchInBackground();
    await runUntilIdle(() => runHeadlessTask('StillwellSync'));
  };

  const phone = {
    modules,
    network,
    widget,
    advanceTimers,
    closeApp,
    runUntilIdle,
    runSyncWorker,
    openApp: () => launchWithScreens('active'),

    runBackgroundFetch: async () => {
      const event = { taskId: 'fetch' };
      await launchInBackground();
      await runUntilIdle(() =>
        platform === 'ios'
          ? emitNativeEvent('fetch', event)
          : runHeadlessTask('BackgroundFetch', event),
      );
    },

    pressButton: async label => {
      const { fireEvent, screen } = testingLibrary;
      await runUntilIdle(() =>
        fireEvent.press(screen.getByText(label), { nativeEvent: {} }),
      );
    },

    pressBackButton: () =>
      runUntilIdle(() => emitNativeEvent('hardwareBackPress')),

    /** Runs the command `name` of commands/`fileName` in a new process, then ends it. */
    runCommand: async (fileName, name, ...args) => {
      startProcess('background');
      const commands = require(`../../src/application/commands/${fileName}`);
      await advanceTimers(0);
      await runUntilIdle(() =>
        entryPoint.store.dispatch(commands[name](...args)),
      );
      closeApp();
    },

    signIn: async () => {
      const code = await server.runCommand('requestCode');
      await phone.runCommand('auth.js', 'signIn', USER_PHONE, code);
    },

    /** Starts the app by the "I'm OK" action of the displayed reminder `id`. */
    pressCheckInAction: async id => {
      const deliveryAt = Date.now() + EVENT_DELAYS_MS[platform];
      await launchInBackground();
      await advanceTimers(deliveryAt - Date.now());
      // Not awaited: on Android it resolves only when the request has ended.
      await runUntilIdle(() => {
        pressNotificationAction(id, 'checkIn');
      });
    },

    pressWidgetButton: async () => {
      closeApp();
      await widget.pressCheckIn();
      if (platform === 'android' && network.mode === 'online') {
        await runSyncWorker();
      }
    },

    /** With the app closed, advances the clock, the scheduler and the reminders. */
    advanceTime: async durationMs => {
      closeApp();
      jest.advanceTimersByTime(durationMs);
      await server.runCommand('runScheduler');
      Object.entries(phone.getReminderTimes())
        .filter(([, at]) => at <= Date.now())
        .forEach(([id]) => fireTrigger(id));
    },

    getReminderTimes: () =>
      Object.fromEntries(
        [...triggers].map(([id, { trigger }]) => [id, trigger.timestamp]),
      ),
    listDisplayedTitles: () =>
      [...displayed.values()].map(({ title }) => title),
  };
  return phone;
};

/** Returns a phone of a user who has just checked in, with a 12-hour cycle and 1 hour of grace. */
export const createMonitoredPhone = async (server, platform) => {
  await server.runCommand('createMonitoredUser');
  const phone = createNativePhone(server, platform);
  await phone.signIn();
  return phone;
};
