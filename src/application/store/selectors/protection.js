import { createSelector } from '@reduxjs/toolkit';
import {
  checkContacts,
  checkMonitoring,
  checkReminders,
  checkSync,
} from '@stillwell/domain';

import { selectContactRemovals, selectContacts } from './account.js';
import {
  selectConfirmedCycle,
  selectHasUnconfirmedChange,
  selectNow,
  selectUnsentStatus,
} from './cycle.js';
import { selectIsOnline, selectSyncError } from './device.js';
import { selectIsQueueBlocked } from './operations.js';
import { selectReminders } from './reminders.js';

const selectMonitoringChecks = createSelector(
  [selectConfirmedCycle, selectNow],
  (cycle, now) => [checkMonitoring(cycle, now)],
);

const selectSyncChecks = createSelector(
  [
    selectUnsentStatus,
    selectIsQueueBlocked,
    selectHasUnconfirmedChange,
    selectIsOnline,
    selectSyncError,
    state => state.runtime.hasSaveFailed,
  ],
  (
    unsentStatus,
    isQueueBlocked,
    hasUnconfirmedChange,
    isOnline,
    syncError,
    hasSaveFailed,
  ) =>
    checkSync({
      unsentStatus,
      isQueueBlocked,
      hasUnconfirmedChange,
      isOnline,
      syncError,
      hasSaveFailed,
    }),
);

const selectReminderChecks = createSelector(
  [
    state => state.runtime.reminderStatus,
    (state, now) => selectReminders(state).some(({ at }) => at > now),
  ],
  checkReminders,
);

const selectContactChecks = createSelector(
  [selectContacts, selectContactRemovals],
  checkContacts,
);

/** Lists the checks that answer "Would it work right now?". */
export const selectProtectionChecks = createSelector(
  [
    selectMonitoringChecks,
    selectSyncChecks,
    selectContactChecks,
    selectReminderChecks,
  ],
  (...checkLists) => checkLists.flat(),
);
