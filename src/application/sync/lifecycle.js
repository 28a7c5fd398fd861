import { submitOperation } from '../commands/operations.js';
import { runOptionalStep } from '../store/errors.js';
import {
  selectIsAppActive,
  selectIsOnline,
  selectSyncError,
} from '../store/selectors/device.js';
import { selectIsQueueBlocked } from '../store/selectors/operations.js';
import { updateRuntime } from '../store/slices/runtime.js';
import { dismissConfirmationToast } from '../store/slices/toast.js';
import { readDeviceState } from './deviceState.js';
import { showUnsentNotification } from './errorReporting.js';
import { cancelSyncRetry, syncAccount } from './syncAccount.js';

const handleAppState =
  isActive =>
  async (dispatch, getState, { clock }) => {
    const wasActive = selectIsAppActive(getState());
    dispatch(updateRuntime({ activatedAt: isActive ? clock.now() : null }));
    if (isActive) {
      await dispatch(syncAccount());
      return;
    }
    dispatch(cancelSyncRetry());
    // A confirmation would be out of date by the next opening.
    dispatch(dismissConfirmationToast());
    // The user has seen no result yet, and the OS may now suspend the process.
    if (wasActive && !selectIsQueueBlocked(getState())) {
      await dispatch(showUnsentNotification());
    }
  };

const handleConnectivity = isOnline => (dispatch, getState) => {
  const wasOnline = selectIsOnline(getState());
  dispatch(updateRuntime({ isOnline }));
  // A change between two networks can also end a failure.
  if (isOnline && (!wasOnline || selectSyncError(getState()))) {
    dispatch(syncAccount());
  }
};

/**
 * Subscribes to the device's events and, in the foreground, syncs. A launch in
 * the background sends nothing until the event that caused it, so that the
 * operation of a reminder action is the first request.
 */
export const startApp =
  () =>
  (dispatch, getState, { appState, locale, network, pushGateway }) => {
    appState.subscribe(isActive => dispatch(handleAppState(isActive)));
    network.subscribe(isOnline => dispatch(handleConnectivity(isOnline)));
    locale.subscribe(() => dispatch(syncAccount()));
    pushGateway.onReminder(({ action }) =>
      dispatch(action ? submitOperation(action) : syncAccount()),
    );
    return dispatch(
      appState.isActive()
        ? handleAppState(true)
        : runOptionalStep('startApp', readDeviceState()),
    );
  };
