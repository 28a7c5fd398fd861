// The signed-in account as the server last confirmed it.
import { createSlice } from '@reduxjs/toolkit';

import { restoreState } from './restoreState.js';

const initialState = {
  user: null,
  cycle: null,
  settings: null,
  // The {timezone, utcOffsetMin, locale, hourCycle} that this device last reported.
  reportedLocale: null,
  // By id, each mutation whose effect is not in this slice yet. Its status is
  // sending, then verifying while a sync fetches the effect, then unconfirmed.
  mutationStatuses: {},
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    resetAccount: (state, { payload: user }) => ({ ...initialState, user }),
    setUser: (state, { payload: user }) => {
      state.user = user;
    },
    setCycle: (state, { payload: cycle }) => {
      if (!state.cycle || cycle.revision >= state.cycle.revision) {
        state.cycle = cycle;
      }
    },
    setSettings: (state, { payload: settings }) => {
      state.settings = settings;
    },
    mergeSettings: (state, { payload: changes }) => {
      state.settings &&= { ...state.settings, ...changes };
    },
    setReportedLocale: (state, { payload: report }) => {
      state.reportedLocale = report;
    },
    setMutationStatus: (state, { payload: { id, status } }) => {
      state.mutationStatuses[id] = status;
    },
    removeMutations: (state, { payload: ids }) => {
      ids.forEach(id => delete state.mutationStatuses[id]);
    },
  },
  extraReducers: builder =>
    builder.addCase(restoreState, ({ mutationStatuses }) => {
      for (const id of Object.keys(mutationStatuses)) {
        mutationStatuses[id] = 'unconfirmed';
      }
    }),
});

export const {
  mergeSettings,
  removeMutations,
  resetAccount,
  setCycle,
  setMutationStatus,
  setReportedLocale,
  setSettings,
  setUser,
} = accountSlice.actions;
