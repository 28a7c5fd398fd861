import { DAY_MS, MAX_CLOCK_SKEW_MS } from '@stillwell/domain';

import { selectConfirmedCycle } from '../store/selectors/cycle.js';
import { requestCycle } from '../sync/accountRequests.js';
import { runMutation } from '../sync/runMutation.js';

export const pauseMonitoring = durationDays =>
  runMutation({
    request: requestCycle({
      method: 'POST',
      path: '/pause',
      body: { durationDays },
    }),
    isApplied: (state, now) => {
      const { pausedUntil } = selectConfirmedCycle(state);
      const expectedEndAt = now + durationDays * DAY_MS;
      return Math.abs(pausedUntil - expectedEndAt) < MAX_CLOCK_SKEW_MS;
    },
    storesResult: true,
  });

export const resumeMonitoring = () =>
  runMutation({
    request: requestCycle({ method: 'DELETE', path: '/pause' }),
    isApplied: state => selectConfirmedCycle(state).state === 'Active',
    storesResult: true,
  });
