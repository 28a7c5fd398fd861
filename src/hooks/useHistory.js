import { useSelector } from 'react-redux';

import { selectHistory } from '../application/store/selectors/history.js';
import { useResource } from './useResource.js';

const isSmsQueued = ({ status, recoveryStatus }) =>
  status === 'queued' || recoveryStatus === 'queued';

const hasQueuedSms = events =>
  events.some(({ deliveries }) => deliveries?.some(isSmsQueued));

/** Returns the `entries` of selectHistory, and the `query` that fetches them. */
export const useHistory = () => ({
  query: useResource('/events', hasQueuedSms),
  entries: useSelector(selectHistory),
});

/** Returns the latest alert event from `earliestAt` on, and polls until there is one. */
export const useAlertEvent = earliestAt => {
  const findAlert = events =>
    events.find(
      ({ type, at }) => type === 'alert' && Date.parse(at) >= earliestAt,
    );
  const { data = [] } = useResource(
    '/events',
    events => hasQueuedSms(events) || !findAlert(events),
  );
  return findAlert(data);
};
