import { createSelector } from '@reduxjs/toolkit';
import {
  applyCheckIn,
  applySnooze,
  deserializeCycle,
  getCycleState,
  INITIAL_CYCLE,
  isSnoozeAllowed,
} from '@stillwell/domain';

import { selectSettings } from './account.js';
import { selectClockOffset } from './device.js';
import { selectIsQueueBlocked, selectPendingOperations } from './operations.js';

export const selectNow = (state, now) => now;

/** The server's last cycle, or an unmonitored one while none is known. */
export const selectConfirmedCycle = createSelector(
  [state => state.account.cycle],
  resource => (resource ? deserializeCycle(resource) : INITIAL_CYCLE),
);

/** The confirmed cycle with the pending operations applied. */
const selectProjectedCycle = createSelector(
  [
    selectConfirmedCycle,
    selectPendingOperations,
    selectSettings,
    selectClockOffset,
  ],
  (confirmedCycle, operations, settings, clockOffsetMs) => {
    // Only the server can start monitoring.
    if (!confirmedCycle.state || !settings) {
      return confirmedCycle;
    }
    return operations.reduce((cycle, operation) => {
      const at = operation.at + clockOffsetMs;
      return operation.kind === 'checkIn'
        ? applyCheckIn(cycle, settings, { at }, at).cycle
        : applySnooze(cycle, { at }, at).cycle;
    }, confirmedCycle);
  },
);

const getBlockedView = (confirmed, projected, now) => {
  const state = getCycleState(confirmed, now);
  const isActive =
    state === 'Active' && getCycleState(projected, now) === 'Active';
  const { graceEndsAt } = confirmed;
  return { state, cycle: isActive ? { ...projected, graceEndsAt } : confirmed };
};

/**
 * Returns the {cycle, state, canSnooze} that screens show. An operation shows at
 * once. With the queue blocked, `graceEndsAt` is the confirmed one, and so is
 * the rest unless the confirmed state is Active.
 */
export const selectCycleView = createSelector(
  [selectConfirmedCycle, selectProjectedCycle, selectIsQueueBlocked, selectNow],
  (confirmed, projected, isQueueBlocked, now) => {
    const view = isQueueBlocked
      ? getBlockedView(confirmed, projected, now)
      : { state: getCycleState(projected, now), cycle: projected };
    return {
      ...view,
      canSnooze:
        isSnoozeAllowed(view.cycle, now) && isSnoozeAllowed(projected, now),
    };
  },
);

/**
 * True if the server may hold a cycle that alerts before the confirmed one: a
 * mutation has an unknown result, or a check-in without a response would end
 * Setup or a pause, or start a shorter cycle.
 */
export const selectHasUnconfirmedChange = state => {
  const confirmed = selectConfirmedCycle(state);
  const isCheckInResultUnknown = selectPendingOperations(state).some(
    ({ kind, hasFailed, mayHaveArrived }) =>
      kind === 'checkIn' && hasFailed && mayHaveArrived,
  );
  return (
    Object.values(state.account.mutationStatuses).includes('unconfirmed') ||
    (isCheckInResultUnknown &&
      (confirmed.stopReason === 'setupIncomplete' ||
        selectProjectedCycle(state).graceEndsAt < confirmed.graceEndsAt))
  );
};

/**
 * Returns null, or the last pending operation's `kind` with the confirmed
 * `state` and `alertAt`, which hold until it arrives.
 */
export const selectUnsentStatus = createSelector(
  [
    selectPendingOperations,
    selectConfirmedCycle,
    state => state.account.cycle !== null,
    selectNow,
  ],
  (operations, cycle, isCycleKnown, now) =>
    operations.length === 0
      ? null
      : {
          kind: operations.at(-1).kind,
          state:
            getCycleState(cycle, now) ?? (isCycleKnown ? 'stopped' : 'unknown'),
          alertAt: cycle.graceEndsAt,
        },
);
