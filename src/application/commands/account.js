import {
  assertNumberIsNoContact,
  DomainError,
  replaceNumberInMessage,
} from '@stillwell/domain';

import { refetchQuery } from '../store/queryApi.js';
import { sendRequest } from '../store/requests.js';
import {
  selectContacts,
  selectSettings,
  selectUser,
} from '../store/selectors/account.js';
import { selectFormatter } from '../store/selectors/locale.js';
import { selectOtherDevices } from '../store/selectors/otherDevices.js';
import { setDraft } from '../store/slices/drafts.js';
import { putPhoneNumber } from '../sync/accountRequests.js';
import { discardOperations, signOutLocally } from '../sync/localAccount.js';
import { runMutation } from '../sync/runMutation.js';
import { dismissToast } from './toasts.js';

// If only the response is lost, the token is revoked and the next sync signs out.
const runSignOutMutation = request => async dispatch => {
  await dispatch(
    runMutation({
      request: async () => {
        await dispatch(request);
        await dispatch(signOutLocally());
      },
      isApplied: state => !selectUser(state),
      storesResult: true,
    }),
  );
  dispatch(dismissToast());
};

export const signOut = () =>
  runSignOutMutation(sendRequest({ method: 'DELETE', path: '/auth/token' }));

export const deleteAccount = () =>
  runSignOutMutation(async dispatch => {
    await dispatch(sendRequest({ method: 'POST', path: '/account/deletion' }));
    dispatch(discardOperations());
  });

const createNumberError = (code, message) =>
  new DomainError(code, message, { field: 'phoneE164' });

/** Throws what the server would report about `phoneE164` only after a correct code. */
export const assertNewNumberAllowed = phoneE164 => (dispatch, getState) => {
  const state = getState();
  const currentPhoneE164 = selectUser(state).phoneE164;
  const { messageBody } = selectSettings(state);
  if (phoneE164 === currentPhoneE164) {
    throw createNumberError(
      'phoneUnchanged',
      'phoneE164 is the current number',
    );
  }
  assertNumberIsNoContact(phoneE164, selectContacts(state));
  try {
    replaceNumberInMessage(messageBody, currentPhoneE164, phoneE164);
  } catch (error) {
    throw error.code === 'textTooLong'
      ? createNumberError('phoneExceedsMessage', error.message)
      : error;
  }
};

export const changePhoneNumber = (phoneE164, code) => async dispatch => {
  await dispatch(
    runMutation({
      request: putPhoneNumber({ phoneE164, code }),
      isApplied: state => selectUser(state)?.phoneE164 === phoneE164,
    }),
  );
  dispatch(setDraft({ name: 'codeRequest', value: null }));
};

/** Succeeds without a response if the refetched list shows no other device. */
export const signOutOtherDevices = () => (dispatch, getState) =>
  dispatch(sendRequest({ method: 'DELETE', path: '/devices/others' }))
    .finally(() => dispatch(refetchQuery('/devices')))
    .catch(error => {
      if (selectOtherDevices(getState())?.length !== 0) {
        throw error;
      }
    });

/** Needs no sign-in. */
export const openPrivacyPolicy =
  () =>
  async (dispatch, getState, { apiClient, linking }) => {
    const { privacyPolicyUrl } = await apiClient.sendRequest({
      path: '/operator',
    });
    const { language } = selectFormatter(getState());
    await linking.openUrl(`${privacyPolicyUrl}?lang=${language}`);
  };
