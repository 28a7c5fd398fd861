import { normalizeText } from '@stillwell/domain';

import { sendRequest } from '../store/requests.js';
import { selectSettings } from '../store/selectors/account.js';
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
export const sendTestSms = () =>
  sendRequest({ method: 'POST', path: '/sms/test' });
