import { getTimeAtLocalHour, listStateTransitions } from '@stillwell/domain';

import { selectConfirmationEndTime } from './confirmation.js';
import { selectConfirmedCycle, selectCycleView } from './cycle.js';
import { selectFormatter } from './locale.js';
import { selectReminders } from './reminders.js';

/** When the screen next changes: with the state, a reminder, the confirmation or the day. */
export const selectNextChangeTime = (state, now) => {
  const confirmedCycle = selectConfirmedCycle(state);
  const changeTimes = [
    ...[
      ...listStateTransitions(confirmedCycle, now),
      ...listStateTransitions(selectCycleView(state, now).cycle, now),
      ...selectReminders(state),
    ].map(({ at }) => at),
    confirmedCycle.reminderSmsAt,
    selectConfirmationEndTime(state),
    getTimeAtLocalHour(now, 1, 0, selectFormatter(state).getUtcOffsetMin),
  ];
  return Math.min(...changeTimes.filter(time => time > now));
};
