import { createFakeAdapters } from '../../dev/fakes/adapters.js';
import { createDeviceState } from '../../dev/fakes/deviceState.js';
import { signIn } from '../../src/application/commands/account.js';
import { createAppStore } from '../../src/application/store/store.js';
import { startApp } from '../../src/application/sync/lifecycle.js';
import { cancelSyncRetry } from '../../src/application/sync/syncAccount.js';
import { requestCode, USER_PHONE } from '../support/testClient.js';

/** Stand-ins for fetch, one for each way a connection fails. */
export const NETWORK_FAULTS = {
  refused: () => Promise.reject(new Error('Connection refused')),
  lostResponse: (url, options) =>
    fetch(url, options).then(() =>
      Promise.reject(new Error('Connection reset')),
    ),
  serverError: async () =>
    Response.json({ code: 'internalError' }, { status: 500 }),
  loginPage: async () => new Response('<html>Wi-Fi login</html>'),
  loginPageAsJson: async () => Response.json({ login: true }),
  proxyUnauthorized: async () => Response.json({}, { status: 401 }),
  proxyBadRequest: async () => Response.json({}, { status: 400 }),
};

/** Runs the application layer on a simulated phone, against the test `server`. */
export const createTestPhone = (server, initialDeviceState) => {
  const phone = {
    fetch,
    clockSkewMs: 0,
    dispatch: action => phone.store.dispatch(action),
    select: selector => selector(phone.store.getState()),

    /** Kills the running app, if any, and starts it on the same device state. */
    launchApp: () => {
      phone.store?.dispatch(cancelSyncRetry());
      const device = createDeviceState(
        phone.device?.getState() ?? {
          isAppActive: false,
          ...initialDeviceState,
        },
      );
      phone.device = device;
      phone.adapters = createFakeAdapters(device, {
        apiUrl: server.url,
        clock: { now: () => server.clock.now() + phone.clockSkewMs },
        fetch: (url, options) =>
          phone.device === device
            ? phone.fetch(url, options)
            : NETWORK_FAULTS.refused(),
      });
      phone.store = createAppStore(phone.adapters);
      return phone.dispatch(startApp());
    },

    signIn: async (phoneE164 = USER_PHONE) =>
      phone.dispatch(signIn(phoneE164, await requestCode(server, phoneE164))),

    /** Resolves once `predicate` holds for the store's state. */
    waitForState: predicate =>
      new Promise(resolve => {
        const checkState = () => phone.select(predicate) && resolve();
        phone.store.subscribe(checkState);
        checkState();
      }),
  };
  return phone;
};

export const createSignedInPhone = async (server, initialDeviceState) => {
  const phone = createTestPhone(server, initialDeviceState);
  await phone.launchApp();
  await phone.signIn();
  return phone;
};
