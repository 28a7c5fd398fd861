import { expect, test } from './support/fixtures.js';

test('"I\'m OK" on the evening reminder checks in with the app closed', async ({
  app,
  panel,
}) => {
  await panel.setOption('App open', false);
  await panel.advanceClock('Next event');
  await expect(panel.getSection('Clock')).toContainText(/9:00:\d\d PM/);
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
  await app.pressButton('Settings');
  await app.pressButton('Pause monitoring');
  await app.pressDialogButton('Pause');
  await expect(panel.getItem('Notifications')).toHaveCount(0);
});

test('with notifications off, no screen promises a reminder', async ({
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
  await app.expectNoText(/remind(er| you) at \d+:/i);
});
