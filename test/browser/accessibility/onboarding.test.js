import { defineAuditTests } from '../support/audit.js';

defineAuditTests(test => {
  test('sign-in, consent and setup', async ({
    newApp: app,
    panel,
    auditScreen,
  }) => {
    await auditScreen('welcome');
    await app.getField('Your mobile number').fill('201 555 0177');
    await app.pressButton('Text me a code');
    await app.pressButton('Sign in');
    await auditScreen('code');
    await panel.pressButton('New user');
    await auditScreen('consent');
    await app.giveConsent();
    await app.expectText('Step 1 of 3');
    await auditScreen('setup-cycle');
    await app.pressButton('Next');
    await auditScreen('setup-grace');
    await app.pressButton('Next');
    await app.pressButton('Start');
    await auditScreen('setup-contacts');
  });

  test('contacts', async ({ app, auditScreen }) => {
    await app.pressButton('Contacts');
    await app.expectNoText('still sending');
    await auditScreen('contacts');
    await app.pressControl(
      app.root.getByRole('button', { name: 'Tell my contacts' }),
    );
    await auditScreen('tell-contacts');
    await app.pressButton('Back');
    await app.pressButton('Add a contact');
    await app.pressButton('Choose from address book');
    await auditScreen('address-book');
    await app.pressControl(app.getText('Café'));
    await auditScreen('contact-form');
    await app.pressButton('Back');
    await auditScreen('dialog-unsaved');
    await app.pressDialogButton('Discard changes');
    for (const name of ['Daughter', 'Neighbour']) {
      await app.pressButton(`Delete ${name}`);
      await auditScreen('dialog-delete-contact');
      await app.pressDialogButton('Delete contact');
      await app.expectNoText(name);
    }
    await auditScreen('contacts-empty');
    await app.pressButton('Back');
    await auditScreen('home-stopped');
  });
});
