import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import * as account from '../application/account.js';
import * as changes from '../application/changes.js';
import * as devicePreferences from '../application/devicePreferences.js';
import { setToast } from '../application/runtimeSlice.js';
import { synchronize, synchronizeOrThrow } from '../application/sync.js';
import { recordTap } from '../application/taps.js';

const COMMANDS = {
  ...account,
  ...changes,
  ...devicePreferences,
  recordTap,
  setToast,
  synchronize,
  synchronizeOrThrow,
};

/** Returns the application's use cases, bound to the store. */
export const useCommands = () => {
  const dispatch = useDispatch();
  return useMemo(() => bindActionCreators(COMMANDS, dispatch), [dispatch]);
};
