import { refetchQuery } from '../store/queryApi.js';
import { sendRequest } from '../store/requests.js';
import { selectUser } from '../store/selectors/account.js';
import { selectFormatter } from '../store/selectors/locale.js';
import { selectOtherDevices } from '../store/selectors/otherDevices.js';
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
