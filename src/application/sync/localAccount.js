import { saveState } from '../store/persistence.js';
import { clearQueries } from '../store/queryApi.js';
import { updateRuntime } from '../store/slices/runtime.js';
import { setUser } from '../store/slices/account.js';
import { publishState } from './publish.js';

/** Erases the device's copy of the account, except its queue, and starts again as `user`. */
export const resetLocalAccount = user => async dispatch => {
  dispatch(setUser(user));
  dispatch(clearQueries());
  dispatch(
    updateRuntime({ syncFailureCount: 0, lastTapTimes: {}, toast: null }),
  );
  await dispatch(saveState());
  await dispatch(publishState());
};

export const signOutLocally =
  () =>
  async (dispatch, getState, { keychain, memory }) => {
    await dispatch(resetLocalAccount(null));
    // The server has revoked the token, so a copy that stays behind is harmless.
    await keychain.clearToken().catch(() => {});
    memory.token = null;
  };
