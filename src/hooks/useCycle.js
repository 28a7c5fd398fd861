import { getCycleState } from '@stillwell/domain';
import { useSelector } from 'react-redux';

import {
  selectIsCheckInConfirmed,
  selectIsCheckInUnsent,
} from '../application/store/selectors/confirmation.js';
import {
  selectConfirmedCycle,
  selectCycleView,
  selectHasUnconfirmedChange,
} from '../application/store/selectors/cycle.js';
import { selectNextEvent } from '../application/store/selectors/nextEvent.js';
import { formatNextEventText } from '../i18n/messages/nextEvent.js';
import { useFormatter } from './ui/useFormatter.js';
import { useTimedSelector } from './useNow.js';

/** Returns the {cycle, state, canSnooze} to show, which follow the clock, and `now`. */
export const useCycle = () => {
  const [view, now] = useTimedSelector(selectCycleView);
  return { ...view, now };
};

/** Like useCycle, without the pending operations. */
export const useConfirmedCycle = () => {
  const [cycle, now] = useTimedSelector(selectConfirmedCycle);
  return { cycle, state: getCycleState(cycle, now), now };
};

export const useIsCheckInConfirmed = () =>
  useTimedSelector(selectIsCheckInConfirmed)[0];

export const useIsCheckInUnsent = () => useSelector(selectIsCheckInUnsent);

export const useHasUnconfirmedChange = () =>
  useSelector(selectHasUnconfirmedChange);

/** Returns the text for selectNextEvent, or null. */
export const useNextEventText = () => {
  const formatter = useFormatter();
  const [nextEvent, now] = useTimedSelector(selectNextEvent);
  return nextEvent && formatNextEventText(nextEvent, formatter, now);
};
