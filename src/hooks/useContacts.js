import { useResource } from './useResource.js';

// A delayed notice can wait for a day.
const isSmsInProgress = ({ lastSmsStatus, noticeDelayedUntil }) =>
  lastSmsStatus === 'queued' && !noticeDelayedUntil;

export const useContactsQuery = () =>
  useResource('/contacts', contacts => contacts.some(isSmsInProgress));
