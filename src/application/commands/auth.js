import { nanoid } from '@reduxjs/toolkit';
import { MINUTE_MS, SIGN_IN_CODE_VALIDITY_MIN } from '@stillwell/domain';

import { isRetryableError } from '../store/errors.js';
import { saveState } from '../store/persistence.js';
import { selectIsOnline, selectServerTime } from '../store/selectors/device.js';
import { selectLocaleReport } from '../store/selectors/locale.js';
import { selectCodeRequest } from '../store/selectors/signInCode.js';
import { setReportedLocale } from '../store/slices/account.js';
import { setDraft } from '../store/slices/drafts.js';
import { resetLocalAccount } from '../sync/localAccount.js';
import { syncAccount } from '../sync/syncAccount.js';

/** Resolves once the draft is in storage, so that it persists across a restart. */
const saveDraft = (name, value) => dispatch => {
  dispatch(setDraft({ name, value }));
  return dispatch(saveState());
};

/** The request is recorded first, because a code can arrive without a response. */
export const requestSignInCode =
  phoneE164 =>
  async (dispatch, getState, { apiClient, clock }) => {
    const now = selectServerTime(getState(), clock.now());
    const previousRequest = selectCodeRequest(getState(), now);
    const codeRequest = {
      phoneE164,
      expiresAt: now + SIGN_IN_CODE_VALIDITY_MIN * MINUTE_MS,
      isSent:
        previousRequest?.phoneE164 === phoneE164 && previousRequest.isSent,
    };
    const wasOnline = selectIsOnline(getState());
    await dispatch(saveDraft('codeRequest', codeRequest));
    try {
      await apiClient.sendRequest({
        method: 'POST',
        path: '/auth/code',
        body: { phoneE164, locale: selectLocaleReport(getState()).locale },
      });
    } catch (error) {
      if (!wasOnline || !isRetryableError(error)) {
        await dispatch(saveDraft('codeRequest', previousRequest));
      }
      throw error;
    }
    await dispatch(saveDraft('codeRequest', { ...codeRequest, isSent: true }));
  };

/**
 * Runs `callback`, which requests or redeems a code for `phoneE164`. A 429 is
 * stored for the countdown and is not rethrown.
 */
export const trackCodeRateLimit =
  (phoneE164, callback) =>
  async (dispatch, getState, { clock }) => {
    let rateLimit = null;
    try {
      await callback();
    } catch (error) {
      if (error.code !== 'rateLimited') {
        throw error;
      }
      const now = selectServerTime(getState(), clock.now());
      rateLimit = { phoneE164, endsAt: now + error.retryAfterMs };
    }
    dispatch(setDraft({ name: 'codeRateLimit', value: rateLimit }));
  };

export const signIn =
  (phoneE164, code) =>
  async (dispatch, getState, { apiClient, keychain, signInTokenCache }) => {
    // After a lost response, the server accepts the used code with the same id.
    const id = getState().drafts.signInId ?? nanoid();
    await dispatch(saveDraft('signInId', id));
    const localeReport = selectLocaleReport(getState());
    const { token: signInToken, user } = await apiClient.sendRequest({
      method: 'POST',
      path: '/auth/verify',
      body: { id, phoneE164, code, ...localeReport },
    });
    await keychain.saveToken(signInToken);
    signInTokenCache.value = signInToken;
    await dispatch(
      resetLocalAccount({ id: user.id, phoneE164: user.phoneE164 }),
    );
    dispatch(setReportedLocale(localeReport));
    await dispatch(syncAccount());
  };
