import { defineAuditTests } from '../support/audit.js';
import { expect } from '../support/fixtures.js';

defineAuditTests(test => {
  test('message and settings', async ({ app, auditScreen }) => {
    await app.pressButton('Message');
    await auditScreen('message');
    await app.pressButton('Back');
    await app.pressButton('Settings');
    await auditScreen('settings');
    await app.pressButton('Send test SMS to myself');
    await app.expectText('Your test text');
    await auditScreen('settings-options');
    const buttonsByDialog = {
      withdrawal: 'Withdraw consent',
      'sign-out': 'Sign out',
      deletion: 'Request data deletion',
    };
    for (const [name, button] of Object.entries(buttonsByDialog)) {
      await app.pressButton(button);
      await expect(app.dialog).toBeVisible();
      await auditScreen(`dialog-${name}`);
      await app.pressDialogButton('Cancel');
    }
    await auditScreen('settings-account');
  });
});
