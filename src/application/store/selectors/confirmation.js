import { createSelector } from '@reduxjs/toolkit';
import { getConfirmationEndTime } from '@stillwell/domain';

import { selectSettings } from './account.js';
import { selectConfirmedCycle, selectHasUnconfirmedChange } from './cycle.js';
import { selectFormatter } from './locale.js';
import {
  selectIsQueueBlocked,
  selectIsQueueEmpty,
  selectPendingOperations,
} from './operations.js';

export const selectConfirmationEndTime = createSelector(
  [selectConfirmedCycle, selectSettings, selectFormatter],
  (cycle, settings, { getUtcOffsetMin }) =>
    settings && getConfirmationEndTime(cycle, settings, getUtcOffsetMin),
);

/** True while the server has a recent check-in and nothing since is unconfirmed. */
export const selectIsCheckInConfirmed = (state, now) =>
  now < selectConfirmationEndTime(state) &&
  selectIsQueueEmpty(state) &&
  !selectHasUnconfirmedChange(state);

export const selectIsCheckInUnsent = state =>
  selectIsQueueBlocked(state) &&
  selectPendingOperations(state).some(({ kind }) => kind === 'checkIn');
