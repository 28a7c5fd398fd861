import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import * as account from '../application/commands/account.js';
import * as auth from '../application/commands/auth.js';
import * as consent from '../application/commands/consent.js';
import * as contacts from '../application/commands/contacts.js';
import * as notificationSettings from '../application/commands/notificationSettings.js';
import * as operations from '../application/commands/operations.js';
import * as pause from '../application/commands/pause.js';
import * as preferences from '../application/commands/preferences.js';
import * as prompts from '../application/commands/prompts.js';
import * as settings from '../application/commands/settings.js';
import * as setup from '../application/commands/setup.js';
import * as toasts from '../application/commands/toasts.js';
import { logError } from '../application/store/errors.js';
import {
  syncAccount,
  syncAccountOrThrow,
} from '../application/sync/syncAccount.js';

const COMMANDS = {
  ...account,
  ...auth,
  ...consent,
  ...contacts,
  ...notificationSettings,
  ...operations,
  ...pause,
  ...preferences,
  ...prompts,
  ...settings,
  ...setup,
  ...toasts,
  logError,
  syncAccount,
  syncAccountOrThrow,
};

/** Returns the application's commands, bound to the store. */
export const useCommands = () => {
  const dispatch = useDispatch();
  return useMemo(() => bindActionCreators(COMMANDS, dispatch), [dispatch]);
};
