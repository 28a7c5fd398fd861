import { nanoid } from '@reduxjs/toolkit';
import {
  DomainError,
  isRepeatedCheckIn,
  isRepeatedSnooze,
  SECOND_MS,
} from '@stillwell/domain';

import { logError } from '../store/errors.js';
import { saveState } from '../store/persistence.js';
import { refetchQuery } from '../store/queryApi.js';
import { selectPhase, selectUser } from '../store/selectors/account.js';
import { selectIsAppActive } from '../store/selectors/device.js';
import { selectIsLocaleOverridden } from '../store/selectors/locale.js';
import { selectPendingOperations } from '../store/selectors/operations.js';
import { addOperation } from '../store/slices/operations.js';
import { readDeviceState } from '../sync/deviceState.js';
import { reportError, showUnsentNotification } from '../sync/errorReporting.js';
import { flushQueue } from '../sync/operationQueue.js';
import { publishState } from '../sync/publish.js';
import { showResultsToast } from '../sync/resultReporting.js';
import { handleSyncError, syncAccount } from '../sync/syncAccount.js';

// Android freezes a background process after 10 s, before a request times out.
// With Notifee's delay of up to 1 s and the launch, the warning shows within 3 s.
const CONFIRMATION_TIMEOUT_MS = 1.5 * SECOND_MS;

const DEBOUNCE_PREDICATES = {
  checkIn: isRepeatedCheckIn,
  snooze: isRepeatedSnooze,
};

// The server debounces against the operations that it has answered.
const queueOperation =
  kind =>
  (dispatch, getState, { clock }) => {
    const at = clock.now();
    const previous = selectPendingOperations(getState()).at(-1);
    if (
      previous?.kind !== kind ||
      !DEBOUNCE_PREDICATES[kind](previous.at, at)
    ) {
      const accountId = selectUser(getState()).id;
      dispatch(
        addOperation({ id: nanoid(), kind, at, source: 'app', accountId }),
      );
    }
  };

const waitWithTimeout = (promise, timeoutMs) => {
  let timer;
  const timeout = new Promise(resolve => {
    timer = setTimeout(resolve, timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
};

// An ordinary confirmation has stored the cycle, so only History is out of date.
const refreshAfterFlush = results => async (dispatch, getState) => {
  const { reportedLocale, mutationStatuses } = getState().account;
  const isAccountCurrent =
    results.every(({ outcome }) => outcome === 'confirmed') &&
    selectPhase(getState()) === 'main' &&
    reportedLocale !== null &&
    // A check-in replaces the locale that another device reported.
    !selectIsLocaleOverridden(getState()) &&
    Object.keys(mutationStatuses).length === 0;
  await dispatch(isAccountCurrent ? refetchQuery('/events') : syncAccount());
  await dispatch(saveState());
};

/**
 * Sends the queue and tells the user how that ended. Resolves to the result of
 * its last operation, or to undefined if an earlier call has sent that one.
 */
export const sendPendingOperations = () => async (dispatch, getState) => {
  const { id, kind } = selectPendingOperations(getState()).at(-1) ?? {};
  dispatch(showResultsToast([{ id, kind, outcome: 'sending' }]));
  const flush = dispatch(flushQueue());
  const hasFinished = await waitWithTimeout(flush, CONFIRMATION_TIMEOUT_MS);
  await dispatch(showUnsentNotification());
  if (!hasFinished) {
    await dispatch(publishState());
  }

  const results = await flush;
  const lastResult = results.at(-1);
  if (lastResult?.outcome === 'unsent') {
    dispatch(showResultsToast(results));
    await dispatch(handleSyncError(lastResult.error));
  } else if (lastResult) {
    await dispatch(refreshAfterFlush(results));
  }
  return results.find(result => result.id === id);
};

const prepareSubmission = async (dispatch, getState) => {
  // In the foreground, the last sync has read the device's state.
  if (!selectIsAppActive(getState()) || !getState().runtime.isStateLoaded) {
    await dispatch(readDeviceState());
  }
  if (!selectUser(getState())) {
    throw new DomainError('unauthorized', 'No account is signed in');
  }
};

/**
 * Queues and sends an operation of `kind`, checkIn or snooze, from a screen or
 * a reminder. Resolves to its {outcome, error}; never rejects.
 */
export const submitOperation =
  kind =>
  async (dispatch, getState, { backgroundSync }) => {
    try {
      await dispatch(prepareSubmission);
      dispatch(queueOperation(kind));
      // The operation must still be sent if the user locks the phone at once.
      backgroundSync.requestBackgroundExecution();
      return await dispatch(sendPendingOperations());
    } catch (error) {
      dispatch(logError(error, 'submitOperation'));
      await dispatch(reportError(error));
      return { kind, outcome: 'rejected', error };
    }
  };
