import { useSelector } from 'react-redux';

import {
  selectConfirmedCycle,
  selectDisplayedCycle,
  selectIsAppActive,
  selectPendingOperations,
  selectPhase,
  selectSettings,
  selectUser,
} from '../application/selectors.js';

export const usePhase = () => useSelector(selectPhase);
export const useUser = () => useSelector(selectUser);
export const useSettings = () => useSelector(selectSettings);
export const useConfirmedCycle = () => useSelector(selectConfirmedCycle);
export const useDisplayedCycle = () => useSelector(selectDisplayedCycle);
export const useLastPendingOperation = () =>
  useSelector(state => selectPendingOperations(state).at(-1));
export const useWidgetTheme = () =>
  useSelector(state => state.stored.widgetTheme);
export const useIsAppActive = () => useSelector(selectIsAppActive);
export const useIsOnline = () => useSelector(state => state.runtime.isOnline);
export const useHasSyncFailed = () =>
  useSelector(state => state.runtime.syncFailureCount > 0);
export const useReminderStatus = () =>
  useSelector(state => state.runtime.reminderStatus);
export const useToast = () => useSelector(state => state.runtime.toast);
