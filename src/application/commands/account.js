import { sendRequest } from '../store/requests.js';
import { selectUser } from '../store/selectors/account.js';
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
