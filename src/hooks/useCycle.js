import {
  getCycleState,
  getTimeAtLocalHour,
  listReminders,
  listStateTransitions,
} from '@stillwell/domain';

import { getDeviceUtcOffsetMin } from '../deviceLocale.js';
import { useNow } from './useNow.js';
import { useDisplayedCycle, useSettings } from './useStoreState.js';

// The words on screen change with the state, the next reminder and the day.
const getNextChangeTime = (cycle, settings, now) =>
  Math.min(
    listStateTransitions(cycle, now)[0]?.at ?? Infinity,
    listReminders(cycle, settings, now, getDeviceUtcOffsetMin)[0]?.at ??
      Infinity,
    getTimeAtLocalHour(now, 1, 0, getDeviceUtcOffsetMin),
  );

/** Returns the displayed cycle and its state, which follows the clock. */
export const useCycle = () => {
  const cycle = useDisplayedCycle();
  const settings = useSettings();
  const now = useNow(time => getNextChangeTime(cycle, settings, time));
  return { cycle, settings, now, state: getCycleState(cycle, now) };
};
