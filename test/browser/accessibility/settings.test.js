import { defineAuditTests } from '../support/audit.js';
import { expect } from '../support/fixtures.js';
import { setNotificationPermission } from '../support/notificationPermission.js';

const auditDialog = async ({ app, auditScreen }, buttonName, dialogName) => {
  await app.pressButton(buttonName);
  await expect(app.dialog).toBeVisible();
  const cancelButton = app.dialog.getByRole('button').last();
  await auditScreen(`dialog-${dialogName}`, { inView: [cancelButton] });
  await app.pressControl(cancelButton);
};

defineAuditTests(test => {
  test('settings', async ({ app, panel, auditScreen }) => {
    await app.pressButton('Settings');
    await auditScreen('settings');
    await app.pressButton('Send test SMS to myself');
    await app.expectText('Your test text: sent');
    await app.getField('In bed by, on an early night').selectOption('20');
    await setNotificationPermission(panel, false);
    await app.expectText('This reminder cannot show');
    await auditScreen('settings-edited', {
      inView: [app.getButton('Save schedule')],
    });
    await app.pressButton('Back');
    await app.pressDialogButton('Discard changes');
    await panel.setOption('Offline', true);
    await app.pressButton('Settings');
    await app.expectText('Try again');
    await auditScreen('settings-offline');
  });

  test('change of number', async ({ app, auditScreen }) => {
    await app.pressButton('Settings');
    await app.pressButton('Change my number');
    await app.getField('Your new mobile number').fill('201 555 0188');
    await auditScreen('change-number');
    await app.pressButton('Text me a code');
    await app.expectTitle('Enter your code');
    await auditScreen('confirm-number');
  });

  test('account dialogs', async ({ app, panel, auditScreen }) => {
    const fixtures = { app, auditScreen };
    // The server keeps the first sign-in as another device.
    await panel.pressButton('Fully set up');
    await panel.advanceClock('+24 hours');
    await panel.setOption('Gateway down', true);
    await panel.advanceClock('+5 min');
    await app.pressButton('Settings');
    await app.pressButton('Check in');
    await auditDialog(fixtures, 'Sign out', 'sign-out');
    await auditDialog(fixtures, 'Sign out other phones', 'other-phones');
    await auditDialog(fixtures, 'Withdraw consent', 'withdrawal');
    await auditDialog(fixtures, 'Request data deletion', 'deletion');
  });
});
