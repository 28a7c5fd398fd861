import { MINUTE_MS } from '@stillwell/domain';
import { useSelector } from 'react-redux';

import {
  selectCodeRateLimitEnd,
  selectCodeRequest,
} from '../application/store/selectors/signInCode.js';
import { useNow } from './useNow.js';

export const useCodeRequest = () => {
  const now = useNow();
  return useSelector(state => selectCodeRequest(state, now));
};

/** Returns the time left of the rate limit on `phoneE164`, updated each minute, or 0. */
export const useCodeRetryAfterMs = phoneE164 => {
  const endsAt = useSelector(state => selectCodeRateLimitEnd(state, phoneE164));
  const getRemainingMs = time => Math.max(endsAt - time, 0);
  return getRemainingMs(
    useNow(time => time + (getRemainingMs(time) % MINUTE_MS || MINUTE_MS)),
  );
};
