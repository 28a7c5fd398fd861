import { createFakeAdapters } from '../../dev/fakes/adapters.js';
import { createDeviceState } from '../../dev/fakes/deviceState.js';
import { signIn } from '../../src/application/commands/auth.js';
import { selectServerTime } from '../../src/application/store/selectors/device.js';
import { createAppStore } from '../../src/application/store/store.js';
import { startApp } from '../../src/application/sync/lifecycle.js';
import { syncAccount } from '../../src/application/sync/syncAccount.js';
import {
  createMonitoredUser,
  requestCode,
  USER_PHONE,
} from '../support/testClient.js';
import { NETWORK_FAULTS } from './networkFaults.js';

const DEFAULT_DEVICE_STATE = {
  isAppActive: false,
  locale: 'en-US',
  timeZone: 'UTC',
};

const devices = [];

// An app in the background schedules no retry, which would keep Jest running.
const suspendApp = device => device.setState({ isAppActive: false });

afterEach(() => devices.splice(0).forEach(suspendApp));

const createInitialFields = () => ({
  device: null,
  fetch,
  clockSkewMs: 0,
  // Each is "METHOD /path".
  requests: [],
});

/** Runs the application layer on a simulated phone, against the test `server`. */
export const createTestPhone = (server, initialDeviceState) => {
  const phone = {
    ...createInitialFields(),
    dispatch: action => phone.store.dispatch(action),

    /** Returns `selector(state, now)`, with `now` as the app sees it. */
    select: selector => {
      const state = phone.store.getState();
      const now = selectServerTime(state, phone.adapters.clock.now());
      return selector(state, now);
    },

    /** Kills the running app, if any, and starts it on the same device state. */
    startProcess: () => {
      const previousDevice = phone.device;
      const device = createDeviceState(
        previousDevice?.getState() ?? {
          ...DEFAULT_DEVICE_STATE,
          ...initialDeviceState,
        },
      );
      if (previousDevice) {
        suspendApp(previousDevice);
      }
      devices.push(device);
      phone.device = device;
      phone.adapters = createFakeAdapters(device, {
        apiUrl: server.url,
        clock: { now: () => server.clock.now() + phone.clockSkewMs },
        fetch: (url, options) => {
          if (phone.device !== device) {
            return NETWORK_FAULTS.connectionError();
          }
          phone.requests.push(`${options.method} ${new URL(url).pathname}`);
          return phone.fetch(url, options);
        },
      });
      phone.store = createAppStore(phone.adapters);
      return phone.dispatch(startApp());
    },

    /** Like startProcess, followed by a sync, as for a background fetch. */
    launchApp: async () => {
      await phone.startProcess();
      await phone.dispatch(syncAccount());
    },

    /** Brings the app to the foreground, and waits for the sync that follows. */
    openApp: () => {
      phone.device.setState({ isAppActive: true });
      return phone.dispatch(syncAccount());
    },

    signIn: async (phoneE164 = USER_PHONE) =>
      phone.dispatch(signIn(phoneE164, await requestCode(server, phoneE164))),

    /** Advances the server's time, and displays the reminders that fall due. */
    advanceTime: async durationMs => {
      await server.advanceTime(durationMs);
      const { clock, pushGateway } = phone.adapters;
      await pushGateway.deliverReminders(clock.now(), []);
    },

    pressReminderAction: action =>
      phone.adapters.pushGateway.pressAction(
        { id: 'deadline', kind: 'deadline' },
        action,
      ),

    listDisplayedIds: () =>
      phone.device.getState().displayedNotifications.map(({ id }) => id),
  };
  return phone;
};

const launchAndSignIn = async phone => {
  await phone.launchApp();
  await phone.signIn();
  return phone;
};

export const createSignedInPhone = (server, initialDeviceState) =>
  launchAndSignIn(createTestPhone(server, initialDeviceState));

/**
 * Returns the API `client` and the signed-in `phone` of a monitored user.
 * `recreateAccount` initializes both on an empty `server`, and runs before each test.
 */
export const setUpMonitoredAccount = server => {
  const client = {};
  const phone = createTestPhone(server);
  const recreateAccount = async () => {
    Object.assign(client, await createMonitoredUser(server));
    await launchAndSignIn(Object.assign(phone, createInitialFields()));
  };
  beforeEach(recreateAccount);
  return { client, phone, recreateAccount };
};
