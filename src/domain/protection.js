// Each check is {code, severity} and the values that its text names. The
// severities are ok, pending (undecided), advisory (left off Home), warning,
// and critical (an alert would reach nobody).
import { getContactFailure } from './contactStatus.js';
import { getCycleState } from './cycle.js';

const CODES_BY_STOP_REASON = {
  consentOutdated: 'consentOutdated',
  noContacts: 'noContacts',
};

// Each is [the key in the push gateway's status, code, severity].
const BLOCKING_REMINDER_CHECKS = [
  ['isPermissionGranted', 'notificationsOff', 'warning'],
  ['isChannelEnabled', 'channelOff', 'warning'],
];
const OTHER_REMINDER_CHECKS = [
  ['isBackgroundAllowed', 'backgroundRestricted', 'warning'],
  ['isAudible', 'remindersSilenced', 'warning'],
  ['isExactAlarmAllowed', 'exactAlarmsOff', 'warning'],
  ['isScheduled', 'remindersNotScheduled', 'warning'],
  // Android's default for every app, so Home would otherwise always warn.
  ['isBatteryUnrestricted', 'batteryOptimized', 'advisory'],
];

const SYNC_PROBLEM_CODES = [
  'operationUnsent',
  'changeUnconfirmed',
  'saveFailed',
  'serverUnreachable',
  'syncFailed',
];

export const isCheckFailed = ({ severity }) =>
  severity !== 'ok' && severity !== 'pending';

export const isCheckUrgent = ({ severity }) =>
  severity === 'warning' || severity === 'critical';

/** A check-in or snooze can add or remove such a problem. */
export const isSyncProblem = ({ code }) => SYNC_PROBLEM_CODES.includes(code);

/** Returns failed, ready or checking. */
export const summarizeChecks = (checks, isDataCurrent) => {
  if (checks.some(isCheckFailed)) {
    return 'failed';
  }
  const isReady =
    isDataCurrent && checks.every(({ severity }) => severity === 'ok');
  return isReady ? 'ready' : 'checking';
};

export const checkMonitoring = (cycle, now) => {
  const state = getCycleState(cycle, now);
  if (state === null) {
    const code = CODES_BY_STOP_REASON[cycle.stopReason] ?? 'monitoringOff';
    return { code, severity: 'critical' };
  }
  if (state === 'Paused') {
    return { code: 'paused', severity: 'advisory', time: cycle.pausedUntil };
  }
  return state === 'Alerted'
    ? { code: 'alerted', severity: 'advisory' }
    : { code: 'monitoringOn', severity: 'ok' };
};

const checkConnection = ({ isOnline, syncError }) => {
  if (!isOnline) {
    // The offline banner already says so on Home.
    return { code: 'serverUnreachable', severity: 'advisory' };
  }
  if (!syncError) {
    return { code: 'synced', severity: 'ok' };
  }
  const isConnectionError = syncError.code === 'unreachable';
  return {
    code: isConnectionError ? 'serverUnreachable' : 'syncFailed',
    severity: 'warning',
  };
};

export const checkSync = syncStatus => {
  const { unsentStatus, isQueueBlocked, hasUnconfirmedChange, hasSaveFailed } =
    syncStatus;
  const checks = [
    unsentStatus && {
      code: 'operationUnsent',
      severity: isQueueBlocked ? 'warning' : 'pending',
      unsentStatus,
    },
    hasUnconfirmedChange && { code: 'changeUnconfirmed', severity: 'warning' },
    hasSaveFailed && { code: 'saveFailed', severity: 'warning' },
  ].filter(Boolean);
  return checks.length > 0 ? checks : [checkConnection(syncStatus)];
};

/** `status` is the push gateway's, or null before it has been read. */
export const checkReminders = (status, hasFutureReminders) => {
  if (!status) {
    return [];
  }
  const listFailedChecks = definitions =>
    definitions
      .filter(([key]) => status[key] === false)
      .map(([, code, severity]) => ({ code, severity }));
  const [blockingCheck] = listFailedChecks(BLOCKING_REMINDER_CHECKS);
  const failedChecks = blockingCheck
    ? [blockingCheck]
    : listFailedChecks(OTHER_REMINDER_CHECKS);
  const code = hasFutureReminders ? 'remindersScheduled' : 'remindersAllowed';
  return failedChecks.length > 0 ? failedChecks : [{ code, severity: 'ok' }];
};

const isUnreachable = contact => getContactFailure(contact) !== null;

const isDoubtful = ({ mayNotReceiveTexts, numberConfirmed, lastSmsStatus }) =>
  mayNotReceiveTexts && !numberConfirmed && lastSmsStatus !== 'delivered';

const checkContact = contact => {
  const { id, name, lastSmsStatus, retryPending } = contact;
  if (isUnreachable(contact)) {
    const code = retryPending ? 'contactRetrying' : 'contactFailed';
    return { code, severity: 'warning', id, name };
  }
  if (isDoubtful(contact)) {
    return { code: 'contactDoubtful', severity: 'advisory', id, name };
  }
  const severity = lastSmsStatus === 'queued' ? 'pending' : 'ok';
  return { code: 'contactTexted', severity, id, name, status: lastSmsStatus };
};

const checkReachability = contacts => {
  if (contacts.length === 0 || !contacts.every(isUnreachable)) {
    return contacts.map(checkContact);
  }
  // `retryPending` means that the gateway was at fault, and not the number.
  const failedContacts = contacts.filter(({ retryPending }) => !retryPending);
  if (failedContacts.length < contacts.length) {
    return [
      { code: 'smsOutage', severity: 'critical' },
      ...failedContacts.map(checkContact),
    ];
  }
  return [
    {
      code: 'nobodyReachable',
      severity: 'critical',
      name: contacts[0].name,
      contactCount: contacts.length,
    },
  ];
};

export const checkContacts = (contacts, removals) => [
  ...checkReachability(contacts),
  ...removals.map(({ id, name }) => ({
    code: 'contactRemoved',
    severity: 'warning',
    id,
    name,
  })),
];
