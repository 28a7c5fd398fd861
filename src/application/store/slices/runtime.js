// State that lasts only as long as the process.
import { createSlice } from '@reduxjs/toolkit';

import { resetAccount } from './account.js';
import { restoreState } from './restoreState.js';

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: {
    isStateLoaded: false,
    hasSaveFailed: false,
    isOnline: true,
    // When the app last came to the foreground; null in the background.
    activatedAt: null,
    // A response is discarded if this changed since its request was made.
    signInGeneration: 0,
    // The error that ended the last sync, until the server next sends the cycle.
    syncError: null,
    // The push gateway's status, with `isScheduled`, as of the last publishing.
    reminderStatus: null,
    // The locale adapter's values; see readDeviceLocale.
    deviceLocale: null,
    // The selectLocaleConflict that remained after this device's last report.
    unresolvedLocaleConflict: null,
  },
  reducers: {
    // An equal value keeps its identity, so that a repeated sync renders nothing.
    updateRuntime: (state, { payload }) => {
      for (const [key, value] of Object.entries(payload)) {
        if (JSON.stringify(value) !== JSON.stringify(state[key])) {
          state[key] = value;
        }
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(restoreState, state => {
        state.isStateLoaded = true;
      })
      .addCase(resetAccount, state => {
        state.signInGeneration += 1;
        state.syncError = null;
      }),
});

export const { updateRuntime } = runtimeSlice.actions;
