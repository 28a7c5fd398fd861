import { countPendingRecoveries, hasPendingSms } from '@stillwell/domain';

import { selectHistory } from '../application/store/selectors/history.js';
import { useTimedSelector } from './useNow.js';
import { useResource } from './useResource.js';

/** Returns the `entries` of selectHistory, the `query` that fetches them, and `now`. */
export const useHistory = () => {
  const [entries, now] = useTimedSelector(selectHistory);
  return { entries, now, query: useResource('/events', hasPendingSms) };
};

/** Returns the latest alert event from `earliestAt` on, and polls until there is one. */
export const useAlertEvent = earliestAt => {
  const findAlert = events =>
    events.find(
      ({ type, at }) => type === 'alert' && Date.parse(at) >= earliestAt,
    );
  const { data = [] } = useResource(
    '/events',
    events => hasPendingSms(events) || !findAlert(events),
  );
  return findAlert(data);
};

export const usePendingRecoveryCount = () =>
  countPendingRecoveries(useResource('/events', hasPendingSms).data ?? []);
