import { defineAuditTests } from '../support/audit.js';
import { DAUGHTER_PHONE, expect } from '../support/fixtures.js';

defineAuditTests(test => {
  test('Home in each state', async ({ app, panel, auditScreen }) => {
    await auditScreen('home-active');
    await panel.advanceClock('+12 hours');
    await app.expectState('Due');
    await auditScreen('home-due');
    await panel.advanceClock('Next event');
    await app.expectState('In grace');
    await auditScreen('home-in-grace');
    await panel.advanceClock('+1 hour');
    await app.expectText('We began texting');
    await auditScreen('home-alerted');
    await panel.setOption('Offline', true);
    await app.pressButton("I'm OK");
    await auditScreen('home-offline');
    await panel.setOption('Offline', false);
    await app.pressButton('Settings');
    await app.pressButton('Pause monitoring');
    await auditScreen('dialog-pause');
    await app.pressDialogButton('Pause');
    await app.pressButton('Back');
    await auditScreen('home-paused');
    await app.pressButton('History');
    await auditScreen('history');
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
    await auditScreen('home-warnings');
    await panel.advanceClock('+1 hour');
    await page.route('/checkins', route => route.abort());
    await app.pressButton("I'm OK");
    await expect(app.getButton('Retry')).toBeVisible();
    await auditScreen('home-unsent');
    await page.unroute('/checkins');
    await panel.pressButton('Change consent version');
    await app.expectTitle('Your consent');
    await auditScreen('consent-renewal');
    await page.route('/cycle', route => route.abort());
    await panel.pressButton('New user');
    await auditScreen('startup-failed');
  });
});
