import { listBounds } from './support/bounds.js';
import { expect, test } from './support/fixtures.js';

test("a toast and the offline banner move none of Home's links", async ({
  app,
  panel,
}) => {
  await panel.advanceClock('+1 hour');
  const links = ['Contacts', 'Message', 'Settings', 'History'].map(
    app.getButton,
  );
  const expectedBounds = await listBounds(links);

  await app.pressButton("I'm OK");
  await app.expectText('Checked in. Thank you.');
  expect(await listBounds(links)).toEqual(expectedBounds);

  await panel.setOption('Offline', true);
  await app.expectText('Offline – will sync');
  expect(await listBounds(links)).toEqual(expectedBounds);
});

test("an error toast and the offline banner neither move nor cover a form's button", async ({
  app,
  panel,
}) => {
  await app.pressButton('Message');
  const controls = [
    app.getButton('Back'),
    app.getField('Your message'),
    app.getButton('Save'),
  ];
  const expectedBounds = await listBounds(controls);

  await panel.setOption('Offline', true);
  await app.getField('Your message').fill('Please ring my doorbell.');
  await app.pressButton('Save');
  await app.expectText('Check your connection');
  expect(await listBounds(controls)).toEqual(expectedBounds);
  await app.getButton('Save').click({ trial: true });
});

test('the last control scrolls clear of the offline banner, and keeps its position when the banner is hidden', async ({
  app,
  panel,
}) => {
  await app.pressButton('Settings');
  await panel.setOption('Offline', true);
  const banner = app.getText('Offline – will sync');
  const content = app.root
    .getByRole('heading', { name: 'Settings', exact: true })
    .locator('..');
  const lastElement = content.locator('> :last-child');
  await expect(async () => {
    await content.evaluate(element => element.scrollIntoView(false));
    const [{ y, height }, bannerBounds] = await listBounds([
      lastElement,
      banner,
    ]);
    expect(y + height).toBeLessThan(bannerBounds.y);
  }).toPass();

  const expectedBounds = await lastElement.boundingBox();
  await panel.setOption('Offline', false);
  await expect(banner).toBeHidden();
  expect(await lastElement.boundingBox()).toEqual(expectedBounds);
});

test('an error toast is dismissed on navigating forward or back', async ({
  app,
  page,
  panel,
}) => {
  await panel.advanceClock('+1 hour');
  await page.route('/checkins', route => route.abort());
  await app.pressButton("I'm OK");
  await expect(app.getButton('Retry')).toBeVisible();
  await app.pressButton('Settings');
  await app.expectTitle('Settings');
  await expect(app.getButton('Dismiss')).toBeHidden();

  await page.unroute('/checkins');
  await page.route('/sms/test', route =>
    route.fulfill({ status: 429, json: { code: 'rateLimited' } }),
  );
  await app.pressButton('Send test SMS to myself');
  await app.expectText('Too many tries');
  await app.pressButton('Back');
  await app.expectState('Active');
  await app.expectNoText('Too many tries');
});

test('an error that arrives after its screen was left says so, and offers no retry', async ({
  app,
  page,
}) => {
  await app.pressButton('Settings');
  const pendingRoutes = [];
  await page.route('/sms/test', route => pendingRoutes.push(route));
  await app.pressButton('Send test SMS to myself');
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await app.pressButton('Back');
  await pendingRoutes[0].fulfill({
    status: 503,
    json: { code: 'smsUnavailable' },
  });

  await app.expectText('There was a problem on the screen that you just left.');
  await expect(app.getButton('Retry')).toBeHidden();
});

test('a second tap after 0.6 s does not confirm a destructive dialog', async ({
  app,
}) => {
  await app.pressButton('Settings');
  // Both taps run in the page, whose timers keep their order under any load.
  await app.waitForDoubleTapInterval();
  await app.getButton('Withdraw consent').evaluate(async button => {
    button.click();
    await new Promise(resolve => setTimeout(resolve, 600));
    [...document.querySelectorAll('[aria-modal] button')].at(-2).click();
  });
  await app.pressDialogButton('Cancel');
  await expect(app.dialog).toBeHidden();
  expect(await app.fetchResource('/contacts')).toHaveLength(2);
});
