// The requests whose responses go into the account slice.
import { isFinalRejection, logError } from '../store/errors.js';
import { clearQueries } from '../store/queryApi.js';
import { sendRequest } from '../store/requests.js';
import { selectUser } from '../store/selectors/account.js';
import { selectLocaleReport } from '../store/selectors/locale.js';
import {
  removeMutations,
  setCycle,
  setReportedLocale,
  setSettings,
  setUser,
} from '../store/slices/account.js';
import { updateClockOffset } from '../store/slices/device.js';
import { clearDrafts } from '../store/slices/drafts.js';
import { updateRuntime } from '../store/slices/runtime.js';

const STOP_REASONS_BY_ERROR_CODE = {
  noContacts: 'noContacts',
  // The next GET /cycle tells a withdrawal from a new consent version.
  consentRequired: 'consentOutdated',
};

const isCycle = body => Number.isInteger(body?.revision);

const selectHasConsented = ({ account: { cycle } }) =>
  cycle !== null && cycle.stopReason !== 'consentRequired';

/** Stores `cycle`, and erases the personal data if it shows a withdrawal. */
export const storeCycle = cycle => (dispatch, getState) => {
  const hadConsented = selectHasConsented(getState());
  dispatch(setCycle(cycle));
  if (hadConsented && !selectHasConsented(getState())) {
    dispatch(clearQueries());
    dispatch(clearDrafts());
  }
};

/** Stops the stored cycle if the API's `error` shows that nothing is monitored. */
export const applyRejection = error => (dispatch, getState) => {
  const { cycle } = getState().account;
  const stopReason = STOP_REASONS_BY_ERROR_CODE[error.code];
  if (stopReason && cycle?.state) {
    dispatch(
      setCycle({ ...cycle, state: null, stopReason, stateTransitions: [] }),
    );
  }
};

/** Sends a `request` that answers with the cycle, stores it and returns it. */
export const requestCycle =
  request =>
  async (dispatch, getState, { clock }) => {
    const sentAt = clock.now();
    const cycle = await dispatch(
      sendRequest({ ...request, isValidBody: isCycle }),
    );
    const serverTime = Date.parse(cycle.serverTime);
    dispatch(
      updateClockOffset({ serverTime, sentAt, receivedAt: clock.now() }),
    );
    dispatch(updateRuntime({ syncError: null }));
    dispatch(storeCycle(cycle));
    return cycle;
  };

const sendSettings = body =>
  sendRequest({
    method: 'PATCH',
    path: '/settings',
    body,
    isValidBody: response => isCycle(response?.cycle),
  });

export const patchSettings = changes => async dispatch => {
  const { cycle, ...settings } = await dispatch(sendSettings(changes));
  dispatch(setSettings(settings));
  dispatch(storeCycle(cycle));
};

const fetchSettings = async (dispatch, getState) => {
  const previousSettings = getState().account.settings;
  const settings = await dispatch(
    sendRequest({ path: '/settings', isValidBody: body => body?.cycleHours }),
  );
  // The response to a PATCH that overlapped this request may be the newer one.
  if (getState().account.settings === previousSettings) {
    dispatch(setSettings(settings));
  }
};

const fetchUser = async dispatch => {
  const { id, phoneE164 } = await dispatch(
    sendRequest({ path: '/account', isValidBody: body => body?.id }),
  );
  dispatch(setUser({ id, phoneE164 }));
};

const reportLocale = async (dispatch, getState) => {
  const report = selectLocaleReport(getState());
  await dispatch(sendSettings(report)).catch(error => {
    // A rejected report must not stop every sync.
    if (!isFinalRejection(error)) {
      throw error;
    }
    dispatch(logError(error, 'reportLocale'));
  });
  if (selectLocaleReport(getState()) === report) {
    dispatch(setReportedLocale(report));
  }
};

/** Reports a changed locale or zone, then fetches the cycle and the settings. */
export const fetchAccountState = () => async (dispatch, getState) => {
  if (selectUser(getState()).id === null) {
    await dispatch(fetchUser);
  }
  if (getState().account.reportedLocale === null) {
    await dispatch(reportLocale);
  }
  // The responses need not show a mutation that is still being sent.
  const finishedMutationIds = Object.entries(
    getState().account.mutationStatuses,
  ).flatMap(([id, status]) => (status === 'sending' ? [] : id));
  await Promise.all([
    dispatch(fetchSettings),
    dispatch(requestCycle({ path: '/cycle' })),
  ]);
  dispatch(removeMutations(finishedMutationIds));
};
