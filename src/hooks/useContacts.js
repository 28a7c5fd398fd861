import { isNoticeDelayed } from '@stillwell/domain';

import { useNow } from './useNow.js';
import { useResource } from './useResource.js';

// A delayed notice can wait for a day.
const isSmsInProgress = (contact, now) =>
  contact.retryPending ||
  (contact.lastSmsStatus === 'queued' && !isNoticeDelayed(contact, now));

export const useContactsQuery = () => {
  const now = useNow();
  return useResource('/contacts', contacts =>
    contacts.some(contact => isSmsInProgress(contact, now)),
  );
};
