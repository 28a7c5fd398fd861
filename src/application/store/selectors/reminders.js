import { createSelector } from '@reduxjs/toolkit';
import { listReminders } from '@stillwell/domain';

import { selectSettings } from './account.js';
import { selectConfirmedCycle } from './cycle.js';
import { selectFormatter } from './locale.js';

/**
 * Every reminder of the confirmed cycle, past and future. The phone schedules
 * from this list and Home promises from it.
 */
export const selectReminders = createSelector(
  [selectConfirmedCycle, selectSettings, selectFormatter],
  (cycle, settings, formatter) =>
    settings ? listReminders(cycle, settings, -Infinity, formatter) : [],
);

/** No screen promises a reminder unless this is true. */
export const selectCanRemind = ({ runtime: { reminderStatus } }) =>
  [
    'isPermissionGranted',
    'isChannelEnabled',
    'isBackgroundAllowed',
    'isScheduled',
  ].every(key => reminderStatus?.[key] === true);

/** True while the text of the displayed reminder `notification` is true. */
export const selectIsReminderCurrent = (state, notification, now) => {
  const { lastCheckInAt, snoozeCount } = selectConfirmedCycle(state);
  return selectReminders(state).some(
    ({ id, at, expiresAt, body }) =>
      id === notification.id &&
      lastCheckInAt < at &&
      at <= now &&
      now < (expiresAt ?? Infinity) &&
      // A push can be worded differently, so texts are compared only after a
      // snooze, which changes the alert time in a reminder that stays due.
      (snoozeCount === 0 || body === notification.body),
  );
};
