import { createSelector } from '@reduxjs/toolkit';
import { getLocalDayIndex } from '@stillwell/domain';

import { selectEvents } from './account.js';
import { selectClockOffset } from './device.js';
import { selectFormatter } from './locale.js';
import { selectPendingOperations } from './operations.js';

// A newer server can send other types.
const KNOWN_EVENT_TYPES = ['checkIn', 'snooze', 'alert', 'pause', 'resume'];

const selectEntries = createSelector(
  [selectEvents, selectPendingOperations, selectClockOffset],
  (events, operations, clockOffsetMs) =>
    [
      ...operations
        .filter(({ id }) => !events.some(event => event.id === id))
        .map(({ id, kind, at, source }) => ({
          id,
          type: kind,
          at: at + clockOffsetMs,
          source,
          deliveries: [],
          isUnsent: true,
        })),
      ...events
        .filter(({ type }) => KNOWN_EVENT_TYPES.includes(type))
        .map(event => ({ ...event, at: Date.parse(event.at) })),
    ].sort((first, second) => second.at - first.at),
);

/**
 * The last known events and, with `isUnsent`, the pending operations, newest
 * first. `startsDayGroup` marks the first entry of each local day.
 */
export const selectHistory = createSelector(
  [selectEntries, selectFormatter],
  (entries, { getUtcOffsetMin }) => {
    const dayIndexes = entries.map(({ at }) =>
      getLocalDayIndex(at, getUtcOffsetMin),
    );
    return entries.map((entry, index) => ({
      ...entry,
      startsDayGroup: dayIndexes[index] !== dayIndexes[index - 1],
    }));
  },
);
