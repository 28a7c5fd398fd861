import { startLegacyAccount, startNewAccount } from '../support/accounts.js';
import { defineAuditTests } from '../support/audit.js';
import { DAUGHTER_PHONE, expect } from '../support/fixtures.js';

const buildHomeOptions = app => ({ inView: [app.getButton("I'm OK")] });

defineAuditTests(test => {
  test('Home in each state', async ({ app, page, panel, auditScreen }) => {
    await auditScreen('home-confirmed', buildHomeOptions(app));
    await panel.advanceClock('Next event', '+5 min');
    await auditScreen('home-active', buildHomeOptions(app));
    await panel.advanceClock('Next event', 'Next event');
    await app.expectState('Due');
    await auditScreen('home-due', buildHomeOptions(app));
    await panel.advanceClock('Next event');
    await app.expectState('In grace');
    await auditScreen('home-in-grace', buildHomeOptions(app));
    await panel.advanceClock('+1 hour');
    await app.expectText('We began texting');
    await auditScreen('home-alerted', buildHomeOptions(app));
    await panel.setOption('Offline', true);
    await app.pressButton("I'm OK");
    await auditScreen('home-offline');
    await panel.setOption('Offline', false);
    await app.pressButton('Settings');
    await app.pressButton('Pause monitoring');
    await auditScreen('dialog-pause', { inView: [app.getField('Pause for')] });
    await app.pressDialogButton('Pause');
    await expect(app.dialog).toBeHidden();
    await page.reload();
    await auditScreen('home-paused', {
      inView: [app.getButton('End pause and check in')],
    });
    await app.pressButton('Extend pause');
    await auditScreen('dialog-extend-pause', {
      inView: [app.getField('Pause for')],
    });
    await app.pressDialogButton('Cancel');
    await app.pressButton('History');
    await auditScreen('history');
  });

  test('the first-steps prompt', async ({
    newApp: app,
    page,
    panel,
    auditScreen,
  }) => {
    await startNewAccount(app, panel);
    await app.pressButton('Add the widget');
    await auditScreen('dialog-widget');
    await app.pressDialogButton('I added it');
    await app.pressButton('Send a test text');
    await auditScreen('dialog-test-sms');
    await page.reload();
    await app.expectText('Three things to do next');
    await auditScreen('home-first-steps', buildHomeOptions(app));
  });

  test('the sleep-hours and other-devices prompts', async ({
    newApp: app,
    panel,
    auditScreen,
  }) => {
    await startLegacyAccount(app, panel);
    await app.expectText('When do you sleep?');
    await auditScreen('home-sleep-hours', buildHomeOptions(app));
    await panel.pressButton('New user');
    await app.expectText('Is this your new phone?');
    await auditScreen('home-other-devices', buildHomeOptions(app));
  });

  test('warnings and errors', async ({ app, page, panel, auditScreen }) => {
    await app.pressButton('Protection status');
    await app.expectText('Yes.');
    await auditScreen('protection');
    await panel.setOption('Notification permission', false);
    await panel.pressForNumber('Block', DAUGHTER_PHONE);
    await app.expectText('2 things need');
    await auditScreen('protection-problems');
    await app.pressButton('Back');
    await auditScreen('home-warnings', buildHomeOptions(app));
    await panel.advanceClock('+1 hour');
    await page.route('/checkins', route => route.abort());
    await app.pressButton("I'm OK");
    await expect(app.getButton('Retry')).toBeVisible();
    await auditScreen('home-unsent', buildHomeOptions(app));
    await page.reload();
    await page.evaluate(() => scrollTo(0, 0));
    await expect(app.getText(/^Not sent yet$/)).toBeInViewport({ ratio: 1 });
    await auditScreen('home-unsent-restart', buildHomeOptions(app));
    await page.unroute('/checkins');
    await panel.pressButton('Change consent version');
    await app.expectTitle('Your consent');
    await auditScreen('consent-renewal');
    // A language change sends PATCH /settings, whose response has the cycle too.
    await page.route('/{cycle,settings}', route => route.abort());
    await panel.pressButton('New user');
    await auditScreen('startup-failed');
    await app.expectText('We could not load your account');
  });
});
