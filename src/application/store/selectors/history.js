import { createSelector } from '@reduxjs/toolkit';

import { selectEvents } from './account.js';
import { selectClockOffset } from './device.js';
import { selectPendingOperations } from './operations.js';

/** The last known events and, with `isUnsent`, the pending operations, newest first. */
export const selectHistory = createSelector(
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
      ...events.map(event => ({ ...event, at: Date.parse(event.at) })),
    ].sort((first, second) => second.at - first.at),
);
