import { recordTap } from '../commands/operations.js';
import { updateRuntime } from '../store/slices/runtime.js';
import { cancelSyncRetry, synchronize } from './syncAccount.js';

/** Subscribes to the device's events, then loads the stored state and syncs. */
export const startApp =
  () =>
  (dispatch, getState, { appState, clock, network, pushGateway }) => {
    const setAppActive = isActive =>
      dispatch(updateRuntime({ activatedAt: isActive ? clock.now() : null }));

    setAppActive(appState.isActive());
    appState.subscribe(isActive => {
      setAppActive(isActive);
      dispatch(isActive ? synchronize() : cancelSyncRetry());
    });
    network.subscribe(isOnline => {
      dispatch(updateRuntime({ isOnline }));
      if (isOnline) {
        dispatch(synchronize());
      }
    });
    pushGateway.onReminder(({ action }) =>
      dispatch(action ? recordTap(action) : synchronize()),
    );
    return dispatch(synchronize());
  };
