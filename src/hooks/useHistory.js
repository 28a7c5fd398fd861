import { selectHistory } from '../application/store/selectors/history.js';
import { useTimedSelector } from './useNow.js';
import { useResource } from './useResource.js';

const isSmsQueued = ({ status, recoveryStatus, retryPending }) =>
  status === 'queued' || recoveryStatus === 'queued' || retryPending;

const hasQueuedSms = events =>
  events.some(({ deliveries }) => deliveries?.some(isSmsQueued));

/** Returns the `entries` of selectHistory, the `query` that fetches them, and `now`. */
export const useHistory = () => {
  const [entries, now] = useTimedSelector(selectHistory);
  return { entries, now, query: useResource('/events', hasQueuedSms) };
};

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
