import { getDeviceTimeZone } from '../../i18n/deviceLocale.js';
import { sendRequest } from '../store/requests.js';
import {
  selectPendingOperations,
  selectUser,
} from '../store/selectors/cycle.js';
import { removeOperations } from '../store/slices/account.js';
import { resetLocalAccount, signOutLocally } from '../sync/localAccount.js';
import { applyChange } from '../sync/runMutation.js';
import { synchronize, synchronizeOrThrow } from '../sync/syncAccount.js';

export const requestSignInCode =
  phoneE164 =>
  (dispatch, getState, { apiClient }) =>
    apiClient.sendRequest({
      method: 'POST',
      path: '/auth/code',
      body: { phoneE164 },
    });

export const signIn =
  (phoneE164, code) =>
  async (dispatch, getState, { apiClient, keychain, memory }) => {
    const { token, user } = await apiClient.sendRequest({
      method: 'POST',
      path: '/auth/verify',
      body: { phoneE164, code, timezone: getDeviceTimeZone() },
    });
    await keychain.saveToken(token);
    memory.token = token;
    await dispatch(
      resetLocalAccount({ id: user.id, phoneE164: user.phoneE164 }),
    );
    await dispatch(synchronize());
  };

export const signOut = () => async dispatch => {
  await dispatch(synchronizeOrThrow());
  await dispatch(sendRequest({ method: 'DELETE', path: '/auth/token' }));
  await dispatch(signOutLocally());
};

const requestErasure =
  path =>
  async (dispatch, getState, { pushGateway, widget }) => {
    await dispatch(sendRequest({ method: 'POST', path }));
    dispatch(
      removeOperations(selectPendingOperations(getState()).map(({ id }) => id)),
    );
    await Promise.allSettled([widget.clear(), pushGateway.unregister()]);
  };

export const withdrawConsent = () =>
  applyChange(async (dispatch, getState) => {
    await dispatch(requestErasure('/consent/withdraw'));
    await dispatch(resetLocalAccount({ ...selectUser(getState()) }));
  });

const requestDeletion = async dispatch => {
  await dispatch(requestErasure('/account/deletion')).catch(async error => {
    // If only the response was lost, the token is now revoked.
    if ((await dispatch(synchronize()))?.code !== 'unauthorized') {
      throw error;
    }
  });
  await dispatch(signOutLocally());
};

export const deleteAccount = () => applyChange(requestDeletion);
