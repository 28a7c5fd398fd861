import { HOUR_MS, MINUTE_MS, SNOOZE_DEBOUNCE_MS } from '@stillwell/domain';

import {
  DAUGHTER_PHONE,
  expect,
  NEIGHBOUR_PHONE,
  test,
} from './support/fixtures.js';
import { advanceToLastStep, advanceToStep } from './support/setup.js';
import { readCode, requestCode, submitCode } from './support/signIn.js';

const getHoursUntil = (isoTime, { serverTime }) =>
  (Date.parse(isoTime) - Date.parse(serverTime)) / HOUR_MS;

const signInAndConsent = async (app, panel) => {
  await requestCode(app);
  const code = await readCode(panel);
  await submitCode(app, ` ${code.slice(0, 3)} ${code.slice(3)} `);
  await app.giveConsent();
};

test('end to end: set up, miss a check-in, alert the contacts, recover', async ({
  newApp: app,
  panel,
}) => {
  await signInAndConsent(app, panel);
  await advanceToLastStep(app, {
    cycleLabel: '12 hours',
    graceLabel: '1 hour',
  });
  await app.addContact('Daughter', DAUGHTER_PHONE);
  await app.addContact('Neighbour', NEIGHBOUR_PHONE);
  await app.getField('Your message').fill('Please knock on my door.');
  await app.pressButton('Start');
  await app.expectState('Active');

  await panel.advanceClock('+12 hours', '+1 hour');
  await app.expectState('Alerted');
  await app.pressButton("I'm OK");
  await app.expectState('Active');

  for (const phoneE164 of [DAUGHTER_PHONE, NEIGHBOUR_PHONE]) {
    await expect(panel.getSms(phoneE164).locator('p')).toHaveText([
      /^\[Mina\] All is well\./,
      /^\[Mina\] Please knock on my door\. \(Last check-in: \w+ \d+, 2:0\d PM UTC\+9\)$/,
      /^Mina \(\+12015550177\) added you/,
    ]);
  }
});

test('1. First setup', async ({ newApp: app, panel }) => {
  await signInAndConsent(app, panel);
  await advanceToLastStep(app, { cycleLabel: '24 hours' });
  await app.addContact('Daughter', DAUGHTER_PHONE);
  await app.pressButton('Start');

  await app.expectState('Active');
  await app.expectText(/^24\sh$/);
  const cycle = await app.fetchResource('/cycle');
  expect(getHoursUntil(cycle.deadlineAt, cycle)).toBeCloseTo(24, 1);
});

test('2. Empty contacts', async ({ newApp: app, panel }) => {
  await signInAndConsent(app, panel);
  await advanceToStep(app, 3);
  await app.pressButton('Start');

  await expect(app.root.getByRole('alert')).toHaveText(
    'Add at least one contact',
  );
  expect(await app.fetchResource('/cycle')).toMatchObject({ state: null });
});

test('3. Check-in reset', async ({ app, panel }) => {
  await panel.advanceClock('+12 hours');
  await app.expectState('Due');
  await app.pressButton("I'm OK");

  await app.expectState('Active');
  await app.expectText('Checked in. Thank you.');
  await app.expectText(/^12\sh$/);
  await app.pressButton('History');
  await expect(app.getText(/^Checked in$/)).toHaveCount(2);
  const cycle = await app.fetchResource('/cycle');
  expect(getHoursUntil(cycle.deadlineAt, cycle)).toBeCloseTo(12, 1);
});

test('4. Missed check-in alert', async ({ app, panel }) => {
  await panel.advanceClock('+12 hours', '+1 hour');

  await app.expectState('Alerted');
  for (const phoneE164 of [DAUGHTER_PHONE, NEIGHBOUR_PHONE]) {
    await expect(
      panel.getSms(
        phoneE164,
        '[Grandma] I missed my Stillwell check-in. Call me at',
      ),
    ).toHaveCount(1);
  }
});

test('5. Snooze limit', async ({ app, page, panel }) => {
  const fetchGraceEnd = async () =>
    Date.parse((await app.fetchResource('/cycle')).graceEndsAt);
  await expect(app.getButton('Snooze 1 hour')).toBeHidden();
  await panel.advanceClock('+12 hours', 'Next event');
  await app.expectState('In grace');
  const graceEndsAt = await fetchGraceEnd();

  await app.pressButton('Snooze 1 hour');
  await expect.poll(fetchGraceEnd).toBe(graceEndsAt + HOUR_MS);
  await page.waitForTimeout(SNOOZE_DEBOUNCE_MS);
  await app.pressButton('Snooze 1 hour');
  await expect.poll(fetchGraceEnd).toBe(graceEndsAt + 2 * HOUR_MS);
  await expect(app.getButton('Snooze 1 hour')).toBeHidden();
});

test('6. Offline check-in', async ({ app, panel }) => {
  await panel.advanceClock('+12 hours');
  await panel.setOption('Offline', true);
  await app.pressButton("I'm OK");
  await app.expectText(/^Offline – will sync$/);
  expect(await app.fetchResource('/cycle')).toMatchObject({ state: 'Due' });

  await panel.setOption('Offline', false);
  await expect
    .poll(() => app.fetchResource('/cycle'), { timeout: MINUTE_MS })
    .toMatchObject({ state: 'Active' });
  await app.expectNoText('Offline');
});

test('7. Widget check-in', async ({ app, panel }) => {
  const widget = panel.getSection('Widget');
  await panel.advanceClock('+12 hours');
  await expect(widget).toContainText('Due');
  await panel.pressButton("I'm OK", widget);

  await expect(widget).toContainText('Active');
  await app.expectState('Active');
  expect((await app.fetchResource('/events'))[0]).toMatchObject({
    type: 'checkIn',
    source: 'widget',
  });
});

test('8. Pause', async ({ app, panel }) => {
  await app.startPause('2 days');
  await app.pressButton('Back');
  await panel.advanceClock('+24 hours', '+12 hours');

  await app.expectState('Paused');
  await expect(panel.getAlerts()).toHaveCount(0);
  await expect(panel.getItem('Notifications')).toHaveCount(0);
});

test('9. Consent withdrawal', async ({ app, panel }) => {
  await app.pressButton('Settings');
  await app.pressButton('Withdraw consent');
  await expect(app.dialog).toContainText(
    'Monitoring stops, and your contacts will receive nothing',
  );
  await app.pressDialogButton('Withdraw and stop');

  await app.expectTitle('Your consent');
  expect(await app.fetchResource('/contacts')).toEqual([]);
  expect(await app.fetchResource('/cycle')).toMatchObject({ state: null });
  await panel.advanceClock('+24 hours');
  await expect(panel.getAlerts()).toHaveCount(0);
});

test('10. Field validation', async ({ app }) => {
  const settings = await app.fetchResource('/settings');
  await app.pressButton('Message');
  await app.getField('Your message').fill('Hello');
  await app.pressButton('Save');
  await expect(app.root.getByRole('alert')).toHaveText(
    'Write at least 10 characters.',
  );

  await app.getField('Your message').fill('Hello, please call me.');
  await app.getField('Your name (the sender)').fill('a'.repeat(21));
  await app.pressButton('Save');
  await expect(app.root.getByRole('alert')).toHaveText(
    'Use 20 characters or fewer.',
  );
  expect(await app.fetchResource('/settings')).toEqual(settings);
});

test('11. Alert retry', async ({ app, panel }) => {
  await panel.advanceClock('+12 hours');
  await panel.pressForNumber('Fail SMS', DAUGHTER_PHONE);
  await panel.advanceClock('+1 hour', '+1 hour');

  await expect(panel.getSms(DAUGHTER_PHONE, 'FAILED attempt')).toHaveCount(4);
  await expect(panel.getAlerts(NEIGHBOUR_PHONE)).toHaveCount(1);
  await app.expectText('Alert: did not get through');
  expect((await app.fetchResource('/events'))[0].deliveries).toMatchObject([
    { contactName: 'Daughter', status: 'failed', attempts: 4 },
    { contactName: 'Neighbour', status: 'sent', attempts: 1 },
  ]);
});
