import { selectLocaleReport } from '../store/selectors/locale.js';
import { setReportedLocale } from '../store/slices/account.js';
import { resetLocalAccount } from '../sync/localAccount.js';
import { syncAccount } from '../sync/syncAccount.js';

export const requestSignInCode =
  phoneE164 =>
  (dispatch, getState, { apiClient }) =>
    apiClient.sendRequest({
      method: 'POST',
      path: '/auth/code',
      body: { phoneE164, locale: selectLocaleReport(getState()).locale },
    });

export const signIn =
  (phoneE164, code) =>
  async (dispatch, getState, { apiClient, keychain, signInTokenCache }) => {
    const localeReport = selectLocaleReport(getState());
    const { token: signInToken, user } = await apiClient.sendRequest({
      method: 'POST',
      path: '/auth/verify',
      body: { phoneE164, code, ...localeReport },
    });
    await keychain.saveToken(signInToken);
    signInTokenCache.value = signInToken;
    await dispatch(
      resetLocalAccount({ id: user.id, phoneE164: user.phoneE164 }),
    );
    dispatch(setReportedLocale(localeReport));
    await dispatch(syncAccount());
  };
