import { formatIsoTime, SECOND_MS } from '@stillwell/domain';

import { getDeviceTimeZone } from '../deviceLocale.js';
import { signOutLocally } from './localAccount.js';
import { reportError } from './notices.js';
import { loadState, saveState } from './persistence.js';
import { publishState } from './publish.js';
import { refreshQueries } from './queryApi.js';
import { requestCycle, sendRequest } from './requests.js';
import { updateRuntime } from './runtimeSlice.js';
import {
  selectConfirmedCycle,
  selectIsAppActive,
  selectPendingOperations,
  selectUser,
} from './selectors.js';
import { addOperation, removeOperations, setSettings } from './storedSlice.js';

const OPERATION_PATHS = { checkIn: '/checkins', snooze: '/snoozes' };
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

const isFinalRefusal = ({ status, code }) =>
  (status === 400 || status === 409) && code !== 'unreachable';

const importWidgetOperations = async (dispatch, getState, { widget }) => {
  // The widget also sends its own queue, so a failed read loses nothing.
  for (const operation of await widget.listOperations().catch(() => [])) {
    dispatch(addOperation({ ...operation, kind: 'checkIn', source: 'widget' }));
  }
};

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
      await widget.removeOperation(id);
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
  dispatch(refreshQueries());
};

const registerTokens = async (
  dispatch,
  getState,
  { pushGateway, widget, memory },
) => {
  if (!(await widget.hasToken())) {
    const { token } = await dispatch(
      sendRequest({ method: 'POST', path: '/auth/widget-token' }),
    );
    await widget.saveToken(token);
  }
  await pushGateway.registerDevice(memory.token);
};

const runSync = async (dispatch, getState, { pushGateway }) => {
  await dispatch(loadState());
  if (!selectUser(getState())) {
    return;
  }
  const getGraceEnd = () => selectConfirmedCycle(getState())?.graceEndsAt;
  const previousGraceEndsAt = getGraceEnd();
  const refusals = [];
  try {
    await dispatch(importWidgetOperations);
    await dispatch(exchangeState(error => refusals.push(error)));
  } finally {
    await dispatch(saveState());
    await dispatch(publishState());
    // The reminders on display name the old grace end.
    if (getGraceEnd() !== previousGraceEndsAt) {
      await pushGateway.dismissReminders();
    }
    if (refusals.length > 0) {
      await dispatch(reportError(refusals[0]));
    }
  }
  await dispatch(registerTokens);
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
