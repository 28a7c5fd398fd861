import { SECOND_MS } from '@stillwell/domain';

import { createApiClient } from '../../src/adapters/apiClient.js';
import { createCoalescingQueue } from '../../src/application/store/coalescingQueue.js';
import { selectIsAppActive } from '../../src/application/store/selectors/device.js';
import { updateRuntime } from '../../src/application/store/slices/runtime.js';
import { createAppStore } from '../../src/application/store/store.js';
import { startApp } from '../../src/application/sync/lifecycle.js';
import { createFakeAdapters } from '../fakes/adapters.js';
import { createDeviceState } from '../fakes/deviceState.js';
import { FakePager } from '../fakes/Pager.js';

const STORAGE_KEY = 'stillwell-preview-device';
const COMMAND_TIMEOUT_MS = 60 * SECOND_MS;

/** Starts the app on a simulated phone that shares the dev server's clock. */
export const startSimulator = async () => {
  const devClient = createApiClient({
    apiUrl: '',
    fetch,
    timeoutMs: COMMAND_TIMEOUT_MS,
  });
  const postToServer = (path, body) =>
    devClient.sendRequest({ method: 'POST', path, body });
  const fetchServerState = () => devClient.sendRequest({ path: '/dev/state' });

  const device = createDeviceState({
    ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
    server: await fetchServerState(),
  });
  const stopSaving = device.subscribe(() =>
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ ...device.getState(), server: null }),
    ),
  );
  const getClockOffsetMs = () => device.getState().server.clockOffsetMs;
  const clock = { now: () => Date.now() + getClockOffsetMs() };
  const adapters = {
    ...createFakeAdapters(device, { apiUrl: '', fetch, clock }),
    Pager: FakePager,
  };
  const store = createAppStore(adapters);
  store.dispatch(startApp());

  const enqueueRefresh = createCoalescingQueue();
  const refreshServerState = () =>
    enqueueRefresh(async () => {
      const pushes = await postToServer('/dev/drain-pushes');
      const previousOffsetMs = getClockOffsetMs();
      device.setState({ server: await fetchServerState() });
      adapters.widget.retryIfDue();
      adapters.pushGateway.deliverReminders(
        clock.now(),
        device.getState().isOnline ? pushes : [],
      );
      // Another tab can advance the clock, which fires none of the app's timers.
      if (
        getClockOffsetMs() !== previousOffsetMs &&
        selectIsAppActive(store.getState())
      ) {
        store.dispatch(updateRuntime({ activatedAt: clock.now() }));
      }
    });
  setInterval(() => refreshServerState().catch(console.warn), SECOND_MS);

  /** Sends an open app the event for a return to the foreground. A closed app gets none. */
  const resumeApp = () => {
    if (device.getState().isAppActive) {
      device.setState({ isAppActive: true });
    }
  };

  return {
    adapters,
    device,
    store,
    refreshServerState,
    resumeApp,
    sendCommand: async (path, body) => {
      await postToServer(path, body);
      await refreshServerState();
      resumeApp();
    },
    resetAll: async () => {
      await postToServer('/dev/reset');
      stopSaving();
      localStorage.removeItem(STORAGE_KEY);
      location.reload();
    },
  };
};
