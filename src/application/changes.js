// Changes that need a connection, unlike the queued check-ins and snoozes.
import { requestCycle, sendRequest } from './requests.js';
import { setToast } from './runtimeSlice.js';
import { setSettings } from './storedSlice.js';
import { synchronize, synchronizeOrThrow } from './sync.js';

/**
 * The first sync lets queued taps count under the rules they were made under.
 * The second fetches the effects, or the state that explains a refusal.
 */
const applyChange = change => async dispatch => {
  dispatch(setToast(null));
  await dispatch(synchronizeOrThrow());
  try {
    return await dispatch(change);
  } finally {
    await dispatch(synchronize());
  }
};

const sendChange = (method, path, body) =>
  applyChange(sendRequest({ method, path, body }));

export const giveConsent = consent => sendChange('POST', '/consent', consent);

export const saveSettings = body =>
  applyChange(async dispatch => {
    dispatch(
      setSettings(
        await dispatch(
          sendRequest({ method: 'PATCH', path: '/settings', body }),
        ),
      ),
    );
  });

export const saveContact = ({ id, ...body }) =>
  id
    ? sendChange('PATCH', `/contacts/${id}`, body)
    : sendChange('POST', '/contacts', body);

export const deleteContact = id => sendChange('DELETE', `/contacts/${id}`);

export const resendNotice = id => sendChange('POST', `/contacts/${id}/notice`);

export const dismissContactRemoval = id =>
  sendChange('DELETE', `/contact-removals/${id}`);

export const sendTestSms = () => sendChange('POST', '/sms/test');

export const pauseMonitoring = durationDays =>
  applyChange(
    requestCycle({ method: 'POST', path: '/pause', body: { durationDays } }),
  );

export const resumeMonitoring = () =>
  applyChange(requestCycle({ method: 'DELETE', path: '/pause' }));
