import { MINUTE_MS } from '@stillwell/domain';
import { useEffect, useReducer } from 'react';
import { useSelector, useStore } from 'react-redux';

import { selectClockOffset } from '../application/store/selectors/device.js';
import { selectNextChangeTime } from '../application/store/selectors/nextChangeTime.js';
import { useAdapters } from './useAdapters.js';
import { useActivatedAt } from './useStoreState.js';

const getNextMinute = now => now - (now % MINUTE_MS) + MINUTE_MS;

/**
 * Returns the server's time, and renders again at `getNextRenderTime(now)` and
 * on each return to the foreground. No timer runs in the background.
 */
export const useNow = (getNextRenderTime = getNextMinute) => {
  const { clock } = useAdapters();
  const activatedAt = useActivatedAt();
  const now = clock.now() + useSelector(selectClockOffset);
  const [, requestRender] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    if (activatedAt !== null) {
      const timer = setTimeout(requestRender, getNextRenderTime(now) - now);
      return () => clearTimeout(timer);
    }
  });
  return now;
};

/** Returns [selector(state, now), now], and renders again when time changes the cycle. */
export const useTimedSelector = selector => {
  const store = useStore();
  const now = useNow(time => selectNextChangeTime(store.getState(), time));
  // A new cycle must move the timer even if the value of `selector` stays.
  useSelector(state => selectNextChangeTime(state, now));
  return [useSelector(state => selector(state, now)), now];
};
