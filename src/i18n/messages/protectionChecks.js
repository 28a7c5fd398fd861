// A check is {id, text}. A failed one also has `fixLabel` and `onFix`, and
// `isAdvisory` if Home leaves it out. An undecided one has `isPending`.
import { describeUnsentStatus } from './operations.js';
import { describeSmsStatus } from './statuses.js';
import { formatTime } from './times.js';

export const checkMonitoring = (cycle, state, now, actions) => {
  const id = 'monitoring';
  if (cycle.stopReason === 'consentOutdated') {
    return {
      id,
      text: 'Monitoring has stopped because the privacy terms changed. Your contacts will not be texted until you agree again.',
      fixLabel: 'Review the terms',
      onFix: () => actions.navigate('ConsentRenewal'),
    };
  }
  if (state === null) {
    return {
      id,
      text: 'Monitoring has stopped because you have no contacts.',
      fixLabel: 'Add a contact',
      onFix: () => actions.navigate('ContactForm'),
    };
  }
  if (state === 'Paused') {
    return {
      id,
      text: `Monitoring is paused until ${formatTime(cycle.pausedUntil, now)}.`,
      fixLabel: 'End pause',
      onFix: actions.resumeMonitoring,
    };
  }
  if (state === 'Alerted') {
    return {
      id,
      text: 'You missed a check-in. Nothing is monitored until you check in.',
      fixLabel: "I'm OK",
      onFix: () => actions.recordTap('checkIn'),
    };
  }
  return { id, text: 'Monitoring is on.' };
};

export const checkSync = (syncStatus, now, actions) => {
  const { pendingOperation, hasUnconfirmedChange, hasFailed, isOnline } =
    syncStatus;
  const check = {
    id: 'sync',
    fixLabel: 'Try again',
    onFix: actions.synchronizeOrThrow,
  };
  if (pendingOperation) {
    return {
      ...check,
      text: describeUnsentStatus(syncStatus, now),
      fixLabel: 'Send it now',
      isAdvisory: !hasFailed,
    };
  }
  if (!hasFailed) {
    return { id: check.id, text: 'We have your latest check-in.' };
  }
  return hasUnconfirmedChange
    ? {
        ...check,
        text: 'We could not confirm your last change, so the status shown may be wrong.',
      }
    : {
        ...check,
        text: 'This phone cannot reach Stillwell right now.',
        isAdvisory: !isOnline,
      };
};

const REMINDER_PROBLEMS = [
  {
    id: 'permission',
    statusKey: 'isPermissionGranted',
    text: 'Notifications are off, so you will receive no reminders. Alerts to your contacts still work.',
    fixLabel: 'Turn on notifications',
  },
  {
    id: 'channel',
    statusKey: 'isChannelEnabled',
    text: "Check-in reminders are switched off in your phone's settings.",
    fixLabel: 'Turn on reminders',
  },
  {
    id: 'exactAlarm',
    statusKey: 'isExactAlarmAllowed',
    text: 'Reminders may come up to an hour late, because Stillwell may not set alarms.',
    fixLabel: 'Allow alarms',
  },
  {
    id: 'schedule',
    statusKey: 'isScheduled',
    text: 'Your reminders are not set on this phone.',
    fixLabel: 'Set reminders',
  },
  {
    id: 'battery',
    statusKey: 'isBatteryUnrestricted',
    text: 'Battery saving may delay your reminders on some phones.',
    fixLabel: 'Open battery settings',
    // Android's default for every app, so Home would otherwise always warn.
    isAdvisory: true,
  },
];

export const checkReminders = (status, actions) => {
  if (!status) {
    return [];
  }
  const problems = REMINDER_PROBLEMS.filter(
    ({ statusKey }) => status[statusKey] === false,
  ).map(problem => ({
    ...problem,
    onFix:
      problem.id === 'schedule'
        ? actions.synchronize
        : () => actions.fixReminderSetting(problem.id),
  }));
  return problems.length > 0
    ? problems
    : [{ id: 'reminders', text: 'Reminders are allowed and set.' }];
};

const checkContact = (
  { id, name, lastSmsStatus, mayNotReceiveTexts },
  actions,
) => {
  const problem = {
    id,
    fixLabel: 'Check the number',
    onFix: () => actions.navigate('Contacts'),
  };
  if (lastSmsStatus === 'failed') {
    return {
      ...problem,
      text: `Our last text to ${name} did not get through.`,
    };
  }
  if (mayNotReceiveTexts && lastSmsStatus !== 'delivered') {
    return {
      ...problem,
      text: `The number of ${name} may not receive texts.`,
      isAdvisory: true,
    };
  }
  return {
    id,
    text: `Our last text to ${name}: ${describeSmsStatus(lastSmsStatus)}.`,
    isPending: lastSmsStatus === 'queued',
  };
};

export const checkContacts = (contacts, removals, actions) => [
  ...removals.map(({ id, name }) => ({
    id: `removal-${id}`,
    text: `${name} asked to be removed and is no longer your contact.`,
    fixLabel: 'Review contacts',
    onFix: async () => {
      await actions.dismissContactRemoval(id);
      actions.navigate('Contacts');
    },
  })),
  ...contacts.map(contact => checkContact(contact, actions)),
];
