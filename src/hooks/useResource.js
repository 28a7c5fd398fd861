import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS } from '@stillwell/domain';
import { useSelector } from 'react-redux';

import { queryApi } from '../application/store/queryApi.js';
import { useIsAppActive } from './useStoreState.js';

const POLLING_INTERVAL_MS = 3 * SECOND_MS;

const { useQuery, useQueryState } = queryApi.endpoints.getResource;

/** Reads `path`, and polls it while it is on screen and `isChanging(data)`. */
const useResource = (path, isChanging = () => false) => {
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  const { data } = useQueryState(path);
  const isPolling = isAppActive && isFocused && data && isChanging(data);
  const query = useQuery(path, {
    pollingInterval: isPolling ? POLLING_INTERVAL_MS : 0,
  });
  const storedData = useSelector(state => state.stored.resources[path]);
  return { ...query, data: query.data ?? storedData };
};

const isQueued = ({ status, recoveryStatus, lastSmsStatus }) =>
  [status, recoveryStatus, lastSmsStatus].includes('queued');

export const useConsentQuery = () => useResource('/consent');

export const useContactsQuery = () =>
  useResource('/contacts', contacts => contacts.some(isQueued));

export const useContactRemovalsQuery = () => useResource('/contact-removals');

const hasQueuedSms = events =>
  events.some(({ deliveries }) => deliveries.some(isQueued));

export const useEventsQuery = () => useResource('/events', hasQueuedSms);

/**
 * Returns the latest alert event and when a check-in ended it. With `dueAt`,
 * it ignores earlier alerts and polls until the server has sent that one.
 */
export const useAlertQuery = dueAt => {
  const findAlert = events =>
    events.find(
      ({ type, at }) => type === 'alert' && Date.parse(at) >= (dueAt ?? 0),
    );
  const { data = [] } = useResource(
    '/events',
    events => hasQueuedSms(events) || (dueAt && !findAlert(events)),
  );
  const alert = findAlert(data);
  // A check-in made offline can be older than the alert that it ended.
  const lastEvent =
    data.findLast(({ type, at }) => type === 'checkIn' && at >= alert?.at) ??
    alert;
  return { alert, endedAt: lastEvent && Date.parse(lastEvent.at) };
};

export const useDeliveryQuery = id =>
  useResource(`/sms/deliveries/${id}`, isQueued);
