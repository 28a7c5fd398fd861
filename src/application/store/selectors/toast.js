import { createSelector } from '@reduxjs/toolkit';
import { getCycleState } from '@stillwell/domain';

import { isFailedResult } from '../slices/toast.js';
import { selectConfirmedCycle, selectNow } from './cycle.js';
import { selectIsOnline } from './device.js';
import { selectPendingOperations } from './operations.js';

const MONITORED_STATES = ['Active', 'Due', 'InGrace'];

const isResultCurrent = ({ id, kind, outcome }, operations, cycleState) => {
  const isPending = operations.some(operation => operation.id === id);
  return {
    sending: isPending,
    unsent: isPending,
    confirmed:
      kind === 'checkIn'
        ? cycleState === 'Active'
        : MONITORED_STATES.includes(cycleState),
    superseded: cycleState === 'Active',
    tooOld: !['Active', 'Paused'].includes(cycleState),
    beforePause: cycleState === 'Paused',
    rejected: true,
  }[outcome];
};

/**
 * Returns {confirmation, error, results, isError, canResend} without the results
 * that are no longer true, or null if nothing remains.
 */
export const selectToast = createSelector(
  [
    state => state.toast,
    selectPendingOperations,
    selectConfirmedCycle,
    selectIsOnline,
    selectNow,
  ],
  (toast, operations, cycle, isOnline, now) => {
    const cycleState = getCycleState(cycle, now);
    const dueAt = MONITORED_STATES.includes(cycleState) && cycle.graceEndsAt;
    const results = [...toast.pinnedResults, ...toast.results]
      .filter(result => isResultCurrent(result, operations, cycleState))
      .map(result =>
        result.outcome === 'unsent' ? { ...result, dueAt } : result,
      );
    const { confirmation, error } = toast;
    if (!confirmation && !error && results.length === 0) {
      return null;
    }
    return {
      confirmation,
      error,
      results,
      isError: error !== null || results.some(isFailedResult),
      canResend:
        isOnline && results.some(({ outcome }) => outcome === 'unsent'),
    };
  },
);
