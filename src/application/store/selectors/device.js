export const selectClockOffset = state => state.device.clockOffsetMs;
export const selectWidgetTheme = state => state.device.widgetTheme;
export const selectIsAppActive = state => state.runtime.activatedAt !== null;
export const selectIsOnline = state => state.runtime.isOnline;
export const selectSyncError = state => state.runtime.syncError;

/** Converts `deviceTime` to the server's clock. */
export const selectServerTime = (state, deviceTime) =>
  deviceTime + selectClockOffset(state);
