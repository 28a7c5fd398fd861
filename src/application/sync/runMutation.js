// A mutation is a change that needs a connection, unlike a queued operation.
import { nanoid } from '@reduxjs/toolkit';

import { createTransientError, isRetryableError } from '../store/errors.js';
import { saveState } from '../store/persistence.js';
import { selectIsOnline, selectServerTime } from '../store/selectors/device.js';
import { removeMutations, setMutationStatus } from '../store/slices/account.js';
import { dismissToast, pinFailedResults } from '../store/slices/toast.js';
import { applyRejection } from './accountRequests.js';
import { readDeviceState } from './deviceState.js';
import { assertAllSent, flushQueue } from './operationQueue.js';
import { publishState } from './publish.js';
import { handleSyncError, syncAccount } from './syncAccount.js';

// Queued operations must count under the settings that they were made under.
const flushQueueOrThrow = async dispatch => {
  try {
    await dispatch(readDeviceState());
    assertAllSent(await dispatch(flushQueue()));
  } catch (error) {
    await dispatch(handleSyncError(error));
    throw error;
  }
};

// The status is stored first, so that a restart during the request is detected.
const sendMutation =
  (id, request) =>
  (dispatch, getState, { enqueueMutation }) =>
    enqueueMutation(async () => {
      dispatch(setMutationStatus({ id, status: 'sending' }));
      await dispatch(saveState());
      return dispatch(request);
    });

/** Syncs, and resolves to true if the store now shows the mutation's effect, if any. */
const verifyMutation = id => async (dispatch, getState) => {
  const isUnverified = () => id in getState().account.mutationStatuses;
  if (isUnverified()) {
    dispatch(setMutationStatus({ id, status: 'verifying' }));
  }
  await dispatch(syncAccount());
  if (!isUnverified()) {
    return true;
  }
  dispatch(setMutationStatus({ id, status: 'unconfirmed' }));
  await dispatch(publishState());
  return false;
};

/** Resolves if the mutation took effect in spite of `error`, and throws otherwise. */
const recoverMutation =
  (id, error, isApplied) =>
  async (dispatch, getState, { clock }) => {
    const isVerified = await dispatch(verifyMutation(id));
    const now = selectServerTime(getState(), clock.now());
    if (isVerified && isApplied?.(getState(), now)) {
      return;
    }
    const isResultUnknown =
      error.code === 'unreachable' && !(isVerified && isApplied);
    throw isResultUnknown
      ? createTransientError('unconfirmed', error.message, error)
      : error;
  };

/**
 * Sends the queue, then runs the thunk `request` and resolves to its result.
 * - `isApplied(state, now)` tells whether a request without a response took
 *   effect, in which case the mutation succeeds. The account may be signed out.
 * - `storesResult` means that `request` stores all that it changes, so no sync
 *   follows a success.
 */
export const runMutation =
  ({ request, isApplied, storesResult = false }) =>
  async (dispatch, getState) => {
    dispatch(dismissToast());
    await dispatch(flushQueueOrThrow);
    dispatch(pinFailedResults());
    const id = nanoid();
    const wasOnline = selectIsOnline(getState());
    try {
      const result = await dispatch(sendMutation(id, request));
      if (storesResult) {
        dispatch(removeMutations([id]));
      }
      await dispatch(storesResult ? publishState() : verifyMutation(id));
      return result;
    } catch (error) {
      if (
        isRetryableError(error) &&
        (wasOnline || selectIsOnline(getState()))
      ) {
        return dispatch(recoverMutation(id, error, isApplied));
      }
      // The request had no effect, but a rejection suggests stale data.
      dispatch(removeMutations([id]));
      dispatch(applyRejection(error));
      await dispatch(syncAccount());
      throw error;
    }
  };
