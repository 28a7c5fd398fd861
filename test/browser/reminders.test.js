import { SET_UP_USER_PHONE } from '../../dev/testLogins.js';
import { DAUGHTER_PHONE, expect, test } from './support/fixtures.js';

test('"I\'m OK" on the evening reminder checks in with the app closed', async ({
  app,
  panel,
}) => {
  await panel.setOption('App open', false);
  await panel.advanceClock('Next event');
  await expect(panel.getSection('Clock')).toContainText(/9:00\sPM/);
  await panel.pressButton(
    "I'm OK",
    panel.getItem('Notifications', 'before bed'),
  );

  await expect.poll(() => app.fetchResource('/events')).toHaveLength(2);
  await expect(panel.getItem('Notifications')).toHaveCount(0);
});

test('"Snooze 1 hour" is on a reminder only where a snooze is allowed', async ({
  app,
  panel,
}) => {
  await panel.setOption('App open', false);
  await panel.advanceClock('+12 hours');
  await expect(
    panel.getItem('Notifications', 'Time to check in').getByRole('button'),
  ).toHaveText(["I'm OK"]);
  await panel.pressButton(
    'Snooze 1 hour',
    panel.getItem('Notifications', 'check-in is due'),
  );
  await expect
    .poll(() => app.fetchResource('/cycle'))
    .toMatchObject({ snoozeCount: 1 });
});

test('after an alert, one notification asks for a check-in, which any screen offers', async ({
  app,
  panel,
}) => {
  const notifications = panel.getItem('Notifications');
  await panel.setOption('App open', false);
  await panel.advanceClock('+12 hours', '+1 hour');
  await panel.setOption('App open', true);
  await app.pressButton('History');
  await app.expectText('Alert for a missed check-in');
  await expect(notifications).toHaveText([/You missed your check-in/]);
  await expect(notifications.getByRole('button')).toHaveText(["I'm OK"]);
  await panel.advanceClock('+12 hours');
  await expect(notifications).toHaveText([/Please check in/]);

  await app.pressButton('Check in');
  await expect(panel.getItem('Notifications')).toHaveCount(0);
});

test('a pause removes the displayed reminders', async ({ app, panel }) => {
  await panel.advanceClock('+12 hours');
  await expect(panel.getItem('Notifications', 'check-in is due')).toHaveCount(
    1,
  );
  await app.startPause('1 day');
  await expect(panel.getItem('Notifications')).toHaveCount(0);
});

test('with notifications off, Home, Settings and the pause dialog give no reminder time', async ({
  app,
  page,
  panel,
}) => {
  await app.expectText('We will remind you');
  await panel.setOption('Notification permission', false);
  await page.reload();
  await app.expectText('you will receive no reminders');
  await app.expectNoText('We will remind you');

  await app.pressButton('Settings');
  await app.pressButton('Pause monitoring');
  await expect(app.dialog).toContainText('we will text your contacts at');
  // The timeline still lists the reminder SMS, which needs no permission.
  await app.expectNoText(/(?<!text you a )remind(er| you) at \d+:/i);
});

test('with notifications off, each SMS of a missed check-in is sent as Home states', async ({
  app,
  page,
  panel,
}) => {
  const reminderSms = panel.getSms(SET_UP_USER_PHONE, 'Please open Stillwell');
  const alertSms = panel.getAlerts(DAUGHTER_PHONE);
  await panel.setOption('Notification permission', false);
  await page.reload();
  await app.expectText(
    /We will text you at 9:30\sPM to ask you to check in\..* contacts at 3:0\d\sAM tomorrow/,
  );

  await panel.repeatClockStep('+1 hour', 7);
  await expect(reminderSms).toHaveCount(0);
  await panel.repeatClockStep('+5 min', 6);
  await expect(reminderSms).toContainText([
    /contacts at 3:0\d AM on \w{3}, \w{3} \d+/,
  ]);
  await app.expectText(/^If you don't check in, we will text your contacts/);

  await panel.repeatClockStep('+1 hour', 5);
  await app.expectState('In grace');
  await expect(alertSms).toHaveCount(0);
  await panel.advanceClock('+1 hour');
  await expect(alertSms).toHaveCount(1);
  await app.expectText('Nothing is monitored until you check in.');

  // The SMS waits for the end of the sleep hours.
  await panel.advanceClock('+24 hours', '+12 hours');
  await expect(
    panel.getSms(SET_UP_USER_PHONE, 'not watching over you'),
  ).toHaveCount(1);
  await expect(reminderSms).toHaveCount(1);
  await expect(panel.getItem('Notifications')).toHaveCount(0);
  await app.pressButton("I'm OK");
  await expect(panel.getSms(DAUGHTER_PHONE, 'All is well')).toHaveCount(1);
  await app.expectText('to ask you to check in');
});
