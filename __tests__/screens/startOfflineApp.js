import { createFakeAdapters } from '../../dev/fakes/adapters.js';
import { createDeviceState } from '../../dev/fakes/deviceState.js';
import { createAppStore } from '../../src/application/store/store.js';
import { startApp } from '../../src/application/sync/lifecycle.js';
import storedState from '../../test/fixtures/storedStateV1.json';

export const STORED_CYCLE = storedState.state.cycle;

/** Starts the store of a signed-in, offline device that holds STORED_CYCLE. */
export const startOfflineApp = async () => {
  const state = {
    ...storedState.state,
    pendingOperations: [],
    clockOffsetMs: 0,
  };
  const device = createDeviceState({
    isOnline: false,
    signInToken: 'token',
    storedItems: { state: JSON.stringify({ ...storedState, state }) },
  });
  const adapters = createFakeAdapters(device, { clock: { now: Date.now } });
  const store = createAppStore(adapters);
  await store.dispatch(startApp());
  return { device, adapters, store };
};
