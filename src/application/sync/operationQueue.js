import { formatIsoTime } from '@stillwell/domain';

import {
  isFinalRejection,
  logError,
  runOptionalStep,
} from '../store/errors.js';
import { saveState } from '../store/persistence.js';
import { selectIsOnline } from '../store/selectors/device.js';
import { selectLocaleReport } from '../store/selectors/locale.js';
import { selectPendingOperations } from '../store/selectors/operations.js';
import {
  markOperationSent,
  markOperationsFailed,
  removeOperations,
} from '../store/slices/operations.js';
import { applyRejection, requestCycle } from './accountRequests.js';
import { publishState } from './publish.js';
import { reportResults } from './resultReporting.js';

const OPERATION_PATHS = { checkIn: '/checkins', snooze: '/snoozes' };

const readCheckInOutcome = ({ state, outcome }) => {
  if (state !== 'Active') {
    return state === 'Paused' ? 'beforePause' : 'tooOld';
  }
  return ['tooOld', 'superseded'].includes(outcome) ? outcome : 'confirmed';
};

const postOperation =
  ({ id, kind, at, source }) =>
  (dispatch, getState, { clock }) => {
    const localeReport = selectLocaleReport(getState());
    const body = {
      id,
      at: formatIsoTime(at),
      deviceTime: formatIsoTime(clock.now()),
      ...(kind === 'checkIn' && { source, ...localeReport }),
    };
    return dispatch(
      requestCycle({ method: 'POST', path: OPERATION_PATHS[kind], body }),
    );
  };

/**
 * Resolves to {outcome, error}. The outcome is confirmed, superseded, tooOld,
 * beforePause, rejected, or unsent, after which `operation` must stay queued.
 */
const sendOperation = operation => async dispatch => {
  try {
    const response = await dispatch(postOperation(operation));
    const isCheckIn = operation.kind === 'checkIn';
    return { outcome: isCheckIn ? readCheckInOutcome(response) : 'confirmed' };
  } catch (error) {
    if (!isFinalRejection(error)) {
      return { outcome: 'unsent', error };
    }
    dispatch(logError(error, 'sendOperation'));
    dispatch(applyRejection(error));
    return { outcome: 'rejected', error };
  }
};

const removeOperation =
  ({ id, source }) =>
  async (dispatch, getState, { widget }) => {
    if (source === 'widget') {
      await dispatch(
        runOptionalStep('removeOperation', () => widget.removeOperation(id)),
      );
    }
    dispatch(removeOperations([id]));
  };

const sendOperations = operations => async (dispatch, getState) => {
  const { signInGeneration } = getState().runtime;
  const results = [];
  for (const operation of operations) {
    const { id, kind } = operation;
    if (results.at(-1)?.outcome === 'unsent') {
      results.push({ ...results.at(-1), id, kind });
      continue;
    }
    if (selectIsOnline(getState())) {
      dispatch(markOperationSent(id));
    }
    await dispatch(saveState());
    if (getState().runtime.signInGeneration !== signInGeneration) {
      return [];
    }
    const result = await dispatch(sendOperation(operation));
    results.push({ ...result, id, kind });
    await dispatch(
      result.outcome === 'unsent'
        ? markOperationsFailed()
        : removeOperation(operation),
    );
  }
  return results;
};

const publishResults = results => dispatch =>
  Promise.all([
    results.some(({ outcome }) => outcome !== 'unsent') &&
      dispatch(reportResults(results)),
    results.length > 0 && dispatch(publishState()),
  ]);

/**
 * Sends the pending operations in order, behind no other request, then reports
 * and publishes. Resolves to each one's {id, kind, outcome, error}.
 */
export const flushQueue =
  () =>
  async (dispatch, getState, { enqueueFlush }) => {
    const flush = await enqueueFlush(async () => {
      const results = await dispatch(
        sendOperations(selectPendingOperations(getState())),
      );
      // Not awaited here: a slow native call must not delay the next operation.
      return { results, publishing: dispatch(publishResults(results)) };
    });
    await flush.publishing;
    return flush.results;
  };

/** Throws the error that blocked the queue, if any. */
export const assertAllSent = results => {
  const unsentResult = results.find(({ outcome }) => outcome === 'unsent');
  if (unsentResult) {
    throw unsentResult.error;
  }
};
