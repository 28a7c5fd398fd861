import { runOptionalStep } from '../store/errors.js';
import { clearQueries } from '../store/queryApi.js';
import { selectPendingOperations } from '../store/selectors/operations.js';
import { resetAccount } from '../store/slices/account.js';
import { removeOperations } from '../store/slices/operations.js';
import { publishState } from './publish.js';

export const discardOperations = () => (dispatch, getState) =>
  dispatch(
    removeOperations(selectPendingOperations(getState()).map(({ id }) => id)),
  );

/** Erases the device's copy of the account, except its queue, and starts again as `user`. */
export const resetLocalAccount = user => async dispatch => {
  dispatch(resetAccount(user));
  dispatch(clearQueries());
  await dispatch(publishState());
};

export const signOutLocally =
  () =>
  async (dispatch, getState, { keychain, signInTokenCache }) => {
    await dispatch(resetLocalAccount(null));
    // The server has revoked the token, so a copy that stays behind is harmless.
    await dispatch(runOptionalStep('clearToken', () => keychain.clearToken()));
    signInTokenCache.value = null;
  };
