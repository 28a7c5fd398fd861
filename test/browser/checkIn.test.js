import { SECOND_MS } from '@stillwell/domain';

import { listBounds } from './support/bounds.js';
import { expect, test } from './support/fixtures.js';
import { getIcon } from './support/icons.js';
import { advanceServerClock } from './support/requests.js';

const DEFAULT_DISC_COLOR = 'rgb(37, 99, 235)';
const CONFIRMED_DISC_COLOR = 'rgb(6, 78, 59)';

const expectConfirmation = async (app, isConfirmed) => {
  const button = app.getButton("I'm OK");
  await expect(button.getByText("I'm OK").locator('..')).toHaveCSS(
    'background-color',
    isConfirmed ? CONFIRMED_DISC_COLOR : DEFAULT_DISC_COLOR,
  );
  for (const locator of [
    getIcon(button, 'check'),
    app.getText('You checked in at'),
  ]) {
    await expect(locator).toBeVisible({ visible: isConfirmed });
  }
};

const getVibrationCount = async app =>
  (await app.getDeviceState()).vibrationCount;

test('the check mark persists across a restart, and is hidden after 9 hours, when Due and when Alerted', async ({
  app,
  page,
  panel,
}) => {
  await panel.advanceClock('Next event');
  await expectConfirmation(app, false);
  await app.expectText(/^Last check-in: 2:0\d\sPM today$/);
  await app.pressButton("I'm OK");
  await expectConfirmation(app, true);
  await page.reload();
  await expectConfirmation(app, true);

  await panel.repeatClockStep('+1 hour', 9);
  await app.expectState('Active');
  await expectConfirmation(app, false);
  await app.expectText(/^Last check-in: 9:0\d\sPM yesterday$/);
  for (const [hourCount, state] of [
    [3, 'Due'],
    [1, 'Alerted'],
  ]) {
    await panel.repeatClockStep('+1 hour', hourCount);
    await app.expectState(state);
    await expectConfirmation(app, false);
  }
});

test('the check mark is hidden once a reminder is displayed', async ({
  app,
  panel,
}) => {
  await panel.repeatClockStep('+1 hour', 5);
  await app.pressButton("I'm OK");
  await expectConfirmation(app, true);
  await panel.advanceClock('+1 hour', '+1 hour');
  await expect(panel.getItem('Notifications', 'before bed')).toHaveCount(1);
  await expectConfirmation(app, false);
});

test('a check-in shows at once, but the check mark and the vibration wait for the response', async ({
  app,
  page,
  panel,
}) => {
  await panel.advanceClock('+12 hours');
  await app.pressButton('Snooze 1 hour');
  await app.expectText('Snoozed for 1 hour.');
  const pendingRoutes = [];
  await page.route('/checkins', route => pendingRoutes.push(route));
  await app.pressButton("I'm OK");
  await app.expectState('Active');
  await app.expectText('Your check-in is on its way to us.');
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await expectConfirmation(app, false);
  expect(await getVibrationCount(app)).toBe(0);

  await pendingRoutes[0].continue();
  await expectConfirmation(app, true);
  await expect.poll(() => getVibrationCount(app)).toBe(1);
});

test('an unsent check-in has no check mark and is not shown as the last one', async ({
  app,
  panel,
}) => {
  await panel.advanceClock('+1 hour');
  await expectConfirmation(app, true);
  await panel.setOption('Offline', true);
  await app.pressButton("I'm OK");
  await expectConfirmation(app, false);
  await app.expectText(/^Last check-in: 2:0\d\sPM today$/);
  expect(await getVibrationCount(app)).toBe(0);

  await panel.setOption('Offline', false);
  await app.expectText(/^You checked in at 3:0\d\sPM$/);
});

test('a press on the outer ring checks in, and moves neither the button nor the links', async ({
  app,
  panel,
}) => {
  const buttons = ["I'm OK", 'Contacts', 'History'].map(app.getButton);
  await panel.advanceClock('+12 hours');
  await app.expectState('Due');
  const initialBounds = await listBounds(buttons);
  await app.pressControl(app.getButton("I'm OK"), {
    position: { x: 4, y: initialBounds[0].height / 2 },
  });
  await app.expectText('Checked in. Thank you.');
  expect(await listBounds(buttons)).toEqual(initialBounds);
});

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with reduced motion "${reducedMotion}", the ripple is ${isAnimated ? 'animated' : 'static'}`, async ({
    app,
    page,
    panel,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await panel.advanceClock('+12 hours');
    const mutationRecords = await app.root
      .getByTestId('ripple')
      .evaluateHandle(ripple => {
        const records = [];
        new MutationObserver(batch => records.push(...batch)).observe(ripple, {
          attributes: true,
        });
        return records;
      });
    await app.pressButton("I'm OK");
    await expectConfirmation(app, true);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await expect
      .poll(() => mutationRecords.evaluate(({ length }) => length > 0))
      .toBe(isAnimated);
  });
}

test('the last minute of the countdown has no "0 min"', async ({
  app,
  page,
}) => {
  const { deadlineAt, serverTime } = await app.fetchResource('/cycle');
  const durationMs =
    Date.parse(deadlineAt) - Date.parse(serverTime) - 59 * SECOND_MS;
  await advanceServerClock(page, durationMs);
  await expect(app.root.getByRole('timer')).toHaveText(/^\d+\ssuntil/);
});

test('Home is current and scrolled to the top after the clock advances', async ({
  app,
  panel,
}) => {
  await panel.setOption('200% text', true);
  await app.getButton('Settings').scrollIntoViewIfNeeded();
  await expect(app.root.getByRole('timer')).not.toBeInViewport();
  await panel.advanceClock('+1 hour');
  await expect(app.root.getByRole('timer')).toBeInViewport();
  await expect(app.root.getByRole('timer')).toHaveText(
    /^(11\shuntil|10\sh 5\d)/,
  );
});
