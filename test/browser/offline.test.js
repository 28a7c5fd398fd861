import { expect, test } from './support/fixtures.js';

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
    /has not reached us yet\. Until it does, your contacts would still be texted at 3:0\d AM/,
  );
});

test('a list that failed to load offers to try again', async ({
  app,
  page,
}) => {
  await page.route('/events', route => route.fulfill({ status: 500 }));
  await app.pressButton('History');
  await app.expectText('We could not reach Stillwell');
  await page.route('/events', route => route.fulfill({ json: [] }));
  await app.pressButton('Try again');
  await app.expectText(/^No check-ins yet\.$/);
});

test('the state follows the clock with no request', async ({ app, panel }) => {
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
  await expect(app.getButton('1 problem')).toBeVisible();
  await expect(app.root.getByRole('alert')).toContainText(
    'It must reach us by',
  );
  await panel.advanceClock('+1 hour');
  await app.expectState('Alerted');

  await panel.setOption('Offline', false);
  await app.expectState('Active');
});

test('Home doubts its status after a change whose response was lost', async ({
  app,
  page,
  panel,
}) => {
  await page.route('/pause', async route => {
    await route.fetch();
    await page.route('/cycle', cycleRoute => cycleRoute.abort());
    await route.abort();
  });
  await app.pressButton('Settings');
  await app.pressButton('Pause monitoring');
  await app.pressDialogButton('Pause');
  await app.pressDialogButton('Cancel');
  await panel.setOption('Offline', true);
  await page.reload();
  await app.expectText('the status shown may be wrong');

  await page.unroute('/cycle');
  await panel.setOption('Offline', false);
  await app.expectState('Paused');
});

test('retrying a contact whose response was lost saves it once', async ({
  app,
  page,
}) => {
  await page.route('/contacts', route =>
    route.request().method() === 'POST'
      ? route.fetch().then(() => route.abort())
      : route.continue(),
  );
  await app.pressButton('Contacts');
  await app.pressButton('Add a contact');
  await app.submitContact('Son', '201 555 0151');
  await app.pressButton('Retry');
  await app.expectText('Contact saved.');
  expect(await app.fetchResource('/contacts')).toHaveLength(3);
});
