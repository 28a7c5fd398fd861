import { SECOND_MS } from '@stillwell/domain';

import { logError, runOptionalStep, serializeError } from '../store/errors.js';
import { saveState } from '../store/persistence.js';
import { refetchQueries } from '../store/queryApi.js';
import { selectUser } from '../store/selectors/account.js';
import { selectIsAppActive } from '../store/selectors/device.js';
import { updateRuntime } from '../store/slices/runtime.js';
import { fetchAccountState } from './accountRequests.js';
import { readDeviceState } from './deviceState.js';
import { reportError } from './errorReporting.js';
import { signOutLocally } from './localAccount.js';
import { assertAllSent, flushQueue } from './operationQueue.js';
import { publishState } from './publish.js';
import { ensureWidgetToken } from './widgetSync.js';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

const registerPushToken = (
  dispatch,
  getState,
  { pushGateway, signInTokenCache },
) => pushGateway.registerDevice(signInTokenCache.value);

const refreshAccount = async (dispatch, getState) => {
  if (!selectUser(getState())) {
    return;
  }
  try {
    await dispatch(fetchAccountState());
  } finally {
    await dispatch(publishState());
  }
  await Promise.all([
    dispatch(refetchQueries()),
    dispatch(runOptionalStep('ensureWidgetToken', ensureWidgetToken)),
    dispatch(runOptionalStep('registerPushToken', registerPushToken)),
  ]);
  await dispatch(saveState());
};

export const cancelSyncRetry =
  () =>
  (dispatch, getState, { syncRetry }) =>
    clearTimeout(syncRetry.timer);

const scheduleSyncRetry = (dispatch, getState, { syncRetry }) => {
  dispatch(cancelSyncRetry());
  syncRetry.failureCount += 1;
  if (selectIsAppActive(getState())) {
    const delayMs = Math.min(
      2 ** syncRetry.failureCount * SECOND_MS,
      MAX_RETRY_DELAY_MS,
    );
    syncRetry.timer = setTimeout(() => dispatch(syncAccount()), delayMs);
  }
};

/** Signs out after a 401. After any other `error`, records it and schedules a sync. */
export const handleSyncError = error => async (dispatch, getState) => {
  if (error.code === 'unauthorized' && selectUser(getState())) {
    await dispatch(signOutLocally());
    await dispatch(reportError(error));
  } else if (!['unauthorized', 'accountChanged'].includes(error.code)) {
    dispatch(logError(error, 'syncAccount'));
    dispatch(updateRuntime({ syncError: serializeError(error) }));
    dispatch(scheduleSyncRetry);
  }
};

/**
 * Sends the queue, fetches the account, and publishes it to the reminders and
 * the widget. Resolves to the error that stopped it, or null; never rejects.
 */
export const syncAccount =
  () =>
  async (dispatch, getState, { enqueueRefresh, syncRetry }) => {
    dispatch(cancelSyncRetry());
    try {
      await dispatch(readDeviceState());
      // The OS can drop alarms, so they are recreated without waiting for the network.
      const [results] = await Promise.all([
        dispatch(flushQueue()),
        dispatch(publishState()),
      ]);
      assertAllSent(results);
      await enqueueRefresh(() => dispatch(refreshAccount));
      syncRetry.failureCount = 0;
      dispatch(updateRuntime({ syncError: null }));
      return null;
    } catch (error) {
      await dispatch(handleSyncError(error));
      return error;
    }
  };

export const syncAccountOrThrow = () => async dispatch => {
  const error = await dispatch(syncAccount());
  if (error) {
    throw error;
  }
};
