import { selectPhase } from './account.js';
import { selectCanRemind } from './reminders.js';

/**
 * Returns available, unavailable or, during Setup, awaitingPermission: the app
 * requests the notification permission only after Start.
 */
export const selectReminderAvailability = state => {
  if (selectCanRemind(state)) {
    return 'available';
  }
  const { isPermissionGranted, isChannelEnabled, isBackgroundAllowed } =
    state.runtime.reminderStatus ?? {};
  const lacksOnlyPermission =
    !isPermissionGranted && isChannelEnabled && isBackgroundAllowed;
  return lacksOnlyPermission && selectPhase(state) === 'setup'
    ? 'awaitingPermission'
    : 'unavailable';
};
