import {
  getReminderSmsTime,
  INITIAL_CYCLE,
  listReminders,
  pauseCycle,
  startCycle,
} from '@stillwell/domain';
import { useSelector } from 'react-redux';

import { getScheduledEvent } from '../application/store/selectors/nextEvent.js';
import { selectCanRemind } from '../application/store/selectors/reminders.js';
import { formatNextEventText } from '../i18n/messages/nextEvent.js';
import { formatResumeTime } from '../i18n/messages/pause.js';
import { useFormatter } from './ui/useFormatter.js';
import { useNow } from './useNow.js';
import { useSettings } from './useStoreState.js';

/** Returns the {resumeText, nextEventText} of a pause of `durationDays` from now. */
export const usePausePreview = durationDays => {
  const formatter = useFormatter();
  const settings = useSettings();
  const now = useNow();
  // The current cycle can become Alerted, for which pauseCycle throws.
  const activeCycle = startCycle(INITIAL_CYCLE, settings, now, now);
  const cycle = pauseCycle(activeCycle, settings, durationDays, now);
  const reminders = useSelector(selectCanRemind)
    ? listReminders(cycle, settings, now, formatter)
    : [];
  const reminderSmsAt = getReminderSmsTime(
    cycle,
    settings,
    formatter.getUtcOffsetMin,
  );
  const nextEvent = getScheduledEvent(
    { ...cycle, reminderSmsAt },
    reminders,
    now,
  );
  return {
    resumeText: formatResumeTime(cycle.pausedUntil, formatter, now),
    nextEventText: formatNextEventText(nextEvent, formatter, now),
  };
};
