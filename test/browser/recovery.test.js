import { DEVICE_STORAGE_KEY } from './support/drivers.js';
import { expect, test } from './support/fixtures.js';
import { SCREENSHOT_DIRECTORY } from './support/screenshots.js';

const restartWithTruncatedState = async page => {
  await page.addInitScript(key => {
    const device = JSON.parse(localStorage.getItem(key));
    device.storedItems.state = device.storedItems.state.slice(0, 200);
    localStorage.setItem(key, JSON.stringify(device));
  }, DEVICE_STORAGE_KEY);
  await page.reload();
};

test('with truncated state, the user can check in, and Home returns with the connection', async ({
  app,
  page,
  panel,
}) => {
  await panel.advanceClock('+1 hour');
  await panel.setOption('Offline', true);
  await restartWithTruncatedState(page);
  await app.pressButton("I'm OK");
  await app.expectText('Not sent yet');

  await panel.setOption('Offline', false);
  await app.expectState('Active');
  expect(await app.fetchResource('/events')).toHaveLength(2);
});

test('after a render error, the user can check in and the error is logged', async ({
  app,
  page,
  panel,
}) => {
  await page.route('/contacts', route => route.fulfill({ json: [null] }));
  await panel.advanceClock('+1 hour');
  await app.expectTitle('Something went wrong');
  await app.expectNoText('connection');
  await app.pressButton("I'm OK");
  await app.expectText('Checked in. Thank you.');
  await page.screenshot({
    path: `${SCREENSHOT_DIRECTORY}/error-boundary.png`,
  });
  expect(await app.fetchResource('/events')).toHaveLength(2);
  await expect(panel.getSection('Phone activity')).toContainText(
    'Logged render',
  );

  await page.unroute('/contacts');
  await app.pressButton('Try again');
  await app.expectState('Active');
});
