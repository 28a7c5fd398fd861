import { defineAuditTests } from '../support/audit.js';
import { DAUGHTER_PHONE } from '../support/fixtures.js';
import { advanceToStep } from '../support/setup.js';
import { requestCode, submitCode } from '../support/signIn.js';

const RATE_LIMITED_RESPONSE = {
  status: 429,
  headers: { 'retry-after': '2940' },
  json: { code: 'rateLimited' },
};

defineAuditTests((test, displayName) => {
  test('sign-in', async ({ newApp: app, page, auditScreen }) => {
    await auditScreen('welcome', {
      inView:
        displayName === 'large'
          ? []
          : [
              app.getField('Your mobile number'),
              app.getText('not a medical device'),
            ],
    });
    await app.pressButton('Language: English');
    await auditScreen('welcome-language');
    await app.pressButton('Language: English');
    await page.route('/auth/code', route => route.abort());
    await requestCode(app);
    await app.expectText('Retry');
    await auditScreen('welcome-unreachable', {
      inView: [app.getButton('I already have a code')],
    });
    await app.pressButton('I already have a code');
    await app.pressButton('Sign in');
    await auditScreen('code');
    await page.route('/auth/verify', route =>
      route.fulfill(RATE_LIMITED_RESPONSE),
    );
    await submitCode(app, '123456');
    await auditScreen('code-wait', { inView: [app.getText('Please wait')] });
  });

  test('consent and setup', async ({ newApp: app, panel, auditScreen }) => {
    await panel.pressButton('New user');
    await auditScreen('consent');
    await app.giveConsent();
    await app.expectText('Step 1 of 3');
    await auditScreen('setup-cycle');
    await advanceToStep(app, 2);
    await auditScreen('setup-grace');
    await advanceToStep(app, 3);
    await app.pressButton('Start');
    await auditScreen('setup-contacts');
    await app.pressButton('Sign out');
    await app.expectText('Sign out before you finish?');
    await auditScreen('dialog-setup-sign-out');
    await app.pressDialogButton('Continue setup');
    await app.pressButton('Cancel setup');
    await auditScreen('dialog-setup-cancel');
    await app.pressDialogButton('Withdraw consent');
    await app.expectText('Monitoring has stopped');
    await auditScreen('consent-withdrawn');
  });

  test('contact form and message', async ({ app, auditScreen }) => {
    await app.pressButton('Message');
    await auditScreen('message');
    await app.pressButton('Back');
    await app.pressButton('Contacts');
    await app.pressButton('Add a contact');
    await app.pressButton('Choose from address book');
    await auditScreen('address-book');
    await app.pressControl(app.getText('Café'));
    await auditScreen('contact-form');
    await app.submitContact('Office', '+44 20 7946 0123');
    await app.expectText('Is this the right number?');
    await auditScreen('dialog-doubtful-number');
    await app.pressDialogButton('Correct it');
    await app.pressButton('Back');
    await auditScreen('dialog-unsaved');
  });

  test('contact list', async ({ app, panel, auditScreen }) => {
    await app.pressButton('Contacts');
    await app.expectNoText('still sending');
    await auditScreen('contacts');
    await app.pressControl(
      app.root.getByRole('button', { name: 'Tell my contacts' }),
    );
    await auditScreen('tell-contacts');
    await app.pressButton('Back');
    await panel.pressForNumber('Fail SMS', DAUGHTER_PHONE);
    await panel.advanceClock('+24 hours');
    await app.expectText('Our last text failed');
    await auditScreen('contacts-failed');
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
