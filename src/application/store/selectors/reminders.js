import { createSelector } from '@reduxjs/toolkit';
import { listReminders } from '@stillwell/domain';

import { selectSettings } from './account.js';
import { selectConfirmedCycle } from './cycle.js';
import { selectServerTime } from './device.js';
import { selectFormatter } from './locale.js';

// A snooze changes the alert time in these, and only their text shows that.
const KINDS_UNMOVED_BY_SNOOZE = ['evening', 'lead', 'deadline'];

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

/** Returns the id of the latest reminder in `notifications` whose text is true, if any. */
const selectCurrentReminderId = (state, notifications, now) => {
  const { lastCheckInAt, snoozeCount } = selectConfirmedCycle(state);
  const isDisplayed = ({ id, kind, body }) => {
    // Otherwise texts are not compared, because a push can be worded differently.
    const mustMatchText =
      snoozeCount > 0 && KINDS_UNMOVED_BY_SNOOZE.includes(kind);
    return notifications.some(
      notification =>
        notification.id === id &&
        (!mustMatchText || notification.body === body),
    );
  };
  return selectReminders(state)
    .filter(
      ({ at, expiresAt }) =>
        lastCheckInAt < at && at <= now && now < (expiresAt ?? Infinity),
    )
    .findLast(isDisplayed)?.id;
};

/**
 * Returns the ids of the reminders in `notifications` to dismiss. A push received
 * after the stored cycle's `serverTime` stays, because another device may have
 * changed the cycle in between.
 */
export const selectObsoleteReminderIds = (state, notifications, now) => {
  const currentId = selectCurrentReminderId(state, notifications, now);
  const cycleFetchedAt = Date.parse(state.account.cycle?.serverTime);
  const isNewerThanCycle = ({ pushReceivedAt }) =>
    pushReceivedAt && selectServerTime(state, pushReceivedAt) > cycleFetchedAt;
  return notifications
    .filter(({ id, kind }) => kind && id !== currentId)
    .filter(notification => !isNewerThanCycle(notification))
    .map(({ id }) => id);
};
