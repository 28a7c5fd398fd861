import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { createCoalescingQueue } from './coalescingQueue.js';
import { readDeviceLocale } from './deviceLocale.js';
import { mergeStoredSlices, persistenceMiddleware } from './persistence.js';
import { queryApi } from './queryApi.js';
import { createSerialQueue } from './serialQueue.js';
import { accountSlice } from './slices/account.js';
import { deviceSlice } from './slices/device.js';
import { draftsSlice } from './slices/drafts.js';
import { operationsSlice } from './slices/operations.js';
import { promptsSlice } from './slices/prompts.js';
import { restoreState } from './slices/restoreState.js';
import { runtimeSlice } from './slices/runtime.js';
import { toastSlice } from './slices/toast.js';

const reduceSlices = combineSlices(
  accountSlice,
  deviceSlice,
  draftsSlice,
  operationsSlice,
  promptsSlice,
  queryApi,
  runtimeSlice,
  toastSlice,
);

const reduceState = (state, action) =>
  reduceSlices(
    restoreState.match(action)
      ? mergeStoredSlices(state, action.payload)
      : state,
    action,
  );

/** The third argument of every thunk: the adapters, and one store's queues and caches. */
const createServices = adapters => ({
  ...adapters,
  enqueueLoad: createCoalescingQueue(),
  enqueueSave: createCoalescingQueue(),
  enqueueFlush: createCoalescingQueue(),
  enqueueRefresh: createCoalescingQueue(),
  enqueuePublish: createCoalescingQueue(),
  enqueueMutation: createSerialQueue(),
  savedStateCache: { value: null },
  signInTokenCache: { value: null },
  syncRetry: { timer: null, failureCount: 0 },
});

export const createAppStore = adapters => {
  const store = configureStore({
    reducer: reduceState,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: createServices(adapters) },
        serializableCheck: {
          ignoredActionPaths: [/^meta\./, /\.(onRetry|getUtcOffsetMin)$/],
          ignoredPaths: [/\.(onRetry|getUtcOffsetMin)$/],
        },
      }).concat(queryApi.middleware, persistenceMiddleware),
  });
  store.dispatch(readDeviceLocale());
  return store;
};
