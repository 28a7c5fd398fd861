import { useSelector } from 'react-redux';

import {
  selectFallbackAction,
  selectPhase,
  selectSettings,
  selectUser,
} from '../application/store/selectors/account.js';
import {
  selectIsAppActive,
  selectIsOnline,
  selectSyncError,
  selectWidgetTheme,
} from '../application/store/selectors/device.js';

export const usePhase = () => useSelector(selectPhase);
export const useUser = () => useSelector(selectUser);
export const useSettings = () => useSelector(selectSettings);
export const useFallbackAction = () => useSelector(selectFallbackAction);
export const useWidgetTheme = () => useSelector(selectWidgetTheme);
export const useActivatedAt = () =>
  useSelector(state => state.runtime.activatedAt);
export const useIsAppActive = () => useSelector(selectIsAppActive);
export const useIsOnline = () => useSelector(selectIsOnline);
export const useSyncError = () => useSelector(selectSyncError);
