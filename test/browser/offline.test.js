import { expectInViewport, listBounds } from './support/bounds.js';
import { DAUGHTER_PHONE, expect, test } from './support/fixtures.js';
import { installRobotoFont } from './support/robotoFont.js';
import { advanceToLastStep, openSetup } from './support/setup.js';

test('a restart opens a working Home while every request hangs', async ({
  app,
  page,
  panel,
}) => {
  await panel.advanceClock('+12 hours');
  await page.route(/\/(cycle|settings|checkins|contact)/, () => {});
  await page.reload();
  await app.expectState('Due');
  await app.pressButton("I'm OK");
  await app.expectState('Active');

  await page.reload();
  await app.expectText(
    /Unless it arrives first, we will text your contacts at 3:0\d\sAM/,
  );
});

test('offline, the state follows the clock, and a snooze that arrives after the alert is rejected', async ({
  app,
  panel,
}) => {
  await panel.setOption('Offline', true);
  await panel.advanceClock('+12 hours');
  await app.expectState('Due');
  await app.pressButton('Snooze 1 hour');
  await app.expectText('Your snooze has not reached us yet');
  await panel.advanceClock('+1 hour');

  await panel.setOption('Offline', false);
  await app.expectState('Alerted');
  await expect(app.root.getByRole('alert')).toContainText(
    'snooze could not be applied',
  );
});

test('an unsent check-in does not hide that the grace time has ended', async ({
  app,
  panel,
}) => {
  await panel.advanceClock('+12 hours');
  await panel.setOption('Offline', true);
  await app.pressButton("I'm OK");
  await app.expectText('Your check-in has not reached us yet');
  await expect(app.root.getByRole('alert')).toContainText(
    'It must reach us by',
  );
  await panel.advanceClock('+1 hour');
  await app.expectState('Alerted');
  await expect(app.root.getByRole('alert')).toHaveText(
    'Not sent yet. We will keep trying.',
  );

  await panel.setOption('Offline', false);
  await app.expectState('Active');
});

test('two unsent snoozes add no time to the countdown', async ({
  app,
  panel,
}) => {
  await panel.advanceClock('+12 hours', 'Next event', 'Next event', '+5 min');
  await panel.setOption('Offline', true);
  await app.pressButton('Snooze 1 hour');
  await panel.advanceClock('+5 min');
  await app.pressButton('Snooze 1 hour');

  await expect(app.getButton('Snooze 1 hour')).toBeHidden();
  await expect(app.root.getByRole('timer')).toHaveText(
    /^1[89]\smin \d\d\ssuntil we text your contacts$/,
  );
});

test.describe('at 360 x 640', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  for (const [kind, buttonName] of [
    ['check-in', "I'm OK"],
    ['snooze', 'Snooze 1 hour'],
  ]) {
    test(`an unsent ${kind} moves no button, and has the alert time in view after a restart`, async ({
      app,
      page,
      panel,
    }) => {
      const getButtonBounds = async () => {
        await page.evaluate(() => scrollTo(0, 0));
        return app.getButton(buttonName).boundingBox();
      };
      await panel.advanceClock('+12 hours', 'Next event', 'Next event');
      const initialBounds = await getButtonBounds();
      await panel.setOption('Offline', true);
      await app.pressButton(buttonName);
      await app.expectText(`Your ${kind} has not reached us yet`);
      expect(await getButtonBounds()).toEqual(initialBounds);

      await page.reload();
      await app.expectState('In grace');
      expect(await getButtonBounds()).toEqual(initialBounds);
      const alertTime = app.getText(/we will text your contacts at 3:0\d\sAM/);
      for (const locator of [
        alertTime,
        app.root.getByRole('timer'),
        app.getButton("I'm OK"),
      ]) {
        await expect(locator).toBeInViewport({ ratio: 1 });
      }
      const { y, height } = await alertTime.boundingBox();
      const bannerBounds = await app
        .getText('Offline – will sync')
        .boundingBox();
      expect(y + height).toBeLessThanOrEqual(bannerBounds.y);
    });
  }
});

test.describe('at 320 x 568 with 200% text', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(({ context }) => installRobotoFont(context));

  for (const [kind, buttonName, expectedText] of [
    ['check-in', "I'm OK", /^Must arrive by 3:0\d\sAM$/],
    ['snooze', 'Snooze 1 hour', /^Snooze must arrive by 3:0\d\sAM$/],
  ]) {
    test(`an unsent ${kind} has the alert time in view until the alert`, async ({
      app,
      page,
      panel,
    }) => {
      const alertTime = app.getText(expectedText);
      // With the timer in view, the toast is above the badges.
      const locators = [
        app.root.getByRole('timer'),
        alertTime,
        app.getText(/^Not sent yet$/),
      ];
      await panel.setOption('200% text', true);
      await panel.advanceClock('+12 hours');
      await panel.setOption('Offline', true);
      await app
        .getButton(buttonName)
        .evaluate(button => button.scrollIntoView());
      await app.pressButton(buttonName);
      await app.expectText(`Your ${kind} has not reached us yet`);
      await expectInViewport(locators, 1);
      await page.reload();
      await app.expectState('Due');
      await expectInViewport(locators, 1);

      const [{ y, height }, labelBounds, bannerBounds] = await listBounds([
        alertTime,
        app.getText(/^I'm OK$/),
        app.getText('Offline – will sync'),
      ]);
      expect(y + height).toBeLessThanOrEqual(
        Math.min(labelBounds.y, bannerBounds.y),
      );

      await panel.advanceClock('+1 hour');
      await app.expectState('Alerted');
      await app.expectNoText(expectedText);
    });
  }
});

test('a check-in that arrives a cycle late is reported as too old', async ({
  app,
  page,
  panel,
}) => {
  await panel.advanceClock('+12 hours', '+5 min');
  await panel.setOption('Offline', true);
  await app.pressButton("I'm OK");
  await panel.advanceClock('+12 hours', '+5 min');
  await panel.setOption('Offline', false);
  await expect(app.root.getByRole('alert')).toHaveText(
    /too old.* tap “I'm OK” again/,
  );
  await app.expectState('Alerted');

  await page.reload();
  await app.expectText('reached us too late to count');
  await app.pressButton("I'm OK");
  await app.expectText('Checked in. Thank you.');
});

test('a 409 ends the Active state even while GET /cycle fails', async ({
  app,
  page,
}) => {
  await page.route('/cycle', route => route.abort());
  await page.request.post('/dev/change-consent-version');
  await app.pressButton("I'm OK");
  await expect(app.root.getByRole('alert')).toHaveText(
    'Monitoring is off until you give your consent.',
  );
  await app.pressButton('Back');
  await app.expectState('Not monitoring');
  await expect(app.getButton("I'm OK")).toBeHidden();
});

test('a Start that arrives 14 hours late starts monitoring then', async ({
  newApp: app,
  page,
  panel,
}) => {
  await openSetup(app, panel);
  await advanceToLastStep(app, {
    cycleLabel: '12 hours',
    graceLabel: '1 hour',
  });
  await app.addContact('Daughter', DAUGHTER_PHONE);
  await page.route('/checkins', route => route.abort());
  await app.pressButton('Start');
  await app.expectText('Not sent yet');
  await panel.setOption('Offline', true);
  await page.unroute('/checkins');
  await panel.advanceClock('+12 hours', '+1 hour', '+1 hour');

  await panel.setOption('Offline', false);
  await app.expectText(/^12\sh$/);
  await panel.advanceClock('+1 hour');
  await expect(panel.getAlerts(DAUGHTER_PHONE)).toHaveCount(0);
});
