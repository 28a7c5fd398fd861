// What Home says is what happens, through any sequence of actions and faults.
import {
  CYCLE_HOURS_OPTIONS,
  GRACE_HOURS_OPTIONS,
  HOUR_MS,
  isCheckUrgent,
  MINUTE_MS,
  REMINDER_LEAD_MIN_OPTIONS,
  SECOND_MS,
} from '@stillwell/domain';
import fc from 'fast-check';

import { submitOperation } from '../../src/application/commands/operations.js';
import {
  pauseMonitoring,
  resumeMonitoring,
} from '../../src/application/commands/pause.js';
import { saveSettings } from '../../src/application/commands/settings.js';
import {
  selectConfirmedCycle,
  selectCycleView,
} from '../../src/application/store/selectors/cycle.js';
import { selectNextEvent } from '../../src/application/store/selectors/nextEvent.js';
import { selectIsQueueBlocked } from '../../src/application/store/selectors/operations.js';
import { selectProtectionChecks } from '../../src/application/store/selectors/protection.js';
import { syncAccount } from '../../src/application/sync/syncAccount.js';
import {
  interceptRoute,
  NETWORK_FAULTS,
} from '../../test/app/networkFaults.js';
import { createSignedInPhone } from '../../test/app/testPhone.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { createMonitoredUser } from '../../test/support/testClient.js';

const server = setUpTestServer();

const TIME_ZONES = ['UTC', 'America/New_York', 'Asia/Kolkata', 'GMT+09:00'];
const DURATIONS_MS = [0.1, 0.5, 3, 11.5, 12.25, 24.25].map(
  hours => hours * HOUR_MS,
);

const FETCHES_BY_CONNECTION = {
  working: fetch,
  offline: fetch,
  serverDown: NETWORK_FAULTS.connectionError,
  serverError: NETWORK_FAULTS.serverError,
  allResponsesLost: NETWORK_FAULTS.lostResponse,
  writeResponsesLost: interceptRoute(/^(?!GET)/, NETWORK_FAULTS.lostResponse),
  readResponsesLost: interceptRoute(/^GET/, NETWORK_FAULTS.lostResponse),
};

const createStepArbitrary = (type, values = [null], weight = 1) => ({
  weight,
  arbitrary: fc.constantFrom(...values).map(value => ({ type, value })),
});

const listChanges = (name, values) => values.map(value => ({ [name]: value }));

const STEP_ARBITRARY = fc.oneof(
  createStepArbitrary('submitOperation', ['checkIn', 'snooze'], 5),
  createStepArbitrary('pressWidget'),
  createStepArbitrary('pause', [1, 2, 7]),
  createStepArbitrary('resume'),
  createStepArbitrary(
    'changeSettings',
    [
      ...listChanges('cycleHours', CYCLE_HOURS_OPTIONS),
      ...listChanges('graceHours', GRACE_HOURS_OPTIONS),
      ...listChanges('reminderLeadMin', REMINDER_LEAD_MIN_OPTIONS),
      ...listChanges('sleepStartHour', [2, 20]),
    ],
    3,
  ),
  createStepArbitrary('changeZone', TIME_ZONES),
  createStepArbitrary('restartApp'),
  createStepArbitrary(
    'changeConnection',
    Object.keys(FETCHES_BY_CONNECTION),
    2,
  ),
  createStepArbitrary('changeConnection', ['working']),
  createStepArbitrary('advanceTime', DURATIONS_MS, 2),
  createStepArbitrary('advanceToDeadline', [null], 2),
  createStepArbitrary('simulateOutage', DURATIONS_MS),
);

const createActions = phone => {
  const syncPhone = () => phone.dispatch(syncAccount());
  // The screens show these errors; any other is a programming error.
  const runCommand = command =>
    phone.dispatch(command).catch(error => {
      expect(error).toHaveProperty('code');
    });
  const advanceTime = durationMs =>
    phone.advanceTime(durationMs).then(syncPhone);
  return {
    submitOperation: kind => phone.dispatch(submitOperation(kind)),
    // Returning from the home screen to the app syncs.
    pressWidget: () => phone.adapters.widget.pressCheckIn().then(syncPhone),
    pause: durationDays => runCommand(pauseMonitoring(durationDays)),
    resume: () => runCommand(resumeMonitoring()),
    changeSettings: changes => runCommand(saveSettings(changes)),
    changeZone: timeZone => {
      phone.device.setState({ timeZone });
      return syncPhone();
    },
    restartApp: phone.launchApp,
    changeConnection: async connection => {
      phone.fetch = FETCHES_BY_CONNECTION[connection];
      phone.device.setState({ isOnline: connection !== 'offline' });
      // Only an open app receives the event, and only a closed one has no retry timer.
      await phone.openApp();
      phone.device.setState({ isAppActive: false });
    },
    advanceTime,
    advanceToDeadline: () =>
      advanceTime(
        Math.max(
          phone.select(selectConfirmedCycle).deadlineAt - server.clock.now(),
          0,
        ),
      ),
    // With a hold configured, the server treats the clock step as an outage.
    simulateOutage: async durationMs => {
      server.config.outageHoldMs = 30 * MINUTE_MS;
      await advanceTime(durationMs);
      server.config.outageHoldMs = 0;
    },
  };
};

/** Returns the latest future `alertAt` that Home states, and its next reminder. */
const readHome = phone => {
  const { cycle, state } = phone.select(selectCycleView);
  const nextEvent = phone.select(selectNextEvent);
  const urgentChecks = phone
    .select(selectProtectionChecks)
    .filter(isCheckUrgent);
  const alertTimes = [
    ['Due', 'InGrace'].includes(state) && cycle.graceEndsAt,
    nextEvent?.alertAt,
    ...urgentChecks.map(({ unsentStatus }) => unsentStatus?.alertAt),
  ].filter(at => at > server.clock.now());
  const isUnconfirmed = urgentChecks.some(
    ({ code }) => code === 'changeUnconfirmed',
  );
  expect(alertTimes.length > 0).toBe(state !== 'Alerted');
  return {
    alertAt:
      isUnconfirmed || state === 'Alerted' ? null : Math.max(...alertTimes),
    reminderAt: nextEvent?.reminderAt,
    reminderSmsAt: isUnconfirmed ? null : nextEvent?.reminderSmsAt,
    isQueueBlocked: phone.select(selectIsQueueBlocked),
  };
};

const countAlertEvents = async client =>
  (await client.getBody('/events')).filter(({ type }) => type === 'alert')
    .length;

test(
  'contacts are not texted before the time on Home, and its reminder is scheduled',
  async () => {
    const coverage = {
      alerts: 0,
      blockedQueues: 0,
      reminders: 0,
      reminderSms: 0,
      idleWaits: 0,
    };

    const expectAccurateHome = async (phone, client) => {
      const { alertAt, reminderAt, reminderSmsAt, isQueueBlocked } =
        readHome(phone);
      if (alertAt) {
        const { state, graceEndsAt } = await client.getBody('/cycle');
        expect(state).not.toBe('Alerted');
        expect(Date.parse(graceEndsAt)).toBeGreaterThanOrEqual(alertAt);
        coverage.alerts += 1;
        coverage.blockedQueues += isQueueBlocked;
      }
      if (reminderAt) {
        const { scheduledReminders } = phone.device.getState();
        expect(scheduledReminders.map(({ at }) => at)).toContain(reminderAt);
        coverage.reminders += 1;
      }
      if (reminderSmsAt) {
        const cycle = await client.getBody('/cycle');
        expect(Date.parse(cycle.reminderSmsAt)).toBe(reminderSmsAt);
        coverage.reminderSms += 1;
      }
    };

    // Confirms on the real scheduler what expectAccurateHome reads from the server's cycle.
    const expectNoEarlyAlert = async (phone, client) => {
      const { alertAt } = readHome(phone);
      if (alertAt) {
        const alertCount = await countAlertEvents(client);
        await phone.dispatch(syncAccount());
        await phone.advanceTime(alertAt - 1 - server.clock.now());
        expect(await countAlertEvents(client)).toBe(alertCount);
        coverage.idleWaits += 1;
      }
    };

    const property = fc.asyncProperty(
      fc.array(STEP_ARBITRARY, { minLength: 1, maxLength: 30, size: 'max' }),
      fc.constantFrom(...CYCLE_HOURS_OPTIONS),
      fc.boolean(),
      async (steps, cycleHours, isPermissionGranted) => {
        await server.reset();
        const client = await createMonitoredUser(server, {
          cycleHours,
          reminderSmsEnabled: true,
        });
        const phone = await createSignedInPhone(server, {
          isPermissionGranted,
        });
        const actions = createActions(phone);
        for (const { type, value } of steps) {
          server.clock.advanceBy(10 * SECOND_MS);
          await actions[type](value);
          await expectAccurateHome(phone, client);
        }
        await expectNoEarlyAlert(phone, client);
      },
    );
    await fc.assert(property, { seed: 20270108, numRuns: 20 });
    expect(Math.min(...Object.values(coverage))).toBeGreaterThan(10);
  },
  3 * MINUTE_MS,
);
