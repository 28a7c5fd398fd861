import { DomainError } from '@stillwell/domain';

import { createTransientError } from './errors.js';

/**
 * Sends `request` with the sign-in token, and resolves to the response body.
 * `isValidBody` keeps a proxy's 200 response out of the store.
 */
export const sendRequest =
  ({ isValidBody = () => true, ...request }) =>
  async (dispatch, getState, { apiClient, keychain, signInTokenCache }) => {
    const { signInGeneration } = getState().runtime;
    const assertSameAccount = () => {
      if (getState().runtime.signInGeneration !== signInGeneration) {
        throw new DomainError(
          'accountChanged',
          `The account changed during the request to ${request.path}`,
        );
      }
    };

    // A keychain that cannot be read rejects here, which is not a sign-out.
    signInTokenCache.value ??= await keychain
      .readToken()
      .finally(assertSameAccount);
    if (!signInTokenCache.value) {
      throw new DomainError('unauthorized', 'The keychain holds no token');
    }
    const body = await apiClient
      .sendRequest({ ...request, token: signInTokenCache.value })
      .finally(assertSameAccount);
    if (!isValidBody(body)) {
      throw createTransientError(
        'unreachable',
        `${request.path} returned an unexpected body`,
      );
    }
    return body;
  };
