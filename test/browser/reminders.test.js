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

test('after an alert, notifications ask for a check-in, which any screen offers', async ({
  app,
  panel,
}) => {
  await app.pressButton('History');
  await panel.advanceClock('+24 hours');
  await expect(
    panel.getItem('Notifications', 'You missed your check-in'),
  ).toHaveCount(1);
  await expect(panel.getItem('Notifications', 'Please check in')).toHaveCount(
    1,
  );

  await app.pressButton('Check in');
  await expect(panel.getItem('Notifications')).toHaveCount(0);
});
