import { DAY_MS } from '@stillwell/domain';

import { DAUGHTER_PHONE, expect, test } from './support/fixtures.js';

test('a pause extended from Home covers a 12-day absence', async ({
  app,
  panel,
}) => {
  await app.startPause('7 days');
  await app.expectText('If you miss your first check-in after the pause');
  await app.expectText(/^We will text your contacts at 3:0\d\sAM on /);
  await app.pressButton('Back');
  const { pausedUntil } = await app.fetchResource('/cycle');
  const weekday = new Date(pausedUntil).toLocaleDateString('en-US', {
    weekday: 'long',
    timeZone: 'Asia/Seoul',
  });
  await app.expectText(`Paused until next ${weekday}`);
  await expect(app.root.getByRole('timer')).toBeHidden();

  await panel.repeatClockStep('+24 hours', 6);
  await panel.advanceClock('Next event');
  await expect(panel.getItem('Notifications')).toContainText([
    'tap "Extend pause"',
  ]);
  await app.pressButton('Extend pause');
  await app.getField('Pause for').selectOption('6 days');
  await app.pressDialogButton('Extend');
  await app.expectText('Your pause is extended.');
  await expect(panel.getItem('Notifications')).toHaveCount(0);

  await panel.repeatClockStep('+24 hours', 5);
  await app.expectState('Paused');
  await expect(panel.getAlerts(DAUGHTER_PHONE)).toHaveCount(0);
});

test('"Extend pause" in Settings offers no duration that would shorten the pause', async ({
  app,
}) => {
  await app.startPause('5 days');
  const fetchPauseEnd = async () =>
    Date.parse((await app.fetchResource('/cycle')).pausedUntil);
  const initialEndAt = await fetchPauseEnd();
  await app.pressButton('Extend pause');
  await expect(app.dialog.getByRole('option')).toHaveText(['6 days', '7 days']);
  await app.pressDialogButton('Extend');
  await app.expectText('Your pause is extended.');
  expect(((await fetchPauseEnd()) - initialEndAt) / DAY_MS).toBeCloseTo(1);
});

test('every button that would end a pause says so', async ({ app, panel }) => {
  await app.startPause('1 day');
  await expect(app.getButton('End pause')).toBeVisible();
  await app.pressButton('Back');
  await panel.advanceClock('Next event');
  await expect(panel.getItem('Notifications', 'pause ends soon')).toBeVisible();
  await expect(
    panel.getSection('Notifications').getByRole('button'),
  ).toHaveCount(0);
  await expect(panel.getSection('Widget').getByRole('button')).toHaveText(
    'End pause and check in',
  );
  await expect(app.getButton("I'm OK")).toBeHidden();

  await panel.setOption('Offline', true);
  await app.pressButton('End pause and check in');
  await expect(app.getButton('Send it now and end the pause')).toBeVisible();
  await app.pressButton('Protection status');
  await expect(app.getButton('End pause')).toBeVisible();
  await panel.setOption('Offline', false);
  await app.expectText('Monitoring is on.');
});
