// Visits every screen, dialog and Home state at both text sizes, and leaves a
// screenshot of each in test-results/screenshots/.
import AxeBuilder from '@axe-core/playwright';

import { sizes } from '../../src/theme.js';
import { DAUGHTER_PHONE, expect, test as base } from './support/fixtures.js';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const DISPLAYS = {
  normal: { viewport: { width: 390, height: 844 }, isTextLarge: false },
  large: { viewport: { width: 320, height: 568 }, isTextLarge: true },
};

// Runs in the page.
const listLayoutFaults = minTargetSize => {
  const faults = [];
  for (const element of document.querySelectorAll('#phone *, [aria-modal] *')) {
    const { left, right, top, bottom, width, height } =
      element.getBoundingClientRect();
    const isControl = element.matches(
      'button, input, textarea, select, [role=checkbox], [role=switch]',
    );
    if (
      !element.checkVisibility() ||
      !(isControl || element.matches('[dir]'))
    ) {
      continue;
    }
    let scroller = element.parentElement;
    while (scroller && getComputedStyle(scroller).overflowY !== 'auto') {
      scroller = scroller.parentElement;
    }
    const checks = {
      'is clipped sideways': left < 0 || right > innerWidth + 1,
      'overflows its box':
        !isControl && element.scrollWidth > element.clientWidth + 1,
      'is unreachable': scroller
        ? scroller.clientHeight < minTargetSize
        : top < 0 || bottom > innerHeight + 1,
      'is too small': isControl && Math.min(width, height) < minTargetSize,
    };
    for (const [fault, isPresent] of Object.entries(checks)) {
      if (isPresent) {
        faults.push(`"${element.textContent}" ${fault}`);
      }
    }
  }
  return faults;
};

for (const [displayName, { viewport, isTextLarge }] of Object.entries(
  DISPLAYS,
)) {
  const test = base.extend({
    viewport,
    auditScreen: async ({ page, panel }, provide) => {
      await panel.setOption('200% text', isTextLarge);
      await provide(async name => {
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await page.evaluate(() => scrollTo(0, 0));
        await page.screenshot({
          path: `test-results/screenshots/${name}-${displayName}.png`,
        });
        expect
          .soft(await page.evaluate(listLayoutFaults, sizes.touchTarget), name)
          .toEqual([]);
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .exclude('#panel')
          .withTags(WCAG_TAGS)
          .analyze();
        expect
          .soft(
            violations.flatMap(({ id, nodes }) =>
              nodes.map(({ html }) => `${id}: ${html}`),
            ),
            name,
          )
          .toEqual([]);
      });
    },
  });

  test.describe(`${displayName} text`, () => {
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
}
