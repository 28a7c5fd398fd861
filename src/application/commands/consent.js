import { isAwaitingConsent } from '@stillwell/domain';

import { sendRequest } from '../store/requests.js';
import { selectPhase, selectUser } from '../store/selectors/account.js';
import { selectConfirmedCycle } from '../store/selectors/cycle.js';
import { discardOperations, resetLocalAccount } from '../sync/localAccount.js';
import { clearPublishedState } from '../sync/publish.js';
import { runMutation } from '../sync/runMutation.js';

export const giveConsent = body =>
  runMutation({
    request: sendRequest({ method: 'POST', path: '/consent', body }),
    isApplied: state => !isAwaitingConsent(selectConfirmedCycle(state)),
  });

// The device is erased at once, because the sync that follows can fail.
const requestWithdrawal = async (dispatch, getState) => {
  await dispatch(sendRequest({ method: 'POST', path: '/consent/withdraw' }));
  dispatch(discardOperations());
  await dispatch(resetLocalAccount(selectUser(getState())));
  await dispatch(clearPublishedState());
};

export const withdrawConsent = () =>
  runMutation({
    request: requestWithdrawal,
    isApplied: state => selectPhase(state) === 'consent',
  });
