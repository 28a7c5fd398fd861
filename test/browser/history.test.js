import { colors } from '../../src/theme.js';
import { expect, test } from './support/fixtures.js';
import { getIcon } from './support/icons.js';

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

test('after a restart offline, History has the last known events and the unsent check-in', async ({
  app,
  page,
  panel,
}) => {
  await panel.advanceClock('+1 hour');
  await panel.setOption('Offline', true);
  await app.pressButton("I'm OK");
  await page.reload();
  await app.pressButton('History');
  await expect(app.getText(/^Checked in$/)).toHaveCount(2);
  await expect(app.getText(/^Not sent yet$/)).toHaveCount(1);
});

test('an unknown event type or field from a newer server is ignored', async ({
  app,
  page,
}) => {
  const [event] = await app.fetchResource('/events');
  const json = [
    { id: 'event-2', type: 'visit', at: event.at },
    { ...event, mood: 'good' },
  ];
  await page.route('/events', route => route.fulfill({ json }));
  await app.pressButton('History');
  await expect
    .poll(async () => (await app.getDeviceState()).storedItems.state)
    .toContain('"visit"');
  await expect(app.getText(/^Checked in$/)).toHaveCount(1);
  expect((await app.getDeviceState()).loggedErrors).toEqual([]);
});

test('events are grouped by local day, and an alert has its own color', async ({
  app,
  panel,
}) => {
  await panel.advanceClock('+24 hours');
  await app.pressButton("I'm OK");
  await app.pressButton('History');
  const lines = app.getText(
    /^(Today|Yesterday|Checked in|Alert for a missed check-in)$/,
  );
  const alertTitle = 'Alert for a missed check-in';
  await expect(lines).toHaveText([
    'Today',
    'Checked in',
    alertTitle,
    'Yesterday',
    'Checked in',
  ]);
  await expect(getIcon(app.root, 'triangle-alert')).toHaveAttribute(
    'stroke',
    colors.error,
  );

  await panel.setTimeZone('Europe/London');
  await expect(lines).toHaveText([
    'Today',
    'Checked in',
    'Yesterday',
    alertTitle,
    'Checked in',
  ]);
});
