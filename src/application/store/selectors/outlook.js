import { createSelector } from '@reduxjs/toolkit';
import { getTimeAtLocalHour, listStateTransitions } from '@stillwell/domain';

import { selectEvents } from './account.js';
import {
  selectConfirmedCycle,
  selectCycleView,
  selectNow,
  selectUnsentStatus,
} from './cycle.js';
import { selectFormatter } from './locale.js';
import { selectIsQueueBlocked } from './operations.js';
import { selectCanRemind, selectReminders } from './reminders.js';

// A check-in that is too old to end an alert is in History, but not in the cycle.
const getAlertedOutlook = ({ lastCheckInAt }, events) => {
  const checkIn = events.find(({ type }) => type === 'checkIn');
  const checkInAt = checkIn && Date.parse(checkIn.at);
  return checkInAt > lastCheckInAt
    ? { code: 'checkInTooOld', checkInAt }
    : { code: 'alerted' };
};

/** Returns what follows in `cycle` if the user does nothing. */
export const getScheduledOutlook = ({ graceEndsAt }, reminders, now) => ({
  code: 'scheduled',
  reminderAt: reminders.find(
    ({ kind, at }) => kind !== 'pauseEnding' && at > now && at < graceEndsAt,
  )?.at,
  alertAt: graceEndsAt,
});

/**
 * What Home says will happen next. `code` is scheduled, sending, alerted or
 * checkInTooOld. Null where a protection check says it.
 */
export const selectOutlook = createSelector(
  [
    selectCycleView,
    selectUnsentStatus,
    selectIsQueueBlocked,
    selectReminders,
    selectCanRemind,
    selectEvents,
    selectNow,
  ],
  (view, unsentStatus, isQueueBlocked, reminders, canRemind, events, now) => {
    if (view.state === null || isQueueBlocked) {
      return null;
    }
    if (unsentStatus) {
      return { code: 'sending', unsentStatus };
    }
    return view.state === 'Alerted'
      ? getAlertedOutlook(view.cycle, events)
      : getScheduledOutlook(view.cycle, canRemind ? reminders : [], now);
  },
);

/** When the text on screen next changes: with the state, a reminder or the day. */
export const selectNextChangeTime = (state, now) =>
  Math.min(
    ...[
      ...listStateTransitions(selectConfirmedCycle(state), now),
      ...listStateTransitions(selectCycleView(state, now).cycle, now),
      ...selectReminders(state).filter(({ at }) => at > now),
    ].map(({ at }) => at),
    getTimeAtLocalHour(now, 1, 0, selectFormatter(state).getUtcOffsetMin),
  );
