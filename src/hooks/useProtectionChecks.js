import { useNavigation } from '@react-navigation/native';

import {
  checkContacts,
  checkMonitoring,
  checkReminders,
  checkSync,
} from '../i18n/messages/protectionChecks.js';
import { useCommands } from './useCommands.js';
import { useCycle } from './useCycle.js';
import { useContactRemovalsQuery, useContactsQuery } from './useResource.js';
import { useReminderStatus, useSyncStatus } from './useStoreState.js';

/** Returns the checks that answer "Would it work right now?", by subject. */
export const useProtectionChecks = () => {
  const { navigate } = useNavigation();
  const actions = { ...useCommands(), navigate };
  const { cycle, state, now } = useCycle();
  const contacts = useContactsQuery().data ?? [];
  const removals = useContactRemovalsQuery().data ?? [];
  return {
    monitoring: checkMonitoring(cycle, state, now, actions),
    sync: checkSync(useSyncStatus(), now, actions),
    reminders: checkReminders(useReminderStatus(), actions),
    contacts: checkContacts(contacts, removals, actions),
  };
};
