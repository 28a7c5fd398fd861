// The requests whose responses go into the account slice.
import { isFinalRejection, logError } from '../store/errors.js';
import { clearQueries } from '../store/queryApi.js';
import { sendRequest } from '../store/requests.js';
import { selectUser } from '../store/selectors/account.js';
import { selectIsAppActive } from '../store/selectors/device.js';
import {
  selectIsLocaleOverridden,
  selectLocaleConflict,
  selectLocaleReport,
} from '../store/selectors/locale.js';
import {
  mergeSettings,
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

/** Stores a `cycle` that the server has just sent, which ends any `syncError`. */
const storeResponseCycle = cycle => dispatch => {
  dispatch(updateRuntime({ syncError: null }));
  dispatch(storeCycle(cycle));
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
    dispatch(storeResponseCycle(cycle));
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
  dispatch(storeResponseCycle(cycle));
};

const isUser = body => body?.id;

// An unchanged user keeps its identity, so that a sync renders nothing.
const storeUser =
  ({ id, phoneE164 }) =>
  (dispatch, getState) => {
    const user = selectUser(getState());
    if (user.id !== id || user.phoneE164 !== phoneE164) {
      dispatch(setUser({ id, phoneE164 }));
    }
  };

export const putPhoneNumber = body => async dispatch => {
  const user = await dispatch(
    sendRequest({
      method: 'PUT',
      path: '/account/phone',
      body,
      isValidBody: isUser,
    }),
  );
  dispatch(storeUser(user));
};

/** Sends `request`, and dispatches `storeValue(body)` unless `selectValue(state)` changed meanwhile. */
const refreshValue =
  (request, selectValue, storeValue) => async (dispatch, getState) => {
    const previousValue = selectValue(getState());
    const body = await dispatch(sendRequest(request));
    // The response to a mutation that overlapped `request` may be the newer one.
    if (selectValue(getState()) === previousValue) {
      dispatch(storeValue(body));
    }
  };

const fetchSettings = refreshValue(
  { path: '/settings', isValidBody: body => body?.cycleHours },
  state => state.account.settings,
  setSettings,
);

// Another device can change the number.
const fetchUser = refreshValue(
  { path: '/account', isValidBody: isUser },
  selectUser,
  storeUser,
);

const reportLocale = async (dispatch, getState) => {
  const report = selectLocaleReport(getState());
  try {
    // A new zone can move the cycle's `reminderSmsAt`.
    const { cycle, timezone, utcOffsetMin, locale, hourCycle } = await dispatch(
      sendSettings(report),
    );
    dispatch(mergeSettings({ timezone, utcOffsetMin, locale, hourCycle }));
    dispatch(storeResponseCycle(cycle));
  } catch (error) {
    // A rejected report must not stop every sync.
    if (!isFinalRejection(error)) {
      throw error;
    }
    dispatch(logError(error, 'reportLocale'));
  }
  if (selectLocaleReport(getState()) === report) {
    dispatch(setReportedLocale(report));
    dispatch(
      updateRuntime({
        unresolvedLocaleConflict: selectLocaleConflict(getState()),
      }),
    );
  }
};

/** Reports a changed locale or zone, then fetches the user, the settings and the cycle. */
export const fetchAccountState = () => async (dispatch, getState) => {
  if (getState().account.reportedLocale === null) {
    await dispatch(reportLocale);
  }
  // The responses need not show a mutation that is still being sent.
  const finishedMutationIds = Object.entries(
    getState().account.mutationStatuses,
  ).flatMap(([id, status]) => (status === 'sending' ? [] : id));
  await Promise.all([
    dispatch(fetchUser),
    dispatch(fetchSettings),
    dispatch(requestCycle({ path: '/cycle' })),
  ]);
  dispatch(removeMutations(finishedMutationIds));
  // In the background, two unattended phones would overwrite each other.
  if (selectIsAppActive(getState()) && selectIsLocaleOverridden(getState())) {
    await dispatch(reportLocale);
  }
};
