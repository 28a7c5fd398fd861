import { listTimelineSteps } from '@stillwell/domain';
import { useSelector } from 'react-redux';

import { selectReminderAvailability } from '../application/store/selectors/reminderAvailability.js';
import { useFormatter } from './ui/useFormatter.js';
import { useCycle } from './useCycle.js';

export const useReminderAvailability = () =>
  useSelector(selectReminderAvailability);

/**
 * Returns the `steps` after a check-in at `now`, or after the pause if
 * `isPaused`, and the reminders' `availability`.
 */
export const useTimeline = settings => {
  const { getUtcOffsetMin } = useFormatter();
  const availability = useReminderAvailability();
  const { cycle, state, now } = useCycle();
  const isPaused = state === 'Paused';
  const canRemind = availability !== 'unavailable';
  const steps = listTimelineSteps(
    settings,
    now,
    getUtcOffsetMin,
    canRemind,
    isPaused ? cycle : null,
  );
  return { steps, isPaused, availability, now };
};
