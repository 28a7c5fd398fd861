import { createSelector } from '@reduxjs/toolkit';

import { selectEvents } from './account.js';
import {
  selectConfirmedCycle,
  selectCycleView,
  selectNow,
  selectUnsentStatus,
} from './cycle.js';
import { selectIsQueueBlocked } from './operations.js';
import { selectCanRemind, selectReminders } from './reminders.js';

// A check-in that is too old to end an alert is in History, but not in the cycle.
const getNextEventWhileAlerted = ({ lastCheckInAt }, events) => {
  const checkIn = events.find(({ type }) => type === 'checkIn');
  const checkInAt = checkIn && Date.parse(checkIn.at);
  return checkInAt > lastCheckInAt
    ? { code: 'checkInTooOld', checkInAt }
    : { code: 'alerted' };
};

/**
 * Returns what follows if the user does nothing: `alertAt`, and the earlier of
 * `reminderAt` and `reminderSmsAt`, if any.
 */
export const getScheduledEvent = (
  { graceEndsAt, reminderSmsAt },
  reminders,
  now,
) => {
  const reminderAt = reminders.find(
    ({ kind, at }) => kind !== 'pauseEnding' && at > now && at < graceEndsAt,
  )?.at;
  const isSmsNext =
    reminderSmsAt > now && reminderSmsAt < (reminderAt ?? graceEndsAt);
  return {
    code: 'scheduled',
    alertAt: graceEndsAt,
    ...(isSmsNext ? { reminderSmsAt } : { reminderAt }),
  };
};

// The server computes `reminderSmsAt` from the zone, so a pending report can move it.
const selectReminderSmsTime = state =>
  state.account.reportedLocale && selectConfirmedCycle(state).reminderSmsAt;

const selectScheduledEvent = createSelector(
  [
    selectConfirmedCycle,
    selectReminderSmsTime,
    selectReminders,
    selectCanRemind,
    selectNow,
  ],
  ({ graceEndsAt }, reminderSmsAt, reminders, canRemind, now) =>
    getScheduledEvent(
      { graceEndsAt, reminderSmsAt },
      canRemind ? reminders : [],
      now,
    ),
);

/**
 * What Home says will happen next. `code` is scheduled, sending, alerted or
 * checkInTooOld. Null where a protection check says it.
 */
export const selectNextEvent = createSelector(
  [
    selectCycleView,
    selectUnsentStatus,
    selectIsQueueBlocked,
    selectScheduledEvent,
    selectEvents,
  ],
  (view, unsentStatus, isQueueBlocked, scheduledEvent, events) => {
    if (view.state === null || isQueueBlocked) {
      return null;
    }
    if (unsentStatus) {
      return { code: 'sending', unsentStatus };
    }
    return view.state === 'Alerted'
      ? getNextEventWhileAlerted(view.cycle, events)
      : scheduledEvent;
  },
);
