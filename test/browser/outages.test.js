import { MINUTE_MS } from '@stillwell/domain';

import { SET_UP_USER_PHONE } from '../../dev/testLogins.js';
import {
  DAUGHTER_PHONE,
  expect,
  NEIGHBOUR_PHONE,
  test,
} from './support/fixtures.js';
import { advanceServerClock } from './support/requests.js';

const expectSentAlertCount = async (panel, expectedCount) => {
  for (const phoneE164 of [DAUGHTER_PHONE, NEIGHBOUR_PHONE]) {
    await expect(
      panel.getAlerts(phoneE164).filter({ hasNotText: /^FAILED/ }),
    ).toHaveCount(expectedCount);
  }
};

const advanceMinutes = (panel, minuteCount) =>
  panel.repeatClockStep('+5 min', minuteCount / 5);

const fetchStatusCode = async (page, path) =>
  (await page.request.get(path)).status();

test('advancing the clock by 13 hours is no outage, so the alert is on time', async ({
  app,
  panel,
}) => {
  const { graceEndsAt } = await app.fetchResource('/cycle');
  await panel.advanceClock('+12 hours', '+1 hour');
  await app.expectState('Alerted');
  await expectSentAlertCount(panel, 1);
  const { lastAlertAt } = await app.fetchResource('/cycle');
  expect(Date.parse(lastAlertAt) - Date.parse(graceEndsAt)).toBeLessThan(
    MINUTE_MS,
  );
});

test('after 13 hours with the server down, the alert is held for 30 minutes', async ({
  app,
  page,
  panel,
}) => {
  await panel.setOption('Server down', true);
  await panel.advanceClock('+12 hours', '+1 hour');
  expect(await fetchStatusCode(page, '/health')).toBe(502);

  await panel.setOption('Server down', false);
  // The sign-in code, and the reminder SMS that the hold sends at once.
  await expect(panel.getSms(`To ${SET_UP_USER_PHONE}`)).toHaveCount(2);
  await advanceMinutes(panel, 25);
  await app.expectState('In grace');
  await expectSentAlertCount(panel, 0);

  await advanceMinutes(panel, 5);
  await app.expectState('Alerted');
  await expectSentAlertCount(panel, 1);
});

test('a check-in made while the server is down prevents the alert', async ({
  app,
  panel,
}) => {
  await panel.setOption('Server down', true);
  await panel.advanceClock('+12 hours');
  await app.pressButton("I'm OK");
  await panel.advanceClock('+1 hour');

  await panel.setOption('Server down', false);
  await app.expectState('Active');
  await panel.advanceClock('+1 hour');
  expect(await app.fetchResource('/cycle')).toMatchObject({ state: 'Active' });
  await expectSentAlertCount(panel, 0);
});

test('alerts that failed with the gateway down are sent within 15 minutes of its recovery', async ({
  app,
  page,
  panel,
}) => {
  await panel.advanceClock('+12 hours');
  await panel.setOption('Gateway down', true);
  await panel.advanceClock('+1 hour', '+1 hour');
  await app.expectState('Alerted');
  await expectSentAlertCount(panel, 0);
  // After a clock step, each job counts as stalled until its next pass.
  await expect.poll(() => fetchStatusCode(page, '/health')).toBe(200);
  expect(await fetchStatusCode(page, '/health/alerts')).toBe(503);

  await panel.setOption('Gateway down', false);
  await advanceMinutes(panel, 15);
  await expectSentAlertCount(panel, 1);
  expect(await fetchStatusCode(page, '/health/alerts')).toBe(200);
});

test('Home attributes a gateway outage to the service, and polls until it ends', async ({
  app,
  page,
  panel,
}) => {
  await panel.advanceClock('+12 hours');
  await panel.setOption('Gateway down', true);
  await panel.advanceClock('+1 hour', '+1 hour');
  await app.expectText('The problem is on our side, and we will keep trying.');
  await app.expectNoText('Review contacts');

  // Unlike the panel's commands, these cause no sync.
  await page.request.post('/dev/set-gateway-down', { data: { isDown: false } });
  await advanceServerClock(page, 15 * MINUTE_MS);
  await app.expectNoText('The problem is on our side');
  await app.expectNoText('Nobody can be reached');
});
