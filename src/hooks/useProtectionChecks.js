import { useNavigation } from '@react-navigation/native';

import { selectProtectionChecks } from '../application/store/selectors/protection.js';
import { formatProtectionCheck } from '../i18n/messages/protectionChecks.js';
import { useFormatter } from './ui/useFormatter.js';
import { useCommands } from './useCommands.js';
import { useContactsQuery } from './useContacts.js';
import { useTimedSelector } from './useNow.js';

const createFixesByCode = (commands, navigate, contacts) => {
  const openContacts = () => navigate('Contacts');
  const createSettingFix = settingName => () =>
    commands.enableNotificationSetting(settingName);
  return {
    consentOutdated: () => navigate('ConsentRenewal'),
    noContacts: () => navigate('ContactForm'),
    paused: commands.resumeMonitoring,
    alerted: () => commands.submitOperation('checkIn'),
    operationUnsent: commands.sendPendingOperations,
    serverUnreachable: commands.syncAccountOrThrow,
    syncFailed: commands.syncAccountOrThrow,
    changeUnconfirmed: commands.syncAccountOrThrow,
    saveFailed: commands.syncAccount,
    notificationsOff: createSettingFix('permission'),
    channelOff: createSettingFix('channel'),
    backgroundRestricted: createSettingFix('background'),
    remindersSilenced: createSettingFix('sound'),
    exactAlarmsOff: createSettingFix('exactAlarm'),
    batteryOptimized: createSettingFix('battery'),
    remindersNotScheduled: commands.syncAccount,
    contactFailed: openContacts,
    contactDoubtful: ({ id }) =>
      navigate('ContactForm', {
        contact: contacts.find(contact => contact.id === id),
      }),
    nobodyReachable: openContacts,
    contactRemoved: ({ id }) =>
      commands.dismissContactRemoval(id).then(openContacts),
  };
};

/** Lists the protection checks, each with its `key`, its texts and `onFix`. */
export const useProtectionChecks = () => {
  const formatter = useFormatter();
  // Polls while an SMS to a contact is being sent.
  const contacts = useContactsQuery().data;
  const fixes = createFixesByCode(
    useCommands(),
    useNavigation().navigate,
    contacts,
  );
  const [checks, now] = useTimedSelector(selectProtectionChecks);
  return checks.map(check => ({
    ...check,
    ...formatProtectionCheck(check, formatter, now),
    key: `${check.code}-${check.id}`,
    onFix: fixes[check.code] && (() => fixes[check.code](check)),
  }));
};
