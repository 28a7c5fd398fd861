import { createSelector } from '@reduxjs/toolkit';
import { getCycleState } from '@stillwell/domain';

import { SUCCESS_OUTCOMES } from '../slices/toast.js';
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

/** Returns the toast with `isError`, without the results that are no longer true. */
export const selectToast = createSelector(
  [
    state => state.toast,
    selectPendingOperations,
    selectConfirmedCycle,
    selectIsOnline,
    selectNow,
  ],
  (toast, operations, cycle, isOnline, now) => {
    if (!toast?.results) {
      return toast && { ...toast, isError: 'error' in toast };
    }
    const cycleState = getCycleState(cycle, now);
    const dueAt = MONITORED_STATES.includes(cycleState) && cycle.graceEndsAt;
    const results = toast.results
      .filter(result => isResultCurrent(result, operations, cycleState))
      .map(result =>
        result.outcome === 'unsent' ? { ...result, dueAt } : result,
      );
    if (results.length === 0) {
      return null;
    }
    const outcomes = results.map(({ outcome }) => outcome);
    return {
      ...toast,
      results,
      isError: !outcomes.every(outcome => SUCCESS_OUTCOMES.includes(outcome)),
      canResend: isOnline && outcomes.includes('unsent'),
    };
  },
);
