import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import * as account from '../application/commands/account.js';
import * as devicePreferences from '../application/commands/devicePreferences.js';
import * as changes from '../application/commands/mutations.js';
import { recordTap } from '../application/commands/operations.js';
import { setToast } from '../application/store/slices/runtime.js';
import {
  synchronize,
  synchronizeOrThrow,
} from '../application/sync/syncAccount.js';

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
