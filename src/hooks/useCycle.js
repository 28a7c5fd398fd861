import {
  getCycleState,
  getTimeAtLocalHour,
  listReminders,
  listStateTransitions,
} from '@stillwell/domain';
import { useSelector } from 'react-redux';

import { selectDisplayedCycle } from '../application/store/selectors/cycle.js';
import {
  deviceFormatter,
  getDeviceUtcOffsetMin,
} from '../i18n/deviceLocale.js';
import { useNow } from './useNow.js';
import { useSettings, useSyncStatus } from './useStoreState.js';

const UNMONITORED_STATES = ['Alerted', 'Paused'];

// The words on screen change with the state, the next reminder and the day.
const getNextChangeTime = (cycle, settings, now) =>
  Math.min(
    listStateTransitions(cycle, now)[0]?.at ?? Infinity,
    listReminders(cycle, settings, now, deviceFormatter)[0]?.at ?? Infinity,
    getTimeAtLocalHour(now, 1, 0, getDeviceUtcOffsetMin),
  );

/** Returns the cycle to show and its state, which follows the clock. */
export const useCycle = () => {
  const displayedCycle = useSelector(selectDisplayedCycle);
  const { confirmedCycle, hasFailed } = useSyncStatus();
  const settings = useSettings();
  const now = useNow(time =>
    Math.min(
      getNextChangeTime(displayedCycle, settings, time),
      listStateTransitions(confirmedCycle, time)[0]?.at ?? Infinity,
    ),
  );
  // A tap that cannot be sent must not hide that the server monitors nothing.
  const isUnmonitored =
    hasFailed &&
    UNMONITORED_STATES.includes(getCycleState(confirmedCycle, now));
  const cycle = isUnmonitored ? confirmedCycle : displayedCycle;
  return { cycle, settings, now, state: getCycleState(cycle, now) };
};
