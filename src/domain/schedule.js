import { resumeCycle } from './pause.js';
import { listPushReminderTimes } from './reminderTimes.js';

const listUnsentReminders = (cycle, settings) =>
  listPushReminderTimes(cycle, settings).filter(
    ({ at }) => at > cycle.remindedThroughAt,
  );

/** Returns when advanceCycle next changes `cycle`, or null for never. */
export const getNextActionTime = (cycle, settings) => {
  if (cycle.state === 'Paused') {
    return cycle.pausedUntil;
  }
  if (cycle.state !== 'Active') {
    return null;
  }
  return listUnsentReminders(cycle, settings)[0]?.at ?? cycle.graceEndsAt;
};

/**
 * Applies the time elapsed until `now`. Returns the new `cycle` with, where
 * they occur, `resumedAt`, the one `reminder` to push, and `isAlertDue`. The
 * caller must store an Alerted cycle and its alerts in one transaction.
 */
export const advanceCycle = (cycle, settings, now) => {
  if (cycle.state === 'Paused' && cycle.pausedUntil <= now) {
    return {
      ...advanceCycle(resumeCycle(cycle, settings, now), settings, now),
      resumedAt: cycle.pausedUntil,
    };
  }
  if (cycle.state !== 'Active') {
    return { cycle };
  }
  if (cycle.graceEndsAt <= now) {
    return {
      cycle: {
        ...cycle,
        state: 'Alerted',
        lastAlertAt: now,
        isStillAlertedSmsPending: true,
        // Without this cutoff, backdated check-ins could force an alert per hour.
        checkInCutoffAt: Math.max(
          cycle.checkInCutoffAt,
          cycle.lastAlertAt ?? 0,
        ),
      },
      isAlertDue: true,
    };
  }
  const reminder = listUnsentReminders(cycle, settings).findLast(
    ({ at }) => at <= now,
  );
  return reminder
    ? { cycle: { ...cycle, remindedThroughAt: now }, reminder }
    : { cycle };
};
