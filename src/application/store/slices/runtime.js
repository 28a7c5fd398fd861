// State that lasts only as long as the process.
import { createSlice } from '@reduxjs/toolkit';

import { removeOperations } from './account.js';

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: {
    // loading, loaded or failed.
    storageStatus: 'loading',
    isOnline: true,
    // When the app last came to the foreground; null in the background.
    activatedAt: null,
    syncFailureCount: 0,
    lastTapTimes: {},
    reminderStatus: null,
    // {message, isError, onRetry, operationId}.
    toast: null,
  },
  reducers: {
    updateRuntime: (state, { payload }) => ({ ...state, ...payload }),
    setToast: (state, { payload }) => ({ ...state, toast: payload }),
  },
  extraReducers: builder =>
    builder.addCase(removeOperations, (state, { payload: ids }) =>
      ids.includes(state.toast?.operationId)
        ? { ...state, toast: null }
        : state,
    ),
});

export const { setToast, updateRuntime } = runtimeSlice.actions;
