import { RETENTION_DAYS } from '@stillwell/domain';

import {
  DAUGHTER_PHONE,
  expect,
  NEIGHBOUR_PHONE,
  test,
} from './support/fixtures.js';

const UNSENT_RECOVERY_WARNING = /not had the “all is well” text yet/;

const expectSignOutDialog = async (app, text, extraButtons) => {
  await app.pressButton('Sign out');
  await expect(app.dialog).toContainText(text);
  await expect(app.dialog.getByRole('button')).toHaveText([
    ...extraButtons,
    'Sign out',
    'Cancel',
  ]);
};

test.describe('the sign-out dialog', () => {
  test('gives the alert time while the cycle runs, and offers to pause or stop', async ({
    app,
    panel,
  }) => {
    await app.pressButton('Settings');
    for (const clockStep of ['+5 min', '+12 hours', 'Next event']) {
      await panel.advanceClock(clockStep);
      await expectSignOutDialog(
        app,
        /Monitoring continues.* text your contacts at 3:0\d\sAM/,
        ['Pause monitoring', 'Stop monitoring'],
      );
      await app.pressDialogButton('Cancel');
    }
    await app.pressButton('Sign out');
    await app.pressDialogButton('Stop monitoring');
    await expect(app.dialog).toContainText('Withdraw your consent?');
  });

  test('gives the end of a pause, and the time of the alert that follows', async ({
    app,
    panel,
  }) => {
    await app.pressButton('Settings');
    await app.pressButton('Sign out');
    await app.pressDialogButton('Pause monitoring');
    await app.pressDialogButton('Pause');
    await expectSignOutDialog(
      app,
      /paused until 2:0\d\sPM tomorrow.* text your contacts at 3:0\d\sAM on /,
      ['Stop monitoring'],
    );
    await app.pressDialogButton('Sign out');
    await app.expectTitle('Stillwell');
    await expect(panel.getSection('Widget')).toContainText(/sign in/i);

    const alerts = panel.getAlerts(DAUGHTER_PHONE);
    await panel.advanceClock('+24 hours', '+12 hours');
    await expect(alerts).toHaveCount(0);
    await panel.advanceClock('+1 hour');
    await expect(alerts).toContainText([/3:0\d\sAM/]);
  });

  test('says that nothing is monitored while Alerted or stopped', async ({
    app,
    panel,
  }) => {
    await app.pressButton('Settings');
    await panel.advanceClock('+24 hours');
    await expectSignOutDialog(
      app,
      /Nothing is monitored until you sign in and check in.*Check in first/,
      ['Stop monitoring'],
    );
    await app.pressDialogButton('Cancel');

    await panel.pressForNumber('Block', DAUGHTER_PHONE);
    await panel.pressForNumber('Block', NEIGHBOUR_PHONE);
    await expectSignOutDialog(app, 'Monitoring is off', []);
  });
});

test('withdrawal and deletion warn while an "all is well" SMS is unsent', async ({
  app,
  panel,
}) => {
  const expectWarning = async buttonName => {
    await app.pressButton(buttonName);
    await expect(app.getText(UNSENT_RECOVERY_WARNING)).toContainText(
      '2 contacts',
    );
    await app.pressDialogButton('Cancel');
  };
  await panel.advanceClock('+24 hours');
  await panel.setOption('Gateway down', true);
  await panel.advanceClock('+5 min');
  await app.pressButton("I'm OK");
  await app.expectText('Checked in.');
  await app.pressButton('Settings');
  await expectWarning('Withdraw consent');
  await expectWarning('Request data deletion');
  // The status is now failed, and the SMS is still retried.
  await panel.advanceClock('+1 hour');
  await app.pressButton('Back');
  await app.expectText('“All is well”: has not got through yet.');
  await app.pressButton('Settings');
  await expectWarning('Withdraw consent');

  await panel.setOption('Gateway down', false);
  await panel.advanceClock('+1 hour');
  await app.pressButton('Withdraw consent');
  await expect(app.dialog).toContainText('Monitoring stops');
  await app.expectNoText(UNSENT_RECOVERY_WARNING);
});

test('deletion states the retention periods, signs out and stops the alerts', async ({
  app,
  panel,
}) => {
  await app.pressButton('Settings');
  await app.pressButton('Request data deletion');
  await expect(app.dialog).toContainText(
    `within an hour, and from our backups within ${RETENTION_DAYS.backup} days`,
  );
  await app.pressDialogButton('Delete my data');
  await app.expectTitle('Stillwell');
  await panel.advanceClock('+24 hours');
  await expect(panel.getAlerts()).toHaveCount(0);
});
