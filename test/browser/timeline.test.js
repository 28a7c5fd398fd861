import { MINUTE_MS } from '@stillwell/domain';
import { createFormatter } from '@stillwell/i18n';

import { SET_UP_USER_PHONE } from '../../dev/testLogins.js';
import { DAUGHTER_PHONE, expect, test } from './support/fixtures.js';
import { setNotificationPermission } from './support/notificationPermission.js';
import { openSetup } from './support/setup.js';

const SEOUL_UTC_OFFSET_MIN = 9 * 60;
// The dev clock keeps running between reading the timeline and checking in.
const MAX_DELAY_MIN = 2;
const SPAN_WARNING = 'We could text your contacts while you sleep';

const STEP_LABELS = {
  evening: 'Bedtime reminder',
  lead: 'Reminder',
  deadline: 'Check-in due',
  final: 'Last reminder',
  sms: 'We will text you a reminder',
  alert: 'We will text your contacts',
};

const { formatClockTime } = createFormatter({
  getUtcOffsetMin: () => SEOUL_UTC_OFFSET_MIN,
  isNonBreaking: true,
});

const getSteps = app => app.root.getByRole('listitem');

const expectStepKinds = (app, kinds) =>
  expect(getSteps(app)).toHaveText(
    kinds.map(kind => new RegExp(`^${STEP_LABELS[kind]} at `)),
  );

const selectSleepHours = async (app, startHour, endHour) => {
  await app
    .getField('In bed by, on an early night')
    .selectOption(String(startHour));
  await app.getField('Up by, even at weekends').selectOption(String(endHour));
};

/** Checks in and lets the cycle expire. Returns `checkInAt`, and the actual time of each step kind. */
const runMissedCycle = async ({ app, page, panel }) => {
  await app.pressButton("I'm OK");
  await app.expectText('Checked in. Thank you.');
  await panel.advanceClock('+1 hour');
  const { lastCheckInAt, deadlineAt } = await app.fetchResource('/cycle');
  const { scheduledReminders } = await app.getDeviceState();
  await panel.advanceClock('+24 hours');
  const { smsAttempts } = await (await page.request.get('/dev/state')).json();
  const findSmsTime = (phoneE164, phrase) =>
    smsAttempts.find(
      ({ to, text }) => to === phoneE164 && text.includes(phrase),
    )?.at;
  return {
    checkInAt: Date.parse(lastCheckInAt),
    timesByKind: {
      ...Object.fromEntries(
        scheduledReminders.map(({ kind, at }) => [kind, at]),
      ),
      deadline: Date.parse(deadlineAt),
      sms: findSmsTime(SET_UP_USER_PHONE, 'Without a check-in'),
      alert: findSmsTime(DAUGHTER_PHONE, 'Last check-in'),
    },
  };
};

const SCENARIOS = {
  'early sleep hours': {
    sleepHours: [20, 5],
    hintTime: /about 7:00\sPM/,
    expectedKinds: ['evening', 'sms', 'lead', 'deadline', 'final', 'alert'],
  },
  'sleep hours from midnight': {
    sleepHours: [0, 9],
    hintTime: /about 11:00\sPM/,
    expectedKinds: ['evening', 'sms', 'lead', 'deadline', 'final', 'alert'],
  },
  'daytime sleep hours': {
    sleepHours: [8, 15],
    hintTime: /about 7:00\sAM/,
    expectedKinds: ['lead', 'deadline', 'final', 'sms', 'alert'],
  },
  'both switches off': {
    sleepHours: [23, 7],
    hintTime: /about 10:00\sPM/,
    switchLabels: ['Bedtime reminder', 'Reminder by text'],
    expectedKinds: ['lead', 'deadline', 'final', 'alert'],
  },
};

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(`the timeline with ${name} matches the reminders and SMS that follow`, async ({
    app,
    page,
    panel,
  }) => {
    const { sleepHours, hintTime, switchLabels = [], expectedKinds } = scenario;
    await panel.advanceClock('+5 min');
    await app.pressButton('Settings');
    for (const label of switchLabels) {
      await app.pressControl(app.getField(label));
    }
    await selectSleepHours(app, ...sleepHours);
    await app.expectText(hintTime);
    await expectStepKinds(app, expectedKinds);
    await app.pressButton('Save schedule');
    await app.expectText('Schedule saved.');
    const displayedSteps = await getSteps(app).allTextContents();
    await app.pressButton('Back');

    const { checkInAt, timesByKind } = await runMissedCycle({
      app,
      page,
      panel,
    });
    expect(
      Object.keys(STEP_LABELS)
        .filter(kind => timesByKind[kind])
        .sort(),
    ).toEqual(expectedKinds.toSorted());
    expectedKinds.forEach((kind, index) => {
      const acceptedTexts = Array.from(
        { length: MAX_DELAY_MIN + 1 },
        (_, delayMin) => {
          const at = timesByKind[kind] - delayMin * MINUTE_MS;
          return `${STEP_LABELS[kind]} at ${formatClockTime(at, checkInAt)}`;
        },
      );
      expect(acceptedTexts).toContain(displayedSteps[index]);
    });
  });
}

test('with notifications off, the timeline lists the SMS and no notification', async ({
  app,
  panel,
}) => {
  await setNotificationPermission(panel, false);
  await app.pressButton('Settings');
  await expect(getSteps(app)).toHaveText([
    /^We will text you a reminder at 9:30\sPM$/,
    /^Check-in due at 2:0\d\sAM tomorrow$/,
    /^We will text your contacts at 3:0\d\sAM tomorrow$/,
  ]);
  await app.expectText('This reminder cannot show on this phone');
  await app.expectNoText('An extra reminder');

  await panel.advanceClock('+12 hours');
  await expect(
    panel.getSms(SET_UP_USER_PHONE, 'Without a check-in'),
  ).toContainText([/9:30\sPM/]);
});

test('sleep hours that the cycle cannot span show a warning with the values to choose', async ({
  app,
}) => {
  await app.pressButton('Settings');
  await selectSleepHours(app, 21, 8);
  await app.expectNoText(SPAN_WARNING);
  await selectSleepHours(app, 21, 9);
  await app.expectText(SPAN_WARNING);
  await app.expectText(
    'Choose a grace time of 3 hours, or a check-in cycle of 24 hours.',
  );
  await app.getField('Grace time').selectOption('3 hours');
  await app.expectNoText(SPAN_WARNING);

  await selectSleepHours(app, 18, 12);
  await app.expectText('Choose a check-in cycle of 24 hours.');
});

test('with equal sleep hours, the timeline lists no evening reminder', async ({
  app,
}) => {
  await app.pressButton('Settings');
  await selectSleepHours(app, 22, 22);
  await app.expectText('we will not remind you before bed');
  await app.expectNoText('An extra reminder');
  await expectStepKinds(app, ['lead', 'deadline', 'final', 'sms', 'alert']);
});

test('before the permission request, Setup lists the reminders with their condition', async ({
  newApp: app,
  panel,
}) => {
  await setNotificationPermission(panel, false);
  await openSetup(app, panel);
  await app.pressButton('Next');
  await expectStepKinds(app, ['lead', 'deadline', 'final', 'sms', 'alert']);
  await app.expectText('only if you allow notifications');

  await setNotificationPermission(panel, true);
  await app.expectNoText('only if you allow notifications');
});
