// Changes that need a connection, unlike the queued check-ins and snoozes.
import { normalizeText, parsePhoneInput } from '@stillwell/domain';

import { requestCycle, sendRequest } from '../store/requests.js';
import { setSettings } from '../store/slices/account.js';
import { applyChange } from '../sync/runMutation.js';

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

const addContact = body => async dispatch => {
  const phoneE164 = parsePhoneInput(body.phoneE164, body.country);
  const contacts = await dispatch(sendRequest({ path: '/contacts' }));
  // An earlier try whose response was lost may have saved this very contact.
  const isSaved = contacts.some(
    contact =>
      contact.phoneE164 === phoneE164 &&
      contact.name === normalizeText(body.name),
  );
  if (!isSaved) {
    await dispatch(sendRequest({ method: 'POST', path: '/contacts', body }));
  }
};

export const saveContact = ({ id, ...body }) =>
  id
    ? sendChange('PATCH', `/contacts/${id}`, body)
    : applyChange(addContact(body));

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
