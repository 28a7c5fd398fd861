import { createSelector } from '@reduxjs/toolkit';

import { selectUser } from './account.js';
import { selectIsOnline } from './device.js';

/** The queue of the signed-in account; other accounts' operations wait. */
export const selectPendingOperations = createSelector(
  [state => state.operations.pending, selectUser],
  (operations, user) =>
    operations.filter(({ accountId }) => accountId === user?.id),
);

/** False until the stored state is loaded, because it may hold operations. */
export const selectIsQueueEmpty = state =>
  state.runtime.isStateLoaded && selectPendingOperations(state).length === 0;

/** True if the queue is not empty, and the phone is offline or a send has failed. */
export const selectIsQueueBlocked = state =>
  selectPendingOperations(state).some(
    ({ hasFailed }) => hasFailed || !selectIsOnline(state),
  );
