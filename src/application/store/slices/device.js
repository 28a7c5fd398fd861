// Stored values that belong to the device and persist across a sign-out.
import { createSlice } from '@reduxjs/toolkit';

const clamp = (value, minimum, maximum) =>
  Math.min(Math.max(value, minimum), maximum);

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    // Server clock minus device clock.
    clockOffsetMs: 0,
    // A key of LANGUAGES, or null for the phone's language.
    language: null,
    widgetTheme: 'system',
  },
  reducers: {
    setPreferences: (state, { payload }) => ({ ...state, ...payload }),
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
  },
});

export const { setPreferences, updateClockOffset } = deviceSlice.actions;
