import { normalizeText } from '@stillwell/domain';

import { sendRequest } from '../store/requests.js';
import { selectSettings } from '../store/selectors/account.js';
import { completeFirstStep } from '../store/slices/prompts.js';
import { patchSettings } from '../sync/accountRequests.js';
import { runMutation } from '../sync/runMutation.js';

const normalizeValue = value =>
  typeof value === 'string' ? normalizeText(value) : value;

export const saveSettings = changes =>
  runMutation({
    request: patchSettings(changes),
    isApplied: state =>
      Object.entries(changes).every(
        ([name, value]) =>
          selectSettings(state)?.[name] === normalizeValue(value),
      ),
    storesResult: true,
  });

/** Resolves to the delivery. */
export const sendTestSms = () => async dispatch => {
  const delivery = await dispatch(
    sendRequest({ method: 'POST', path: '/sms/test' }),
  );
  dispatch(completeFirstStep('testSms'));
  return delivery;
};
