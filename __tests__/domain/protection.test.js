import {
  checkContacts,
  checkMonitoring,
  checkReminders,
  checkSync,
  INITIAL_CYCLE,
  summarizeChecks,
} from '@stillwell/domain';

const listCodes = checks => checks.map(({ code }) => code);

test.each([
  ['isPermissionGranted', 'notificationsOff', 'warning'],
  ['isChannelEnabled', 'channelOff', 'warning'],
  ['isBackgroundAllowed', 'backgroundRestricted', 'warning'],
  ['isAudible', 'remindersSilenced', 'warning'],
  ['isExactAlarmAllowed', 'exactAlarmsOff', 'warning'],
  ['isScheduled', 'remindersNotScheduled', 'warning'],
  ['isBatteryUnrestricted', 'batteryOptimized', 'advisory'],
])('%s false gives %s', (key, code, severity) => {
  expect(checkReminders({ [key]: false }, true)).toEqual([{ code, severity }]);
});

test('a denied permission hides the reminder settings that depend on it', () => {
  const status = { isPermissionGranted: false, isAudible: false };
  expect(listCodes(checkReminders(status, true))).toEqual(['notificationsOff']);
});

test('reminders are not reported as scheduled when there are none', () => {
  expect(listCodes(checkReminders({}, false))).toEqual(['remindersAllowed']);
});

test.each([
  [
    [false, true],
    ['contactFailed', 'contactTexted'],
  ],
  [[false, false], ['nobodyReachable']],
  [[false], ['nobodyReachable']],
  [[], []],
])('contacts with reachable %j give %j', (values, expectedCodes) => {
  const contacts = values.map(reachable => ({ reachable }));
  expect(listCodes(checkContacts(contacts, []))).toEqual(expectedCodes);
});

test.each([
  [false, 'sent', 'contactDoubtful'],
  [false, 'delivered', 'contactTexted'],
  [true, 'sent', 'contactTexted'],
  [true, 'failed', 'nobodyReachable'],
])(
  'a landline with numberConfirmed %s and status %s gives %s',
  (numberConfirmed, lastSmsStatus, expectedCode) => {
    const contact = {
      mayNotReceiveTexts: true,
      numberConfirmed,
      lastSmsStatus,
    };
    expect(listCodes(checkContacts([contact], []))).toEqual([expectedCode]);
  },
);

test('a gateway fault is not attributed to the number', () => {
  const contacts = [
    { reachable: false, retryPending: true },
    { reachable: true },
  ];
  expect(checkContacts(contacts, [])[0].code).toBe('contactRetrying');
});

test.each([
  [[true], ['smsOutage']],
  [[true, true], ['smsOutage']],
  [
    [false, true],
    ['smsOutage', 'contactFailed'],
  ],
])(
  'unreachable contacts with retryPending %j give %j',
  (values, expectedCodes) => {
    const contacts = values.map(retryPending => ({
      reachable: false,
      retryPending,
    }));
    expect(listCodes(checkContacts(contacts, []))).toEqual(expectedCodes);
  },
);

test('an unsent operation does not hide an unconfirmed change', () => {
  const checks = checkSync({
    unsentStatus: {},
    isQueueBlocked: true,
    hasUnconfirmedChange: true,
  });
  expect(listCodes(checks)).toEqual(['operationUnsent', 'changeUnconfirmed']);
});

test('an unknown stopReason is reported as monitoring being off', () => {
  expect(checkMonitoring({ ...INITIAL_CYCLE, stopReason: 'other' }, 0)).toEqual(
    {
      code: 'monitoringOff',
      severity: 'critical',
    },
  );
});

test.each([
  ['ok', true, 'ready'],
  ['ok', false, 'checking'],
  ['pending', true, 'checking'],
  ['advisory', false, 'failed'],
])(
  'severity %s with isDataCurrent %s is summarized as %s',
  (severity, isDataCurrent, expectedSummary) => {
    const checks = [{ severity: 'ok' }, { severity }];
    expect(summarizeChecks(checks, isDataCurrent)).toBe(expectedSummary);
  },
);
