import { expect, test } from './support/fixtures.js';
import { loseResponses } from './support/loseResponses.js';

/** Delays the requests to `path` until the returned function is called. */
const delayRequests = async (page, path) => {
  let releaseRequests;
  const released = new Promise(resolve => {
    releaseRequests = resolve;
  });
  await page.route(path, route => released.then(() => route.continue()));
  return releaseRequests;
};

test('Home shows the unconfirmed-change warning until the result is known', async ({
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
  await app.expectText('We could not confirm this change');
  await app.pressDialogButton('Cancel');
  await panel.setOption('Offline', true);
  await page.reload();
  await app.expectText('the status shown may be wrong');

  await page.unroute('/cycle');
  await panel.setOption('Offline', false);
  await app.expectState('Paused');
});

test('a pause and a save whose responses are lost show as done', async ({
  app,
  page,
}) => {
  await loseResponses(page, 'POST', '/pause');
  await loseResponses(page, 'PATCH', '/settings');
  await app.pressButton('Settings');
  await app.getField('Grace time').selectOption('6 hours');
  await app.pressButton('Save schedule');
  await app.expectText('Schedule saved.');
  await app.pressButton('Pause monitoring');
  await app.pressDialogButton('Pause');
  await app.expectText('Monitoring is paused.');
  await expect(app.dialog).toBeHidden();
});

test('retrying a contact whose result is unknown saves it once', async ({
  app,
  page,
}) => {
  await app.pressButton('Contacts');
  await app.pressButton('Add a contact');
  await page.route('/cycle', route => route.abort());
  await loseResponses(page, 'POST', '/contacts');
  await app.submitContact('Son', '201 555 0151');
  await app.expectText('We could not confirm this change');
  await page.unrouteAll();
  await app.pressButton('Retry');
  await app.expectText('Contact saved.');
  expect(await app.fetchResource('/contacts')).toHaveLength(3);
});

test('a text field stays enabled during its save, and rejects edits', async ({
  app,
  page,
}) => {
  const field = app.getField('Your message');
  await app.pressButton('Message');
  await field.fill('Please ring the bell twice.');
  const releaseRequests = await delayRequests(page, '/settings');
  await app.pressButton('Save');
  await expect(field).toBeEditable();
  await field.pressSequentially(' Or knock.');
  await expect(field).toHaveValue('Please ring the bell twice.');
  releaseRequests();
  await app.expectText('Message saved.');
});

test('a picker and a switch are disabled during their saves', async ({
  app,
  page,
}) => {
  const picker = app.getField('Grace time');
  const toggle = app.getField('Bedtime reminder');
  await app.pressButton('Settings');
  await picker.selectOption('6 hours');
  const releaseRequests = await delayRequests(page, '/settings');
  await app.pressButton('Save schedule');
  await app.pressControl(toggle);
  await expect(picker).toBeDisabled();
  await expect(toggle).toBeDisabled();

  releaseRequests();
  await expect(picker).toBeEnabled();
  await expect(toggle).toBeEnabled();
  await expect(toggle).not.toBeChecked();
});

test('a check-in sends 2 requests, and a Settings switch 1', async ({
  app,
  page,
}) => {
  const requests = [];
  await app.pressButton('Protection status');
  await app.expectText('Everything is ready');
  await app.pressButton('Back');
  await app.pressButton('Settings');
  await app.expectText('You agreed on');
  await expect(app.root.getByRole('progressbar')).toHaveCount(0);
  page.on('request', request => {
    const { pathname } = new URL(request.url());
    if (!pathname.startsWith('/dev/')) {
      requests.push(`${request.method()} ${pathname}`);
    }
  });

  await app.pressControl(app.getField('Bedtime reminder'));
  await app.pressButton('Back');
  await app.pressButton("I'm OK");
  await app.expectText('Checked in. Thank you.');
  await app.pressButton('Dismiss');
  await expect
    .poll(() => requests)
    .toEqual(['PATCH /settings', 'POST /checkins', 'GET /events']);
});
