import { DomainError } from '@stillwell/domain';

import { selectUser } from './selectors/cycle.js';
import { setCycle, updateClockOffset } from './slices/account.js';

/** Sends `request` with the sign-in token, and resolves to the response body. */
export const sendRequest =
  request =>
  async (dispatch, getState, { apiClient, keychain, memory }) => {
    const user = selectUser(getState());
    // A keychain that cannot be read rejects here, which is not a sign-out.
    memory.token ??= await keychain.readToken();
    if (!memory.token) {
      throw new DomainError('unauthorized', 'The keychain holds no token');
    }
    return apiClient
      .sendRequest({ ...request, token: memory.token })
      .finally(() => {
        if (selectUser(getState()) !== user) {
          throw new Error(
            `The account changed during the request to ${request.path}`,
          );
        }
      });
  };

/** Sends a `request` that answers with the cycle, and stores that cycle. */
export const requestCycle =
  request =>
  async (dispatch, getState, { clock }) => {
    const sentAt = clock.now();
    const cycle = await dispatch(sendRequest(request));
    if (!Number.isInteger(cycle?.revision)) {
      throw new DomainError('unreachable', `${request.path} returned no cycle`);
    }
    const serverTime = Date.parse(cycle.serverTime);
    dispatch(
      updateClockOffset({ serverTime, sentAt, receivedAt: clock.now() }),
    );
    dispatch(setCycle(cycle));
  };
