import { expect, test } from './support/fixtures.js';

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
