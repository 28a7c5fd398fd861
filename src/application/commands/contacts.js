import { normalizeText } from '@stillwell/domain';

import { selectStoredList } from '../store/queryApi.js';
import { sendRequest } from '../store/requests.js';
import { selectContacts } from '../store/selectors/account.js';
import { runMutation } from '../sync/runMutation.js';

const isContactSaved = (
  state,
  id,
  { name, phoneE164, numberConfirmed = false },
) =>
  selectContacts(state).some(
    contact =>
      contact.id === id &&
      contact.name === normalizeText(name) &&
      contact.phoneE164 === phoneE164 &&
      contact.numberConfirmed === numberConfirmed,
  );

/** A retry must repeat `id`, by which the server tells it from a duplicate. */
export const addContact = (id, fields) =>
  runMutation({
    request: sendRequest({
      method: 'POST',
      path: '/contacts',
      body: { id, ...fields },
    }),
    isApplied: state => isContactSaved(state, id, fields),
  });

export const updateContact = (id, fields) =>
  runMutation({
    request: sendRequest({
      method: 'PATCH',
      path: `/contacts/${id}`,
      body: fields,
    }),
    isApplied: state => isContactSaved(state, id, fields),
  });

const deleteListItem = (listPath, id) =>
  runMutation({
    request: sendRequest({ method: 'DELETE', path: `${listPath}/${id}` }),
    isApplied: state =>
      selectStoredList(state, listPath)?.every(item => item.id !== id),
  });

export const deleteContact = id => deleteListItem('/contacts', id);

export const dismissContactRemoval = id =>
  deleteListItem('/contact-removals', id);

export const resendNotice = id =>
  runMutation({
    request: sendRequest({ method: 'POST', path: `/contacts/${id}/notice` }),
  });
