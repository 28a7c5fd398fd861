import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { createCoalescingQueue } from './coalescingQueue.js';
import { queryApi } from './queryApi.js';
import { runtimeSlice, setToast } from './slices/runtime.js';
import { storedSlice } from './slices/account.js';

/** Thunks receive `adapters`, plus this store's queues and `memory`, as their third argument. */
export const createAppStore = adapters =>
  configureStore({
    reducer: combineSlices(storedSlice, runtimeSlice, queryApi),
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {
          extraArgument: {
            ...adapters,
            enqueueLoad: createCoalescingQueue(),
            enqueueSave: createCoalescingQueue(),
            enqueueSync: createCoalescingQueue(),
            enqueuePublish: createCoalescingQueue(),
            memory: { token: null, retryTimer: null },
          },
        },
        serializableCheck: {
          ignoredActions: [setToast.type],
          ignoredPaths: ['runtime.toast'],
        },
      }).concat(queryApi.middleware),
  });
