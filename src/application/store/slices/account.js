// Everything in this slice is written to device storage.
import { createSlice } from '@reduxjs/toolkit';

const NO_ACCOUNT = {
  user: null,
  cycle: null,
  settings: null,
  // API responses by path, for the warnings that must outlast a restart offline.
  resources: {},
  // True from sending a change until the next complete sync.
  hasUnconfirmedChange: false,
};

const clamp = (value, minimum, maximum) =>
  Math.min(Math.max(value, minimum), maximum);

export const storedSlice = createSlice({
  name: 'stored',
  initialState: {
    ...NO_ACCOUNT,
    // Server clock minus device clock.
    clockOffsetMs: 0,
    // Each is {id, kind, at, source, accountId}, with `at` on the device clock.
    pendingOperations: [],
    widgetTheme: 'system',
  },
  reducers: {
    restoreState: (state, { payload }) => ({ ...state, ...payload }),
    setUser: (state, { payload: user }) => ({ ...state, ...NO_ACCOUNT, user }),
    // The server read its clock at some time between the two device readings.
    updateClockOffset: (
      state,
      { payload: { serverTime, sentAt, receivedAt } },
    ) => {
      state.clockOffsetMs = clamp(
        state.clockOffsetMs,
        serverTime - receivedAt,
        serverTime - sentAt,
      );
    },
    setCycle: (state, { payload: cycle }) => {
      if (!state.cycle || cycle.revision >= state.cycle.revision) {
        state.cycle = cycle;
      }
      if (state.cycle.stopReason === 'consentRequired') {
        state.resources = {};
      }
    },
    setSettings: (state, { payload }) => {
      state.settings = payload;
    },
    setResource: (state, { payload: { path, data } }) => {
      state.resources[path] = data;
    },
    setUnconfirmedChange: (state, { payload }) => {
      state.hasUnconfirmedChange = payload;
    },
    addOperation: (state, { payload }) => {
      if (!state.pendingOperations.some(({ id }) => id === payload.id)) {
        state.pendingOperations.push(payload);
      }
    },
    removeOperations: (state, { payload: ids }) => {
      state.pendingOperations = state.pendingOperations.filter(
        ({ id }) => !ids.includes(id),
      );
    },
    setWidgetTheme: (state, { payload }) => {
      state.widgetTheme = payload;
    },
  },
});

export const {
  addOperation,
  removeOperations,
  restoreState,
  setCycle,
  setResource,
  setSettings,
  setUnconfirmedChange,
  setUser,
  setWidgetTheme,
  updateClockOffset,
} = storedSlice.actions;
