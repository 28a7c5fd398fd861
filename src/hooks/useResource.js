import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS } from '@stillwell/domain';
import { useEffect } from 'react';

import { queryApi } from '../application/store/queryApi.js';
import { useCommands } from './useCommands.js';
import { useIsAppActive } from './useStoreState.js';

const POLLING_INTERVAL_MS = 3 * SECOND_MS;

const { useQueryState, useQuerySubscription } = queryApi.endpoints.getResource;

/**
 * Returns the query for GET `path`. It is fetched on mount and at each sync,
 * and polled while it is on screen and `isChanging(data)`.
 */
export const useResource = (path, isChanging = () => false) => {
  const { syncAccount } = useCommands();
  const isAppActive = useIsAppActive();
  const query = useQueryState(path);
  const isPolling = useIsFocused() && query.data && isChanging(query.data);
  const { refetch } = useQuerySubscription(path, {
    skip: !isAppActive,
    pollingInterval: isPolling ? POLLING_INTERVAL_MS : 0,
  });

  const isUnauthorized = query.error?.code === 'unauthorized';
  useEffect(() => {
    if (isUnauthorized) {
      syncAccount();
    }
  }, [isUnauthorized, syncAccount]);
  return { ...query, refetch };
};
