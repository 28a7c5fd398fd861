// Runs random command sequences against the domain and against a model that
// knows only when the deadline and the alert are expected.
import {
  advanceCycle,
  applyCheckIn,
  applySettingsChange,
  applySnooze,
  DAY_MS,
  getNextActionTime,
  HOUR_MS,
  MINUTE_MS,
  PAUSE_DAYS_OPTIONS,
  pauseCycle,
  resumeCycle,
  SECOND_MS,
} from '@stillwell/domain';
import fc from 'fast-check';

import {
  CHECK_IN_AT,
  createActiveCycle,
  matchError,
  PROPERTY_OPTIONS,
  SETTINGS_ARBITRARY,
} from './fixtures.js';

const createModel = (startAt, { cycleHours, graceHours }) => ({
  deadlineAt: startAt + cycleHours * HOUR_MS,
  alertAt: startAt + (cycleHours + graceHours) * HOUR_MS,
  pausedUntil: 0,
  snoozeTimes: [],
  isAlerted: false,
});

const createPausedModel = (pausedUntil, settings) => ({
  ...createModel(pausedUntil, settings),
  pausedUntil,
});

// Each command changes a `state` of {now, settings, cycle, model}.
const COMMANDS = {
  advanceClock: (state, durationMs) => {
    state.now += durationMs;
  },

  advanceClockToBoundary: (state, modelField, offsetMs) => {
    state.now = Math.max(state.now, state.model[modelField] + offsetMs);
  },

  runScheduler: state => {
    const { now, settings, model } = state;
    const isRowDue =
      (getNextActionTime(state.cycle, settings) ?? Infinity) <= now;
    const {
      cycle,
      isAlertDue = false,
      reminder,
    } = advanceCycle(state.cycle, settings, now);
    expect(isAlertDue).toBe(!model.isAlerted && now >= model.alertAt);
    // The server reads only due rows, and reads a row again while it is due.
    expect(cycle !== state.cycle).toBe(isRowDue);
    expect(getNextActionTime(cycle, settings) ?? Infinity).toBeGreaterThan(now);
    if (reminder) {
      expect(now).toBeGreaterThanOrEqual(
        model.deadlineAt - settings.reminderLeadMin * MINUTE_MS,
      );
      expect(now).toBeLessThan(model.alertAt);
    }
    model.isAlerted ||= isAlertDue;
    state.cycle = cycle;
  },

  sendCheckIn: state => {
    const { now, settings, cycle } = state;
    if (
      now - cycle.lastCheckInAt >= 5 * SECOND_MS ||
      now < state.model.pausedUntil
    ) {
      state.model = createModel(now, settings);
    }
    state.cycle = applyCheckIn(cycle, settings, { at: now }, now).cycle;
  },

  sendOfflineCheckIn: (state, ageMs) => {
    const { now, settings, model } = state;
    const operation = { at: now - ageMs, deviceTime: now };
    const { cycle, effect } = applyCheckIn(
      state.cycle,
      settings,
      operation,
      now,
    );
    expect(cycle.lastCheckInAt).toBeGreaterThanOrEqual(
      state.cycle.lastCheckInAt,
    );
    state.cycle = cycle;
    if (effect !== 'started') {
      return;
    }
    state.model = createModel(operation.at, settings);
    // An alert that moves forward still leaves the shortest grace time.
    expect(state.model.alertAt).toBeGreaterThanOrEqual(
      Math.min(model.alertAt, now + HOUR_MS),
    );
    if (model.isAlerted) {
      expect(state.model.deadlineAt).toBeGreaterThan(now);
    }
  },

  sendSnooze: state => {
    const { now, model } = state;
    const isInGraceTime = now >= model.deadlineAt && now < model.alertAt;
    const isDuplicate = model.snoozeTimes.some(at => now - at < SECOND_MS);
    if (isInGraceTime && !isDuplicate && model.snoozeTimes.length < 2) {
      model.alertAt += HOUR_MS;
      model.snoozeTimes.push(now);
    }
    state.cycle = applySnooze(state.cycle, { at: now }, now).cycle;
  },

  startPause: (state, durationDays) => {
    const { now, settings } = state;
    const getPausedCycle = () =>
      pauseCycle(state.cycle, settings, durationDays, now);
    if (now >= state.model.alertAt) {
      expect(getPausedCycle).toThrow(matchError('checkInRequired'));
      return;
    }
    state.cycle = getPausedCycle();
    state.model = createPausedModel(now + durationDays * DAY_MS, settings);
  },

  endPause: state => {
    const { now, settings, cycle } = state;
    if (now < state.model.pausedUntil) {
      state.model = createModel(now, settings);
    }
    if (cycle.state === 'Paused') {
      state.cycle = resumeCycle(cycle, settings, now);
    }
  },

  changeSettings: (state, settings) => {
    const { now, model } = state;
    if (now < model.pausedUntil) {
      state.model = createPausedModel(model.pausedUntil, settings);
    }
    state.settings = settings;
    state.cycle = applySettingsChange(state.cycle, settings, now);
  },
};

const DURATION_ARBITRARY = fc.oneof(
  fc.nat(6 * SECOND_MS),
  fc.nat(120).map(minuteCount => minuteCount * MINUTE_MS),
  fc.nat(72).map(hourCount => hourCount * HOUR_MS),
);

const createCommandArbitrary = (weight, name, ...parameters) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...parameters),
});

const COMMANDS_ARBITRARY = fc.array(
  fc.oneof(
    createCommandArbitrary(3, 'advanceClock', DURATION_ARBITRARY),
    createCommandArbitrary(
      4,
      'advanceClockToBoundary',
      fc.constantFrom('deadlineAt', 'alertAt', 'pausedUntil'),
      fc.constantFrom(-1, 0, 1),
    ),
    createCommandArbitrary(2, 'runScheduler'),
    createCommandArbitrary(2, 'sendCheckIn'),
    createCommandArbitrary(1, 'sendOfflineCheckIn', DURATION_ARBITRARY),
    createCommandArbitrary(5, 'sendSnooze'),
    createCommandArbitrary(
      1,
      'startPause',
      fc.constantFrom(...PAUSE_DAYS_OPTIONS),
    ),
    createCommandArbitrary(1, 'endPause'),
    createCommandArbitrary(1, 'changeSettings', SETTINGS_ARBITRARY),
  ),
  { maxLength: 80, size: 'max' },
);

test.each([
  ['after every command', true],
  ['at random times', false],
])(
  'each missed cycle has one alert, none early and none while paused, when the scheduler runs %s',
  (_, isSchedulerContinuous) => {
    fc.assert(
      fc.property(
        SETTINGS_ARBITRARY,
        COMMANDS_ARBITRARY,
        (settings, commands) => {
          const state = {
            now: CHECK_IN_AT,
            settings,
            cycle: createActiveCycle(CHECK_IN_AT, settings),
            model: createModel(CHECK_IN_AT, settings),
          };
          for (const [name, ...parameters] of commands) {
            COMMANDS[name](state, ...parameters);
            if (isSchedulerContinuous) {
              COMMANDS.runScheduler(state);
            }
            expect(state.cycle.graceEndsAt).toBe(state.model.alertAt);
          }
          COMMANDS.advanceClockToBoundary(state, 'alertAt', 0);
          COMMANDS.runScheduler(state);
          expect(state.cycle.state).toBe('Alerted');
        },
      ),
      PROPERTY_OPTIONS,
    );
  },
);
