import { formatIsoTime, SECOND_MS } from '@stillwell/domain';

import { getDeviceTimeZone } from '../../i18n/deviceLocale.js';
import { loadState, saveState } from '../store/persistence.js';
import { refreshQueries } from '../store/queryApi.js';
import { requestCycle, sendRequest } from '../store/requests.js';
import { updateRuntime } from '../store/slices/runtime.js';
import {
  selectConfirmedCycle,
  selectIsAppActive,
  selectPendingOperations,
  selectUser,
} from '../store/selectors/cycle.js';
import {
  removeOperations,
  setSettings,
  setUnconfirmedChange,
} from '../store/slices/account.js';
import { reportError } from './errorReporting.js';
import { signOutLocally } from './localAccount.js';
import { publishState } from './publish.js';
import { importWidgetState, provideWidgetToken } from './widgetSync.js';

const OPERATION_PATHS = { checkIn: '/checkins', snooze: '/snoozes' };
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

const isFinalRefusal = ({ status, code }) =>
  (status === 400 || status === 409) && code !== 'unreachable';

// A fault in the widget or the notifications must not hold back the queue or a
// change of settings. The next sync repeats the step.
const runOptionalStep = promise => Promise.allSettled([promise]);

const sendOperation =
  ({ id, kind, at, source }, onRefusal) =>
  async (dispatch, getState, { clock, widget }) => {
    const body = {
      id,
      at: formatIsoTime(at),
      deviceTime: formatIsoTime(clock.now()),
      ...(kind === 'checkIn' && { source, timezone: getDeviceTimeZone() }),
    };
    await dispatch(
      requestCycle({ method: 'POST', path: OPERATION_PATHS[kind], body }),
    ).catch(error =>
      isFinalRefusal(error) ? onRefusal(error) : Promise.reject(error),
    );
    dispatch(removeOperations([id]));
    if (source === 'widget') {
      await runOptionalStep(widget.removeOperation(id));
    }
  };

const exchangeState = onRefusal => async (dispatch, getState) => {
  const getNextOperation = () => selectPendingOperations(getState())[0];
  for (
    let operation = getNextOperation();
    operation;
    operation = getNextOperation()
  ) {
    await dispatch(saveState());
    await dispatch(sendOperation(operation, onRefusal));
  }
  const [settings] = await Promise.all([
    dispatch(sendRequest({ path: '/settings' })),
    dispatch(requestCycle({ path: '/cycle' })),
  ]);
  dispatch(setSettings(settings));
  dispatch(setUnconfirmedChange(false));
  dispatch(refreshQueries());
};

const runSync = async (dispatch, getState, { pushGateway, memory }) => {
  await dispatch(loadState());
  if (!selectUser(getState())) {
    return;
  }
  const getGraceEnd = () => selectConfirmedCycle(getState())?.graceEndsAt;
  const previousGraceEndsAt = getGraceEnd();
  const refusals = [];
  try {
    await runOptionalStep(dispatch(importWidgetState()));
    await dispatch(exchangeState(error => refusals.push(error)));
  } finally {
    await dispatch(saveState());
    await dispatch(publishState());
    // The reminders on display name the old grace end.
    if (getGraceEnd() !== previousGraceEndsAt) {
      await runOptionalStep(pushGateway.dismissReminders());
    }
    if (refusals.length > 0) {
      await dispatch(reportError(refusals[0]));
    }
  }
  await runOptionalStep(dispatch(provideWidgetToken()));
  await runOptionalStep(pushGateway.registerDevice(memory.token));
};

export const cancelSyncRetry =
  () =>
  (dispatch, getState, { memory }) =>
    clearTimeout(memory.retryTimer);

const scheduleRetry = (dispatch, getState, { memory }) => {
  const syncFailureCount = getState().runtime.syncFailureCount + 1;
  dispatch(updateRuntime({ syncFailureCount }));
  if (selectIsAppActive(getState())) {
    const delayMs = Math.min(
      2 ** syncFailureCount * SECOND_MS,
      MAX_RETRY_DELAY_MS,
    );
    memory.retryTimer = setTimeout(() => dispatch(synchronize()), delayMs);
  }
};

/**
 * Sends the queue in order, fetches the cycle, and refreshes the reminders and
 * the widget. Resolves to the error that stopped it, or null; never rejects.
 */
export const synchronize =
  () =>
  (dispatch, getState, { enqueueSync }) =>
    enqueueSync(async () => {
      dispatch(cancelSyncRetry());
      try {
        await dispatch(runSync);
        dispatch(updateRuntime({ syncFailureCount: 0 }));
        return null;
      } catch (error) {
        if (error.code === 'unauthorized') {
          await dispatch(signOutLocally());
          await dispatch(reportError(error));
        } else {
          dispatch(scheduleRetry);
        }
        return error;
      }
    });

export const synchronizeOrThrow = () => async dispatch => {
  const error = await dispatch(synchronize());
  if (error) {
    throw error;
  }
};
