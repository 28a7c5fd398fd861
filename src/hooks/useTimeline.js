import { listTimelineSteps } from '@stillwell/domain';
import { useSelector } from 'react-redux';

import { selectReminderAvailability } from '../application/store/selectors/reminderAvailability.js';
import { useFormatter } from './ui/useFormatter.js';
import { useNow } from './useNow.js';

export const useReminderAvailability = () =>
  useSelector(selectReminderAvailability);

/** Returns the `steps` after a check-in at `now`, and the reminders' `availability`. */
export const useTimeline = settings => {
  const { getUtcOffsetMin } = useFormatter();
  const availability = useReminderAvailability();
  const now = useNow();
  const canRemind = availability !== 'unavailable';
  const steps = listTimelineSteps(settings, now, getUtcOffsetMin, canRemind);
  return { steps, availability, now };
};
