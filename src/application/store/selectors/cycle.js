import { createSelector } from '@reduxjs/toolkit';
import { applyCheckIn, applySnooze, deserializeCycle } from '@stillwell/domain';

export const selectUser = state => state.stored.user;
export const selectSettings = state => state.stored.settings;
export const selectClockOffset = state => state.stored.clockOffsetMs;
export const selectIsAppActive = state => state.runtime.activatedAt !== null;

/** The queue of the signed-in account; other accounts' operations wait. */
export const selectPendingOperations = createSelector(
  [state => state.stored.pendingOperations, selectUser],
  (operations, user) =>
    operations.filter(({ accountId }) => accountId === user?.id),
);

export const selectConfirmedCycle = createSelector(
  [state => state.stored.cycle],
  resource => resource && deserializeCycle(resource),
);

/** The server's last cycle with the pending operations applied. */
export const selectDisplayedCycle = createSelector(
  [
    selectConfirmedCycle,
    selectPendingOperations,
    selectSettings,
    selectClockOffset,
  ],
  (confirmedCycle, operations, settings, clockOffsetMs) => {
    // Only the server can start monitoring.
    if (!confirmedCycle?.state || !settings) {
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

export const selectSyncStatus = state => ({
  confirmedCycle: selectConfirmedCycle(state),
  pendingOperation: selectPendingOperations(state).at(-1),
  hasUnconfirmedChange: state.stored.hasUnconfirmedChange,
  hasFailed: state.runtime.syncFailureCount > 0,
  isOnline: state.runtime.isOnline,
});

const PHASES_BY_STOP_REASON = {
  consentRequired: 'consent',
  setupIncomplete: 'setup',
};

/** Returns loading, unavailable, signIn, consent, setup or main. */
export const selectPhase = ({ runtime, stored }) => {
  if (runtime.storageStatus !== 'loaded') {
    return runtime.storageStatus === 'failed' ? 'unavailable' : 'loading';
  }
  if (!stored.user) {
    return 'signIn';
  }
  if (!stored.cycle || !stored.settings) {
    return runtime.syncFailureCount > 0 ? 'unavailable' : 'loading';
  }
  return PHASES_BY_STOP_REASON[stored.cycle.stopReason] ?? 'main';
};
