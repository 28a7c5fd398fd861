import { shallowEqual, useSelector } from 'react-redux';

import {
  selectIsAppActive,
  selectPhase,
  selectSettings,
  selectSyncStatus,
  selectUser,
} from '../application/store/selectors/cycle.js';

export const usePhase = () => useSelector(selectPhase);
export const useUser = () => useSelector(selectUser);
export const useSettings = () => useSelector(selectSettings);
export const useWidgetTheme = () =>
  useSelector(state => state.stored.widgetTheme);
export const useIsAppActive = () => useSelector(selectIsAppActive);
export const useIsOnline = () => useSelector(state => state.runtime.isOnline);
export const useSyncStatus = () => useSelector(selectSyncStatus, shallowEqual);
export const useReminderStatus = () =>
  useSelector(state => state.runtime.reminderStatus, shallowEqual);
export const useToast = () => useSelector(state => state.runtime.toast);
